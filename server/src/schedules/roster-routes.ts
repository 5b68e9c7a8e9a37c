import { getRoster, getRosterCover, type RosterFilter } from '@paband/core/api/roster';
import type { WorkCalendar } from '@paband/core/schedules/model';
import { mondayOf, rosterDay, rosterEntry, weekFrom } from '@paband/core/schedules/roster';
import { datesIn, localDate, type DateRange, type LocalDate } from '@paband/core/time/dates';
import type { SelectQueryBuilder } from 'kysely';
import { employeeInReach, withinReach } from '../access/reach';
import { companyFacts } from '../company/facts';
import { mapPage, queryPage, slicePage } from '../database/paging';
import type { Tables } from '../database/tables';
import { route, type Route, type Visit } from '../http/route';
import { matchesSearch } from '../people/list-employees';
import { CALENDAR_COLUMNS, holidaysIn, loadCalendars, type CalendarOwner } from './calendars';
import { holds } from './holders';

interface RosterWeek {
  week: DateRange;
  /** With `scheduleId`, these have it on some date, which need not be in this week. */
  employees: SelectQueryBuilder<Tables, 'employees', CalendarOwner>;
  calendarOf: (employee: CalendarOwner) => WorkCalendar;
}

async function openWeek(visit: Visit, filter: RosterFilter): Promise<RosterWeek> {
  const { db, caller, now } = visit;
  const week = weekFrom(filter.from ?? mondayOf(localDate(now)));
  let employees = db
    .selectFrom('employees')
    .select(CALENDAR_COLUMNS)
    .where(withinReach(caller, 'employees.id', 'attendance'))
    .where(eb => eb('joinedOn', 'is', null).or('joinedOn', '<=', week.to))
    .where(eb => eb('leftOn', 'is', null).or('leftOn', '>=', week.from));
  if (filter.employeeId) {
    await employeeInReach(visit, filter.employeeId, 'attendance');
    employees = employees.where('id', '=', filter.employeeId);
  }
  if (filter.locationId) employees = employees.where('locationId', '=', filter.locationId);
  if (filter.scheduleId) employees = employees.where(holds(filter.scheduleId));
  if (filter.search) employees = employees.where(matchesSearch(filter.search));
  const calendarOf = await loadCalendars(db, await companyFacts(db), week, filter.employeeId);
  return { week, employees, calendarOf };
}

function isOnDuty(calendar: WorkCalendar, date: LocalDate, scheduleId?: string): boolean {
  const { kind, shift } = rosterEntry(calendar, date);
  return kind === 'shift' && (!scheduleId || shift.scheduleId === scheduleId);
}

export const rosterRoutes: Route[] = [
  route(getRoster, async call => {
    const { query } = call;
    const { week, employees, calendarOf } = await openWeek(call, query);
    const dates = datesIn(week);
    const named = employees.select(['name', 'nameKey', 'code']);

    function hasSchedule(employee: CalendarOwner): boolean {
      const calendar = calendarOf(employee);
      return dates
        .map(date => rosterEntry(calendar, date).shift)
        .some(shift => shift.rostered && shift.scheduleId === query.scheduleId);
    }

    const page = query.scheduleId
      ? slicePage(
          (await named.orderBy('nameKey').orderBy('id').execute()).filter(hasSchedule),
          query,
        )
      : await queryPage(named, query, { nameKey: 'text', id: 'text' });
    const rows = mapPage(page, employee => {
      const calendar = calendarOf(employee);
      const days = dates.map(date => rosterDay(calendar, date));
      return { employeeId: employee.id, name: employee.name, code: employee.code, days };
    });
    return { ...rows, holidays: await holidaysIn(call.db, week) };
  }),

  route(getRosterCover, async call => {
    const { week, employees, calendarOf } = await openWeek(call, call.query);
    const calendars = (await employees.execute()).map(calendarOf);
    const days = datesIn(week).map(date => ({
      date,
      onDuty: calendars.filter(calendar => isOnDuty(calendar, date, call.query.scheduleId)).length,
    }));
    return { days };
  }),
];
