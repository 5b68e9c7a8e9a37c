import {
  dateOfDayNumber,
  dayNumber,
  dayNumberAt,
  MINUTE,
  minutesOfDay,
  startOfDayNumber,
  weekdayOfDayNumber,
  type Instant,
  type LocalDate,
} from '../time/dates';
import { scheduleOn } from './assignments';
import { bareHours, hoursOnWeekday, scheduledMinutes, spanMinutes } from './hours';
import type { ShiftHours, ShiftSources, WeekPlan } from './model';
import { versionOn } from './versions';

/** The shift that starts on a date. A day off has one too: the usual hours, not rostered. */
export interface Shift {
  date: LocalDate;
  scheduleId: string | null;
  rostered: boolean;
  hours: ShiftHours;
  startsAt: Instant;
  endsAt: Instant;
  graceMin: number;
  /** 0 on a day off. */
  scheduledMin: number;
  /** The scheduled minutes of the usual hours, which price a minute of this day. */
  usualMin: number;
}

interface DayPlan {
  hours: ShiftHours;
  startMin: number;
  endMin: number;
  scheduledMin: number;
}

interface CompiledWeek {
  usual: DayPlan;
  byWeekday: (DayPlan | null)[];
  graceMin: number;
}

const SEARCH_DAYS = 366;

/** Without a schedule every date is a day off that runs from midnight to midnight. */
const NO_SCHEDULE: CompiledWeek = {
  usual: { ...compileDay({ start: '00:00', end: '00:00', breakMin: 0 }), scheduledMin: 0 },
  byWeekday: [],
  graceMin: 0,
};

const compiledWeeks = new WeakMap<WeekPlan, CompiledWeek>();

function compileDay(hours: ShiftHours): DayPlan {
  const startMin = minutesOfDay(hours.start);
  const endMin = startMin + spanMinutes(hours);
  return { hours, startMin, endMin, scheduledMin: scheduledMinutes(hours) };
}

function compileWeek(plan: WeekPlan): CompiledWeek {
  let week = compiledWeeks.get(plan);
  if (!week) {
    const byWeekday = Array.from({ length: 7 }, (_, weekday) => {
      const hours = hoursOnWeekday(plan, weekday);
      return hours && compileDay(hours);
    });
    week = { usual: compileDay(bareHours(plan)), byWeekday, graceMin: plan.graceMin };
    compiledWeeks.set(plan, week);
  }
  return week;
}

export function shiftOnDayNumber(sources: ShiftSources, day: number): Shift {
  const date = dateOfDayNumber(day);
  const { scheduleId, resting, everyDay } = scheduleOn(sources.assignments, date);
  const version = scheduleId && versionOn(sources.schedules[scheduleId] ?? [], date);
  const week = version ? compileWeek(version) : NO_SCHEDULE;
  const planned = week.byWeekday[weekdayOfDayNumber(day)] ?? (everyDay ? week.usual : null);
  const working = resting ? null : planned;
  const { hours, startMin, endMin } = working ?? week.usual;
  const midnight = startOfDayNumber(day);
  return {
    date,
    scheduleId,
    rostered: Boolean(working),
    hours,
    startsAt: midnight + startMin * MINUTE,
    endsAt: midnight + endMin * MINUTE,
    graceMin: week.graceMin,
    scheduledMin: working?.scheduledMin ?? 0,
    usualMin: week.usual.scheduledMin,
  };
}

export function shiftOn(sources: ShiftSources, date: LocalDate): Shift {
  return shiftOnDayNumber(sources, dayNumber(date));
}

/** The first rostered shift that starts after `at`, or null when the coming year has none. */
function firstShiftAfter(sources: ShiftSources, at: Instant): Shift | null {
  const today = dayNumberAt(at);
  for (let day = today; day <= today + SEARCH_DAYS; day++) {
    const shift = shiftOnDayNumber(sources, day);
    if (shift.rostered && shift.startsAt > at) return shift;
  }
  return null;
}

/** The first date on which someone who became able to punch at `ableAt` can be absent. */
export function defaultTrackedFrom(sources: ShiftSources, ableAt: Instant): LocalDate {
  return firstShiftAfter(sources, ableAt)?.date ?? dateOfDayNumber(dayNumberAt(ableAt) + 1);
}
