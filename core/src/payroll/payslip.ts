import Fraction from 'fraction.js';
import type { DaySummary } from '../attendance/days';
import { assignmentOn } from '../schedules/assignments';
import type { ShiftSources, WorkCalendar } from '../schedules/model';
import { isEmployedOn } from '../schedules/roster';
import { defaultTrackedFrom, shiftOnDayNumber } from '../schedules/shifts';
import { dayNumber } from '../time/dates';
import type { Month } from '../time/months';
import type {
  LatePolicy,
  OneOffLine,
  PayrollRule,
  PayslipFigures,
  PayslipLine,
  PayslipLineKind,
  PayslipTerm,
} from './model';
import { PAISA_PER_RUPEE } from './money';
import { regularPeriod } from './periods';

const LATES_PER_DAY = 3;

export interface PayslipInput {
  month: Month;
  rule: PayrollRule;
  salaryPaisa: number;
  calendar: WorkCalendar;
  /** One for each date that the month pays. */
  days: readonly DaySummary[];
  oneOffs: readonly OneOffLine[];
}

type ExactTerm = Omit<PayslipTerm, 'ratePaisa'> & { rate: Fraction };

/** Minutes, by the usual length of the days on which they fell. */
type MinutesByDayLength = Map<number, number>;

interface Tally {
  workedMin: number;
  lateMin: number;
  lateDays: number;
  absentDays: number;
  unpaidLeaveDays: number;
  otMin: number;
  late: MinutesByDayLength;
  overtime: MinutesByDayLength;
}

export function computePayslip(input: PayslipInput): PayslipFigures {
  const { rule } = input;
  const { rateDays, paidDays } = countBasisDays(input);
  const dayRate = new Fraction(input.salaryPaisa, rateDays);
  const tally = tallyDays(input);
  const unpaidDays = tally.unpaidLeaveDays + (rule.absenceDeduct ? tally.absentDays : 0);

  const base = line('base', 1, dayTerms(paidDays, dayRate));
  const absence = line('absence', -1, dayTerms(unpaidDays, dayRate));
  const late = line('late', -1, lateTerms(rule.latePolicy, tally, dayRate));
  const overtime = line('overtime', 1, minuteTerms(tally.overtime, dayRate, rule.otMultiplier));
  const oneOffs = input.oneOffs.map(oneOffLine);
  const lines = [
    base,
    ...[absence, late, overtime].filter(({ terms }) => terms.length > 0),
    ...oneOffs,
  ];

  return {
    basePaisa: base.amountPaisa,
    lateDeductPaisa: Math.abs(late.amountPaisa),
    absenceDeductPaisa: Math.abs(absence.amountPaisa),
    otPaisa: overtime.amountPaisa,
    oneOffPaisa: sumOf(oneOffs),
    netPaisa: Math.max(0, sumOf(lines)),
    workedMin: tally.workedMin,
    lateMin: tally.lateMin,
    lateDays: tally.lateDays,
    absentDays: tally.absentDays,
    unpaidLeaveDays: tally.unpaidLeaveDays,
    otMin: tally.otMin,
    rateDays,
    lines,
  };
}

/** The regular period sets the rate, also when a change of cutoff made this one longer or shorter. */
function countBasisDays({ month, rule, calendar, days }: PayslipInput): {
  rateDays: number;
  paidDays: number;
} {
  const { from, to } = regularPeriod(month, rule.cutoffDay);
  const first = dayNumber(from);
  const last = dayNumber(to);
  const employed = days.filter(({ date }) => isEmployedOn(calendar, date));
  const rostered = rule.basisDays === 'scheduled' ? countRostered(calendar, first, last) : 0;
  // With no rostered day there is nothing to divide by, and the salary is still owed.
  return rostered === 0
    ? { rateDays: last - first + 1, paidDays: employed.length }
    : { rateDays: rostered, paidDays: employed.filter(({ shift }) => shift.rostered).length };
}

/** A rotation that starts on joining reaches back, in place of a schedule that was never worked. */
function asOnJoining({ schedules, assignments, joinedOn }: WorkCalendar): ShiftSources {
  const lasting = assignments.filter(({ to }) => to === null);
  const opening = joinedOn && assignmentOn(lasting, joinedOn);
  const ranges = assignments.filter(({ to }) => to !== null);
  return { schedules, assignments: opening ? [opening, ...ranges] : assignments };
}

