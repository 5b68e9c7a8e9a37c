import { expect, test } from 'vitest';
import {
  addDays,
  datesIn,
  instantAt,
  localDate,
  localTime,
  toIso,
  weekdayOf,
} from '@paband/core/time/dates';
import { addMonths } from '@paband/core/time/months';

test('the date changes at midnight in Pakistan', () => {
  const midnight = instantAt('2026-11-02');
  expect(toIso(midnight)).toBe('2026-11-01T19:00:00.000Z');
  expect([localDate(midnight - 1), localTime(midnight - 1)]).toEqual(['2026-11-01', '23:59']);
  expect([localDate(midnight), localTime(midnight)]).toEqual(['2026-11-02', '00:00']);
});

test('Sunday is weekday 0', () => {
  expect(['2026-11-01', '2026-11-07', '1969-12-28'].map(weekdayOf)).toEqual([0, 6, 0]);
});

test('days and months carry over years and leap days', () => {
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
  expect([addMonths('2026-12', 1), addMonths('2027-01', -13)]).toEqual(['2027-01', '2025-12']);
});

test('twenty years hold each date once', () => {
  const dates = datesIn({ from: '2020-01-01', to: '2039-12-31' });
  expect([new Set(dates).size, dates.at(-1)]).toEqual([7305, '2039-12-31']);
});
