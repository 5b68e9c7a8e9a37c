export const BASIS_DAYS = ['calendar', 'scheduled'] as const;
type BasisDays = (typeof BASIS_DAYS)[number];

export const LATE_POLICIES = ['none', 'per_minute', 'three_lates_one_day'] as const;
export type LatePolicy = (typeof LATE_POLICIES)[number];

export interface PayrollRule {
  basisDays: BasisDays;
  latePolicy: LatePolicy;
  absenceDeduct: boolean;
  otMultiplier: number;
  cutoffDay: number;
}

export const DEFAULT_PAYROLL_RULE: PayrollRule = {
  basisDays: 'calendar',
  latePolicy: 'none',
  absenceDeduct: true,
  otMultiplier: 2,
  cutoffDay: 1,
};

export const FINALIZE_OBSTACLES = ['shift_not_ended', 'stint_open'] as const;
export type FinalizeObstacle = (typeof FINALIZE_OBSTACLES)[number];

export const PAYSLIP_LINE_KINDS = ['base', 'absence', 'late', 'overtime', 'one_off'] as const;
export type PayslipLineKind = (typeof PAYSLIP_LINE_KINDS)[number];

/** One product in a line's working: quantity × rate × multiplier. */
export interface PayslipTerm {
  quantity: number;
  unit: 'day' | 'minute';
  /** For display, and may be fractional. Amounts come from the exact rate. */
  ratePaisa: number;
  multiplier: number;
}

export interface PayslipLine {
  kind: PayslipLineKind;
  /** Only a one-off line has one. */
  label: string | null;
  /** Whole rupees, negative for a deduction. */
  amountPaisa: number;
  terms: PayslipTerm[];
}

export interface OneOffLine {
  label: string;
  /** Negative for a deduction. */
  amountPaisa: number;
}

export interface PayslipFigures {
  basePaisa: number;
  lateDeductPaisa: number;
  absenceDeductPaisa: number;
  otPaisa: number;
  /** The signed sum of the one-off lines. */
  oneOffPaisa: number;
  netPaisa: number;
  workedMin: number;
  lateMin: number;
  lateDays: number;
  absentDays: number;
  unpaidLeaveDays: number;
  otMin: number;
  /** The salary divided by this many days is the day rate. */
  rateDays: number;
  lines: PayslipLine[];
}
