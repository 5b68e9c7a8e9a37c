import fc from 'fast-check';
import Fraction from 'fraction.js';
import { expect, test } from 'vitest';
import { summarizeDays } from '@paband/core/attendance/days';
import type { TimedPunch } from '@paband/core/attendance/sequence';
import { BASIS_DAYS, DEFAULT_PAYROLL_RULE, LATE_POLICIES } from '@paband/core/payroll/model';
import { formatRate } from '@paband/core/payroll/money';
import { computePayslip, type PayslipInput } from '@paband/core/payroll/payslip';
import { paidPeriod, regularPeriod, type Period } from '@paband/core/payroll/periods';
import { workingOf } from '@paband/core/payroll/working';
import { anyCalendar, anyPunches, SEEDED } from '../support/arbitraries';
import { AFTER_ALL_CASES, calendarOfCase, PAYROLL_CASES } from '../support/cases';
import { calendarOf, OFFICE, punches } from '../support/workplace';

const UNTRACKED = { trackedFrom: null };

/** November on Rs 60,000, with days that have no punches paid in full. */
function payslip(fields: Partial<PayslipInput>, made: TimedPunch[] = [], finalized: Period[] = []) {
  const input = {
    month: '2026-11',
    rule: DEFAULT_PAYROLL_RULE,
    salaryPaisa: 6_000_000,
    calendar: calendarOf([OFFICE], UNTRACKED),
    oneOffs: [],
    ...fields,
  };
  const period = paidPeriod(input.month, input.rule.cutoffDay, finalized);
  return computePayslip({
    ...input,
    days: summarizeDays(input.calendar, made, period, AFTER_ALL_CASES),
  });
}

test.each(PAYROLL_CASES)('worked example: $name', worked => {
  const { month, rules: rule, monthlySalaryPaisa: salaryPaisa } = worked;
  const figures = payslip(
    { month, rule, salaryPaisa, calendar: calendarOfCase(worked) },
    punches(...worked.punches),
  );
  expect(figures).toMatchObject(worked.expect);
});

test('overtime is priced by the usual hours in force on each day', () => {
  const halfSaturday = { weekday: 6, start: '09:00', end: '13:00', breakMin: 0 };
  const shortHours = { ...OFFICE, end: '14:00', breakMin: 0, from: '2026-11-16' };
  const calendar = calendarOf([{ ...OFFICE, overrides: [halfSaturday] }, shortHours], UNTRACKED);
  const made = punches(
    'in 2026-11-07T09:00',
    'out 2026-11-07T14:00',
    'in 2026-11-16T09:00',
    'out 2026-11-16T14:30',
  );
  expect(payslip({ calendar }, made).lines).toMatchObject([
    {
      kind: 'base',
      amountPaisa: 6_000_000,
      terms: [{ quantity: 30, unit: 'day', ratePaisa: 200_000 }],
    },
    {
      kind: 'overtime',
      amountPaisa: 90_000,
      terms: [
        { quantity: 60, unit: 'minute', ratePaisa: 200_000 / 480, multiplier: 2 },
        { quantity: 30, unit: 'minute', ratePaisa: 200_000 / 300, multiplier: 2 },
      ],
    },
  ]);
});

test.each([
  ['on the day of enrolling', { trackedFrom: '2026-11-16' }, 0],
  ['on a trial day before joining', { joinedOn: '2026-11-16' }, 0],
  ['on a visit after leaving', { leftOn: '2026-11-13' }, 0],
  ['on the first tracked day', { trackedFrom: '2026-11-14' }, 240],
  ['on a day copied from the register', { trackedFrom: '2026-11-17' }, 240],
])('lateness %s (%j) counts as %i min', (_when, dates, lateMin) => {
  const rule = { ...DEFAULT_PAYROLL_RULE, latePolicy: 'per_minute' } as const;
  const saturday = punches('in 2026-11-14T13:10', 'out 2026-11-14T18:00');
  expect(payslip({ rule, calendar: calendarOf([OFFICE], dates) }, saturday)).toMatchObject({
    lateMin,
    lateDays: Math.sign(lateMin),
    lateDeductPaisa: (lateMin * 200_000) / 480,
  });
});

test('a period that a new cutoff made longer or shorter keeps its regular day rate', () => {
  expect(payslip({}, [], [regularPeriod('2026-10', 26)]).basePaisa).toBe(36 * 200_000);
  const fields = { rule: { ...DEFAULT_PAYROLL_RULE, cutoffDay: 26 }, salaryPaisa: 6_200_000 };
  expect(payslip(fields, [], [regularPeriod('2026-10', 1)]).basePaisa).toBe(25 * 200_000);
});

test('one-off lines are rounded alike whether added or deducted', () => {
  const oneOffs = [
    { label: 'Eid bonus', amountPaisa: 500_050 },
    { label: 'Advance', amountPaisa: -1_000_050 },
  ];
  const { lines, oneOffPaisa, netPaisa } = payslip({ oneOffs });
  expect(lines.slice(1)).toMatchObject([
    { label: 'Eid bonus', amountPaisa: 500_100 },
    { label: 'Advance', amountPaisa: -1_000_100 },
  ]);
  expect([oneOffPaisa, netPaisa]).toEqual([-500_000, 5_500_000]);
});

