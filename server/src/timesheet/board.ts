import type { Board, BoardFilter, getBoard, listBoardPeople } from '@paband/core/api/board';
import { employeeDay, type EmployeeDay } from '@paband/core/api/day-figures';
import type { Page } from '@paband/core/api/shapes';
import { boardGroups } from '@paband/core/attendance/board';
import { summarizeDay, type DaySummary } from '@paband/core/attendance/days';
import { addDays, instantAt, localDate } from '@paband/core/time/dates';
import { sql, type Expression, type SqlBool } from 'kysely';
import { mapPage, queryPage, slicePage } from '../database/paging';
import type { Call, Visit } from '../http/route';
import type { PunchRow } from '../punches/tables';
import { boardEntries, listedPunches, type BoardEntries, type BoardEntry } from './board-memory';
import { onWorkDays } from './counted-punches';
import { assertFilterInReach, byName, peopleInReach, type People } from './people-in-reach';

type BoardCall = Visit & { query: BoardFilter };

interface Roll {
  entries: BoardEntries;
  days: { employee: BoardEntry; day: DaySummary }[];
}

async function rollCall({ db, query, now }: BoardCall, people: People): Promise<Roll> {
  const date = query.date ?? localDate(now);
  const versions = await people.select(['id', 'version']).execute();
  const entries = await boardEntries(db, date, versions);
  const days = versions
    .map(({ id }) => entries.get(id))
    .filter(employee => employee !== undefined)
    .map(employee => ({
      employee,
      day: summarizeDay(employee.calendar, employee.counted, date, now),
    }));
  return { entries, days };
}

/** The live board also has what last night's shift, or tomorrow's, has punched since midnight. */
function onBoard({ query, now }: BoardCall): Expression<SqlBool> {
  if (query.date) return sql`"workDay" = ${query.date}`;
  const today = localDate(now);
  return sql`("workDay", "at") >= (${addDays(today, -1)}, ${instantAt(today)})
    and "workDay" <= ${addDays(today, 1)}`;
}

/** Found by employee, so that a team's board does not read every row of the company's day. */
function madeByFew(call: BoardCall): Expression<SqlBool> {
  const date = call.query.date ?? localDate(call.now);
  const theirs = call.db
    .selectFrom('punches')
    .select('id')
    .where('employeeId', 'in', peopleInReach(call, 'attendance').select('id'))
    .where(onWorkDays({ from: addDays(date, -1), to: addDays(date, 1) }));
  return sql`"id" in ${theirs}`;
}

function pageOfDay(
  call: Call<typeof getBoard>,
): Promise<Page<Pick<PunchRow, 'id' | 'employeeId'>>> {
  const { db, caller, query } = call;
  let punches = db
    .selectFrom('punches')
    .select(['id', 'employeeId', 'workDay', 'at'])
    .where(onBoard(call));
  if (caller.kind !== 'admin' || query.employeeId) {
    punches = punches.where(madeByFew(call));
  } else if (query.locationId) {
    const based = db
      .selectFrom('employees')
      .select('id')
      .where('locationId', '=', query.locationId);
    punches = punches.where('employeeId', 'in', based);
  }
  return queryPage(punches, query, { workDay: 'text', at: 'integer', id: 'text' }, 'desc');
}

export async function readBoard(call: Call<typeof getBoard>): Promise<Board> {
  await assertFilterInReach(call);
  const { items, nextCursor } = await pageOfDay(call);
  const { entries, days } = await rollCall(call, peopleInReach(call, 'attendance'));
  const counts = { present: 0, late: 0, absent: 0, onLeave: 0 };
  for (const { day } of days) for (const group of boardGroups(day, call.now)) counts[group] += 1;
  return { items: await listedPunches(call.db, entries, items), nextCursor, counts };
}

export async function pageOfBoardPeople(
  call: Call<typeof listBoardPeople>,
): Promise<Page<EmployeeDay>> {
  const { query, now } = call;
  await assertFilterInReach(call);
  const { days } = await rollCall(call, byName(peopleInReach(call, 'attendance')));
  const inGroup = days.filter(({ day }) => boardGroups(day, now).includes(query.group));
  return mapPage(slicePage(inGroup, query), ({ employee, day }) => employeeDay(employee, day));
}
