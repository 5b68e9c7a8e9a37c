import type { Holiday } from '@paband/core/api/holidays';
import type { ShiftSources, WorkCalendar } from '@paband/core/schedules/model';
import type { DateRange } from '@paband/core/time/dates';
import { groupBy } from 'es-toolkit';
import type { CompanyFacts } from '../company/facts';
import { fromJson } from '../database/columns';
import type { CompanyDb } from '../database/company-db';
import type { EmployeeRow } from '../people/tables';

export const CALENDAR_COLUMNS = ['id', 'assignments', 'joinedOn', 'leftOn', 'trackedFrom'] as const;
export type CalendarOwner = Pick<EmployeeRow, (typeof CALENDAR_COLUMNS)[number]>;

export function shiftSourcesOf(
  { schedules }: CompanyFacts,
  employee: Pick<EmployeeRow, 'assignments'>,
): ShiftSources {
  return { schedules, assignments: fromJson(employee.assignments) };
}

export function holidaysIn(db: CompanyDb, { from, to }: DateRange): Promise<Holiday[]> {
  return db
    .selectFrom('holidays')
    .select(['id', 'date', 'name'])
    .where(eb => eb.between('date', from, to))
    .orderBy('date')
    .execute();
}

/** Reads a range's holidays and leave once, for one employee or for all. */
export async function loadCalendars(
  db: CompanyDb,
  facts: CompanyFacts,
  { from, to }: DateRange,
  employeeId?: string,
): Promise<(employee: CalendarOwner) => WorkCalendar> {
  const holidayRows = await holidaysIn(db, { from, to });
  const approved = db
    .selectFrom('leaves')
    .select(['employeeId', 'from', 'to', 'paid'])
    .where('status', '=', 'approved')
    .where('to', '>=', from)
    .where('from', '<=', to);
  const leaveRows = await (
    employeeId ? approved.where('employeeId', '=', employeeId) : approved
  ).execute();

  const holidays = holidayRows.map(holiday => holiday.date);
  const leavesOf = groupBy(leaveRows, leave => leave.employeeId);
  return employee => ({
    schedules: facts.schedules,
    assignments: fromJson(employee.assignments),
    holidays,
    leaves: (leavesOf[employee.id] ?? []).map(leave => ({
      from: leave.from,
      to: leave.to,
      paid: leave.paid === 1,
    })),
    joinedOn: employee.joinedOn,
    leftOn: employee.leftOn,
    trackedFrom: employee.trackedFrom,
  });
}
