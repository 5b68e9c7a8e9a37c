import { object, type InferType } from 'yup';
import { REQUEST_STATUSES } from '../attendance/vocabulary';
import { date, flag, oneOf, text, uuid } from '../input/fields';
import { endpoint, PEOPLE, SUPERVISORS } from './endpoint';
import { bool, byId, choice, dateRange, pageOf, paging, rangeEnd, reviewNote, str } from './shapes';

const LEAVE_STATUSES = [...REQUEST_STATUSES, 'withdrawn', 'cancelled'] as const;
export type LeaveStatus = (typeof LEAVE_STATUSES)[number];

export const leaveInput = object({
  /** The caller's own unless given. */
  employeeId: uuid,
  ...dateRange,
  paid: flag.default(true),
  reason: text(500).nullable(),
});
export type LeaveInput = InferType<typeof leaveInput>;

const leaveShape = object({
  id: str,
  employeeId: str,
  employeeName: str,
  from: str,
  to: str,
  paid: bool,
  reason: str.nullable(),
  status: choice(LEAVE_STATUSES),
  reviewerId: str.nullable(),
  reviewNote: str.nullable(),
  createdAt: str,
});
export type Leave = InferType<typeof leaveShape>;

export const listLeaves = endpoint({
  method: 'GET',
  path: '/leaves',
  summary: "Leave in the caller's reach, latest first",
  allow: PEOPLE,
  query: object({
    ...paging,
    employeeId: uuid,
    status: oneOf(LEAVE_STATUSES),
    from: date,
    to: rangeEnd,
    /** Only leave that the caller may decide on. */
    decidable: flag,
  }),
  response: pageOf(leaveShape),
});

export const createLeave = endpoint({
  method: 'POST',
  path: '/leaves',
  summary: 'Request leave. It is approved at once when the caller may decide on it',
  allow: PEOPLE,
  body: leaveInput,
  response: leaveShape,
  creates: true,
});

export const approveLeave = endpoint({
  method: 'POST',
  path: '/leaves/:id/approve',
  summary: 'Approve a request, paid or unpaid as it asked unless `paid` is given',
  allow: SUPERVISORS,
  params: byId,
  body: object({ paid: flag, reviewNote }),
  response: leaveShape,
});

export const rejectLeave = endpoint({
  method: 'POST',
  path: '/leaves/:id/reject',
  summary: 'Reject a request, with the reason',
  allow: SUPERVISORS,
  params: byId,
  body: object({ reviewNote: reviewNote.required() }),
  response: leaveShape,
});

export const cancelLeave = endpoint({
  method: 'POST',
  path: '/leaves/:id/cancel',
  summary: 'Cancel approved leave: all of it, or only its days from `from` on',
  allow: SUPERVISORS,
  params: byId,
  body: object({ from: date, reviewNote }),
  response: leaveShape,
});

export const withdrawLeave = endpoint({
  method: 'POST',
  path: '/leaves/:id/withdraw',
  summary: "Take back one's own request before it is decided",
  allow: PEOPLE,
  params: byId,
  response: leaveShape,
});
