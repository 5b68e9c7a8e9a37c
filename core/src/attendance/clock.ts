import type { ShiftSources } from '../schedules/model';
import { shiftOn, type Shift } from '../schedules/shifts';
import type { Instant, LocalDate } from '../time/dates';
import { replay } from './replay';
import { stateAfter, typesAllowed, type TimedPunch } from './sequence';
import { hasLapsed, isOpen, totalStints, workedMinutes, type Stint } from './stints';
import type { ClockState, PunchType } from './vocabulary';
import { shiftClaiming } from './work-day';

export interface ClockStatus {
  state: ClockState;
  /** The usual next punch comes first. */
  allowed: readonly [PunchType, ...PunchType[]];
  openStint: Stint | null;
  /** The open stint's shift, or the one to which an `in` would go now. */
  shift: Shift;
  /** Worked on that shift's day so far. */
  runningMin: number;
  /** The last accepted punch. */
  lastPunch: TimedPunch | null;
  /** The most recent stint that lapsed and has not been corrected. */
  lapsedStint: Stint | null;
}

export function clockStatus(
  sources: ShiftSources,
  punches: readonly TimedPunch[],
  now: Instant,
): ClockStatus {
  const { verdicts, stints } = replay(sources, punches);
  const lastPunch = verdicts.filter(({ outcome }) => outcome === 'accepted').at(-1)?.punch ?? null;
  const lastStint = stints.at(-1);
  const openStint = lastStint && isOpen(lastStint, now) ? lastStint : null;
  const state = openStint && lastPunch ? stateAfter(lastPunch.type) : 'out';
  const shift = openStint ? shiftOn(sources, openStint.workDay) : shiftClaiming(sources, now);
  const counted = stints.filter(stint => stint.workDay === shift.date && !hasLapsed(stint, now));
  // The automatic break waits for the `out`, so that a running count never jumps back.
  const breakMin = openStint ? 0 : shift.hours.breakMin;
  return {
    state,
    allowed: typesAllowed(state),
    openStint,
    shift,
    runningMin: workedMinutes(totalStints(counted, now), { ...shift.hours, breakMin }),
    lastPunch,
    lapsedStint: stints.filter(stint => hasLapsed(stint, now)).at(-1) ?? null,
  };
}

/** The work day of a punch that never reached the sequence, such as one that the fence blocked. */
export function workDayOf(
  sources: ShiftSources,
  others: readonly TimedPunch[],
  punch: TimedPunch,
): LocalDate {
  const { verdicts } = replay(sources, [...others, punch]);
  const verdict = verdicts.find(each => each.punch === punch);
  return verdict?.workDay ?? shiftClaiming(sources, punch.at).date;
}
