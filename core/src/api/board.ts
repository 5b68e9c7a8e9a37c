import { object, type InferType } from 'yup';
import { BOARD_GROUPS } from '../attendance/board';
import { date, oneOf, uuid } from '../input/fields';
import { employeeDayShape } from './day-figures';
import { endpoint, SUPERVISORS } from './endpoint';
import { punchShape } from './punches';
import { int, pageOf, paging } from './shapes';

const boardFilter = object({ date, locationId: uuid, employeeId: uuid });
export type BoardFilter = InferType<typeof boardFilter>;

const boardShape = pageOf(punchShape).shape({
  counts: object({ present: int, late: int, absent: int, onLeave: int }),
});
export type Board = InferType<typeof boardShape>;

export const getBoard = endpoint({
  method: 'GET',
  path: '/board',
  summary:
    "A work day's counts, and its punches, newest first. Someone late is also present. Without `date`: today's, and any other shift's punches since midnight",
  allow: SUPERVISORS,
  query: boardFilter.shape(paging),
  response: boardShape,
});

export const listBoardPeople = endpoint({
  method: 'GET',
  path: '/board/people',
  summary: "The people behind one of the board's counts, by name",
  allow: SUPERVISORS,
  query: boardFilter.shape({ ...paging, group: oneOf(BOARD_GROUPS).required() }),
  response: pageOf(employeeDayShape),
});
