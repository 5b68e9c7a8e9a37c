import type { SelectQueryBuilder } from 'kysely';
import { sql } from 'kysely';
import type { UserRow } from '../auth/tables';
import type { Bit } from '../database/columns';
import type { CompanyDb } from '../database/company-db';
import type { Tables } from '../database/tables';
import { found } from '../http/problem';
import type { EmployeeRow } from './tables';

/** An employee together with their account. */
export interface EmployeeRecord extends EmployeeRow, Pick<UserRow, 'role' | 'email'> {
  userId: string;
  hasPassword: Bit;
}

export type EmployeeQuery = SelectQueryBuilder<Tables, 'employees' | 'users', EmployeeRecord>;

export function selectEmployees(db: CompanyDb): EmployeeQuery {
  return db
    .selectFrom('employees')
    .innerJoin('users', join =>
      join
        .onRef('users.companyId', '=', 'employees.companyId')
        .onRef('users.employeeId', '=', 'employees.id'),
    )
    .selectAll('employees')
    .select(['users.id as userId', 'users.role', 'users.email'])
    .select(sql<Bit>`case when "passwordHash" is null then 0 else 1 end`.as('hasPassword'));
}

export async function readEmployee(db: CompanyDb, id: string): Promise<EmployeeRecord> {
  return found(await selectEmployees(db).where('employees.id', '=', id).executeTakeFirst());
}
