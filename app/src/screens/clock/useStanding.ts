import { SECOND, type Instant } from '@paband/core/time/dates';
import { useEffect, useReducer } from 'react';
import { useForeground } from '../../hooks/useForeground';
import type { OwnRecord } from '../../services/punching/own-record';
import { trueNow, usePunchFlow } from '../../services/punching/punch-flow';
import { standingOf, type Standing } from '../../services/punching/standing';

const TICK = 10 * SECOND;

export interface Moment {
  record: OwnRecord;
  standing: Standing;
  now: Instant;
}

/** Where the person stands, kept current as time passes. */
export function useStanding(record: OwnRecord | undefined): Moment | undefined {
  const foreground = useForeground();
  const saidInAt = usePunchFlow(flow => flow.saidInAt);
  const [, tick] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (!foreground) return;
    const timer = setInterval(tick, TICK);
    return () => clearInterval(timer);
  }, [foreground]);

  const now = trueNow();
  return record && { record, now, standing: standingOf(record, now, saidInAt) };
}
