import type { PunchFlag, PunchReason, SyncState, VerifyResult } from './vocabulary';

export interface JudgedPunch {
  syncState: SyncState;
  reason: PunchReason | null;
  verifyResult: VerifyResult | null;
  flags: readonly PunchFlag[];
}

export function needsReview(punch: JudgedPunch, fieldWorker: boolean): boolean {
  if (punch.syncState === 'pending') return false;
  if (punch.syncState === 'rejected')
    return punch.reason !== 'duplicate' && punch.reason !== 'voided';
  return (
    punch.verifyResult === 'failed' ||
    punch.flags.some(flag => !(fieldWorker && flag === 'outside_geofence'))
  );
}
