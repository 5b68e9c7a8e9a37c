import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { Stack } from '../../../components/layout/Stack';

interface Props extends PropsWithChildren {
  /** Milliseconds without a touch. */
  after: number;
  onTimeout: () => void;
  grow?: boolean;
}

/** Whoever walks away in mid-step must not hold up the next person. */
export function Unattended({ after, onTimeout, grow, children }: Props): ReactElement {
  const [touches, setTouches] = useState(0);
  const giveUp = useEffectEvent(onTimeout);

  useEffect(() => {
    const timer = setTimeout(() => giveUp(), after);
    return () => clearTimeout(timer);
  }, [after, touches]);

  function noteTouch(): false {
    setTouches(count => count + 1);
    return false;
  }

  return (
    <Stack grow={grow} onStartShouldSetResponderCapture={noteTouch}>
      {children}
    </Stack>
  );
}
