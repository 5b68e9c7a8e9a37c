import type { Employee, listEmployees } from '@paband/core/api/employees';
import type { Page } from '@paband/core/api/shapes';
import { matchKey } from '@paband/core/input/match-key';
import { sql, type Expression, type SqlBool } from 'kysely';
import { withinReach } from '../access/reach';
import { mapPage, queryPage } from '../database/paging';
import type { Call } from '../http/route';
import { selectEmployees, type EmployeeQuery } from './employee-records';
import { employeePresenter } from './present-employee';

type ListCall = Call<typeof listEmployees>;

// Fewer digits than this are somewhere in almost every number, and would bury a search by code.
const PHONE_PART = /^\+?\d{4,}$/;

function contains(column: string, part: string): Expression<SqlBool> {
  return sql`${sql.ref(column)} like ${`%${part.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
}

export function matchesSearch(search: string): Expression<SqlBool> {
  const key = matchKey(search);
  const everyWord = key.split(' ').map(word => contains('employees.nameKey', word));
  const ways = [sql`(${sql.join(everyWord, sql` and `)})`, contains('employees.codeKey', key)];
  const digits = key.replace(/[ ()-]/g, '');
  if (PHONE_PART.test(digits)) {
    ways.push(contains('employees.phone', digits.replace(/^(\+92|0092|92(?=3\d{6}))0?/, '0')));
  }
  return sql`(${sql.join(ways, sql` or `)})`;
}

function filtered({ db, caller, query }: ListCall): EmployeeQuery {
  const { search, status, locationId, managerId, supervisors } = query;
  let list = selectEmployees(db).where(withinReach(caller, 'employees.id', 'attendance'));
  if (search) list = list.where(matchesSearch(search));
  if (status) list = list.where('deactivatedAt', status === 'active' ? 'is' : 'is not', null);
  if (locationId) list = list.where('locationId', '=', locationId);
  if (managerId) list = list.where('managerId', '=', managerId);
  if (supervisors) list = list.where('role', '<>', 'employee');
  return list;
}

export async function findEmployees(call: ListCall): Promise<Page<Employee>> {
  const page = await queryPage(filtered(call), call.query, {
    'employees.nameKey': 'text',
    'employees.id': 'text',
  });
  return mapPage(
    page,
    await employeePresenter(
      call,
      page.items.map(record => record.id),
    ),
  );
}
