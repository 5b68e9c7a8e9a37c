import { MAX_PUNCH_AGE } from '@paband/core/attendance/device-clock';
import type { Instant } from '@paband/core/time/dates';
import type { CompanyDb } from '../database/company-db';
import { openLedger, postPunches } from './ledger';

async function settle(
  tx: CompanyDb,
  { id, employeeId }: { id: string; employeeId: string },
  triedBy: Instant,
): Promise<void> {
  const ledger = await openLedger(tx, employeeId);
  const { numDeletedRows } = await tx
    .deleteFrom('pendingPunches')
    .where('id', '=', id)
    .where('triedAt', '<=', triedBy)
    .executeTakeFirstOrThrow();
  const punch = await tx.selectFrom('punches').selectAll().where('id', '=', id).executeTakeFirst();
  // Its device, a manager or another server may have got there first.
  if (numDeletedRows === 0n || punch?.syncState !== 'pending') return;
  const verifyResult = punch.reason === 'no_match' ? 'failed' : null;
  await postPunches(ledger, {
    change: [{ ...punch, syncState: 'rejected', reason: 'sample_missing', verifyResult }],
  });
}

/**
 * Hands a manager the pending punches whose next sample never came. They do not start to count
 * by themselves, since the person may have cancelled and punched again.
 */
export async function settleAbandonedPunches(db: CompanyDb, now: Instant): Promise<void> {
  const triedBy = now - MAX_PUNCH_AGE;
  const stale = db.selectFrom('pendingPunches').select('id').where('triedAt', '<=', triedBy);
  const abandoned = await db
    .selectFrom('punches')
    .select(['id', 'employeeId'])
    .where('id', 'in', stale)
    .execute();
  for (const punch of abandoned) await db.transaction(tx => settle(tx, punch, triedBy));
}
