import type { DateRange, LocalDate, LocalTime } from '../time/dates';

export interface ShiftHours {
  start: LocalTime;
  /** Before `start` means the next day; equal to it means 24 hours. */
  end: LocalTime;
  breakMin: number;
  /** The unscheduled middle of a split shift. */
  gap?: { start: LocalTime; end: LocalTime } | null;
}

/** A schedule's week. Its own hours are the usual hours. */
export interface WeekPlan extends ShiftHours {
  weekdays: number[];
  graceMin: number;
  overrides?: (ShiftHours & { weekday: number })[];
}

export interface ScheduleVersion extends WeekPlan {
  from: LocalDate;
}

export interface RotationStep {
  /** Null for days off. */
  scheduleId: string | null;
  days: number;
}

/** Holds one schedule, or a rotation that repeats from `from`. With neither, its days are off. */
export interface Assignment {
  id: string;
  from: LocalDate;
  to: LocalDate | null;
  scheduleId: string | null;
  rotation: RotationStep[] | null;
  /** The schedule's weekly days off are worked too, at its usual hours. */
  everyDay?: boolean;
  /** Made for several employees at once, who all hold it under this id. */
  shared?: boolean;
}

/** All that decides which shift an employee has on a date. */
export interface ShiftSources {
  /** By schedule id, oldest first. The first version covers all earlier dates. */
  schedules: Record<string, ScheduleVersion[]>;
  /** In the order made. The first covers every date that no other does. */
  assignments: Assignment[];
}

/** All that decides what a date means for one employee, apart from their punches. */
export interface WorkCalendar extends ShiftSources {
  holidays: LocalDate[];
  leaves: (DateRange & { paid: boolean })[];
  joinedOn: LocalDate | null;
  leftOn: LocalDate | null;
  /** Null until the person is able to punch: every day is then untracked. */
  trackedFrom: LocalDate | null;
}
