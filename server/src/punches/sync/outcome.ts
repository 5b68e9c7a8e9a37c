import type { SyncResult } from '@paband/core/api/sync';
import type { SampleHint } from '@paband/core/attendance/vocabulary';
import { messageText } from '@paband/core/messages/catalog';
import type { Language } from '@paband/core/messages/translation';
import { toIso } from '@paband/core/time/dates';
import { presentChecks } from '../present-punch';
import type { PunchRow } from '../tables';

export interface Retry {
  attemptsLeft: number;
  hint: SampleHint;
}

/** A punch as it now stands, or why it has no employee to be stored for. */
export type Outcome = { row: PunchRow; retry?: Retry } | 'invalid' | 'invalid_badge';

export function presentOutcome(
  id: string | null,
  outcome: Outcome,
  language: Language,
): SyncResult {
  if (typeof outcome === 'string') {
    return {
      id,
      syncState: 'rejected',
      reason: outcome,
      message: messageText(outcome, language),
      at: null,
      distanceM: null,
      insideGeofence: null,
      faceScore: null,
      voiceScore: null,
      verifyResult: null,
      flags: [],
    };
  }
  const { row, retry } = outcome;
  return {
    id,
    syncState: row.syncState,
    reason: row.reason,
    message: row.reason && messageText(row.reason, language),
    ...retry,
    at: toIso(row.at),
    ...presentChecks(row),
  };
}
