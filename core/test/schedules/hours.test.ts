import { expect, test } from 'vitest';
import {
  breakFitsShift,
  gapFitsShift,
  scheduledMinutes,
  summarizeWeek,
} from '@paband/core/schedules/hours';
import { NIGHTS, OFFICE } from '../support/workplace';

test.each([
  ['09:00', '18:00', 480],
  ['22:00', '06:00', 420],
  ['08:00', '08:00', 1380],
  ['09:00', '14:00', 300],
  ['09:00', '14:01', 241],
])('%s to %s with an hour of break schedules %i minutes', (start, end, minutes) => {
  expect(scheduledMinutes({ start, end, breakMin: 60 })).toBe(minutes);
});

test('a gap across midnight is not scheduled', () => {
  expect(scheduledMinutes({ ...NIGHTS, gap: { start: '23:30', end: '01:00' } })).toBe(360);
});

test.each([
  ['23:30', '01:00', true],
  ['22:00', '23:00', false],
  ['05:00', '06:00', false],
  ['02:00', '01:00', false],
  ['01:00', '01:00', false],
  ['12:00', '13:00', false],
])('a gap from %s to %s fits a night shift: %s', (start, end, fits) => {
  expect(gapFitsShift({ ...NIGHTS, gap: { start, end } })).toBe(fits);
});

test('a break must leave some work', () => {
  expect([479, 480].map(breakMin => breakFitsShift({ ...NIGHTS, breakMin }))).toEqual([
    true,
    false,
  ]);
});

test('a week adds up its overrides, and ignores one on a day off', () => {
  const half = { start: '10:00', end: '14:00', breakMin: 0 };
  const overrides = [
    { ...OFFICE, weekday: 5, breakMin: 120 },
    { ...half, weekday: 6 },
    { ...half, weekday: 0 },
  ];
  const { days, totalMin } = summarizeWeek({ ...OFFICE, overrides });
  expect(days.map(day => day.scheduledMin)).toEqual([480, 480, 480, 480, 420, 240, 0]);
  expect(totalMin).toBe(2580);
});
