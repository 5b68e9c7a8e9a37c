import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { assignmentsKept, schedulesUsed } from '@paband/core/schedules/assignments';
import type { Assignment, ShiftSources } from '@paband/core/schedules/model';
import { rosterEntry } from '@paband/core/schedules/roster';
import { defaultTrackedFrom, shiftOn } from '@paband/core/schedules/shifts';
import { versionOn, withVersion } from '@paband/core/schedules/versions';
import { addDays, datesIn } from '@paband/core/time/dates';
import {
  anyAssignment,
  anyCalendar,
  anyDate,
  anyPlan,
  SEEDED,
  WHOLE_RANGE,
} from '../support/arbitraries';
import { assignment, at, calendarOf, NIGHTS, OFFICE, ROUND_THE_CLOCK } from '../support/workplace';

const assigned = (...assignments: Partial<Assignment>[]) =>
  calendarOf([OFFICE, NIGHTS, ROUND_THE_CLOCK], { assignments: assignments.map(assignment) });

const shiftsOf = (sources: ShiftSources, from: string, to: string) =>
  datesIn({ from, to }).map(date => shiftOn(sources, date));

const startsOf = (sources: ShiftSources, from: string, to: string) =>
  shiftsOf(sources, from, to).map(({ rostered, hours }) =>
    rostered ? hours.start : `off ${hours.start}`,
  );

describe('assignments', () => {
  test('the first covers all earlier dates', () => {
    const sources = assigned({ from: '2026-11-10', scheduleId: 's1' });
    expect(shiftOn(sources, '2026-11-02')).toMatchObject({
      startsAt: at('2026-11-02T22:00'),
      endsAt: at('2026-11-03T06:00'),
      scheduledMin: 450,
    });
  });

  test('the earlier schedule returns after a range', () => {
    const sources = assigned(
      { scheduleId: 's0' },
      { from: '2026-11-03', to: '2026-11-03', scheduleId: 's1' },
    );
    expect(startsOf(sources, '2026-11-02', '2026-11-04')).toEqual(['09:00', '22:00', '09:00']);
  });

  test('swaps, ranges and lasting changes give the same shifts in whatever order they are made', () => {
    const changes = [
      { from: '2026-11-03', scheduleId: 's1' },
      { from: '2026-11-04', to: '2026-11-06', scheduleId: 's2' },
      { from: '2026-11-05', to: '2026-11-05', scheduleId: 's0' },
      { from: '2026-11-10', scheduleId: 's0' },
    ];
    fc.assert(
      fc.property(fc.shuffledSubarray(changes, { minLength: changes.length }), order => {
        const sources = assigned({ from: '2026-12-01', scheduleId: 's0' }, ...order);
        expect(startsOf(sources, '2026-11-02', '2026-11-10').join(', ')).toBe(
          '09:00, 22:00, 08:00, 09:00, 08:00, 22:00, off 22:00, 22:00, 09:00',
        );
      }),
      SEEDED,
    );
  });

  test('a lasting change names the plans that will still hold over it', () => {
    const { assignments } = assigned(
      { from: '2026-12-01', scheduleId: 's0' },
      { from: '2026-11-01', to: '2026-11-02', scheduleId: 's1' },
      { from: '2026-11-02', scheduleId: 's1' },
      { from: '2026-11-02', to: '2026-11-06', scheduleId: 's2' },
      { from: '2026-11-10', scheduleId: 's0' },
    );
    const added = assignment({ from: '2026-11-03', scheduleId: 's2' });
    expect(assignmentsKept(assignments, added)).toEqual(assignments.slice(3));
  });

  test('a day can be swapped for the weekly day off', () => {
    const sources = assigned(
      { scheduleId: 's1' },
      { from: '2026-11-07', to: '2026-11-07' },
      { from: '2026-11-08', to: '2026-11-08', scheduleId: 's0', everyDay: true },
    );
    expect(startsOf(sources, '2026-11-07', '2026-11-09')).toEqual(['off 22:00', '09:00', '22:00']);
    expect(shiftOn(sources, '2026-11-07')).toMatchObject({ scheduledMin: 0, usualMin: 450 });
  });

  test('24 hours on and 24 off repeats in both directions', () => {
    const rotation = [
      { scheduleId: 's2', days: 1 },
      { scheduleId: null, days: 1 },
    ];
    const sources = assigned({ from: '2026-11-02', rotation });
    expect(startsOf(sources, '2026-10-31', '2026-11-03')).toEqual([
      '08:00',
      'off 08:00',
      '08:00',
      'off 08:00',
    ]);
  });

  test('a rotation keeps each schedule’s weekdays, and days off take the hours before them', () => {
    const rest = { scheduleId: null, days: 1 };
    const rotation = [rest, { scheduleId: 's0', days: 2 }, rest, { scheduleId: 's1', days: 1 }];
    const sources = assigned({ from: '2026-11-06', rotation });
    expect(startsOf(sources, '2026-11-06', '2026-11-10')).toEqual([
      'off 22:00',
      '09:00',
      'off 09:00',
      'off 09:00',
      '22:00',
    ]);
    expect(Object.keys(schedulesUsed(sources))).toEqual(['s0', 's1']);
  });

  test('a new one leaves earlier shifts as they were', () => {
    fc.assert(
      fc.property(anyCalendar, anyAssignment, (calendar, next) => {
        const changed = { ...calendar, assignments: [...calendar.assignments, next] };
        const eve = addDays(next.from, -1);
        expect(shiftsOf(changed, WHOLE_RANGE.from, eve)).toEqual(
          shiftsOf(calendar, WHOLE_RANGE.from, eve),
        );
      }),
      SEEDED,
    );
  });
});

test('an edit holds from its date up to the next edit, and leaves other dates as they were', () => {
  const anyVersion = fc.tuple(anyPlan, anyDate).map(([plan, from]) => ({ ...plan, from }));
  fc.assert(
    fc.property(
      anyVersion,
      fc.array(anyVersion, { minLength: 1, maxLength: 4 }),
      (first, edits) => {
        let versions = withVersion([], first);
        for (const edit of edits) {
          const edited = withVersion(versions, edit);
          for (const date of datesIn(WHOLE_RANGE)) {
            const overtaken = versions
              .slice(1)
              .some(({ from }) => edit.from < from && from <= date);
            const expected = date < edit.from || overtaken ? versionOn(versions, date) : edit;
            expect({ ...versionOn(edited, date), from: date }).toEqual({ ...expected, from: date });
          }
          versions = edited;
        }
      },
    ),
    { ...SEEDED, numRuns: 100 },
  );
});

test.each([
  ['2026-11-02T08:59', '2026-11-02'],
  ['2026-11-02T09:00', '2026-11-03'],
  ['2026-11-07T12:00', '2026-11-09'],
])('someone able to punch at %s is tracked from %s', (ableAt, date) => {
  expect(defaultTrackedFrom(calendarOf([OFFICE]), at(ableAt))).toBe(date);
});

test('the roster puts leaving before days off, holidays and leave, in that order', () => {
  const calendar = calendarOf([OFFICE], {
    holidays: ['2026-11-08', '2026-11-09'],
    leaves: [{ from: '2026-11-08', to: '2026-11-11', paid: false }],
    leftOn: '2026-11-10',
  });
  const kinds = datesIn({ from: '2026-11-07', to: '2026-11-11' }).map(
    date => rosterEntry(calendar, date).kind,
  );
  expect(kinds).toEqual(['shift', 'off', 'holiday', 'leave', 'not_employed']);
});
