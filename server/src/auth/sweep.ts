import type { Services } from '../services';

/** Deletes what has expired. None of it still counts, so a late sweep does no harm. */
export async function sweepAccounts({ database, now }: Services): Promise<void> {
  const sql = database.acrossCompanies;
  await sql.deleteFrom('codes').where('expiresAt', '<=', now()).execute();
  await sql.deleteFrom('sessions').where('expiresAt', '<=', now()).execute();
  await sql.deleteFrom('attemptCounts').where('resetsAt', '<=', now()).execute();
}
