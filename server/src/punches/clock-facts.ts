import type { ClockFacts } from '@paband/core/api/clock';
import { LOOK_BACK } from '@paband/core/attendance/rejudge';
import { REJECTED_SHOWN_FOR } from '@paband/core/attendance/review';
import { periodHolding } from '@paband/core/payroll/periods';
import { schedulesUsed } from '@paband/core/schedules/assignments';
import {
  addDays,
  instantAt,
  localDate,
  toIso,
  type Instant,
  type LocalDate,
} from '@paband/core/time/dates';
import { employeeInReach, ownEmployeeId } from '../access/reach';
import { companyFacts } from '../company/facts';
import type { CompanyDb } from '../database/company-db';
import { found } from '../http/problem';
import type { Visit } from '../http/route';
import { presentLocation } from '../people/present-location';
import type { EmployeeRow } from '../people/tables';
import { loadCalendars } from '../schedules/calendars';
import { presentCorrection } from '../timesheet/present-correction';
import { enrolledKinds } from '../verification/enrolled-kinds';
import { presentPunch } from './present-punch';

const LEAST_DAYS_BACK = 7;
// Past the end of the next pay period, for a phone that stays without signal.
const DAYS_AHEAD = 70;

async function historySince(
  db: CompanyDb,
  { id, name }: EmployeeRow,
  from: LocalDate,
  now: Instant,
): Promise<Pick<ClockFacts, 'punches' | 'corrections'>> {
  // The phone forgets a punch once it is answered, however long ago its clock dated it.
  const lateComers = await db
    .selectFrom('punches')
    .selectAll()
    .where('review', '=', 'needed')
    .where('workDay', '<', from)
    .where('reason', '=', 'too_old')
    .where('employeeId', '=', id)
    .where('receivedAt', '>', now - REJECTED_SHOWN_FOR)
    .execute();
  const punches = await db
    .selectFrom('punches')
    .selectAll()
    .where('employeeId', '=', id)
    .where('at', '>=', instantAt(from) - LOOK_BACK)
    .where('workDay', '>=', from)
    .orderBy('at')
    .execute();
  const corrections = await db
    .selectFrom('corrections')
    .selectAll()
    .where('employeeId', '=', id)
    .where('date', '>=', from)
    .orderBy('requestedAt')
    .execute();
  return {
    punches: [...lateComers, ...punches].map(row => presentPunch(row, name)),
    corrections: corrections.map(row => presentCorrection(row, name)),
  };
}

export async function clockFacts(visit: Visit): Promise<ClockFacts> {
  const { db, caller, now } = visit;
  const employee = await employeeInReach(visit, ownEmployeeId(caller), 'attendance');
  const { id, name, verify } = employee;
  const facts = await companyFacts(db, employee.companyRevision);

  const today = localDate(now);
  const period = periodHolding(today, facts.rule.cutoffDay, facts.finalized);
  const weekAgo = addDays(today, -LEAST_DAYS_BACK);
  const from = period.from < weekAgo ? period.from : weekAgo;
  const calendarOf = await loadCalendars(db, facts, { from, to: addDays(today, DAYS_AHEAD) }, id);
  const calendar = calendarOf(employee);
  const enrolled = (await enrolledKinds(db, [id])).get(id) ?? [];

  return {
    serverTime: toIso(now),
    employee: { id, name, fieldWorker: employee.fieldWorker === 1, verify, enrolled },
    location: presentLocation(found(facts.locations.get(employee.locationId))),
    mapEnabled: facts.company.mapEnabled === 1,
    browserPunches: facts.company.browserPunches === 1,
    calendar: { ...calendar, schedules: schedulesUsed(calendar) },
    period: { from: period.from, to: period.to },
    lockedRanges: facts.finalized.map(locked => ({ from: locked.from, to: locked.to })),
    ...(await historySince(db, employee, from, now)),
  };
}
