import type { PayrollRule } from '@paband/core/payroll/model';
import type { WeekPlan, WorkCalendar } from '@paband/core/schedules/model';
import days from '../fixtures/days.json';
import payroll from '../fixtures/payroll.json';
import { at, calendarOf } from './workplace';

export interface WorkedCase {
  name: string;
  /** The first is the employee's first schedule. Each other one is assigned from its `from`. */
  schedules: (WeekPlan & { from?: string })[];
  /** As `punch` reads them. */
  punches: string[];
  holidays?: string[];
  leaves?: WorkCalendar['leaves'];
  joinedOn?: string;
  leftOn?: string;
  trackedFrom?: string;
}

export interface DayCase extends WorkedCase {
  expect: {
    days: Record<string, { status: string; workedMin: number; lateMin: number; otMin: number }>;
    /** The reason, by the punch's text. */
    rejected: Record<string, string>;
  };
}

export interface PayrollCase extends WorkedCase {
  month: string;
  monthlySalaryPaisa: number;
  rules: PayrollRule;
  expect: Record<string, number>;
}

export const DAY_CASES = days as unknown as DayCase[];
export const PAYROLL_CASES = payroll as PayrollCase[];

/** Every shift and stint of every case is over by then. */
export const AFTER_ALL_CASES = at('2026-12-10T12:00');

export function calendarOfCase(worked: WorkedCase) {
  const {
    holidays = [],
    leaves = [],
    joinedOn = null,
    leftOn = null,
    trackedFrom = '2026-01-01',
  } = worked;
  return calendarOf(worked.schedules, { holidays, leaves, joinedOn, leftOn, trackedFrom });
}
