import type { DaySummary } from '../attendance/days';
import { addDays, type DateRange, type Instant, type LocalDate } from '../time/dates';
import { addMonths, dateInMonth, monthOf, type Month } from '../time/months';
import type { FinalizeObstacle } from './model';

/** Named for the month of its last day. */
export interface Period extends DateRange {
  month: Month;
}

function lastDayOf(month: Month, cutoffDay: number): LocalDate {
  const closingMonth = cutoffDay === 1 ? addMonths(month, 1) : month;
  return addDays(dateInMonth(closingMonth, cutoffDay), -1);
}

/** The dates that the cutoff alone gives a month. */
export function regularPeriod(month: Month, cutoffDay: number): Period {
  const from = addDays(lastDayOf(addMonths(month, -1), cutoffDay), 1);
  return { month, from, to: lastDayOf(month, cutoffDay) };
}

/**
 * The dates that a month pays: its regular period, stretched or cut to meet finalized neighbours.
 * Every period ends inside its own month, so no other period can reach it and none is empty.
 */
export function paidPeriod(month: Month, cutoffDay: number, finalized: readonly Period[]): Period {
  const [before, own, after] = [-1, 0, 1]
    .map(offset => addMonths(month, offset))
    .map(name => finalized.find(period => period.month === name));
  if (own) return { month, from: own.from, to: own.to };
  const regular = regularPeriod(month, cutoffDay);
  return {
    month,
    from: before ? addDays(before.to, 1) : regular.from,
    to: after ? addDays(after.from, -1) : regular.to,
  };
}

/** The period that pays a date. */
export function periodHolding(
  date: LocalDate,
  cutoffDay: number,
  finalized: readonly Period[],
): Period {
  const period = paidPeriod(monthOf(date), cutoffDay, finalized);
  return date <= period.to ? period : paidPeriod(addMonths(period.month, 1), cutoffDay, finalized);
}

export function isDateLocked(date: LocalDate, finalized: readonly DateRange[]): boolean {
  return isRangeLocked({ from: date, to: date }, finalized);
}

/** Whether any date of the range is finalized. A null `to` leaves the range open-ended. */
export function isRangeLocked(
  { from, to }: { from: LocalDate; to: LocalDate | null },
  finalized: readonly DateRange[],
): boolean {
  return finalized.some(period => from <= period.to && (to === null || period.from <= to));
}

/** Why one employee's days of a period cannot be finalized yet, if they cannot. */
export function finalizeObstacle(
  days: readonly DaySummary[],
  now: Instant,
): FinalizeObstacle | null {
  const toCome = ({ status, shift }: DaySummary): boolean =>
    status !== 'not_employed' && shift.rostered && now < shift.endsAt;
  if (days.some(toCome)) return 'shift_not_ended';
  return days.some(day => day.open) ? 'stint_open' : null;
}
