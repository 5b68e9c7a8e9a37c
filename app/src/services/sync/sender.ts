import type { Correction } from '@paband/core/api/corrections';
import type { SyncResult } from '@paband/core/api/sync';
import { SAMPLE_WINDOW } from '@paband/core/attendance/verification';
import { SYNC_STATES } from '@paband/core/attendance/vocabulary';
import { ApiError, unanswered } from '../api/api-error';
import {
  isWaiting,
  type CorrectionEntry,
  type PunchEntry,
  type QueuedRequest,
  type QueueEntry,
} from '../queue/entries';
import type { Queue } from '../queue/queue';
import { StoreFullError } from '../storage/errors';
import type { Exclusive } from '../storage/types';
import { ageAt } from '../uptime/age';
import { msSinceTap, type Clocks } from './clocks';
import {
  filesOf,
  LONGEST_TIMEOUT,
  planParcels,
  timeoutFor,
  type Parcel,
  type PunchRequest,
} from './requests';

const FAILURES_A_ROUND = 3;
/** The last attempt may begin as the window closes, and take this long to be answered. */
const LONGEST_AT_CAMERA = SAMPLE_WINDOW + LONGEST_TIMEOUT;
const REFUSALS = [403, 404, 409, 422];

/** Both calls fail with an `ApiError`. */
export interface Transport {
  sendPunches(request: PunchRequest): Promise<{ results: SyncResult[] }>;
  sendCorrection(request: QueuedRequest): Promise<Correction>;
}

export interface Sender extends Clocks {
  queue: Queue;
  transport: Transport;
  exclusive: Exclusive;
}

export interface Round {
  /** How many entries got their last word, and how many still wait for it. */
  settled: number;
  waiting: number;
  failure: ApiError | null;
}

async function sendPunches(
  { queue, transport, takeStamp }: Sender,
  entries: PunchEntry[],
  canRetry?: true,
): Promise<SyncResult[]> {
  const files: PunchRequest['files'] = [];
  for (const entry of entries) files.push(...filesOf(entry.id, await queue.samplesOf(entry)));
  const punches: PunchRequest['punches'] = () =>
    entries.map(({ punch, stamp }) => ({ ...punch, ageMs: ageAt(stamp, takeStamp()), canRetry }));
  const { results } = await transport.sendPunches({ punches, files, timeoutMs: timeoutFor(files) });

  const own = new Map<string, SyncResult>();
  for (const { id } of entries) {
    const result = Array.isArray(results) ? results.find(each => each?.id === id) : undefined;
    if (result && SYNC_STATES.includes(result.syncState)) own.set(id, result);
  }
  if (own.size === 0) throw unanswered('not_our_server');
  await queue.recordResults(own);
  return [...own.values()];
}

async function sendCorrection(
  { queue, transport }: Sender,
  { id, request }: CorrectionEntry,
): Promise<void> {
  try {
    const filed = await transport.sendCorrection(request);
    if (!filed.id) throw unanswered('not_our_server');
    await queue.amend(id, { filed });
  } catch (error) {
    if (!(error instanceof ApiError && REFUSALS.includes(error.status))) throw error;
    await queue.amend(id, { refusal: error.problem });
  }
}

/** Gives the number of entries that it settled. */
async function sendParcel(sender: Sender, parcel: Parcel): Promise<number> {
  if (!Array.isArray(parcel)) return sendCorrection(sender, parcel).then(() => 1);
  const results = await sendPunches(sender, parcel);
  return results.filter(({ syncState }) => syncState !== 'pending').length;
}

async function waitingIn(queue: Queue): Promise<QueueEntry[]> {
  return (await queue.read()).entries.filter(isWaiting);
}

function isDue(entry: QueueEntry, waiting: QueueEntry[], clocks: Clocks): boolean {
  if (entry.kind === 'punch')
    return !entry.atCamera || msSinceTap(entry, clocks) > LONGEST_AT_CAMERA;
  // The server would refuse to replace a punch that it has not got yet.
  return !waiting.some(({ id }) => id === entry.request.replacesPunchId);
}

function endsRound({ status, code, retryAfterMs }: ApiError): boolean {
  return retryAfterMs > 0 || status === 401 || status === 429 || code === 'signed_out';
}

/** Sends what is due, once. Several punches that fail together are tried one by one. */
export function sendRound(sender: Sender): Promise<Round> {
  const { queue, exclusive } = sender;
  return exclusive('sender', async () => {
    const waiting = await waitingIn(queue);
    const parcels = planParcels(waiting.filter(entry => isDue(entry, waiting, sender)));
    const failures: ApiError[] = [];
    let settled = 0;
    let unsaved: StoreFullError | undefined;

    for (let parcel = parcels.shift(); parcel; parcel = parcels.shift()) {
      try {
        settled += await sendParcel(sender, parcel);
      } catch (error) {
        if (error instanceof StoreFullError) {
          // Its answers could not be noted, but the rest must still arrive within their 72 hours.
          unsaved = error;
          continue;
        }
        if (!(error instanceof ApiError)) throw error;
        failures.push(error);
        if (endsRound(error)) break;
        if (Array.isArray(parcel) && parcel.length > 1)
          parcels.unshift(...parcel.map(one => [one]));
        else if (error.code === 'no_connection') break;
        else await strike(queue, parcel, error);
        if (failures.length === FAILURES_A_ROUND) break;
      }
    }
    if (unsaved) throw unsaved;
    return { settled, waiting: (await waitingIn(queue)).length, failure: failures.at(-1) ?? null };
  });
}

async function strike(queue: Queue, parcel: Parcel, { code }: ApiError): Promise<void> {
  for (const { id, strikes } of [parcel].flat()) {
    await queue.amend(id, { strikes: strikes + 1, trouble: code });
  }
}

/** Goes beside the rounds, which leave this punch alone, so that no backlog holds its owner up. */
export async function sendFromCamera(
  sender: Sender,
  entry: PunchEntry,
): Promise<SyncResult | undefined> {
  const [result] = await sendPunches(sender, [entry], true);
  return result;
}
