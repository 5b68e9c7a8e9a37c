import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  LOOK_BACK,
  rejudge,
  scheduleChangeInstant,
  type StoredPunch,
} from '@paband/core/attendance/rejudge';
import { replay } from '@paband/core/attendance/replay';
import type { TimedPunch } from '@paband/core/attendance/sequence';
import type { ShiftSources } from '@paband/core/schedules/model';
import { addDays, datesIn } from '@paband/core/time/dates';
import {
  anyArrivals,
  anyAssignment,
  anyCalendar,
  anyPunches,
  SEEDED,
} from '../support/arbitraries';
import { calendarOf, punches, ROUND_THE_CLOCK } from '../support/workplace';

type Row = StoredPunch & { outcome?: string };

function settle(sources: ShiftSources, rows: Row[], changedAt: number) {
  const recent = rows.filter(row => row.at >= changedAt - LOOK_BACK);
  for (const { punch, outcome, workDay } of rejudge(sources, recent, changedAt)) {
    Object.assign(punch, { outcome, workDay, accepted: outcome === 'accepted' });
  }
}

function storeOneByOne(sources: ShiftSources, arrived: TimedPunch[]) {
  const rows: Row[] = [];
  for (const punch of arrived) {
    rows.push({ ...punch, accepted: false, workDay: null });
    settle(sources, rows, punch.at);
  }
  return rows;
}

function differencesFromFullReplay(sources: ShiftSources, rows: Row[]) {
  return replay(sources, rows).verdicts.filter(
    ({ punch, outcome, workDay }) => punch.outcome !== outcome || punch.workDay !== workDay,
  );
}

test('judging each arrival in its window equals a full replay', () => {
  fc.assert(
    fc.property(anyCalendar, anyArrivals, (calendar, { arrived }) => {
      expect(differencesFromFullReplay(calendar, storeOneByOne(calendar, arrived))).toEqual([]);
    }),
    SEEDED,
  );
});

test('so does judging again after each void', () => {
  fc.assert(
    fc.property(anyCalendar, anyArrivals, (calendar, { made, arrived }) => {
      let rows = storeOneByOne(calendar, made);
      for (const voided of arrived.slice(0, 5)) {
        rows = rows.filter(({ id }) => id !== voided.id);
        settle(calendar, rows, voided.at);
        expect(differencesFromFullReplay(calendar, rows)).toEqual([]);
      }
    }),
    SEEDED,
  );
});

test('so does judging again after a change of schedule', () => {
  fc.assert(
    fc.property(anyCalendar, anyPunches, anyAssignment, (calendar, made, next) => {
      const rows = storeOneByOne(calendar, made);
      const changed = { ...calendar, assignments: [...calendar.assignments, next] };
      settle(changed, rows, scheduleChangeInstant(next.from));
      expect(differencesFromFullReplay(changed, rows)).toEqual([]);
    }),
    SEEDED,
  );
});

test('weeks of back-to-back shifts, each out at the instant of the next in, all count', () => {
  const made = datesIn({ from: '2026-11-01', to: '2026-11-21' }).flatMap(date =>
    punches(`in ${date}T08:00`, `out ${addDays(date, 1)}T08:00`),
  );
  const rows = storeOneByOne(calendarOf([ROUND_THE_CLOCK]), made);
  expect(rows.filter(row => row.accepted)).toHaveLength(42);
});
