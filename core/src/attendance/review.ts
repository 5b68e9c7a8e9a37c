import { DAY, type Instant } from '../time/dates';
import { judgeTime } from './device-clock';
import type { PunchFlag, PunchReason, SyncState, VerifyResult } from './vocabulary';

// No device holds a punch this long: its clock had been reset.
const LONGEST_DELAY = 366 * DAY;

/** How long after its arrival Clock points out a rejected punch. */
export const REJECTED_SHOWN_FOR = 7 * DAY;

export interface JudgedPunch {
  syncState: SyncState;
  reason: PunchReason | null;
  verifyResult: VerifyResult | null;
  flags: readonly PunchFlag[];
}

/** Rejected for a reason that costs the person their time, which a double tap or a void does not. */
export function isTurnedDown({ syncState, reason }: JudgedPunch): boolean {
  return syncState === 'rejected' && reason !== 'duplicate' && reason !== 'voided';
}

export function needsReview(punch: JudgedPunch, fieldWorker: boolean): boolean {
  if (punch.syncState !== 'synced') return isTurnedDown(punch);
  return (
    punch.verifyResult === 'failed' ||
    punch.flags.some(flag => !(fieldWorker && flag === 'outside_geofence'))
  );
}

/** Someone else may have made it, so it is to be looked at alone and not accepted with others. */
export function isIdentityInDoubt({ verifyResult, flags }: JudgedPunch): boolean {
  return (
    verifyResult === 'failed' || flags.includes('possible_spoof') || flags.includes('sample_reused')
  );
}

export function isAhead(at: Instant, now: Instant): boolean {
  return judgeTime({ at }, now).rejected === 'in_future';
}

export function isFromResetClock(at: Instant, receivedAt: Instant): boolean {
  return receivedAt - at >= LONGEST_DELAY;
}

/** A punch that fails this cannot be accepted as it is: its right time has to be entered. */
export function hasPlausibleTime(
  { at, receivedAt }: { at: Instant; receivedAt: Instant },
  now: Instant,
): boolean {
  return !isAhead(at, now) && !isFromResetClock(at, receivedAt);
}
