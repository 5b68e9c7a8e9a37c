import type { Board, BoardFilter, getBoard, listBoardPeople } from '@paband/core/api/board';
import { employeeDay, type EmployeeDay } from '@paband/core/api/day-figures';
import type { Page } from '@paband/core/api/shapes';
import { boardGroups } from '@paband/core/attendance/board';
import type { DaySummary } from '@paband/core/attendance/days';
import { addDays, instantAt, localDate, type LocalDate } from '@paband/core/time/dates';
import { sql, type Expression, type SqlBool } from 'kysely';
import { withinReach } from '../access/reach';
import { companyFacts } from '../company/facts';
import { mapPage, queryPage, slicePage } from '../database/paging';
import type { Call, Visit } from '../http/route';
import { presentPunch } from '../punches/present-punch';
import type { PunchRow } from '../punches/tables';
import { loadDays } from './load-days';
import { peopleInReach, type Member } from './people-in-reach';

type BoardCall = Visit & { query: BoardFilter };

function dateOf({ query, now }: BoardCall): LocalDate {
  return query.date ?? localDate(now);
}

async function rollCall(call: BoardCall): Promise<{ employee: Member; day: DaySummary }[]> {
  const { db, now } = call;
  const date = dateOf(call);
  const employees = await peopleInReach(call, 'attendance', call.query);
  const reading = { db, now, facts: await companyFacts(db) };
  const roll = [];
  for await (const page of loadDays(reading, employees, { from: date, to: date })) {
    for (const { employee, days } of page) roll.push({ employee, day: days[0]! });
  }
  return roll;
}

/** The live board also has what last night's shift, or tomorrow's, has punched since midnight. */
function onBoard({ query, now }: BoardCall): Expression<SqlBool> {
  if (query.date) return sql`"workDay" = ${query.date}`;
  const today = localDate(now);
  return sql`("workDay", "at") >= (${addDays(today, -1)}, ${instantAt(today)})
    and "workDay" <= ${addDays(today, 1)}`;
}

function pageOfDay(call: Call<typeof getBoard>): Promise<Page<PunchRow>> {
  const { db, caller, query } = call;
  let punches = db
    .selectFrom('punches')
    .selectAll()
    .where(onBoard(call))
    .where(withinReach(caller, 'punches.employeeId', 'attendance'));
  if (query.employeeId) punches = punches.where('employeeId', '=', query.employeeId);
  if (query.locationId) {
    const based = db
      .selectFrom('employees')
      .select('id')
      .where('locationId', '=', query.locationId);
    punches = punches.where('employeeId', 'in', based);
  }
  return queryPage(punches, query, { workDay: 'text', at: 'integer', id: 'text' }, 'desc');
}

export async function readBoard(call: Call<typeof getBoard>): Promise<Board> {
  const page = await pageOfDay(call);
  const counts = { present: 0, late: 0, absent: 0, onLeave: 0 };
  const names = new Map<string, string>();
  for (const { employee, day } of await rollCall(call)) {
    names.set(employee.id, employee.name);
    for (const group of boardGroups(day, call.now)) counts[group] += 1;
  }
  return { ...mapPage(page, row => presentPunch(row, names.get(row.employeeId) ?? '')), counts };
}

export async function pageOfBoardPeople(
  call: Call<typeof listBoardPeople>,
): Promise<Page<EmployeeDay>> {
  const { query, now } = call;
  const roll = await rollCall(call);
  const inGroup = roll.filter(({ day }) => boardGroups(day, now).includes(query.group));
  return mapPage(slicePage(inGroup, query), ({ employee, day }) => employeeDay(employee, day));
}
