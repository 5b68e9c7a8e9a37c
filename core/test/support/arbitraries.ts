import fc from 'fast-check';
import type { TimedPunch } from '@paband/core/attendance/sequence';
import type { PunchType } from '@paband/core/attendance/vocabulary';
import {
  addDays,
  HOUR,
  instantAt,
  localDate,
  localTime,
  MINUTE,
  SECOND,
} from '@paband/core/time/dates';
import { assignment, calendarOf } from './workplace';

export const SEEDED = { seed: 20261102, numRuns: 500 };

const FIRST_DATE = '2026-11-02';
const SPAN_DAYS = 12;
/** Holds the work day of every generated punch. */
export const WHOLE_RANGE = {
  from: addDays(FIRST_DATE, -4),
  to: addDays(FIRST_DATE, SPAN_DAYS + 4),
};

export const anyDate = fc.nat(SPAN_DAYS).map(days => addDays(FIRST_DATE, days));

const anyTime = fc.nat(47).map(halves => localTime(instantAt(FIRST_DATE) + halves * 30 * MINUTE));
const hoursFields = { start: anyTime, end: anyTime, breakMin: fc.constantFrom(0, 30, 60, 400) };
const anyScheduleId = fc.constantFrom('s0', 's1');

export const anyPlan = fc.record({
  ...hoursFields,
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  graceMin: fc.nat(60),
  overrides: fc.array(fc.record({ ...hoursFields, weekday: fc.nat(6) }), { maxLength: 2 }),
});

const anyStep = fc.record({
  scheduleId: fc.option(anyScheduleId),
  days: fc.integer({ min: 1, max: 4 }),
});

export const anyAssignment = fc
  .oneof(
    fc.record({ from: anyDate, to: fc.option(anyDate), scheduleId: anyScheduleId }),
    fc.record({ from: anyDate, rotation: fc.array(anyStep, { minLength: 1, maxLength: 4 }) }),
  )
  .map(assignment);

export const anyCalendar = fc
  .record({
    plans: fc.tuple(anyPlan, anyPlan),
    assignments: fc.array(anyAssignment, { minLength: 1, maxLength: 3 }),
    holidays: fc.array(anyDate, { maxLength: 2 }),
    leaves: fc.array(fc.record({ from: anyDate, to: anyDate, paid: fc.boolean() }), {
      maxLength: 1,
    }),
  })
  .map(({ plans, ...fields }) => calendarOf(plans, fields));

/** Up to four punches of one instant, some of them corrections. */
const anyBurst = fc.record({
  hour: fc.noBias(fc.nat(SPAN_DAYS * 24)),
  second: fc.constantFrom(0, 0, 0, 30, 61),
  taps: fc.array(
    fc.record({
      type: fc.constantFrom<PunchType>('in', 'in', 'out', 'out', 'break_start', 'break_end'),
      pinOffset: fc.constantFrom(null, null, null, null, null, -2, -1, 0, 1),
    }),
    { minLength: 1, maxLength: 4 },
  ),
});

export const anyPunches = fc
  .array(anyBurst, { minLength: 1, maxLength: 40, size: 'max' })
  .map(bursts =>
    bursts.flatMap(({ hour, second, taps }, burst) => {
      const at = instantAt(FIRST_DATE) + hour * HOUR + second * SECOND;
      return taps.map(({ type, pinOffset }, tap): TimedPunch => {
        const pinnedDay = pinOffset === null ? null : addDays(localDate(at), pinOffset);
        return { id: `${burst}.${tap}`, type, at, pinnedDay };
      });
    }),
  );

/** The same punches twice, the second time in the order in which they happen to arrive. */
export const anyArrivals = anyPunches.chain(made =>
  fc.record({
    made: fc.constant(made),
    arrived: fc.shuffledSubarray(made, { minLength: made.length }),
  }),
);
