import { isRangeLocked, type Period } from '@paband/core/payroll/periods';
import { addDays, type DateRange, type LocalDate } from '@paband/core/time/dates';
import { invalidField, Problem } from '../http/problem';
import type { EmployeeRow } from './tables';

export const DATE_FIELDS = ['joinedOn', 'leftOn', 'trackedFrom'] as const;
type DateField = (typeof DATE_FIELDS)[number];
export type EmploymentDates = Pick<EmployeeRow, DateField>;

const WHEN_EMPTY: Record<DateField, LocalDate> = {
  joinedOn: '1900-01-01',
  leftOn: '2999-01-01',
  trackedFrom: '2999-01-01',
};

/** The days whose status depends on which of the two dates holds. */
function daysBetween(field: DateField, one: LocalDate | null, other: LocalDate | null): DateRange {
  const [a, b] = [one ?? WHEN_EMPTY[field], other ?? WHEN_EMPTY[field]];
  const [early, late] = a < b ? [a, b] : [b, a];
  return field === 'leftOn'
    ? { from: addDays(early, 1), to: late }
    : { from: early, to: addDays(late, -1) };
}

export function checkDateOrder({ joinedOn, leftOn }: Partial<EmploymentDates>): void {
  if (joinedOn && leftOn && leftOn < joinedOn) throw invalidField('leftOn', 'left_before_joined');
}

export function lockedAt(field: string): Problem {
  return new Problem(409, 'period_locked', { errors: { [field]: 'period_locked' } });
}

/** Refuses to move a date across days that have been paid. */
export function assertDatesMovable(
  before: EmploymentDates,
  after: EmploymentDates,
  finalized: Period[],
): void {
  for (const field of DATE_FIELDS) {
    if (before[field] === after[field]) continue;
    if (isRangeLocked(daysBetween(field, before[field], after[field]), finalized))
      throw lockedAt(field);
  }
}
