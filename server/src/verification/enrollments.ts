import { ENROLLMENT_SAMPLES, type Enrollment } from '@paband/core/api/enrollments';
import type { BiometricKind } from '@paband/core/attendance/vocabulary';
import { toIso } from '@paband/core/time/dates';
import { sortBy } from 'es-toolkit';
import { recordAudit } from '../audit/record';
import { lockEmployee } from '../company/locks';
import { fromJson } from '../database/columns';
import type { CompanyDb } from '../database/company-db';
import type { Visit } from '../http/route';
import { discardSamples, sweepDiscarded } from './samples';
import type { EnrollmentRow } from './tables';

async function namedDoubles(db: CompanyDb, ids: string[]): Promise<Enrollment['possibleDoubles']> {
  if (ids.length === 0) return [];
  const colleagues = await db
    .selectFrom('employees')
    .select(['id as employeeId', 'name'])
    .where('id', 'in', ids)
    .execute();
  return sortBy(colleagues, [({ employeeId }) => ids.indexOf(employeeId)]);
}

export async function presentEnrollment(
  { db, caller }: Visit,
  row: EnrollmentRow,
): Promise<Enrollment> {
  const taker = await db
    .selectFrom('users')
    .select('name')
    .where('id', '=', row.consentTakenBy)
    .executeTakeFirst();
  const doubles = caller.kind === 'admin' ? fromJson(row.possibleDoubles) : [];
  return {
    id: row.id,
    employeeId: row.employeeId,
    kind: row.kind,
    templateRef: `${row.modelId}/${row.id}`,
    samples: ENROLLMENT_SAMPLES,
    enrolledAt: toIso(row.enrolledAt),
    consentAt: toIso(row.enrolledAt),
    consentTakenBy: taker?.name ?? null,
    status: row.status,
    possibleDoubles: await namedDoubles(db, doubles),
  };
}

export async function enrollmentsOf(visit: Visit, employeeId: string): Promise<Enrollment[]> {
  const rows = await visit.db
    .selectFrom('enrollments')
    .selectAll()
    .where('employeeId', '=', employeeId)
    .orderBy('kind')
    .execute();
  return Promise.all(rows.map(row => presentEnrollment(visit, row)));
}

export async function enrollmentPhotoRef(
  db: CompanyDb,
  employeeId: string,
): Promise<string | undefined> {
  const face = db
    .selectFrom('enrollments')
    .select('id')
    .where('enrollments.employeeId', '=', employeeId)
    .where('enrollments.kind', '=', 'face');
  const sample = await db
    .selectFrom('samples')
    .select('ref')
    .where('ownerId', '=', face)
    .where('position', '=', 0)
    .executeTakeFirst();
  return sample?.ref;
}

/** Under the employee's lock. Says whether there was one; sweep its files after the commit. */
export async function removeEnrollment(
  tx: CompanyDb,
  employeeId: string,
  kind: BiometricKind,
): Promise<boolean> {
  const removed = await tx
    .deleteFrom('enrollments')
    .where('employeeId', '=', employeeId)
    .where('kind', '=', kind)
    .returning('id')
    .executeTakeFirst();
  if (removed) await discardSamples(tx, 'ownerId', [removed.id]);
  return removed !== undefined;
}

/**
 * The required verification stays as it is, or anyone could switch off their own check. Until an
 * admin changes it, the person's punches are kept as `not_enrolled` for a manager to accept.
 */
export async function withdrawConsent(
  visit: Visit,
  employeeId: string,
  kind: BiometricKind,
): Promise<void> {
  await visit.db.transaction(async tx => {
    const { id, name } = await lockEmployee(tx, employeeId);
    if (!(await removeEnrollment(tx, id, kind))) return;
    await recordAudit(tx, visit, {
      action: 'enrollment_removed',
      subject: { id, name },
      before: { kind },
    });
  });
  await sweepDiscarded(visit.services, visit.db);
}
