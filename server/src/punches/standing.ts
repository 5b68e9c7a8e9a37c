import { workDayOf } from '@paband/core/attendance/clock';
import { rejudge } from '@paband/core/attendance/rejudge';
import { replay, type Verdict } from '@paband/core/attendance/replay';
import { needsReview } from '@paband/core/attendance/review';
import type { Stint } from '@paband/core/attendance/stints';
import { SEQUENCE_REASONS, type ReviewState } from '@paband/core/attendance/vocabulary';
import { isDateLocked } from '@paband/core/payroll/periods';
import type { ShiftSources } from '@paband/core/schedules/model';
import type { DateRange, Instant, LocalDate } from '@paband/core/time/dates';
import { once } from 'es-toolkit';
import { fromJson } from '../database/columns';
import type { PunchRow } from './tables';

export const SEQUENCE_COLUMNS = [
  'id',
  'type',
  'at',
  'pinnedDay',
  'workDay',
  'syncState',
  'reason',
  'verifyResult',
  'flags',
  'reviewedAt',
] as const;
export type SequenceRow = Pick<PunchRow, (typeof SEQUENCE_COLUMNS)[number]>;

/** The part of a punch that depends on the employee's other punches. */
export type Standing = Pick<PunchRow, 'syncState' | 'reason' | 'workDay' | 'review'>;

export interface Restanding {
  id: string;
  standing: Standing;
}

export interface Rulebook {
  sources: ShiftSources;
  finalized: readonly DateRange[];
  fieldWorker: boolean;
}

type Entry = Omit<SequenceRow, 'workDay'> & { workDay?: LocalDate };
type State = Pick<PunchRow, 'syncState' | 'reason'>;

const LOCKED: State = { syncState: 'rejected', reason: 'period_locked' };

/** Whether the punch goes through the state machine, accepted by it or not. */
export function isInSequence({ syncState, reason }: State): boolean {
  return syncState === 'synced' || SEQUENCE_REASONS.some(each => each === reason);
}

function stateOf({ outcome }: Verdict): State {
  return outcome === 'accepted'
    ? { syncState: 'synced', reason: null }
    : { syncState: 'rejected', reason: outcome };
}

/** A manager's acceptance covers a punch's flags and its face, but not its failing to count. */
function reviewOf(rules: Rulebook, punch: Entry, { syncState, reason }: State): ReviewState {
  if (reason === 'voided') return 'voided';
  const { verifyResult, flags, reviewedAt } = punch;
  const judged = { syncState, reason, verifyResult, flags: fromJson(flags) };
  const needed = needsReview(judged, rules.fieldWorker);
  if (reviewedAt === null) return needed ? 'needed' : 'none';
  return needed && syncState === 'rejected' ? 'needed' : 'accepted';
}

function standingOf(rules: Rulebook, punch: Entry, state: State, workDay: LocalDate): Standing {
  const { syncState, reason } = state;
  return { syncState, reason, workDay, review: reviewOf(rules, punch, state) };
}

function verdictsFrom(rules: Rulebook, punches: Entry[], changedAt: Instant): Map<string, Verdict> {
  const stored = punches.map(({ id, type, at, pinnedDay, syncState, workDay = null }) => {
    return { id, type, at, pinnedDay, workDay, accepted: syncState === 'synced' };
  });
  return new Map(rejudge(rules.sources, stored, changedAt).map(each => [each.punch.id, each]));
}

/** Punches that would land on a finalized day are taken out again, so that they sway no others. */
function replayOpenDays(
  rules: Rulebook,
  stored: SequenceRow[],
  entering: Entry[],
  changedAt: Instant,
): Map<string, Verdict> {
  const verdicts = verdictsFrom(rules, [...stored, ...entering], changedAt);
  const barred = new Map<string, Verdict>();
  for (const { id } of entering) {
    const verdict = verdicts.get(id);
    if (verdict && isDateLocked(verdict.workDay, rules.finalized)) barred.set(id, verdict);
  }
  if (barred.size === 0) return verdicts;
  const rest = entering.filter(({ id }) => !barred.has(id));
  return new Map([...replayOpenDays(rules, stored, rest, changedAt), ...barred]);
}

/** The day of a punch outside the sequence, which only the last stint before it can sway. */
function likelyDay(rules: Rulebook, stints: Stint[], punch: Entry): LocalDate {
  const stint = stints.findLast(({ inAt }) => inAt <= punch.at);
  if (!stint || (stint.outAt ?? Infinity) < punch.at) return workDayOf(rules.sources, [], punch);
  const start = { id: stint.inId, type: 'in', at: stint.inAt, pinnedDay: stint.workDay } as const;
  return workDayOf(rules.sources, [start], punch);
}

/**
 * Places `entries` among one employee's `stored` punches, which reach back far enough to judge a
 * change at `changedAt`, and says which of those stand differently as a result.
 */
export function judgeStandings<E extends Entry>(
  rules: Rulebook,
  stored: SequenceRow[],
  entries: E[],
  changedAt: Instant,
): { placed: (E & Standing)[]; changes: Restanding[] } {
  const isLocked = ({ workDay }: { workDay: LocalDate }): boolean =>
    isDateLocked(workDay, rules.finalized);
  const sequence = stored.filter(
    row => row.syncState === 'synced' || (isInSequence(row) && !isLocked(row)),
  );
  const entering = entries.filter(isInSequence);
  const verdicts = replayOpenDays(rules, sequence, entering, changedAt);

  function stateNow(punch: Entry): State {
    const verdict = verdicts.get(punch.id);
    return verdict ? stateOf(verdict) : punch;
  }
  const stints = once(() => {
    const counted = [...sequence, ...entering].filter(each => stateNow(each).reason === null);
    return replay<Entry>(rules.sources, counted).stints;
  });
  function standingNow(punch: Entry): Standing {
    const known = punch.reason === 'voided' ? punch.workDay : verdicts.get(punch.id)?.workDay;
    return standingOf(rules, punch, stateNow(punch), known ?? likelyDay(rules, stints(), punch));
  }

  const placed = entries.map(entry => {
    const standing = standingNow(entry);
    const barred = isLocked(standing) && entry.reason !== 'voided';
    return {
      ...entry,
      ...(barred ? standingOf(rules, entry, LOCKED, standing.workDay) : standing),
    };
  });
  const changes = stored.flatMap(row => {
    if (row.at < changedAt || isLocked(row)) return [];
    const standing = standingNow(row);
    const same = standing.reason === row.reason && standing.workDay === row.workDay;
    return same || isLocked(standing) ? [] : [{ id: row.id, standing }];
  });
  return { placed, changes };
}
