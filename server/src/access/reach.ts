import { sql, type Expression, type SqlBool } from 'kysely';
import type { CompanyDb } from '../database/company-db';
import { found, Problem } from '../http/problem';
import type { EmployeeRow } from '../people/tables';
import type { Person } from './caller';

// Which callers may use a route stands in its endpoint. Whose records they reach is decided here.

type Subject = Pick<EmployeeRow, 'id' | 'managerId'>;

/**
 * - `attendance`: see punches, days, shifts and leave.
 * - `private`: see salary, CNIC, payslips and badge.
 * - `decide`: approve, enter, accept or void.
 */
export type Reach = 'attendance' | 'private' | 'decide';

export function reaches(caller: Person, employee: Subject, reach: Reach): boolean {
  if (caller.kind === 'admin') return true;
  if (employee.id === caller.employeeId) return reach !== 'decide';
  const inTeam = employee.managerId !== null && employee.managerId === caller.employeeId;
  return caller.kind === 'manager' && inTeam && reach !== 'private';
}

/** Someone whom the caller may not even see is answered as if they did not exist. */
export function assertReach(caller: Person, employee: Subject, reach: Reach): void {
  if (reaches(caller, employee, reach)) return;
  if (!reaches(caller, employee, 'attendance')) throw new Problem(404, 'not_found');
  throw new Problem(403, employee.id === caller.employeeId ? 'own_record' : 'forbidden');
}

export async function employeeInReach(
  { db, caller }: { db: CompanyDb; caller: Person },
  employeeId: string,
  reach: Reach,
): Promise<EmployeeRow> {
  const employee = found(
    await db.selectFrom('employees').selectAll().where('id', '=', employeeId).executeTakeFirst(),
  );
  assertReach(caller, employee, reach);
  return employee;
}

/** `reaches`, as a condition on a column that holds an employee's id. */
export function withinReach(caller: Person, column: string, reach: Reach): Expression<SqlBool> {
  if (caller.kind === 'admin') return sql`1 = 1`;
  const id = sql.ref(column);
  const own = reach === 'decide' ? sql`1 = 0` : sql`${id} = ${caller.employeeId}`;
  if (caller.kind !== 'manager' || reach === 'private') return sql`${own}`;
  return sql`(${own} or ${id} in (
    select team."id" from "employees" team
    where team."companyId" = ${caller.companyId}
      and team."managerId" = ${caller.employeeId} and team."id" <> team."managerId"))`;
}

/** The caller's own employee id, for calls that make no sense without one. */
export function ownEmployeeId(caller: Person): string {
  if (caller.employeeId === null) throw new Problem(403, 'not_an_employee');
  return caller.employeeId;
}
