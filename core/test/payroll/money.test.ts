import { expect, test } from 'vitest';
import { formatRate, formatRupees } from '@paband/core/payroll/money';

test.each([
  [0, 'Rs 0'],
  [5, 'Rs 0.05'],
  [1250, 'Rs 12.50'],
  [6_000_000, 'Rs 60,000'],
  [123_456_700, 'Rs 1,234,567'],
  [-40_000, '-Rs 400'],
])('%i paisa reads %s', (paisa, text) => {
  expect(formatRupees(paisa)).toBe(text);
});

test('a rate keeps the decimals that it needs', () => {
  expect([200_000, 625, 416.7].map(formatRate)).toEqual(['Rs 2,000', 'Rs 6.25', 'Rs 4.167']);
});
