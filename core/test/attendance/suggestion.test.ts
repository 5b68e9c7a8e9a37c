import { expect, test } from 'vitest';
import { firstAfter, likelyDate, missingAfter } from '@paband/core/attendance/suggestion';
import { at } from '../support/workplace';

test.each([
  ['09:00', '18:00', 'in', '08:30', '2026-11-02'],
  ['09:00', '18:00', 'in', '17:00', '2026-11-02'],
  ['09:00', '18:00', 'out', '10:00', '2026-11-02'],
  ['09:00', '18:00', 'out', '01:00', '2026-11-03'],
  ['09:00', '18:00', 'out', '08:00', '2026-11-03'],
  ['22:00', '06:00', 'in', '21:55', '2026-11-02'],
  ['22:00', '06:00', 'in', '00:20', '2026-11-03'],
  ['22:00', '06:00', 'break_start', '23:50', '2026-11-02'],
  ['22:00', '06:00', 'break_end', '00:20', '2026-11-03'],
  ['22:00', '06:00', 'out', '23:30', '2026-11-02'],
  ['22:00', '06:00', 'out', '06:05', '2026-11-03'],
  ['00:00', '08:00', 'in', '23:50', '2026-11-01'],
  ['08:00', '08:00', 'in', '07:55', '2026-11-02'],
  ['08:00', '08:00', 'out', '08:10', '2026-11-03'],
] as const)("on Monday's %s to %s shift, %s at %s means %s", (start, end, type, time, date) => {
  expect(likelyDate({ date: '2026-11-02', shift: { start, end } }, type, time)).toBe(date);
});

test('an end at or before its start is on the next date', () => {
  const start = at('2026-11-02T22:00');
  expect(firstAfter(start, '22:01')).toBe(at('2026-11-02T22:01'));
  expect(firstAfter(start, '22:00')).toBe(at('2026-11-03T22:00'));
});

test('a day lacks the punch that its last one calls for', () => {
  const lasts = [undefined, 'in', 'break_start', 'break_end', 'out'] as const;
  expect(lasts.map(missingAfter)).toEqual(['in', 'out', 'break_end', 'out', null]);
});
