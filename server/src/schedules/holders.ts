import { assignmentOn, scheduleIdsUsed } from '@paband/core/schedules/assignments';
import type { LocalDate } from '@paband/core/time/dates';
import { countBy } from 'es-toolkit';
import { sql, type Expression, type SqlBool } from 'kysely';
import { fromJson } from '../database/columns';
import type { CompanyDb } from '../database/company-db';
import type { EmployeeRow } from '../people/tables';
import { REJUDGE_COLUMNS } from '../punches/ledger';

export const HOLDER_COLUMNS = [...REJUDGE_COLUMNS, 'name'] as const;
export type Holder = Pick<EmployeeRow, (typeof HOLDER_COLUMNS)[number]>;

/** Has a schedule or an assignment of this id on any date. */
export function holds(id: string): Expression<SqlBool> {
  return sql<SqlBool>`"assignments" like ${`%"${id}"%`}`;
}

/** Leavers too. */
export function holdersOf(db: CompanyDb, id: string): Promise<Holder[]> {
  return db.selectFrom('employees').select(HOLDER_COLUMNS).where(holds(id)).execute();
}

/** By schedule id. A rotation counts toward each of its schedules. */
export async function headcountsOn(
  db: CompanyDb,
  date: LocalDate,
): Promise<Record<string, number>> {
  const employees = await db
    .selectFrom('employees')
    .select('assignments')
    .where('deactivatedAt', 'is', null)
    .execute();
  const held = employees.flatMap(employee => {
    const working = fromJson(employee.assignments).filter(one => one.scheduleId ?? one.rotation);
    const assignment = assignmentOn(working, date);
    return assignment ? scheduleIdsUsed([assignment]) : [];
  });
  return countBy(held, id => id);
}
