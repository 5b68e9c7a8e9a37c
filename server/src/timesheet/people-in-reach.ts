import type { SelectQueryBuilder } from 'kysely';
import { employeeInReach, withinReach, type Reach } from '../access/reach';
import type { Tables } from '../database/tables';
import type { Visit } from '../http/route';

export type People = SelectQueryBuilder<Tables, 'employees', object>;

type Filtered = Visit & { query: { employeeId?: string; locationId?: string } };

/** Naming someone whom the caller may not see is a 404, and not an empty list. */
export async function assertFilterInReach(call: Filtered): Promise<void> {
  if (call.query.employeeId) await employeeInReach(call, call.query.employeeId, 'attendance');
}

/** Leavers included. */
export function peopleInReach({ db, caller, query }: Filtered, reach: Reach): People {
  let people = db.selectFrom('employees').where(withinReach(caller, 'employees.id', reach));
  if (query.employeeId) people = people.where('id', '=', query.employeeId);
  if (query.locationId) people = people.where('locationId', '=', query.locationId);
  return people;
}

export function byName(people: People): People {
  return people.orderBy('nameKey').orderBy('id');
}