function countRostered(calendar: WorkCalendar, first: number, last: number): number {
  const joined = calendar.joinedOn ? dayNumber(calendar.joinedOn) : first;
  const earlier = asOnJoining(calendar);
  let rostered = 0;
  for (let day = first; day <= last; day++)
    if (shiftOnDayNumber(day < joined ? earlier : calendar, day).rostered) rostered++;
  return rostered;
}

/** Nobody answers for the start of a day that earns no pay, or of the shift in which they enrolled. */
function isLatenessExcused(calendar: WorkCalendar, { date, shift }: DaySummary): boolean {
  const { trackedFrom } = calendar;
  if (!isEmployedOn(calendar, date)) return true;
  if (trackedFrom === null || trackedFrom <= date) return false;
  return trackedFrom <= defaultTrackedFrom(calendar, shift.startsAt);
}

function tallyDays({ calendar, days }: PayslipInput): Tally {
  const tally: Tally = {
    workedMin: 0,
    lateMin: 0,
    lateDays: 0,
    absentDays: 0,
    unpaidLeaveDays: 0,
    otMin: 0,
    late: new Map(),
    overtime: new Map(),
  };
  for (const day of days) {
    const { status, shift, workedMin, otMin, leavePaid } = day;
    const lateMin = day.lateMin > 0 && isLatenessExcused(calendar, day) ? 0 : day.lateMin;
    tally.workedMin += workedMin;
    tally.lateMin += lateMin;
    tally.otMin += otMin;
    if (lateMin > 0) tally.lateDays++;
    if (status === 'absent') tally.absentDays++;
    if (status === 'leave' && !leavePaid) tally.unpaidLeaveDays++;
    addMinutes(tally.late, shift.usualMin, lateMin);
    addMinutes(tally.overtime, shift.usualMin, otMin);
  }
  return tally;
}

/** A day of no scheduled minutes has no minute rate, so its minutes stay unpriced. */
function addMinutes(totals: MinutesByDayLength, usualMin: number, minutes: number): void {
  if (minutes > 0 && usualMin > 0) totals.set(usualMin, (totals.get(usualMin) ?? 0) + minutes);
}

function dayTerms(quantity: number, rate: Fraction): ExactTerm[] {
  return quantity > 0 ? [{ quantity, unit: 'day', rate, multiplier: 1 }] : [];
}

function minuteTerms(
  minutes: MinutesByDayLength,
  dayRate: Fraction,
  multiplier: number,
): ExactTerm[] {
  return [...minutes].map(([usualMin, quantity]) => ({
    quantity,
    unit: 'minute',
    rate: dayRate.div(usualMin),
    multiplier,
  }));
}

function lateTerms(policy: LatePolicy, tally: Tally, dayRate: Fraction): ExactTerm[] {
  switch (policy) {
    case 'none':
      return [];
    case 'per_minute':
      return minuteTerms(tally.late, dayRate, 1);
    case 'three_lates_one_day':
      return dayTerms(Math.floor(tally.lateDays / LATES_PER_DAY), dayRate);
  }
}

function line(kind: PayslipLineKind, sign: 1 | -1, terms: ExactTerm[]): PayslipLine {
  // As text, a multiplier of 1.15 is exactly 23/20.
  const exact = terms.reduce(
    (sum, { rate, quantity, multiplier }) => sum.add(rate.mul(quantity).mul(String(multiplier))),
    new Fraction(0),
  );
  return {
    kind,
    label: null,
    amountPaisa: wholeRupees(exact, sign),
    terms: terms.map(({ quantity, unit, rate, multiplier }) => ({
      quantity,
      unit,
      ratePaisa: rate.valueOf(),
      multiplier,
    })),
  };
}

function oneOffLine({ label, amountPaisa }: OneOffLine): PayslipLine {
  const rounded = wholeRupees(new Fraction(Math.abs(amountPaisa)), Math.sign(amountPaisa));
  return { kind: 'one_off', label, amountPaisa: rounded, terms: [] };
}

/** Rounds half up before the sign is applied, so a deduction rounds as an addition does. */
function wholeRupees(paisa: Fraction, sign: number): number {
  const rupees = paisa.div(PAISA_PER_RUPEE).round().valueOf();
  return rupees === 0 ? 0 : sign * rupees * PAISA_PER_RUPEE;
}

function sumOf(lines: PayslipLine[]): number {
  return lines.reduce((sum, { amountPaisa }) => sum + amountPaisa, 0);
}
