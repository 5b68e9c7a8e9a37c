import { expect, test } from 'vitest';
import { clockStatus, workDayOf } from '@paband/core/attendance/clock';
import { at, calendarOf, NIGHTS, OFFICE, punch, punches } from '../support/workplace';

const IN = 'in 2026-11-02T09:00';
const statusAt = (now: string, ...texts: string[]) =>
  clockStatus(calendarOf([OFFICE]), punches(...texts), at(now));

test('someone with no punches is out, and sees today’s shift', () => {
  expect(statusAt('2026-11-02T08:00')).toMatchObject({
    state: 'out',
    allowed: ['in'],
    runningMin: 0,
    shift: { date: '2026-11-02' },
  });
});

test('the automatic break comes off the running minutes only at the out', () => {
  expect(statusAt('2026-11-02T14:01', IN)).toMatchObject({
    state: 'in',
    allowed: ['out', 'break_start'],
    runningMin: 301,
  });
  expect(statusAt('2026-11-02T19:00', IN, 'out 2026-11-02T18:00')).toMatchObject({
    state: 'out',
    runningMin: 480,
  });
});

test('the minutes stand still on a break, whatever is rejected meanwhile', () => {
  const status = statusAt(
    '2026-11-02T13:45',
    IN,
    'break_start 2026-11-02T13:00',
    'out 2026-11-02T13:30',
  );
  expect(status).toMatchObject({ state: 'on_break', allowed: ['break_end'], runningMin: 240 });
});

test('a punch from a device whose clock is ahead already counts', () => {
  expect(statusAt('2026-11-02T08:58', IN)).toMatchObject({ state: 'in', runningMin: 0 });
});

test('a forgotten out is asked about until it is corrected, and blocks nothing', () => {
  const lapsedStint = { workDay: '2026-11-02', inId: IN };
  expect(statusAt('2026-11-03T08:50', IN)).toMatchObject({ state: 'out', lapsedStint });
  expect(statusAt('2026-11-03T10:00', IN, 'in 2026-11-03T09:00')).toMatchObject({
    state: 'in',
    runningMin: 60,
    lapsedStint,
  });
  expect(
    statusAt('2026-11-03T10:00', IN, 'out 2026-11-03T07:00 for 2026-11-02').lapsedStint,
  ).toBeNull();
});

test('a blocked out belongs to the day of its in', () => {
  const blocked = punch('out 2026-11-03T15:00');
  expect(workDayOf(calendarOf([NIGHTS]), punches('in 2026-11-02T22:00'), blocked)).toBe(
    '2026-11-02',
  );
});
