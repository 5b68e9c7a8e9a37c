import type { Instant, LocalDate } from '@paband/core/time/dates';
import type { Bit } from '../database/columns';

interface PayrollRuleRow {
  companyId: string;
  basisDays: 'calendar' | 'scheduled';
  latePolicy: 'none' | 'per_minute' | 'three_lates_one_day';
  absenceDeduct: Bit;
  otMultiplier: number;
  cutoffDay: number;
}

export interface PayPeriodRow {
  companyId: string;
  id: string;
  month: string;
  start: LocalDate;
  end: LocalDate;
  finalizedAt: Instant | null;
}

export interface PayrollTables {
  /** A company has a row once its admin has saved the rules. */
  payrollRules: PayrollRuleRow;
  payPeriods: PayPeriodRow;
}
