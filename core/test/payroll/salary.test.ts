import { expect, test } from 'vitest';
import { salaryFor, withSalary } from '@paband/core/payroll/salary';

const MONTHS = ['2026-10', '2026-11', '2026-12', '2027-01'];
const SALARIES = [
  { fromMonth: '2027-01', paisa: 300 },
  { fromMonth: null, paisa: 100 },
  { fromMonth: '2026-11', paisa: 200 },
];

test('a salary applies from the month that it names', () => {
  expect(MONTHS.map(month => salaryFor(SALARIES, month))).toEqual([100, 200, 200, 300]);
});

test('a change replaces later ones and keeps earlier months', () => {
  const changed = withSalary(SALARIES, { fromMonth: '2026-12', paisa: 250 });
  expect(MONTHS.map(month => salaryFor(changed, month))).toEqual([100, 200, 250, 250]);
});
