import { sampleField, type SentPunch } from '@paband/core/api/sync';
import { BIOMETRIC_KINDS } from '@paband/core/attendance/vocabulary';
import { SECOND } from '@paband/core/time/dates';
import type { Sample } from '../files/types';
import type { CorrectionEntry, PunchEntry, QueueEntry, Samples } from '../queue/entries';

const MOST_PUNCHES = 25;
const MOST_BYTES = 250_000;
const STRIKES_TO_STEP_ASIDE = 2;

/** Longer than the 15 s that the server may spend on matching. */
const BASE_TIMEOUT = 25 * SECOND;
const SLOWEST_BYTES_A_SECOND = 3_000;
/** An age that reached the server over 2 minutes late would move an honest punch. */
export const LONGEST_TIMEOUT = 110 * SECOND;

export interface PunchRequest {
  /** Call it as the request leaves, and again for a repeat: it reads the punches' ages. */
  punches: () => SentPunch[];
  files: (readonly [field: string, sample: Sample])[];
  timeoutMs: number;
}

/** What goes in one request. */
export type Parcel = PunchEntry[] | CorrectionEntry;

function suspicion({ strikes }: QueueEntry): number {
  return strikes < STRIKES_TO_STEP_ASIDE ? 0 : strikes;
}

function fits(punches: PunchEntry[]): boolean {
  const bytes = punches.flatMap(({ samples }) => samples).reduce((sum, { size }) => sum + size, 0);
  return punches.length <= MOST_PUNCHES && bytes <= MOST_BYTES && !punches.some(suspicion);
}

/** Oldest first, except that an entry which keeps failing goes last, and alone. */
export function planParcels(entries: readonly QueueEntry[]): Parcel[] {
  const parcels: Parcel[] = [];
  const inTurn = [...entries].sort((a, b) => suspicion(a) - suspicion(b) || a.order - b.order);
  for (const entry of inTurn) {
    const last = parcels.at(-1);
    if (entry.kind === 'correction') parcels.push(entry);
    else if (Array.isArray(last) && fits([...last, entry])) last.push(entry);
    else parcels.push([entry]);
  }
  return parcels;
}

export function filesOf(id: string, samples: Samples): PunchRequest['files'] {
  return BIOMETRIC_KINDS.flatMap(kind => {
    const sample = samples[kind];
    return sample ? [[sampleField(id, kind), sample] as const] : [];
  });
}

export function timeoutFor(files: PunchRequest['files']): number {
  const bytes = files.reduce((sum, [, sample]) => sum + sample.bytes.length, 0);
  const uploadMs = Math.round((bytes / SLOWEST_BYTES_A_SECOND) * SECOND);
  return Math.min(LONGEST_TIMEOUT, BASE_TIMEOUT + uploadMs);
}
