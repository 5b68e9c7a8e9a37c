import type { ShiftSources } from '../schedules/model';
import { DAY, instantAt, type Instant, type LocalDate } from '../time/dates';
import { replay, type Verdict } from './replay';
import type { TimedPunch } from './sequence';

/** Longer than the punches of one work day can lie apart, corrections included. */
export const LOOK_BACK = 5 * DAY;

/** A punch with its last verdict, which is read only if the punch is earlier than the change. */
export interface StoredPunch extends TimedPunch {
  accepted: boolean;
  workDay: LocalDate | null;
}

/**
 * The verdicts, from `changedAt` on, that a replay of the employee's whole history would give.
 * `stored` holds their punches from `changedAt - LOOK_BACK` on, with the change already made.
 */
export function rejudge<P extends StoredPunch>(
  sources: ShiftSources,
  stored: readonly P[],
  changedAt: Instant,
): Verdict<P>[] {
  const settled = stored.filter(punch => punch.at < changedAt && punch.accepted);
  const unsettled = stored.filter(punch => punch.at >= changedAt);
  const { verdicts } = replay(sources, [...fromSafeStart(settled), ...unsettled]);
  return verdicts.filter(({ punch }) => punch.at >= changedAt);
}

/**
 * An accepted `in` fixes the state whatever came before it, unless a punch of the same day shares
 * its instant: only earlier punches tell which of those two came first.
 */
function fromSafeStart<P extends StoredPunch>(settled: P[]): P[] {
  const isTied = (punch: P): boolean =>
    settled.some(
      other => other !== punch && other.at === punch.at && other.workDay === punch.workDay,
    );
  const latestFirst = [...settled].sort((a, b) => b.at - a.at);
  const start = latestFirst.find(punch => punch.type === 'in' && !isTied(punch));
  return start ? [start, ...settled.filter(punch => punch.at > start.at)] : settled;
}

/** The `changedAt` of a schedule edit or assignment: a shift can claim punches of the day before. */
export function scheduleChangeInstant(from: LocalDate): Instant {
  return instantAt(from) - DAY;
}
