import type { Instant } from '@paband/core/time/dates';
import type { PunchDraft } from '../queue/entries';
import { ageAt } from '../uptime/age';
import type { TakeStamp, UptimeStamp } from '../uptime/types';

export interface Clocks {
  /** The clock that the user can set. */
  now: () => Instant;
  takeStamp: TakeStamp;
}

interface Reading {
  deviceTime: Instant;
  stamp: UptimeStamp;
}

export function readClocks({ now, takeStamp }: Clocks): Reading {
  return { deviceTime: now(), stamp: takeStamp() };
}

/** For the device's own deadlines. A clock that was set back must not stretch one. */
export function msSince({ deviceTime, stamp }: Reading, { now, takeStamp }: Clocks): number {
  return ageAt(stamp, takeStamp()) ?? Math.abs(now() - deviceTime);
}

export function msSinceTap({ punch, stamp }: PunchDraft, clocks: Clocks): number {
  return msSince({ deviceTime: Date.parse(punch.at), stamp }, clocks);
}
