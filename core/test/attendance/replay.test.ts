import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { replay } from '@paband/core/attendance/replay';
import { anyArrivals, anyCalendar, anyPunches, SEEDED } from '../support/arbitraries';
import { calendarOf, MORNINGS, NIGHTS, OFFICE, punch, punches } from '../support/workplace';

const office = calendarOf([OFFICE]);
const nightThenMorning = calendarOf([NIGHTS, { ...MORNINGS, from: '2026-11-04' }]);

/** Takes each punch with the outcome and work day that it should get. */
function expectVerdicts(expected: Record<string, string>, calendar = office) {
  const { verdicts } = replay(calendar, punches(...Object.keys(expected)));
  const actual = verdicts.map(verdict => [
    verdict.punch.id,
    `${verdict.outcome} ${verdict.workDay}`,
  ]);
  expect(Object.fromEntries(actual)).toEqual(expected);
}

test('a break cannot start while out', () => {
  expectVerdicts({ 'break_start 2026-11-02T13:00': 'bad_sequence 2026-11-02' });
});

test('a rejected out goes to the lapsed day, until the middle of the next shift', () => {
  expectVerdicts({
    'in 2026-11-02T09:00': 'accepted 2026-11-02',
    'out 2026-11-03T05:00': 'bad_sequence 2026-11-02',
    'out 2026-11-03T18:00': 'bad_sequence 2026-11-03',
  });
});

describe('punches of one instant', () => {
  test('of two ins, one counts', () => {
    const first = punch('in 2026-11-02T09:00');
    const { verdicts } = replay(office, [first, { ...first, id: 'twin' }]);
    expect(verdicts.map(({ outcome }) => outcome)).toEqual(['accepted', 'duplicate']);
  });

  test('an out and an in between back-to-back shifts both count', () => {
    expectVerdicts(
      {
        'in 2026-11-03T22:00': 'accepted 2026-11-03',
        'in 2026-11-04T06:00': 'accepted 2026-11-04',
        'out 2026-11-04T06:00': 'accepted 2026-11-03',
        'out 2026-11-04T14:00': 'accepted 2026-11-04',
      },
      nightThenMorning,
    );
  });

  test('a break ends before the out', () => {
    expectVerdicts({
      'in 2026-11-02T09:00': 'accepted 2026-11-02',
      'out 2026-11-02T18:00': 'accepted 2026-11-02',
      'break_end 2026-11-02T18:00': 'accepted 2026-11-02',
      'break_start 2026-11-02T18:00': 'accepted 2026-11-02',
    });
  });
});

describe('a correction', () => {
  test('ends a break and closes a stint after the lapse', () => {
    expectVerdicts({
      'in 2026-11-02T09:00': 'accepted 2026-11-02',
      'break_start 2026-11-03T04:30': 'accepted 2026-11-02',
      'break_end 2026-11-03T05:30 for 2026-11-02': 'accepted 2026-11-02',
      'out 2026-11-03T09:00 for 2026-11-02': 'accepted 2026-11-02',
      'in 2026-11-03T09:00': 'accepted 2026-11-03',
    });
  });

  test('does not reach past the next in, nor end that stint', () => {
    expectVerdicts({
      'in 2026-11-02T09:00': 'accepted 2026-11-02',
      'in 2026-11-03T08:55': 'accepted 2026-11-03',
      'out 2026-11-03T09:30 for 2026-11-02': 'bad_sequence 2026-11-02',
      'out 2026-11-03T18:00': 'accepted 2026-11-03',
    });
  });

  test('moves an in to a day whose limit has passed, and its out follows', () => {
    expectVerdicts({
      'in 2026-11-03T06:30 for 2026-11-02': 'accepted 2026-11-02',
      'out 2026-11-03T08:00': 'accepted 2026-11-02',
    });
  });
});

test('the order of arrival changes nothing', () => {
  fc.assert(
    fc.property(anyCalendar, anyArrivals, (calendar, { made, arrived }) => {
      const result = replay(calendar, arrived);
      expect(result).toEqual(replay(calendar, made));
      expect(new Set(result.verdicts.map(verdict => verdict.punch)).size).toBe(made.length);
    }),
    SEEDED,
  );
});

test('the accepted punches alone give the same stints', () => {
  fc.assert(
    fc.property(anyCalendar, anyPunches, (calendar, made) => {
      const { verdicts, stints } = replay(calendar, made);
      const accepted = verdicts
        .filter(({ outcome }) => outcome === 'accepted')
        .map(verdict => verdict.punch);
      expect(replay(calendar, accepted).stints).toEqual(stints);
    }),
    SEEDED,
  );
});
