import type { ClockFacts } from '@paband/core/api/clock';
import type { Correction } from '@paband/core/api/corrections';
import type { Punch } from '@paband/core/api/punches';
import { workDayOf } from '@paband/core/attendance/clock';
import { replay } from '@paband/core/attendance/replay';
import type { TimedPunch } from '@paband/core/attendance/sequence';
import { SEQUENCE_REASONS } from '@paband/core/attendance/vocabulary';
import { toIso } from '@paband/core/time/dates';
import type { CorrectionEntry, PunchEntry, QueueEntry } from '../queue/entries';
import type { SavedFacts } from '../queue/saved-facts';
import { trueTime } from './true-time';

/** The server's last word, with what is still on the device among its punches and corrections. */
export interface OwnRecord extends ClockFacts {
  /** The punches that the rules replay, pending ones included. */
  sequence: TimedPunch[];
}

type Undated = Omit<Punch, 'workDay'>;

function timed({ id, type, at, pinnedDay }: Undated): TimedPunch {
  return { id, type, at: Date.parse(at), pinnedDay };
}

function isInSequence({ syncState, reason }: Undated): boolean {
  return syncState !== 'rejected' || SEQUENCE_REASONS.some(each => each === reason);
}

function asPunch(saved: SavedFacts, { punch, stamp, result }: PunchEntry): Undated {
  const { employee, serverTime } = saved.facts;
  const at = result?.at ?? toIso(trueTime(saved, Date.parse(punch.at), stamp));
  return {
    id: punch.id,
    employeeId: employee.id,
    employeeName: employee.name,
    type: punch.type,
    at,
    deviceAt: null,
    receivedAt: toIso(Math.max(Date.parse(at), Date.parse(serverTime))),
    pinnedDay: null,
    source: 'phone',
    platform: punch.platform ?? null,
    deviceId: null,
    lat: punch.lat ?? null,
    lng: punch.lng ?? null,
    accuracyM: punch.accuracyM ?? null,
    distanceM: result?.distanceM ?? null,
    insideGeofence: result?.insideGeofence ?? null,
    faceScore: result?.faceScore ?? null,
    voiceScore: result?.voiceScore ?? null,
    verifyResult: result?.verifyResult ?? null,
    photoRef: null,
    syncState: result?.syncState ?? 'pending',
    reason: result?.reason ?? null,
    flags: result?.flags ?? [],
    note: null,
    review: 'none',
    reviewNote: null,
  };
}

function asCorrection(
  { employee }: ClockFacts,
  { id, request, refusal }: CorrectionEntry,
): Correction {
  return {
    ...request,
    id,
    employeeId: employee.id,
    employeeName: employee.name,
    until: request.until ?? null,
    replacesPunchId: request.replacesPunchId ?? null,
    status: refusal ? 'rejected' : 'pending',
    reviewerId: null,
    reviewNote: refusal?.detail ?? null,
    reviewedAt: null,
    createdAt: request.requestedAt,
  };
}

function correctionsOf(facts: ClockFacts, entries: readonly QueueEntry[]): Correction[] {
  const queued = entries
    .filter(entry => entry.kind === 'correction')
    .map(entry => entry.filed ?? asCorrection(facts, entry))
    .filter(({ id }) => !facts.corrections.some(known => known.id === id));
  return [...facts.corrections, ...queued];
}

export function ownRecord(saved: SavedFacts, entries: readonly QueueEntry[]): OwnRecord {
  const { facts } = saved;
  const queued = entries
    .filter(entry => entry.kind === 'punch')
    .filter(
      ({ id }) => !facts.punches.some(known => known.id === id && known.syncState !== 'pending'),
    )
    .map(entry => asPunch(saved, entry));
  const known = facts.punches.filter(({ id }) => !queued.some(punch => punch.id === id));
  const sequence = [...known, ...queued].filter(isInSequence).map(timed);

  const { verdicts } = replay(facts.calendar, sequence);
  const days = new Map(verdicts.map(({ punch, workDay }) => [punch.id, workDay]));
  const dated = queued.map(punch => ({
    ...punch,
    workDay: days.get(punch.id) ?? workDayOf(facts.calendar, sequence, timed(punch)),
  }));
  const punches = [...known, ...dated].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  return { ...facts, punches, sequence, corrections: correctionsOf(facts, entries) };
}
