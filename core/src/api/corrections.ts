import { object, type InferType } from 'yup';
import { PUNCH_TYPES, REQUEST_STATUSES } from '../attendance/vocabulary';
import { date, instant, oneOf, text, uuid } from '../input/fields';
import { endpoint, PEOPLE } from './endpoint';
import { choice, str } from './shapes';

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
