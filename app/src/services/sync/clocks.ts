import type { Instant } from '@paband/core/time/dates';
import type { PunchDraft } from '../queue/entries';
import { ageAt } from '../uptime/age';
import type { TakeStamp } from '../uptime/types';

export interface Clocks {
  /** The clock that the user can set. */
  now: () => Instant;
  takeStamp: TakeStamp;
}

/** For the device's own deadlines. A clock that was set back must not stretch one. */
export function msSinceTap({ punch, stamp }: PunchDraft, { now, takeStamp }: Clocks): number {
  return ageAt(stamp, takeStamp()) ?? Math.abs(now() - Date.parse(punch.at));
}
