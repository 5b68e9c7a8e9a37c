import type { EmployeeChanges } from '@paband/core/api/employees';
import { matchKey } from '@paband/core/input/match-key';
import type { UserRow } from '../auth/tables';
import type { CompanyDb } from '../database/company-db';
import { invalidField, Problem } from '../http/problem';
import { selectEmployees, type EmployeeRecord } from './employee-records';
import type { Workplace } from './workplace';

// These span employees, so they are true only while the transaction holds the company.

async function checkCode(tx: CompanyDb, code: string, selfId?: string): Promise<void> {
  const holder = await tx
    .selectFrom('employees')
    .select(['id', 'name'])
    .where('codeKey', '=', matchKey(code))
    .executeTakeFirst();
  if (holder && holder.id !== selfId) {
    throw invalidField('code', 'employee_code_taken', { name: holder.name });
  }
}

async function checkManager(tx: CompanyDb, managerId: string, selfId?: string): Promise<void> {
  if (managerId === selfId) throw invalidField('managerId', 'manager_is_self');
  const manager = await selectEmployees(tx)
    .where('employees.id', '=', managerId)
    .executeTakeFirst();
  if (!manager || manager.role === 'employee' || manager.deactivatedAt !== null) {
    throw invalidField('managerId', 'manager_not_supervisor');
  }
}

export function checkPlacement({ locations, schedules }: Workplace, fields: EmployeeChanges): void {
  if (fields.locationId) {
    const location = locations.get(fields.locationId);
    if (!location) throw invalidField('locationId', 'not_a_choice');
    if (location.archived) throw invalidField('locationId', 'location_archived');
  }
  if (fields.scheduleId && schedules.get(fields.scheduleId)?.archived !== 0) {
    throw invalidField('scheduleId', 'not_a_choice');
  }
}

/** Checks the fields that are new or changed against the rest of the company. */
export async function checkFields(
  tx: CompanyDb,
  workplace: Workplace,
  fields: EmployeeChanges,
  selfId?: string,
): Promise<void> {
  if (fields.code) await checkCode(tx, fields.code, selfId);
  checkPlacement(workplace, fields);
  if (fields.managerId) await checkManager(tx, fields.managerId, selfId);
}

type Account = Pick<UserRow, 'id' | 'name' | 'employeeId'>;

export function accountWithEmail(tx: CompanyDb, email: string): Promise<Account | undefined> {
  return tx
    .selectFrom('users')
    .select(['id', 'name', 'employeeId'])
    .where('email', '=', email)
    .executeTakeFirst();
}

export function emailTakenBy({ name }: Account): Problem {
  return invalidField('email', 'employee_email_taken', { name });
}

/** An admin who has not accepted their invite does not count: the code may be lost. */
export async function assertNotLastAdmin(tx: CompanyDb, employee: EmployeeRecord): Promise<void> {
  if (employee.role !== 'admin') return;
  const another = await tx
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'admin')
    .where('disabledAt', 'is', null)
    .where('passwordHash', 'is not', null)
    .where('id', '<>', employee.userId)
    .executeTakeFirst();
  if (!another) throw new Problem(409, 'last_admin');
}
