import type { Payslip } from '@paband/core/api/payslips';
import type { DayStatus } from '@paband/core/attendance/vocabulary';
import type { PayrollRule } from '@paband/core/payroll/model';
import type { Instant, LocalDate } from '@paband/core/time/dates';
import type { Month } from '@paband/core/time/months';
import type { Bit, Json } from '../database/columns';

interface PayrollRuleRow extends Omit<PayrollRule, 'absenceDeduct'> {
  companyId: string;
  absenceDeduct: Bit;
}

/** A period has a row once it has been previewed. Finalizing fixes its dates and fills the rest. */
export interface PayPeriodRow {
  companyId: string;
  id: string;
  month: Month;
  start: LocalDate;
  end: LocalDate;
  finalizedAt: Instant | null;
  /** The run whose payslips were issued. */
  runId: string | null;
  companyName: string | null;
  rule: Json<PayrollRule> | null;
}

export interface PayLineRow {
  companyId: string;
  id: string;
  month: Month;
  employeeId: string;
  label: string;
  amountPaisa: number;
  createdAt: Instant;
}

/** What a payslip took from one date. */
export type PaidDay = [
  status: DayStatus | 'unpaid_leave',
  workedMin: number,
  lateMin: number,
  otMin: number,
  usualMin: number,
];

interface PayslipRow {
  companyId: string;
  id: string;
  /** One attempt to finalize. Its rows are drafts unless their period names it. */
  runId: string;
  month: Month;
  employeeId: string;
  nameKey: string;
  content: Json<Payslip>;
  /** One for each date of the period. */
  days: Json<PaidDay[]>;
}

export interface PayrollTables {
  /** A company has a row once its admin has saved the rules. */
  payrollRules: PayrollRuleRow;
  payPeriods: PayPeriodRow;
  payLines: PayLineRow;
  payslips: PayslipRow;
}
