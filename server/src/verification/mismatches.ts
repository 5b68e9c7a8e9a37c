import { ATTEMPT_WINDOW } from '@paband/core/attendance/verification';
import type { Instant } from '@paband/core/time/dates';
import type { CompanyDb } from '../database/company-db';

// Counted for the employee, not for the punch, so that cancelling and starting over gains nothing.

export async function recentMismatches(
  tx: CompanyDb,
  employeeId: string,
  now: Instant,
): Promise<number> {
  const row = await tx
    .selectFrom('mismatches')
    .select('count')
    .where('employeeId', '=', employeeId)
    .where('lastAt', '>', now - ATTEMPT_WINDOW)
    .executeTakeFirst();
  return row?.count ?? 0;
}

export async function saveMismatches(
  tx: CompanyDb,
  employeeId: string,
  count: number,
  lastAt: Instant,
): Promise<void> {
  await tx
    .insert('mismatches', { employeeId, count, lastAt })
    .onConflict(key => key.columns(['companyId', 'employeeId']).doUpdateSet({ count, lastAt }))
    .execute();
}

export async function forgetMismatches(tx: CompanyDb, employeeId: string): Promise<void> {
  await tx.deleteFrom('mismatches').where('employeeId', '=', employeeId).execute();
}
