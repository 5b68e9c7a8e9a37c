import { kindsNeeded } from '@paband/core/attendance/verification';
import { defaultTrackedFrom } from '@paband/core/schedules/shifts';
import type { Instant } from '@paband/core/time/dates';
import { companyFacts } from '../company/facts';
import type { CompanyDb } from '../database/company-db';
import { shiftSourcesOf } from '../schedules/calendars';
import { enrolledKinds } from '../verification/enrolled-kinds';

async function hasPasswordOrBadge(tx: CompanyDb, employeeId: string): Promise<boolean> {
  const account = tx
    .selectFrom('users')
    .select('employeeId')
    .where('employeeId', '=', employeeId)
    .where('passwordHash', 'is not', null);
  const badge = tx.selectFrom('badges').select('employeeId').where('employeeId', '=', employeeId);
  return ((await account.executeTakeFirst()) ?? (await badge.executeTakeFirst())) !== undefined;
}

/**
 * Starts counting absences from the next shift, once the employee has a way to punch. Call it
 * holding their lock, after anything that may have given them one.
 */
export async function startTrackingIfAble(
  tx: CompanyDb,
  employeeId: string,
  now: Instant,
): Promise<void> {
  const employee = await tx
    .selectFrom('employees')
    .select(['verify', 'assignments', 'companyRevision'])
    .where('id', '=', employeeId)
    .where('trackedFrom', 'is', null)
    .executeTakeFirst();
  if (!employee || !(await hasPasswordOrBadge(tx, employeeId))) return;

  const enrolled = (await enrolledKinds(tx, [employeeId])).get(employeeId) ?? [];
  if (!kindsNeeded(employee.verify).every(kind => enrolled.includes(kind))) return;

  const facts = await companyFacts(tx, employee.companyRevision);
  const trackedFrom = defaultTrackedFrom(shiftSourcesOf(facts, employee), now);
  await tx.update('employees').set({ trackedFrom }).where('id', '=', employeeId).execute();
}
