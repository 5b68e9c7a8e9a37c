import { expect, test } from 'vitest';
import { lapseInstant, pinWindow, shiftClaiming } from '@paband/core/attendance/work-day';
import { at, calendarOf, MORNINGS, NIGHTS, OFFICE, ROUND_THE_CLOCK } from '../support/workplace';

const office = calendarOf([OFFICE]);
const nightThenMorning = calendarOf([NIGHTS, { ...MORNINGS, from: '2026-11-04' }]);

test.each([
  ['the nearer shift', office, '2026-11-03T01:29', '2026-11-02'],
  ['the later of two equally near shifts', office, '2026-11-03T01:30', '2026-11-03'],
  ['a day off as if it had the usual hours', office, '2026-11-08T20:00', '2026-11-08'],
  ['the only shift that claims it', nightThenMorning, '2026-11-04T02:59', '2026-11-03'],
  ['the later of two shifts that claim it', nightThenMorning, '2026-11-04T03:00', '2026-11-04'],
])('an in goes to %s', (_, calendar, inAt, date) => {
  expect(shiftClaiming(calendar, at(inAt)).date).toBe(date);
});

test.each([
  ['after 20 hours', office, '2026-11-02T09:00', '2026-11-03T05:00'],
  ['3 hours before the next shift', office, '2026-11-02T17:00', '2026-11-03T06:00'],
  ['after 20 hours when a day off follows', office, '2026-11-07T17:00', '2026-11-08T13:00'],
  [
    'no sooner than 2 hours after its shift',
    calendarOf([ROUND_THE_CLOCK]),
    '2026-11-02T08:00',
    '2026-11-03T10:00',
  ],
])('an in lapses %s', (_, calendar, inAt, lapsesAt) => {
  expect(lapseInstant(calendar, shiftClaiming(calendar, at(inAt)), at(inAt))).toBe(at(lapsesAt));
});

test('a correction reaches over the whole date, from 12 hours before the shift to 24 after', () => {
  expect(pinWindow(office, '2026-11-02')).toEqual({
    from: at('2026-11-01T21:00'),
    to: at('2026-11-03T18:00'),
  });
  expect(pinWindow(nightThenMorning, '2026-11-02').from).toBe(at('2026-11-02T00:00'));
});
