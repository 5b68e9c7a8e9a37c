import { minutesOfDay, type LocalTime } from '../time/dates';
import type { ShiftHours, WeekPlan } from './model';

export const DAY_MIN = 24 * 60;
export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

/** The unpaid break comes off only a day longer than this. */
export const BREAK_DUE_AFTER_MIN = 300;

interface WeekdaySummary {
  weekday: number;
  /** Null on a day off. */
  hours: ShiftHours | null;
  scheduledMin: number;
}

export interface WeekSummary {
  /** Monday first. */
  days: WeekdaySummary[];
  totalMin: number;
}

function minutesUntil(from: LocalTime, to: LocalTime): number {
  return (minutesOfDay(to) - minutesOfDay(from) + DAY_MIN) % DAY_MIN;
}

/** From start to end, gap and break included. */
export function spanMinutes({ start, end }: ShiftHours): number {
  return minutesUntil(start, end) || DAY_MIN;
}

export function endsNextDay({ start, end }: Pick<ShiftHours, 'start' | 'end'>): boolean {
  return end <= start;
}

export function gapMinutes({ gap }: ShiftHours): number {
  return gap ? minutesUntil(gap.start, gap.end) : 0;
}

function minutesOnDuty(hours: ShiftHours): number {
  return spanMinutes(hours) - gapMinutes(hours);
}

/** The one or two stretches on duty, in minutes from the midnight before the start. */
export function stretchesOf(hours: ShiftHours): { from: number; to: number }[] {
  const from = minutesOfDay(hours.start);
  const to = from + spanMinutes(hours);
  if (!hours.gap) return [{ from, to }];
  return [
    { from, to: from + minutesUntil(hours.start, hours.gap.start) },
    { from: from + minutesUntil(hours.start, hours.gap.end), to },
  ];
}

export function scheduledMinutes(hours: ShiftHours): number {
  const onDuty = minutesOnDuty(hours);
  return Math.max(0, onDuty > BREAK_DUE_AFTER_MIN ? onDuty - hours.breakMin : onDuty);
}

/** True without a gap, or when there is work both before and after it. */
export function gapFitsShift(hours: ShiftHours): boolean {
  if (!hours.gap) return true;
  const opens = minutesUntil(hours.start, hours.gap.start);
  const closes = minutesUntil(hours.start, hours.gap.end);
  return opens > 0 && opens < closes && closes < spanMinutes(hours);
}

export function breakFitsShift(hours: ShiftHours): boolean {
  return hours.breakMin < minutesOnDuty(hours);
}

/** The hours alone, without the other fields of the plan or override that holds them. */
export function bareHours({ start, end, breakMin, gap }: ShiftHours): Required<ShiftHours> {
  return { start, end, breakMin, gap: gap ?? null };
}

/** Null on a day off. An override replaces all of the usual hours, their gap too. */
export function hoursOnWeekday(plan: WeekPlan, weekday: number): ShiftHours | null {
  if (!plan.weekdays.includes(weekday)) return null;
  return bareHours(plan.overrides?.find(override => override.weekday === weekday) ?? plan);
}

export function summarizeWeek(plan: WeekPlan): WeekSummary {
  const days = MONDAY_FIRST.map(weekday => {
    const hours = hoursOnWeekday(plan, weekday);
    return { weekday, hours, scheduledMin: hours ? scheduledMinutes(hours) : 0 };
  });
  return { days, totalMin: days.reduce((total, day) => total + day.scheduledMin, 0) };
}
