import { object, type InferType } from 'yup';
import {
  PLATFORMS,
  PUNCH_FLAGS,
  PUNCH_REASONS,
  PUNCH_SOURCES,
  PUNCH_TYPES,
  REVIEW_STATES,
  SYNC_STATES,
  VERIFY_RESULTS,
} from '../attendance/vocabulary';
import { uuid } from '../input/fields';
import { endpoint, PEOPLE } from './endpoint';
import { locationShape } from './locations';
import { bool, byId, choice, dateRange, int, listOf, num, pageOf, paging, str } from './shapes';

export const punchShape = object({
  id: str,
  employeeId: str,
  employeeName: str,
  type: choice(PUNCH_TYPES),
  at: str,
  deviceAt: str.nullable(),
  receivedAt: str,
  workDay: str,
  pinnedDay: str.nullable(),
  source: choice(PUNCH_SOURCES),
  platform: choice(PLATFORMS).nullable(),
  deviceId: str.nullable(),
  lat: num.nullable(),
  lng: num.nullable(),
  accuracyM: int.nullable(),
  distanceM: int.nullable(),
  insideGeofence: bool.nullable(),
  faceScore: num.nullable(),
  voiceScore: num.nullable(),
  verifyResult: choice(VERIFY_RESULTS).nullable(),
  photoRef: str.nullable(),
  syncState: choice(SYNC_STATES),
  reason: choice(PUNCH_REASONS).nullable(),
  flags: listOf(choice(PUNCH_FLAGS)),
  note: str.nullable(),
  review: choice(REVIEW_STATES),
  reviewNote: str.nullable(),
});
export type Punch = InferType<typeof punchShape>;

export const listPunches = endpoint({
  method: 'GET',
  path: '/punches',
  summary: 'The punches of a range of work days, by day and time, rejected ones included',
  allow: PEOPLE,
  query: object({ ...paging, ...dateRange, employeeId: uuid }),
  response: pageOf(punchShape),
});

const punchDetailShape = punchShape.shape({
  location: locationShape,
  deviceName: str.nullable(),
  enteredByName: str.nullable(),
  reviewerName: str.nullable(),
  reviewedAt: str.nullable(),
  hasEnrollmentPhoto: bool,
  hasRecording: bool,
});
export type PunchDetail = InferType<typeof punchDetailShape>;

export const getPunch = endpoint({
  method: 'GET',
  path: '/punches/:id',
  summary: 'One punch, with all that a reviewer needs',
  allow: PEOPLE,
  params: byId,
  response: punchDetailShape,
});

export const getPunchPhoto = endpoint({
  method: 'GET',
  path: '/punches/:id/photo',
  summary: "A punch's photo",
  allow: PEOPLE,
  params: byId,
  download: ['image/jpeg'],
});

export const getPunchRecording = endpoint({
  method: 'GET',
  path: '/punches/:id/recording',
  summary: "A punch's voice recording",
  allow: PEOPLE,
  params: byId,
  download: ['audio/mp4', 'audio/webm', 'audio/ogg', 'audio/wav'],
});
