import { expect, test } from 'vitest';
import { summarizeDay } from '@paband/core/attendance/days';
import { judgeTime } from '@paband/core/attendance/device-clock';
import { HOUR, MINUTE } from '@paband/core/time/dates';
import { at, calendarOf, OFFICE } from '../support/workplace';

const time = (clock: string) => at(`2026-11-02T${clock}`);
const NOON = time('12:00');

function dayOf(inAt: number, outAt: number) {
  const made = [
    { id: 'a', type: 'in', at: inAt },
    { id: 'b', type: 'out', at: outAt },
  ] as const;
  return summarizeDay(calendarOf([OFFICE]), made, '2026-11-02', time('23:00'));
}

test('setting the clock back does not hide lateness', () => {
  const verdict = judgeTime({ at: time('09:00'), ageMs: 20 * MINUTE }, time('10:00'));
  expect(verdict).toEqual({
    at: time('09:40'),
    deviceAt: time('09:00'),
    flags: ['clock_changed'],
    rejected: null,
  });
  expect(dayOf(verdict.at, time('18:00')).lateMin).toBe(30);
});

test('a clock that runs fast earns no overtime', () => {
  const verdict = judgeTime({ at: time('18:15'), ageMs: 20 * MINUTE }, time('18:20'));
  expect(verdict).toMatchObject({ at: time('18:00'), flags: ['clock_changed'], rejected: null });
  expect(dayOf(time('09:00'), verdict.at)).toMatchObject({ workedMin: 480, otMin: 0 });
});

test('a clock within two minutes is believed', () => {
  const sent = { at: NOON - 2 * MINUTE, ageMs: 0 };
  expect(judgeTime(sent, NOON)).toEqual({ at: sent.at, deviceAt: null, flags: [], rejected: null });
});

test.each([
  [5 * MINUTE, null, []],
  [5 * MINUTE + 1, 'in_future', []],
  [-2 * MINUTE, null, []],
  [-2 * MINUTE - 1, null, ['time_unverified']],
  [-72 * HOUR, null, ['time_unverified']],
  [-72 * HOUR - 1, 'too_old', ['time_unverified']],
])('without an age, a punch %i ms from its arrival keeps its time', (offset, rejected, flags) => {
  expect(judgeTime({ at: NOON + offset }, NOON)).toEqual({
    at: NOON + offset,
    deviceAt: null,
    flags,
    rejected,
  });
});

test('the limits hold for the device’s time and for the corrected time', () => {
  expect(judgeTime({ at: NOON + 15 * MINUTE, ageMs: 0 }, NOON)).toMatchObject({
    at: NOON,
    rejected: 'in_future',
  });
  expect(judgeTime({ at: at('2020-01-01T00:05'), ageMs: 0 }, NOON)).toMatchObject({
    at: NOON,
    rejected: 'too_old',
  });
  expect(judgeTime({ at: NOON, ageMs: 73 * HOUR }, NOON).rejected).toBe('too_old');
});

test('a pending punch ages only until its first arrival', () => {
  const onTime = { at: NOON, flags: [], rejected: null };
  expect(judgeTime({ at: NOON, ageMs: 80 * HOUR }, NOON + 80 * HOUR, NOON)).toMatchObject(onTime);
  expect(judgeTime({ at: NOON }, NOON + 80 * HOUR, NOON)).toMatchObject(onTime);
});
