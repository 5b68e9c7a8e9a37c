import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { boardGroups } from '@paband/core/attendance/board';
import { summarizeDay, summarizeDays } from '@paband/core/attendance/days';
import { replay } from '@paband/core/attendance/replay';
import { addDays, isWithin, localTime, MINUTE, minuteNumber } from '@paband/core/time/dates';
import { anyCalendar, anyDate, anyPunches, SEEDED, WHOLE_RANGE } from '../support/arbitraries';
import { AFTER_ALL_CASES, calendarOfCase, DAY_CASES } from '../support/cases';
import { at, calendarOf, MORNINGS, NIGHTS, OFFICE, punch, punches } from '../support/workplace';

const office = calendarOf([OFFICE]);
const MONDAY = '2026-11-02';

/** Monday, from punches written as "in 09:00". */
function monday(texts: string[], now = AFTER_ALL_CASES, calendar = office) {
  const made = texts.map((text, i) => ({
    ...punch(text.replace(' ', ` ${MONDAY}T`)),
    id: `p${i}`,
  }));
  return summarizeDay(calendar, made, MONDAY, now);
}

test.each(DAY_CASES)('worked example: $name', worked => {
  const calendar = calendarOfCase(worked);
  const made = punches(...worked.punches);
  const days = summarizeDays(
    calendar,
    made,
    { from: '2026-11-01', to: '2026-11-30' },
    AFTER_ALL_CASES,
  );
  const rejected = replay(calendar, made).verdicts.filter(({ outcome }) => outcome !== 'accepted');
  expect(Object.fromEntries(days.map(day => [day.date, day]))).toMatchObject(worked.expect.days);
  expect(Object.fromEntries(rejected.map(each => [each.punch.id, each.outcome]))).toEqual(
    worked.expect.rejected,
  );
});

test('two ins at the same time count once', () => {
  expect(monday(['in 09:00', 'in 09:00', 'out 18:00']).workedMin).toBe(480);
});

test('an out that arrived first counts once its in is known', () => {
  expect(monday(['out 18:00']).status).toBe('absent');
  expect(monday(['out 18:00', 'in 09:00'])).toMatchObject({ status: 'present', workedMin: 480 });
});

test.each([
  [['out 15:00', 'in 19:00'], 450, 0],
  [['out 16:00', 'in 20:00'], 450, 0],
  [['out 15:00', 'in 19:20'], 450, 0],
  [['out 15:00', 'in 19:45'], 435, 0],
  [['out 17:00', 'in 19:00'], 570, 120],
])('a split shift’s gap is not its break: %j works %i min, %i over', (gone, workedMin, otMin) => {
  const gap = { start: '15:00', end: '19:00' };
  const calendar = calendarOf([{ ...OFFICE, start: '11:00', end: '23:00', breakMin: 30, gap }]);
  const day = monday(['in 11:00', ...gone, 'out 23:00'], AFTER_ALL_CASES, calendar);
  expect(day).toMatchObject({ workedMin, otMin });
});

test('a day is present and open until its in lapses', () => {
  expect(monday(['in 09:00'], at('2026-11-03T04:59'))).toMatchObject({
    status: 'present',
    open: true,
    checks: [],
  });
  expect(monday(['in 09:00'], at('2026-11-03T05:00'))).toMatchObject({
    status: 'incomplete',
    open: false,
  });
});

test('nobody is absent before the shift ends, or before they are tracked', () => {
  expect(monday([], at('2026-11-02T17:59')).status).toBe('upcoming');
  expect(monday([], at('2026-11-02T18:00')).status).toBe('absent');
  expect(monday([], AFTER_ALL_CASES, { ...office, trackedFrom: null }).status).toBe('untracked');
});

describe('days to check', () => {
  test.each([
    [['in 09:00'], ['incomplete']],
    [['in 09:00', 'out 16:00'], []],
    [['in 09:00', 'out 15:59'], ['short_day']],
    [['in 09:00', 'out 20:00'], []],
    [['in 09:00', 'out 20:01'], ['long_overtime']],
    [['in 09:00', 'break_start 13:00', 'break_end 13:30', 'out 18:00'], []],
    [['in 09:00', 'break_start 13:00', 'break_end 13:00:20', 'out 18:00'], ['short_break']],
    [['in 13:40', 'out 22:00'], []],
    [['in 13:41', 'out 22:00'], ['very_late']],
  ])('%j gives %j', (texts, checks) => {
    expect(monday(texts).checks).toEqual(checks);
  });

  test('being out for lunch is not yet a short day', () => {
    expect(monday(['in 09:00', 'out 13:00'], at('2026-11-02T13:30')).checks).toEqual([]);
  });

  test('an absence is in doubt when another day’s stint covers its shift', () => {
    const calendar = calendarOf([NIGHTS, { ...MORNINGS, from: '2026-11-03' }]);
    const made = punches('in 2026-11-03T03:10', 'out 2026-11-03T14:00');
    expect(summarizeDay(calendar, made, MONDAY, AFTER_ALL_CASES)).toMatchObject({
      status: 'absent',
      checks: ['overlapping_stint'],
    });
  });
});

