import type { listPunches, Punch, PunchDetail } from '@paband/core/api/punches';
import type { Page } from '@paband/core/api/shapes';
import { LOOK_BACK } from '@paband/core/attendance/rejudge';
import { instantAt, toIsoOrNull } from '@paband/core/time/dates';
import { employeeInReach, withinReach } from '../access/reach';
import { companyFacts } from '../company/facts';
import type { CompanyDb } from '../database/company-db';
import { mapPage, queryPage } from '../database/paging';
import { found } from '../http/problem';
import type { Call, Visit } from '../http/route';
import { presentLocation } from '../people/present-location';
import type { EmployeeRow } from '../people/tables';
import { enrollmentPhotoRef } from '../verification/enrollments';
import { presentPunch } from './present-punch';
import type { PunchRow } from './tables';

const BY_TIME = { 'punches.at': 'integer', 'punches.id': 'text' } as const;
const BY_WORK_DAY = { 'punches.workDay': 'text', ...BY_TIME } as const;

export async function pageOfPunches(call: Call<typeof listPunches>): Promise<Page<Punch>> {
  const { db, caller, query } = call;
  const { from, to } = query;
  const inRange = db
    .selectFrom('punches')
    .selectAll('punches')
    .where(eb => eb.between('workDay', from, to));

  const employeeId = query.employeeId ?? (caller.kind === 'employee' ? caller.employeeId : null);
  if (employeeId) {
    const { name } = await employeeInReach(call, employeeId, 'attendance');
    const own = inRange
      .where('employeeId', '=', employeeId)
      .where(eb => eb.between('at', instantAt(from) - LOOK_BACK, instantAt(to) + LOOK_BACK));
    return mapPage(await queryPage(own, query, BY_TIME), row => presentPunch(row, name));
  }

  const visible = inRange
    .where(withinReach(caller, 'punches.employeeId', 'attendance'))
    .select(eb =>
      eb
        .selectFrom('employees')
        .select('name')
        .whereRef('employees.companyId', '=', 'punches.companyId')
        .whereRef('employees.id', '=', 'punches.employeeId')
        .$asScalar()
        .$notNull()
        .as('name'),
    );
  return mapPage(await queryPage(visible, query, BY_WORK_DAY), row => presentPunch(row, row.name));
}

export async function punchInReach(
  visit: Visit,
  id: string,
): Promise<{ punch: PunchRow; employee: EmployeeRow }> {
  const punch = found(
    await visit.db.selectFrom('punches').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  return { punch, employee: await employeeInReach(visit, punch.employeeId, 'attendance') };
}

async function nameOf(
  db: CompanyDb,
  table: 'users' | 'devices',
  id: string | null,
): Promise<string | null> {
  if (id === null) return null;
  const row = await db.selectFrom(table).select('name').where('id', '=', id).executeTakeFirst();
  return row?.name ?? null;
}

export async function punchDetail(visit: Visit, id: string): Promise<PunchDetail> {
  const { db } = visit;
  const { punch, employee } = await punchInReach(visit, id);
  const { locations } = await companyFacts(db, employee.companyRevision);
  return {
    ...presentPunch(punch, employee.name),
    location: presentLocation(found(locations.get(punch.locationId))),
    deviceName: await nameOf(db, 'devices', punch.deviceId),
    enteredByName: await nameOf(db, 'users', punch.enteredBy),
    reviewerName: await nameOf(db, 'users', punch.reviewerId),
    reviewedAt: toIsoOrNull(punch.reviewedAt),
    hasEnrollmentPhoto: (await enrollmentPhotoRef(db, employee.id)) !== undefined,
    hasRecording: punch.voiceRef !== null,
  };
}
