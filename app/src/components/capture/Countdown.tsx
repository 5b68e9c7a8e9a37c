import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTheme } from 'styled-components/native';

import { RADIUS, SIZE } from '../../themes/theme';
import { Stack } from '../layout/Stack';
import { Text } from '../texts/Text';

/** Three beats give a cheap camera time to find its exposure. */
const BEATS = 3;
const BEAT_MS = 600;

const DISC = {
  alignSelf: 'center',
  borderRadius: RADIUS.pill,
  minHeight: SIZE.disc,
  minWidth: SIZE.disc,
} as const;

export function Countdown({ onDone }: { onDone: () => void }): ReactElement {
  const { colors } = useTheme();
  const [shown, setShown] = useState(BEATS);
  const finish = useEffectEvent(onDone);

  useEffect(() => {
    let left = BEATS;
    const timer = setInterval(() => {
      if (--left > 0) return setShown(left);
      clearInterval(timer);
      finish();
    }, BEAT_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <Stack role="timer" justify="center" style={[DISC, { backgroundColor: colors.accent }]}>
      <Text variant="display" color="onAccent" align="center">
        {shown}
      </Text>
    </Stack>
  );
}
