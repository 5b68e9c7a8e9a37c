import {
  MAX_SYNC_PUNCHES,
  sampleField,
  sentPunch,
  syncPunches,
  type SentPunch,
} from '@paband/core/api/sync';
import { BIOMETRIC_KINDS, type BiometricKind } from '@paband/core/attendance/vocabulary';
import type { MessageCode } from '@paband/core/messages/catalog';
import { attempt, isPlainObject } from 'es-toolkit';
import { invalidField, type Problem } from '../../http/problem';
import type { Call } from '../../http/route';
import { MEGABYTE, readUpload, type Upload } from '../../http/uploads';
import { validated } from '../../http/validate';

const LIMITS = { files: 2 * MAX_SYNC_PUNCHES + 1, totalBytes: 25 * MEGABYTE };

export interface Incoming {
  sent: SentPunch;
  samples: { kind: BiometricKind; bytes: Buffer }[];
}

export interface Batch {
  /** Those that could be read, each id once. */
  punches: Incoming[];
  /** One for each entry: its id as the device spelt it, and as we do if the entry could be read. */
  places: { sentId: string | null; id: string | null; errors?: Record<string, MessageCode> }[];
}

/** Clients send the JSON as a plain field, as a field typed as JSON, or as a file. */
function entriesIn({ fields, files }: Upload): unknown[] {
  const part =
    fields.get('batch') ?? files.find(({ field }) => field === 'batch')?.bytes.toString();
  if (part === undefined) throw invalidField('batch', 'required');
  const [broken, body] = attempt((): unknown =>
    typeof part === 'string' ? JSON.parse(part) : part,
  );
  if (broken) throw invalidField('batch', 'unreadable_request');
  return validated(syncPunches.body, body).punches;
}

function samplesOf(id: string, files: Map<string, Buffer>): Incoming['samples'] {
  return BIOMETRIC_KINDS.flatMap(kind => {
    const bytes = files.get(sampleField(id, kind));
    return bytes ? [{ kind, bytes }] : [];
  });
}

function batchOf(entries: unknown[], uploaded: Upload['files']): Batch {
  const files = new Map(uploaded.map(({ field, bytes }) => [field.toLowerCase(), bytes]));
  const punches = new Map<string, Incoming>();
  const places = entries.map(entry => {
    const sentId = isPlainObject(entry) && typeof entry.id === 'string' ? entry.id : null;
    const [refusal, sent] = attempt<SentPunch, Problem>(() => validated(sentPunch, entry));
    if (!sent) return { sentId, id: null, errors: refusal?.details.errors };
    const first = punches.get(sent.id) ?? { sent, samples: samplesOf(sent.id, files) };
    punches.set(sent.id, first);
    // A second badge under one id is another person's punch, and must not pass as stored.
    return { sentId, id: first.sent.qrToken === sent.qrToken ? sent.id : null };
  });
  return { punches: [...punches.values()], places };
}

export async function readBatch({ request, body }: Call<typeof syncPunches>): Promise<Batch> {
  if (!request.isMultipart()) return batchOf(body.punches, []);
  const upload = await readUpload(request, LIMITS);
  return batchOf(entriesIn(upload), upload.files);
}
