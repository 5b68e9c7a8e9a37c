import { object, type InferType } from 'yup';
import { date, uuid, uuids } from '../input/fields';
import { employeeDayShape } from './day-figures';
import { endpoint, SUPERVISORS } from './endpoint';
import { punchShape } from './punches';
import { byId, int, listOf, pageOf, paging, rangeEnd, reviewNote, str } from './shapes';

export const MOST_ACCEPTED_AT_ONCE = 5000;

const reviewFilter = object({ employeeId: uuid, from: date, to: rangeEnd });
export type ReviewFilter = InferType<typeof reviewFilter>;

export const listPunchesInReview = endpoint({
  method: 'GET',
  path: '/review/punches',
  summary: 'Failed, rejected and flagged punches that wait for the caller, oldest first',
  allow: SUPERVISORS,
  query: reviewFilter.shape(paging),
  response: pageOf(punchShape),
});

export const listDaysToCheck = endpoint({
  method: 'GET',
  path: '/review/days',
  summary: "Unconfirmed days to check in the last year's open periods, newest first",
  allow: SUPERVISORS,
  query: reviewFilter.shape(paging),
  response: pageOf(employeeDayShape),
});

const reviewCountsShape = object({ punches: int, corrections: int });
export type ReviewCounts = InferType<typeof reviewCountsShape>;

export const getReviewCounts = endpoint({
  method: 'GET',
  path: '/review/counts',
  summary: 'How many punches and correction requests wait for the caller',
  allow: SUPERVISORS,
  response: reviewCountsShape,
});

const acceptanceShape = object({
  accepted: int,
  refused: listOf(object({ id: str, code: str, message: str })),
});
export type Acceptance = InferType<typeof acceptanceShape>;

export const acceptPunches = endpoint({
  method: 'POST',
  path: '/punches/accept',
  summary:
    'Accept punches in review. A rejected one is replaced by a correction, or stays with the cause',
  allow: SUPERVISORS,
  body: object({ ids: uuids.max(MOST_ACCEPTED_AT_ONCE) }),
  response: acceptanceShape,
});

export const voidPunch = endpoint({
  method: 'POST',
  path: '/punches/:id/void',
  summary: 'Stop a punch from counting. It stays on record, with the reason',
  allow: SUPERVISORS,
  params: byId,
  body: object({ reviewNote: reviewNote.required() }),
  response: punchShape,
});

export const confirmDay = endpoint({
  method: 'POST',
  path: '/review/days/confirm',
  summary: 'Confirm a day to check. It returns to the list if its figures change',
  allow: SUPERVISORS,
  body: object({ employeeId: uuid.required(), date: date.required() }),
});
