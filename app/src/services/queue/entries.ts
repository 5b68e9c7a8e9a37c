import type { Correction, CorrectionInput } from '@paband/core/api/corrections';
import type { SentPunch, SyncResult } from '@paband/core/api/sync';
import { PUNCH_TYPES, type BiometricKind } from '@paband/core/attendance/vocabulary';
import type { MessageCode } from '@paband/core/messages/catalog';
import { array, number, object, string } from 'yup';
import type { ProblemBody } from '../api/api-error';
import type { Sample } from '../files/types';
import type { UptimeStamp } from '../uptime/types';

export const QUEUE_FORMAT = 1;

export type Samples = Partial<Record<BiometricKind, Sample>>;

/** What the device observed at the tap. */
export interface PunchDraft {
  punch: Omit<SentPunch, 'ageMs' | 'canRetry'>;
  stamp: UptimeStamp;
  /** Whose badge a kiosk read. */
  name?: string;
}

interface Queued {
  format: typeof QUEUE_FORMAT;
  id: string;
  /** From a counter, because the clock can be set. */
  order: number;
  /** How often it has failed when sent alone, and how it last did. */
  strikes: number;
  trouble?: MessageCode;
}

export interface PunchEntry extends Queued, PunchDraft {
  kind: 'punch';
  samples: { kind: BiometricKind; mediaType: string; size: number }[];
  atCamera: boolean;
  result?: SyncResult;
}

/** With a `qrToken`, it is a kiosk's scan that made no punch. */
export type QueuedRequest = CorrectionInput & { qrToken?: string };

export interface CorrectionEntry extends Queued {
  kind: 'correction';
  request: QueuedRequest;
  filed?: Correction;
  refusal?: ProblemBody;
}

export type QueueEntry = PunchEntry | CorrectionEntry;

/** Still to be sent, because the server has not given its last word on it. */
export function isWaiting(entry: QueueEntry): boolean {
  if (entry.kind === 'correction') return !entry.filed && !entry.refusal;
  return !entry.result || entry.result.syncState === 'pending';
}

/** Refused without being stored, so the device holds the only trace of it. */
export function isTurnedAway(entry: QueueEntry): boolean {
  if (entry.kind === 'correction') return !!entry.refusal;
  return entry.result?.reason === 'invalid' && entry.result.at === null;
}

const punchType = string().oneOf(PUNCH_TYPES).required();

const queued = object({
  format: number().oneOf([QUEUE_FORMAT]).required(),
  id: string().required(),
  order: number().required(),
  strikes: number().required(),
});

const ESSENTIALS = {
  punch: queued.shape({
    punch: object({ type: punchType, at: string().required() }).required(),
    stamp: object().required(),
    samples: array().required(),
  }),
  correction: queued.shape({
    request: object({ requestedType: punchType, requestedAt: string().required() }).required(),
  }),
};

/** Null for a damaged entry, or one in a format that this release does not know. */
export function parseEntry(text: string): QueueEntry | null {
  try {
    const entry = JSON.parse(text) as QueueEntry;
    return ESSENTIALS[entry.kind].isValidSync(entry, { strict: true }) ? entry : null;
  } catch {
    return null;
  }
}
