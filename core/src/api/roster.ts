import { object, type InferType } from 'yup';
import { date, text, uuid } from '../input/fields';
import { ROSTER_KINDS } from '../schedules/roster';
import { endpoint, PEOPLE } from './endpoint';
import { holidayShape } from './holidays';
import { hoursShape } from './schedules';
import { bool, choice, int, listOf, pageOf, paging, str } from './shapes';

const rosterRowShape = object({
  employeeId: str,
  name: str,
  code: str,
  days: listOf(
    object({
      date: str,
      kind: choice(ROSTER_KINDS),
      scheduleId: str.nullable(),
      hours: hoursShape.nullable(),
      scheduledMin: int,
      leavePaid: bool.nullable(),
    }),
  ),
});
export type RosterRow = InferType<typeof rosterRowShape>;

const rosterShape = pageOf(rosterRowShape).shape({ holidays: listOf(holidayShape) });
export type Roster = InferType<typeof rosterShape>;

export const getRoster = endpoint({
  method: 'GET',
  path: '/roster',
  summary:
    "Seven days (this week's unless `from` is given) for each employee in the caller's reach",
  allow: PEOPLE,
  query: object({ ...paging, from: date, locationId: uuid, employeeId: uuid, search: text(120) }),
  response: rosterShape,
});
