import { MAX_ATTEMPTS, SAMPLE_WINDOW } from '@paband/core/attendance/verification';
import { BIOMETRIC_KINDS, type PunchFlag } from '@paband/core/attendance/vocabulary';
import type { Instant } from '@paband/core/time/dates';
import { isSubset, union } from 'es-toolkit';
import { fromJson, toJson } from '../../database/columns';
import type { CompanyDb } from '../../database/company-db';
import type { PunchDraft } from '../ledger';
import type { PendingPunchRow, PunchRow } from '../tables';

const HASHES_REMEMBERED = MAX_ATTEMPTS * BIOMETRIC_KINDS.length;

/** A punch whose time and place have been judged, with the samples already counted against it. */
export interface Unverified {
  draft: PunchDraft;
  counted: string[];
}

/** Takes up a pending punch where its first arrival left it. */
export async function resume(
  tx: CompanyDb,
  row: PunchRow,
  sentHashes: string[],
  now: Instant,
): Promise<Unverified> {
  const { objection, lastSent, mismatched } = await tx
    .deleteFrom('pendingPunches')
    .where('id', '=', row.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  // A sample that first appears this late does not show who was there at the punch's time.
  const late = now - row.receivedAt > SAMPLE_WINDOW && !isSubset(fromJson(lastSent), sentHashes);
  const flags = toJson(union<PunchFlag>(fromJson(row.flags), late ? ['time_unverified'] : []));
  return {
    draft: { ...row, syncState: objection ? 'rejected' : 'synced', reason: objection, flags },
    counted: fromJson(mismatched),
  };
}

/** What `resume` will need. */
export function pendingRow(
  { draft, counted }: Unverified,
  sentHashes: string[],
  now: Instant,
): PendingPunchRow {
  return {
    companyId: draft.companyId,
    id: draft.id,
    objection: draft.reason,
    lastSent: toJson(sentHashes),
    mismatched: toJson(counted.slice(-HASHES_REMEMBERED)),
    triedAt: now,
  };
}
