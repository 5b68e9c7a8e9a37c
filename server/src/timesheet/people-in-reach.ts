import { employeeInReach, withinReach, type Reach } from '../access/reach';
import type { Visit } from '../http/route';
import { CALENDAR_COLUMNS, type CalendarOwner } from '../schedules/calendars';

export type Member = CalendarOwner & { name: string };

/** By name, leavers included. */
export async function peopleInReach(
  visit: Visit,
  reach: Reach,
  { employeeId, locationId }: { employeeId?: string; locationId?: string },
): Promise<Member[]> {
  let people = visit.db
    .selectFrom('employees')
    .select([...CALENDAR_COLUMNS, 'name'])
    .where(withinReach(visit.caller, 'employees.id', reach));
  if (employeeId) {
    await employeeInReach(visit, employeeId, 'attendance');
    people = people.where('id', '=', employeeId);
  }
  if (locationId) people = people.where('locationId', '=', locationId);
  return people.orderBy('nameKey').orderBy('id').execute();
}
