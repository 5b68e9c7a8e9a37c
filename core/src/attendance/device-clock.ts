import { HOUR, MINUTE, type Instant } from '../time/dates';
import type { PunchFlag } from './vocabulary';

export const MAX_PUNCH_AGE = 72 * HOUR;
const MAX_AHEAD = 5 * MINUTE;
const CLOCK_TOLERANCE = 2 * MINUTE;

export interface TimeVerdict {
  /** The best known time, also of a rejected punch. */
  at: Instant;
  /** What the device's clock read, when `at` was corrected. */
  deviceAt: Instant | null;
  flags: PunchFlag[];
  rejected: 'in_future' | 'too_old' | null;
}

export function clocksDisagree(one: Instant, other: Instant): boolean {
  return Math.abs(one - other) > CLOCK_TOLERANCE;
}

/** `firstArrivedAt` differs from `arrivedAt` when a pending punch is sent again. */
export function judgeTime(
  sent: { at: Instant; ageMs?: number | null; clockChecked?: boolean | null },
  arrivedAt: Instant,
  firstArrivedAt: Instant = arrivedAt,
): TimeVerdict {
  const limitBroken = (at: Instant): TimeVerdict['rejected'] => {
    if (at - arrivedAt > MAX_AHEAD) return 'in_future';
    return firstArrivedAt - at > MAX_PUNCH_AGE ? 'too_old' : null;
  };
  const rejected = limitBroken(sent.at);
  const asSent: TimeVerdict = { at: sent.at, deviceAt: null, flags: [], rejected };

  if (typeof sent.ageMs !== 'number') {
    const late = firstArrivedAt - sent.at > CLOCK_TOLERANCE;
    return late ? { ...asSent, flags: ['time_unverified'] } : asSent;
  }
  const at = Math.round(arrivedAt - sent.ageMs);
  // A phone can fall asleep between reading the age and getting the request out.
  const wasHeldUp = sent.clockChecked === true && at > sent.at;
  if (wasHeldUp || !clocksDisagree(at, sent.at)) return asSent;
  return { at, deviceAt: sent.at, flags: ['clock_changed'], rejected: rejected ?? limitBroken(at) };
}