describe('the live board', () => {
  test.each([
    [[], '09:10:59', []],
    [[], '09:11', ['absent']],
    [['in 09:10'], '12:00', ['present']],
    [['in 09:11'], '12:00', ['present', 'late']],
  ])('counts %j at %s as %j', (texts, time, groups) => {
    const now = at(`${MONDAY}T${time}`);
    expect(boardGroups(monday(texts, now), now)).toEqual(groups);
  });

  test('counts leave, and leaves out holidays', () => {
    const now = AFTER_ALL_CASES;
    const leaves = [{ from: MONDAY, to: MONDAY, paid: false }];
    expect(boardGroups(monday([], now, { ...office, leaves }), now)).toEqual(['onLeave']);
    expect(boardGroups(monday([], now, { ...office, holidays: [MONDAY] }), now)).toEqual([]);
  });
});

test('any shift worked to the minute gives its scheduled minutes, and no overtime', () => {
  const minutes = (min: number, max: number) => fc.integer({ min, max });
  const stretch = minutes(61, 480);
  const anyShift = fc.tuple(minutes(0, 1439), stretch, minutes(0, 280), stretch, minutes(0, 120));
  fc.assert(
    fc.property(anyShift, ([startMin, first, away, second, breakMin]) => {
      const made = [0, first, first + away, first + away + second].map((offset, i) => ({
        id: `p${i}`,
        type: i % 2 === 0 ? ('in' as const) : ('out' as const),
        at: at(`${MONDAY}T00:00`) + (startMin + offset) * MINUTE,
      }));
      const time = (i: number) => localTime(made[i]!.at);
      const gap = away > 0 ? { start: time(1), end: time(2) } : null;
      const calendar = calendarOf([{ ...OFFICE, start: time(0), end: time(3), breakMin, gap }]);
      const day = summarizeDay(calendar, made, MONDAY, AFTER_ALL_CASES);
      expect(day).toMatchObject({ workedMin: day.shift.scheduledMin, lateMin: 0, otMin: 0 });
    }),
    SEEDED,
  );
});

describe('for any schedule and punches', () => {
  test('no minute counts on two days, and worked time is never negative', () => {
    fc.assert(
      fc.property(anyCalendar, anyPunches, (calendar, made) => {
        const minutesByDay = new Map<string, number>();
        let countedUntil = 0;
        for (const { workDay, inAt, outAt } of replay(calendar, made).stints) {
          if (outAt === null) continue;
          expect(minuteNumber(inAt)).toBeGreaterThanOrEqual(countedUntil);
          countedUntil = minuteNumber(outAt);
          minutesByDay.set(
            workDay,
            (minutesByDay.get(workDay) ?? 0) + countedUntil - minuteNumber(inAt),
          );
        }
        const wrong = summarizeDays(calendar, made, WHOLE_RANGE, AFTER_ALL_CASES).filter(
          ({ date, workedMin, otMin }) =>
            !(0 <= otMin && otMin <= workedMin && workedMin <= (minutesByDay.get(date) ?? 0)),
        );
        expect(wrong).toEqual([]);
      }),
      SEEDED,
    );
  });

  test('a day’s figures need only the accepted punches of that day and its neighbours', () => {
    fc.assert(
      fc.property(anyCalendar, anyPunches, anyDate, (calendar, made, date) => {
        const around = { from: addDays(date, -1), to: addDays(date, 1) };
        const nearby = replay(calendar, made)
          .verdicts.filter(
            ({ outcome, workDay }) => outcome === 'accepted' && isWithin(workDay, around),
          )
          .map(verdict => verdict.punch);
        const figures = (from: typeof made) => ({
          ...summarizeDay(calendar, from, date, AFTER_ALL_CASES),
          checks: [],
        });
        expect(figures(nearby)).toEqual(figures(made));
      }),
      SEEDED,
    );
  });
});
