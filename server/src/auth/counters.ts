import type { Instant } from '@paband/core/time/dates';
import { sql } from 'kysely';
import type { Database } from '../database/database';

/** Adds one to a count that all servers share, and that starts again once `window` has passed. */
export function countUp(
  database: Database,
  id: string,
  window: number,
  now: Instant,
): Promise<{ count: number; resetsAt: Instant }> {
  const lapsed = sql`"attemptCounts"."resetsAt" <= ${now}`;
  return database.acrossCompanies
    .insertInto('attemptCounts')
    .values({ id, count: 1, resetsAt: now + window })
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet({
        count: sql`case when ${lapsed} then 1 else "attemptCounts"."count" + 1 end`,
        resetsAt: sql`case when ${lapsed}
          then excluded."resetsAt" else "attemptCounts"."resetsAt" end`,
      }),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow();
}
