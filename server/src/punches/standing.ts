import { workDayOf } from '@paband/core/attendance/clock';
import { LOOK_BACK, rejudge } from '@paband/core/attendance/rejudge';
import type { Verdict } from '@paband/core/attendance/replay';
import { needsReview } from '@paband/core/attendance/review';
import type { ReviewState } from '@paband/core/attendance/vocabulary';
import { isDateLocked } from '@paband/core/payroll/periods';
import type { ShiftSources } from '@paband/core/schedules/model';
import type { DateRange, Instant, LocalDate } from '@paband/core/time/dates';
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

/** The rejections that another punch's arrival can undo. */
export const SEQUENCE_REASONS = ['duplicate', 'bad_sequence'] as const;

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

function changeOf(rules: Rulebook, row: SequenceRow, verdict?: Verdict): Restanding[] {
  if (!verdict) return [];
  const state = stateOf(verdict);
  if (state.reason === row.reason && verdict.workDay === row.workDay) return [];
  if ([row.workDay, verdict.workDay].some(day => isDateLocked(day, rules.finalized))) return [];
  return [{ id: row.id, standing: standingOf(rules, row, state, verdict.workDay) }];
}

/**
 * Places `entries` among one employee's `stored` sequence punches, which start `LOOK_BACK` before
 * `changedAt`, and says which of those stand differently as a result.
 */
export function judgeStandings<E extends Entry>(
  rules: Rulebook,
  stored: SequenceRow[],
  entries: E[],
  changedAt: Instant,
): { placed: (E & Standing)[]; changes: Restanding[] } {
  const isLocked = (day: LocalDate): boolean => isDateLocked(day, rules.finalized);
  const live = stored.filter(row => row.syncState === 'synced' || !isLocked(row.workDay));
  const entering = entries.filter(isInSequence);
  const verdicts = replayOpenDays(rules, live, entering, changedAt);

  function likelyDay(entry: Entry): LocalDate {
    const isNear = ({ at }: Entry): boolean => at <= entry.at && at >= entry.at - LOOK_BACK;
    return workDayOf(rules.sources, [...live, ...entering].filter(isNear), entry);
  }

  function place(entry: Entry): Standing {
    if (entry.reason === 'voided') {
      return standingOf(rules, entry, entry, entry.workDay ?? likelyDay(entry));
    }
    const verdict = verdicts.get(entry.id);
    const workDay = verdict?.workDay ?? likelyDay(entry);
    if (isLocked(workDay)) return standingOf(rules, entry, LOCKED, workDay);
    return standingOf(rules, entry, verdict ? stateOf(verdict) : entry, workDay);
  }

  return {
    placed: entries.map(entry => ({ ...entry, ...place(entry) })),
    changes: live.flatMap(row => changeOf(rules, row, verdicts.get(row.id))),
  };
}
