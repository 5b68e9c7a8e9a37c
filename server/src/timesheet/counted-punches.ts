import { LOOK_BACK } from '@paband/core/attendance/rejudge';
import type { TimedPunch } from '@paband/core/attendance/sequence';
import type { PunchType } from '@paband/core/attendance/vocabulary';
import {
  addDays,
  DAY,
  instantAt,
  type DateRange,
  type Instant,
  type LocalDate,
} from '@paband/core/time/dates';
import { sql, type Expression, type SqlBool } from 'kysely';
import { fromJson, type Json } from '../database/columns';
import type { CompanyDb } from '../database/company-db';
import { UNINDEXED_WORK_DAY } from '../punches/sequence-rows';

type Packed = [type: PunchType, at: Instant, pinnedDay?: LocalDate];

// One row for each employee: a driver takes longer to build a row than the rules take to judge it.
const packed = sql<Json<Packed[]>>`'[' || string_agg(
  '["' || "type" || '",' || "at" || coalesce(',"' || "pinnedDay" || '"', '') || ']', ',') || ']'`;

/** For a few employees' punches. The bounds on `at` lead into the index by employee and time. */
export function onWorkDays({ from, to }: DateRange): Expression<SqlBool> {
  return sql`"at" between ${instantAt(from) - DAY} and ${instantAt(to) + LOOK_BACK}
    and ${UNINDEXED_WORK_DAY} between ${from} and ${to}`;
}

/** The punches that count, from one work day before the range to one after. Their ids are blank. */
export async function loadCountedPunches(
  db: CompanyDb,
  employeeIds: string[],
  { from, to }: DateRange,
): Promise<(employeeId: string) => TimedPunch[]> {
  const rows = await db
    .selectFrom('punches')
    .select(['employeeId', packed.as('punches')])
    .where('employeeId', 'in', employeeIds)
    .where(onWorkDays({ from: addDays(from, -1), to: addDays(to, 1) }))
    .where('syncState', '=', 'synced')
    .groupBy('employeeId')
    .execute();
  const byEmployee = new Map(rows.map(row => [row.employeeId, fromJson(row.punches)]));
  return employeeId =>
    (byEmployee.get(employeeId) ?? []).map(([type, at, pinnedDay]) => ({
      id: '',
      type,
      at,
      pinnedDay,
    }));
}
