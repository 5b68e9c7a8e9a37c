import { array, object, type InferType } from 'yup';
import {
  PLATFORMS,
  PUNCH_FLAGS,
  PUNCH_REASONS,
  PUNCH_TYPES,
  SAMPLE_HINTS,
  SYNC_STATES,
  VERIFY_RESULTS,
  type BiometricKind,
} from '../attendance/vocabulary';
import { decimal, flag, instant, oneOf, says, text, uuid } from '../input/fields';
import { endpoint, PEOPLE } from './endpoint';
import { latitude, longitude } from './locations';
import { bool, choice, int, listOf, num, str } from './shapes';

export const MAX_SYNC_PUNCHES = 200;

/** Only a label, so one that we do not know must not cost the punch. */
const platform = oneOf(PLATFORMS)
  .transform((sent: unknown) => PLATFORMS.find(name => name === String(sent).toLowerCase()) ?? null)
  .nullable();

/** What a device observed. Checked one by one, so that a bad punch never fails its batch. */
export const sentPunch = object({
  id: uuid.required(),
  type: oneOf(PUNCH_TYPES).required(),
  at: instant.required(),
  ageMs: decimal(0, 1e11, 'invalid_value').nullable(),
  /** At the tap, `at` agreed with the server's last known time, carried on the clock of `ageMs`. */
  clockChecked: flag.nullable(),
  lat: latitude.nullable(),
  lng: longitude.nullable(),
  accuracyM: decimal(0, 1e8, 'invalid_value').nullable(),
  mocked: flag.nullable(),
  platform,
  canRetry: flag.nullable(),
  qrToken: text(200).nullable(),
});
export type SentPunch = InferType<typeof sentPunch>;

/** `body` stands for an entry that is no punch at all. */
const fieldErrors = object(
  Object.fromEntries(
    [...Object.keys(sentPunch.fields), 'body'].map(name => [name, str.optional()]),
  ),
);

const syncResultShape = object({
  id: str.nullable(),
  syncState: choice(SYNC_STATES),
  reason: choice(PUNCH_REASONS).nullable(),
  message: str.nullable(),
  /** Why an `invalid` punch could not be read, by field. */
  errors: fieldErrors.optional().default(undefined),
  attemptsLeft: int.optional(),
  hint: choice(SAMPLE_HINTS).optional(),
  at: str.nullable(),
  distanceM: int.nullable(),
  insideGeofence: bool.nullable(),
  faceScore: num.nullable(),
  voiceScore: num.nullable(),
  verifyResult: choice(VERIFY_RESULTS).nullable(),
  flags: listOf(choice(PUNCH_FLAGS)),
});
export type SyncResult = InferType<typeof syncResultShape>;

/** The multipart field that carries a punch's photo or recording. */
export function sampleField(punchId: string, kind: BiometricKind): string {
  return `${punchId}.${kind === 'face' ? 'photo' : 'voice'}`;
}

export const syncPunches = endpoint({
  method: 'POST',
  path: '/punches/sync',
  summary: 'Hand in punches, and get one result for each',
  allow: [...PEOPLE, 'kiosk', 'leaver', 'former_kiosk'],
  body: object({ punches: array().max(MAX_SYNC_PUNCHES, says('too_many_punches')).required() }),
  upload: {
    batch: 'The JSON body, first. Files follow, named <punch id>.photo and <punch id>.voice',
  },
  response: object({ results: listOf(syncResultShape) }),
});
