import { object, type InferType } from 'yup';
import type { DaySummary } from '../attendance/days';
import { DAY_CHECKS, DAY_STATUSES } from '../attendance/vocabulary';
import { toIsoOrNull } from '../time/dates';
import { bool, choice, int, listOf, str } from './shapes';

export const dayFiguresShape = object({
  date: str,
  status: choice(DAY_STATUSES),
  workedMin: int,
  lateMin: int,
  otMin: int,
  /** 0 on a day off or a holiday, whose `shift` holds the usual hours. */
  dueMin: int,
  shift: object({ start: str, end: str }),
  firstIn: str.nullable(),
  lastOut: str.nullable(),
  open: bool,
  checks: listOf(choice(DAY_CHECKS)),
  leavePaid: bool.nullable(),
});
export type DayFigures = InferType<typeof dayFiguresShape>;

export const employeeDayShape = dayFiguresShape.shape({ employeeId: str, employeeName: str });
export type EmployeeDay = InferType<typeof employeeDayShape>;

export function dayFigures(day: DaySummary): DayFigures {
  const { date, status, workedMin, lateMin, otMin, dueMin, open, checks, leavePaid } = day;
  const { start, end } = day.shift.hours;
  return {
    date,
    status,
    workedMin,
    lateMin,
    otMin,
    dueMin,
    shift: { start, end },
    firstIn: toIsoOrNull(day.firstIn),
    lastOut: toIsoOrNull(day.lastOut),
    open,
    checks,
    leavePaid,
  };
}

export function employeeDay(
  { id, name }: { id: string; name: string },
  day: DaySummary,
): EmployeeDay {
  return { employeeId: id, employeeName: name, ...dayFigures(day) };
}
