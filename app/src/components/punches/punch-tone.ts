import type { Punch } from '@paband/core/api/punches';
import { isTurnedDown } from '@paband/core/attendance/review';
import type { Tone } from '../../themes/colors';

/** Red until someone has decided on a failure, and amber while anything else waits. */
export function punchTone(punch: Punch): Tone | undefined {
  const inReview = punch.review === 'needed';
  if (isTurnedDown(punch) || (inReview && punch.verifyResult === 'failed')) return 'danger';
  return inReview || punch.syncState === 'pending' ? 'warning' : undefined;
}
