import fc from 'fast-check';
import { expect, test } from 'vitest';
import { summarizeDays } from '@paband/core/attendance/days';
import {
  finalizeObstacle,
  isDateLocked,
  isRangeLocked,
  paidPeriod,
  periodHolding,
  regularPeriod,
  type Period,
} from '@paband/core/payroll/periods';
import { addDays } from '@paband/core/time/dates';
import { addMonths, monthOf } from '@paband/core/time/months';
import { SEEDED } from '../support/arbitraries';
import { at, calendarOf, NIGHTS, punches } from '../support/workplace';

const NOVEMBER = regularPeriod('2026-11', 1);

test.each([
  ['2026-11', 1, '2026-11-01', '2026-11-30'],
  ['2028-02', 1, '2028-02-01', '2028-02-29'],
  ['2027-01', 26, '2026-12-26', '2027-01-25'],
  ['2027-03', 2, '2027-02-02', '2027-03-01'],
])('%s with cutoff %i runs from %s to %s', (month, cutoffDay, from, to) => {
  expect(regularPeriod(month, cutoffDay)).toEqual({ month, from, to });
});

test('after a change of cutoff, both neighbours meet the finalized period', () => {
  expect(paidPeriod('2026-10', 26, [NOVEMBER])).toMatchObject({
    from: '2026-09-26',
    to: '2026-10-31',
  });
  expect(paidPeriod('2026-11', 26, [NOVEMBER])).toEqual(NOVEMBER);
  expect(paidPeriod('2026-12', 26, [NOVEMBER])).toMatchObject({
    from: '2026-12-01',
    to: '2026-12-25',
  });
});

test('every date is paid exactly once, whatever the cutoffs and the order of finalizing', () => {
  const months = Array.from({ length: 8 }, (_, i) => addMonths('2027-10', i));
  const anyCutoff = fc.integer({ min: 1, max: 28 });
  const anyRun = fc.record({ month: fc.constantFrom(...months), cutoffDay: anyCutoff });
  const anyRuns = fc.uniqueArray(anyRun, { selector: run => run.month });
  fc.assert(
    fc.property(anyRuns, anyCutoff, (runs, cutoffDay) => {
      const finalized: Period[] = [];
      for (const run of runs) finalized.push(paidPeriod(run.month, run.cutoffDay, finalized));
      for (const month of months) {
        const period = paidPeriod(month, cutoffDay, finalized);
        const previous = paidPeriod(addMonths(month, -1), cutoffDay, finalized);
        expect(period.from).toBe(addDays(previous.to, 1));
        expect(monthOf(period.to)).toBe(month);
        expect(periodHolding(period.from, cutoffDay, finalized)).toEqual(period);
        expect(periodHolding(period.to, cutoffDay, finalized)).toEqual(period);
      }
    }),
    SEEDED,
  );
});

test('a finalized period locks its dates, and any range that touches them', () => {
  const dates = ['2026-10-31', '2026-11-01', '2026-11-30', '2026-12-01'];
  expect(dates.map(date => isDateLocked(date, [NOVEMBER]))).toEqual([false, true, true, false]);
  expect(dates.map(from => isRangeLocked({ from, to: null }, [NOVEMBER]))).toEqual([
    true,
    true,
    true,
    false,
  ]);
  expect(isRangeLocked({ from: '2026-10-31', to: '2026-12-01' }, [NOVEMBER])).toBe(true);
});

test.each([
  ['2026-12-01T05:59', 'shift_not_ended'],
  ['2026-12-01T06:00', 'stint_open'],
  ['2026-12-01T18:00', null],
])('with the last night’s out missing, the obstacle at %s is %s', (now, obstacle) => {
  const days = summarizeDays(
    calendarOf([NIGHTS]),
    punches('in 2026-11-30T22:00'),
    NOVEMBER,
    at(now),
  );
  expect(finalizeObstacle(days, at(now))).toBe(obstacle);
});
