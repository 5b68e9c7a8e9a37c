import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer, useState } from 'react';

import { trackLocation } from '../services/location/tracker';
import type { Fix, FixOutcome, LocationProblem } from '../services/location/types';
import { useForeground } from './useForeground';

/** Has neither a fix nor a problem while it searches. */
interface LiveLocation {
  fix?: Fix;
  problem?: LocationProblem;
  retry: () => void;
}

/** Follows the position only while this screen is in view, and never prompts. */
export function useLocation(): LiveLocation {
  const focused = useIsFocused();
  const foreground = useForeground();
  const [outcome, setOutcome] = useState<FixOutcome>();
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (!focused || !foreground) return;
    const stop = trackLocation(setOutcome);
    return () => {
      stop();
      setOutcome(undefined);
    };
  }, [focused, foreground, attempt]);

  return { ...outcome, retry };
}
