import type { Punch } from '@paband/core/api/punches';
import { clockStatus, type ClockStatus } from '@paband/core/attendance/clock';
import { replay } from '@paband/core/attendance/replay';
import { isTurnedDown, REJECTED_SHOWN_FOR } from '@paband/core/attendance/review';
import { stateAfter, typesAllowed, type TimedPunch } from '@paband/core/attendance/sequence';
import { hasLapsed, type Stint } from '@paband/core/attendance/stints';
import type { ClockState, PunchType } from '@paband/core/attendance/vocabulary';
import { lapseInstant, shiftClaiming } from '@paband/core/attendance/work-day';
import type { Instant } from '@paband/core/time/dates';
import type { OwnRecord } from './own-record';

export interface Standing extends ClockStatus {
  /** The state by punches alone. `state` also takes the person's word, as `restsOn` says. */
  punchedState: ClockState;
  restsOn: 'request' | 'other_device' | null;
  /** Those that make up the running hours. */
  stints: Stint[];
}

/** Someone whose clock-in waits for approval must still be able to clock out that evening. */
function asRequested({ sequence, corrections }: OwnRecord): TimedPunch[] {
  const requests = corrections.filter(({ status, until }) => status === 'pending' && !until);
  const kept = sequence.filter(({ id }) => !requests.some(each => each.replacesPunchId === id));
  const requested = requests.map(({ id, requestedType, requestedAt, date }) => ({
    id,
    type: requestedType,
    at: Date.parse(requestedAt),
    pinnedDay: date,
  }));
  return [...kept, ...requested];
}

/** A break begun after "I am already In" stands for as long as that unseen `in` could. */
function claimedState(
  { calendar, sequence, punches }: OwnRecord,
  status: ClockStatus,
  saidInAt: Instant | null,
  now: Instant,
): ClockState | null {
  const claims: Pick<TimedPunch, 'type' | 'at'>[] = sequence.filter(({ id }) =>
    punches.some(punch => punch.id === id && punch.syncState === 'pending'),
  );
  if (saidInAt !== null) claims.unshift({ type: 'in', at: saidInAt });
  const latest = claims.sort((a, b) => a.at - b.at).at(-1);
  if (status.state !== 'out' || !latest || latest.at <= (status.lastPunch?.at ?? 0)) return null;
  const lapsesAt = lapseInstant(calendar, shiftClaiming(calendar, latest.at), latest.at);
  return now < lapsesAt ? stateAfter(latest.type) : null;
}

export function standingOf(record: OwnRecord, now: Instant, saidInAt: Instant | null): Standing {
  const status = clockStatus(record.calendar, asRequested(record), now);
  const punchedState = clockStatus(record.calendar, record.sequence, now).state;
  const claimed = claimedState(record, status, saidInAt, now);
  const state = claimed ?? status.state;
  const ground = claimed ? 'other_device' : 'request';
  const restsOn = state === punchedState ? null : ground;
  const stints = replay(record.calendar, asRequested(record)).stints.filter(
    stint => stint.workDay === status.shift.date && !hasLapsed(stint, now),
  );
  return { ...status, state, allowed: typesAllowed(state), punchedState, restsOn, stints };
}

export function canPunch({ allowed, punchedState }: Standing, type: PunchType): boolean {
  return allowed.includes(type) || typesAllowed(punchedState).includes(type);
}

/** The punches that will count once the pending requests are approved. */
export function countingIfApproved(record: OwnRecord): string[] {
  const { verdicts } = replay(record.calendar, asRequested(record));
  return verdicts.filter(({ outcome }) => outcome === 'accepted').map(({ punch }) => punch.id);
}

/** Lately rejected punches that nobody has acted on. The timesheet shows them all. */
export function unansweredRejections(record: OwnRecord, now: Instant): Punch[] {
  const hopeful = countingIfApproved(record);
  const isRequested = ({ id, type, at }: Punch): boolean =>
    record.corrections.some(
      ({ replacesPunchId, requestedType, requestedAt }) =>
        replacesPunchId === id || (requestedType === type && requestedAt === at),
    );
  return record.punches
    .filter(punch => isTurnedDown(punch) && now - Date.parse(punch.receivedAt) < REJECTED_SHOWN_FOR)
    .filter(punch => !hopeful.includes(punch.id) && !isRequested(punch));
}
