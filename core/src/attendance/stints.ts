import { BREAK_DUE_AFTER_MIN, gapMinutes } from '../schedules/hours';
import type { ShiftHours } from '../schedules/model';
import { minuteNumber, type Instant, type LocalDate } from '../time/dates';

/** From an accepted `in` to its `out`. */
export interface Stint {
  workDay: LocalDate;
  inId: string;
  inAt: Instant;
  /** Null while open, and after a lapse. */
  outAt: Instant | null;
  lapsesAt: Instant;
  breaks: { startAt: Instant; endAt: Instant | null }[];
}

export interface StintTotals {
  /** From each `in` to its `out`, breaks included. */
  clockedMin: number;
  /** Null when no break was punched. */
  punchedBreakMin: number | null;
  /** Clocked out between two stints. */
  betweenMin: number;
}

export function hasLapsed(stint: Stint, now: Instant): boolean {
  return stint.outAt === null && now >= stint.lapsesAt;
}

export function isOpen(stint: Stint, now: Instant): boolean {
  return stint.outAt === null && now < stint.lapsesAt;
}

function minutesBetween(from: Instant, to: Instant): number {
  return Math.max(0, minuteNumber(to) - minuteNumber(from));
}

/** A stint without an `out` counts up to `openUntil`, or not at all when that is null. */
export function totalStints(stints: readonly Stint[], openUntil: Instant | null): StintTotals {
  const totals: StintTotals = { clockedMin: 0, punchedBreakMin: null, betweenMin: 0 };
  let previousOut: Instant | null = null;
  for (const stint of stints) {
    const until = stint.outAt ?? openUntil;
    if (until === null) continue;
    totals.clockedMin += minutesBetween(stint.inAt, until);
    totals.betweenMin += minutesBetween(previousOut ?? stint.inAt, stint.inAt);
    for (const { startAt, endAt } of stint.breaks) {
      totals.punchedBreakMin =
        (totals.punchedBreakMin ?? 0) + minutesBetween(startAt, endAt ?? until);
    }
    previousOut = until;
  }
  return totals;
}

export function workedMinutes(totals: StintTotals, hours: ShiftHours): number {
  const { clockedMin, punchedBreakMin, betweenMin } = totals;
  // The scheduled minutes leave out both the gap and the break, so one cannot stand for the other.
  const takenMin = Math.max(0, betweenMin - gapMinutes(hours));
  const automaticBreakMin =
    clockedMin > BREAK_DUE_AFTER_MIN ? Math.max(0, hours.breakMin - takenMin) : 0;
  return Math.max(0, clockedMin - (punchedBreakMin ?? automaticBreakMin));
}