test('a guard who joins on 24 hours on, 24 off has the day rate of that rotation', () => {
  const guard = { ...OFFICE, weekdays: [0, 1, 2, 3, 4, 5, 6], start: '08:00', end: '08:00' };
  const calendar = calendarOf([guard], { ...UNTRACKED, joinedOn: '2026-11-17' });
  const { scheduleId } = calendar.assignments[0]!;
  const rotation = [scheduleId, null].map(id => ({ scheduleId: id, days: 1 }));
  calendar.assignments.push({ id: 'r', from: '2026-11-17', to: null, scheduleId: null, rotation });
  const figures = payslip({ calendar, rule: { ...DEFAULT_PAYROLL_RULE, basisDays: 'scheduled' } });
  expect(figures).toMatchObject({ rateDays: 15, basePaisa: 7 * 400_000 });
});

test('a period with no rostered day is paid by its dates', () => {
  const calendar = calendarOf([{ ...OFFICE, weekdays: [] }]);
  const figures = payslip({ calendar, rule: { ...DEFAULT_PAYROLL_RULE, basisDays: 'scheduled' } });
  expect(figures).toMatchObject({ rateDays: 30, netPaisa: 6_000_000 });
});

test('minutes on a day of no scheduled length are counted but not priced', () => {
  const made = punches('in 2026-11-02T09:00', 'out 2026-11-02T11:00');
  expect(payslip({ calendar: calendarOf([]) }, made)).toMatchObject({
    otMin: 120,
    otPaisa: 0,
    netPaisa: 6_000_000,
  });
});

test.each([
  [60_000, '18:01', 2, ['Rs 2,000', 'Rs 4']],
  [50_000, '18:30', 2, ['Rs 1,666.67', 'Rs 3.47']],
  [50_000, '23:00', 2, ['Rs 1,666.667', 'Rs 3.472']],
  [48_000, '18:15', 1.15, ['Rs 1,600', 'Rs 3.34']],
])('on Rs %i, overtime until %s at × %d needs the rates %j', (rupees, out, otMultiplier, rates) => {
  const salaryPaisa = rupees * 100;
  const figures = payslip(
    { salaryPaisa, rule: { ...DEFAULT_PAYROLL_RULE, otMultiplier } },
    punches('in 2026-11-02T09:00', `out 2026-11-02T${out}`),
  );
  const working = workingOf({ ...figures, monthlySalaryPaisa: salaryPaisa });
  expect(working.lines.map(({ terms }) => formatRate(terms[0]!.ratePaisa))).toEqual(rates);
  expect([working.dayRatePaisa, working.minuteRates[0]!.ratePaisa].map(formatRate)).toEqual(rates);
});

test('the net is the sum of whole-rupee lines, each of which its printed working explains', () => {
  const anyInput = fc.record({
    calendar: anyCalendar,
    // Round salaries are the ones whose lines end in exactly half a rupee.
    salaryPaisa: fc.oneof(
      fc.nat(100_000_000),
      fc.nat(200).map(thousands => thousands * 100_000),
    ),
    oneOffs: fc.array(
      fc.record({
        label: fc.constant('Advance'),
        amountPaisa: fc.integer({ min: -5e6, max: 5e6 }),
      }),
      { maxLength: 2 },
    ),
    rule: fc.record({
      basisDays: fc.constantFrom(...BASIS_DAYS),
      latePolicy: fc.constantFrom(...LATE_POLICIES),
      absenceDeduct: fc.boolean(),
      otMultiplier: fc.integer({ min: 100, max: 300 }).map(percent => percent / 100),
      cutoffDay: fc.integer({ min: 1, max: 28 }),
    }),
  });
  const printed = (ratePaisa: number) => new Fraction(formatRate(ratePaisa).replace(/Rs |,/g, ''));
  fc.assert(
    fc.property(anyInput, anyPunches, (input, made) => {
      const figures = payslip(input, made);
      const { lines } = workingOf({ ...figures, monthlySalaryPaisa: input.salaryPaisa });
      expect(figures.netPaisa).toBe(
        Math.max(
          0,
          lines.reduce((sum, line) => sum + line.amountPaisa, 0),
        ),
      );
      for (const { kind, amountPaisa, terms } of lines) {
        const rupees = Math.abs(amountPaisa) / 100;
        const byHand = terms.reduce(
          (sum, term) =>
            sum.add(printed(term.ratePaisa).mul(term.quantity).mul(String(term.multiplier))),
          new Fraction(0),
        );
        expect(rupees % 1).toBe(0);
        if (kind !== 'one_off') expect(byHand.round().valueOf()).toBe(rupees);
      }
    }),
    SEEDED,
  );
});
