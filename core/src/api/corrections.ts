import { object, type InferType } from 'yup';
import { PUNCH_TYPES, REQUEST_STATUSES } from '../attendance/vocabulary';
import { date, instant, oneOf, text, uuid } from '../input/fields';
import { dayFiguresShape } from './day-figures';
import { endpoint, PEOPLE, SUPERVISORS } from './endpoint';
import { punchShape } from './punches';
import { bool, byId, choice, listOf, pageOf, paging, rangeEnd, reviewNote, str } from './shapes';

export const correctionInput = object({
  /** Made by the device, so that a request sent twice is filed once. */
  id: uuid,
  /** The work day that the punch should count toward. */
  date: date.required(),
  requestedType: oneOf(PUNCH_TYPES).required(),
  requestedAt: instant.required(),
  /** Adds the opposite punch too: a whole stint, a whole break, or time away. */
  until: instant.nullable(),
  reason: text(500).required(),
  replacesPunchId: uuid.nullable(),
});
export type CorrectionInput = InferType<typeof correctionInput>;

export const correctionShape = object({
  id: str,
  employeeId: str,
  employeeName: str,
  date: str,
  requestedType: choice(PUNCH_TYPES),
  requestedAt: str,
  until: str.nullable(),
  reason: str,
  replacesPunchId: str.nullable(),
  status: choice(REQUEST_STATUSES),
  reviewerId: str.nullable(),
  reviewNote: str.nullable(),
  reviewedAt: str.nullable(),
  createdAt: str,
});
export type Correction = InferType<typeof correctionShape>;

export const requestCorrection = endpoint({
  method: 'POST',
  path: '/corrections',
  summary: 'Ask for one of your own punches to be added or replaced',
  allow: PEOPLE,
  body: correctionInput,
  response: correctionShape,
  creates: true,
});

export const listCorrections = endpoint({
  method: 'GET',
  path: '/corrections',
  summary: "Requests in the caller's reach: newest first, but oldest first for `status=pending`",
  allow: PEOPLE,
  query: object({
    ...paging,
    status: oneOf(REQUEST_STATUSES),
    employeeId: uuid,
    from: date,
    to: rangeEnd,
  }),
  response: pageOf(correctionShape),
});

const previewDayShape = dayFiguresShape.shape({
  /** The punches that count. `changed` marks those that the other side lacks. */
  punches: listOf(object({ type: choice(PUNCH_TYPES), at: str, changed: bool })),
});
export type PreviewDay = InferType<typeof previewDayShape>;

const correctionPreviewShape = object({
  before: previewDayShape,
  after: previewDayShape.nullable(),
  /** Why it cannot be approved, in words. There is then no `after`. */
  obstacle: str.nullable(),
});
export type CorrectionPreview = InferType<typeof correctionPreviewShape>;

export const previewCorrection = endpoint({
  method: 'GET',
  path: '/corrections/:id/preview',
  summary: 'The day as it is, and as it would be if this pending request were approved',
  allow: PEOPLE,
  params: byId,
  response: correctionPreviewShape,
});

export const approveCorrection = endpoint({
  method: 'POST',
  path: '/corrections/:id/approve',
  summary: 'Make the requested punch, and void the one that it replaces',
  allow: SUPERVISORS,
  params: byId,
  body: object({ reviewNote: reviewNote.nullable() }),
  response: correctionShape,
});

export const rejectCorrection = endpoint({
  method: 'POST',
  path: '/corrections/:id/reject',
  summary: 'Refuse a request, with a reason that the employee sees',
  allow: SUPERVISORS,
  params: byId,
  body: object({ reviewNote: reviewNote.required() }),
  response: correctionShape,
});

export const enterPunch = endpoint({
  method: 'POST',
  path: '/punches',
  summary: "Enter someone's punch. The usual rules find its work day, unless `date` names it",
  allow: SUPERVISORS,
  body: object({
    employeeId: uuid.required(),
    type: oneOf(PUNCH_TYPES).required(),
    at: instant.required(),
    reason: text(500).required(),
    date: date.nullable(),
    until: instant.nullable(),
    replacesPunchId: uuid.nullable(),
  }),
  response: punchShape,
  creates: true,
});
