import { expect, test } from 'vitest';
import { summarizeDay } from '@paband/core/attendance/days';
import { trial } from '@paband/core/attendance/trial';
import { AFTER_ALL_CASES } from '../support/cases';
import { calendarOf, OFFICE, punches } from '../support/workplace';

const office = calendarOf([OFFICE]);
const IN = 'in 2026-11-02T09:00';
const BREAK_START = 'break_start 2026-11-02T13:00';
const OUT = 'out 2026-11-02T18:00';
const FULL_DAY = [IN, BREAK_START, 'break_end 2026-11-02T14:00', OUT];

function correct(existing: string[], added: string[], voidId?: string) {
  const add = punches(...added.map(text => `${text} for 2026-11-02`));
  const result = trial(office, punches(...existing), { add, voidId });
  return { ...result, ...summarizeDay(office, result.punches, '2026-11-02', AFTER_ALL_CASES) };
}

test.each([
  ['a forgotten out', [IN], [OUT]],
  ['a whole missed day', [], [OUT, IN]],
  ['an in, which brings a rejected out to life', [OUT], [IN]],
  [
    'the end of a break, which does the same',
    [IN, BREAK_START, OUT],
    ['break_end 2026-11-02T14:00'],
  ],
])('a correction adds %s', (_, existing, added) => {
  expect(correct(existing, added)).toMatchObject({ fault: null, workedMin: 480 });
});

test.each([
  ['in 2026-11-02T10:00', 'already_in'],
  ['out 2026-11-02T19:00', 'not_in'],
  ['out 2026-11-02T13:30', 'on_break'],
  ['break_end 2026-11-02T11:00', 'not_on_break'],
  ['in 2026-11-02T09:01', 'duplicate'],
  ['in 2026-11-02T08:59', 'duplicate'],
  ['in 2026-11-02T08:00', 'displaces_punch'],
  ['out 2026-11-05T18:00', 'outside_day'],
])('adding %s to a full day is refused as %s', (added, cause) => {
  expect(correct(FULL_DAY, [added]).fault?.cause).toBe(cause);
});

test('a replaced punch takes its double taps with it', () => {
  const doubleTap = 'in 2026-11-02T09:00:04';
  expect(correct([IN, doubleTap, OUT], ['in 2026-11-02T09:30'], IN)).toMatchObject({
    fault: null,
    voidIds: [IN, doubleTap],
    lateMin: 20,
  });
});

test('a replacement may not strand a punch that counted', () => {
  expect(correct([IN, OUT], ['in 2026-11-02T19:00'], IN).fault).toMatchObject({
    cause: 'displaces_punch',
    punch: { id: OUT },
  });
});
