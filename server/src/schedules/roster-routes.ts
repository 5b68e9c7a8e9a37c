import { getRoster } from '@paband/core/api/roster';
import { mondayOf, rosterDay, weekFrom } from '@paband/core/schedules/roster';
import { datesIn, localDate } from '@paband/core/time/dates';
import { employeeInReach, withinReach } from '../access/reach';
import { companyFacts } from '../company/facts';
import { mapPage, queryPage } from '../database/paging';
import { route, type Route } from '../http/route';
import { matchesSearch } from '../people/list-employees';
import { CALENDAR_COLUMNS, holidaysIn, loadCalendars } from './calendars';

export const rosterRoutes: Route[] = [
  route(getRoster, async call => {
    const { db, caller, query, now } = call;
    const week = weekFrom(query.from ?? mondayOf(localDate(now)));
    let employed = db
      .selectFrom('employees')
      .select([...CALENDAR_COLUMNS, 'name', 'nameKey', 'code'])
      .where(withinReach(caller, 'employees.id', 'attendance'))
      .where(eb => eb('joinedOn', 'is', null).or('joinedOn', '<=', week.to))
      .where(eb => eb('leftOn', 'is', null).or('leftOn', '>=', week.from));
    if (query.employeeId) {
      await employeeInReach(call, query.employeeId, 'attendance');
      employed = employed.where('id', '=', query.employeeId);
    }
    if (query.locationId) employed = employed.where('locationId', '=', query.locationId);
    if (query.search) employed = employed.where(matchesSearch(query.search));
    const page = await queryPage(employed, query, { nameKey: 'text', id: 'text' });

    const calendarOf = await loadCalendars(db, await companyFacts(db), week, query.employeeId);
    const dates = datesIn(week);
    const rows = mapPage(page, employee => {
      const calendar = calendarOf(employee);
      const days = dates.map(date => rosterDay(calendar, date));
      return { employeeId: employee.id, name: employee.name, code: employee.code, days };
    });
    return { ...rows, holidays: await holidaysIn(db, week) };
  }),
];
