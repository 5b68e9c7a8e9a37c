import { object, type InferType } from 'yup';
import { date, text, uuid } from '../input/fields';
import { ROSTER_KINDS } from '../schedules/roster';
import { endpoint, PEOPLE, SUPERVISORS } from './endpoint';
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

const rosterFilter = object({
  from: date,
  locationId: uuid,
  employeeId: uuid,
  /** Only those whom it rosters in these days. */
  scheduleId: uuid,
  search: text(120),
});
export type RosterFilter = InferType<typeof rosterFilter>;

const coverShape = object({ days: listOf(object({ date: str, onDuty: int })) });
export type RosterCover = InferType<typeof coverShape>;

export const getRoster = endpoint({
  method: 'GET',
  path: '/roster',
  summary:
    "Seven days (this week's unless `from` is given) for each employee in the caller's reach",
  allow: PEOPLE,
  query: rosterFilter.shape(paging),
  response: rosterShape,
});

export const getRosterCover = endpoint({
  method: 'GET',
  path: '/roster/cover',
  summary: 'How many people on the whole of that roster have a shift to work on each day',
  allow: SUPERVISORS,
  query: rosterFilter,
  response: coverShape,
});
