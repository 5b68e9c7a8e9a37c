import { object, type InferType } from 'yup';
import { DAY_CHECKS } from '../attendance/vocabulary';
import { decimal, flag, month, oneOf, text, whole } from '../input/fields';
import { BASIS_DAYS, FINALIZE_OBSTACLES, LATE_POLICIES } from '../payroll/model';
import { ADMINS, endpoint } from './endpoint';
import { payslipShape } from './payslips';
import { bool, choice, int, listOf, num, pageOf, paging, str } from './shapes';
import { SPREADSHEET_DOWNLOAD, spreadsheetFormat } from './spreadsheets';

export const payrollRuleInput = object({
  basisDays: oneOf(BASIS_DAYS).required(),
  latePolicy: oneOf(LATE_POLICIES).required(),
  absenceDeduct: flag.required(),
  otMultiplier: decimal(1, 3, 'multiplier_range').required(),
  cutoffDay: whole(1, 28, 'cutoff_range').required(),
});

const payrollRuleShape = object({
  companyId: str,
  basisDays: choice(BASIS_DAYS),
  latePolicy: choice(LATE_POLICIES),
  absenceDeduct: bool,
  otMultiplier: num,
  cutoffDay: int,
});

export const getPayrollRules = endpoint({
  method: 'GET',
  path: '/payroll/rules',
  summary: "The company's payroll rules, or the defaults until it has saved some",
  allow: ADMINS,
  response: payrollRuleShape,
});

export const savePayrollRules = endpoint({
  method: 'PUT',
  path: '/payroll/rules',
  summary: 'Set the rules for every period that is not finalized',
  allow: ADMINS,
  body: payrollRuleInput,
  response: payrollRuleShape,
});

const payPeriodShape = object({
  id: str,
  companyId: str,
  month: str,
  start: str,
  end: str,
  status: choice(['open', 'previewed', 'finalized']),
  finalizedAt: str.nullable(),
});
export type PayPeriod = InferType<typeof payPeriodShape>;

export const listPayPeriods = endpoint({
  method: 'GET',
  path: '/payroll/periods',
  summary: 'The pay periods since sign-up and any other finalized ones, newest first',
  allow: ADMINS,
  query: object(paging),
  response: pageOf(payPeriodShape),
});

/** The most pressing first, which is the order of a preview's warnings. */
export const WARNING_CODES = [
  'stint_open',
  'kiosk_silent',
  'correction_pending',
  'leave_pending',
  'punch_in_review',
  'punch_pending',
  'day_to_check',
  'joined_unpaid',
  'worked_unemployed',
  'phone_silent',
  'untracked_days',
] as const;

const warningShape = object({
  code: choice(WARNING_CODES),
  /** Null for a kiosk. */
  employeeId: str.nullable(),
  /** The employee's or the kiosk's. */
  name: str,
  /** The work day, or the first of several. For a kiosk, when it was last heard from. */
  date: str,
  /** The punch, correction, leave or kiosk. */
  recordId: str.optional(),
  days: int.optional(),
  checks: listOf(choice(DAY_CHECKS)).optional(),
});
export type PayrollWarning = InferType<typeof warningShape>;

const previewShape = object({
  period: payPeriodShape,
  items: listOf(payslipShape),
  warnings: listOf(warningShape),
  /** Why the period cannot be finalized yet. */
  obstacle: choice(FINALIZE_OBSTACLES).nullable(),
  /** Stands for these figures and warnings. Null once the period is finalized. */
  digest: str.nullable(),
});
export type PayrollPreview = InferType<typeof previewShape>;

const byMonth = object({ month: month.required() });

export const previewPayroll = endpoint({
  method: 'POST',
  path: '/payroll/preview',
  summary: "Every payslip of a period as it now stands, by name. A finalized period's never change",
  allow: ADMINS,
  body: byMonth,
  response: previewShape,
});

export const finalizePayroll = endpoint({
  method: 'POST',
  path: '/payroll/finalize',
  summary:
    "Lock a period and issue its payslips. Safe to repeat. Given a preview's digest, it is refused if anything has changed since",
  allow: ADMINS,
  body: byMonth.shape({ acknowledgeWarnings: flag, digest: text(100).nullable() }),
  response: object({ period: payPeriodShape }),
});

export const printPayroll = endpoint({
  method: 'GET',
  path: '/payroll/periods/:month/pdf',
  summary: 'All payslips of a finalized period as one PDF',
  allow: ADMINS,
  params: byMonth,
  download: ['application/pdf'],
});

const periodSheet = {
  method: 'GET',
  allow: ADMINS,
  params: byMonth,
  query: object({ format: spreadsheetFormat }),
  download: SPREADSHEET_DOWNLOAD,
} as const;

export const exportSalarySheet = endpoint({
  ...periodSheet,
  path: '/payroll/periods/:month/salaries',
  summary: "A period's salary sheet, with a row for each payslip",
});

export const exportAttendanceSheet = endpoint({
  ...periodSheet,
  path: '/payroll/periods/:month/attendance',
  summary: "A period's attendance register, with a row for each person and a column for each date",
});
