import type { BiometricKind } from '@paband/core/attendance/vocabulary';
import { chunk } from 'es-toolkit';
import { IDS_PER_QUERY } from '../database/columns';
import type { CompanyDb } from '../database/company-db';

/** What each of these employees has enrolled. Someone who has enrolled nothing has no entry. */
export async function enrolledKinds(
  db: CompanyDb,
  employeeIds: string[],
): Promise<Map<string, BiometricKind[]>> {
  const kinds = new Map<string, BiometricKind[]>();
  for (const ids of chunk(employeeIds, IDS_PER_QUERY)) {
    const rows = await db
      .selectFrom('enrollments')
      .select(['employeeId', 'kind'])
      .where('employeeId', 'in', ids)
      .where('status', '=', 'enrolled')
      .execute();
    for (const { employeeId, kind } of rows) {
      kinds.set(employeeId, [...(kinds.get(employeeId) ?? []), kind].sort());
    }
  }
  return kinds;
}
