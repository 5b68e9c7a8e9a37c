import { addDays, isWithin, weekdayOf, type DateRange, type LocalDate } from '../time/dates';
import { bareHours } from './hours';
import type { ShiftHours, WorkCalendar } from './model';
import { shiftOn, type Shift } from './shifts';

export const ROSTER_KINDS = ['not_employed', 'off', 'holiday', 'leave', 'shift'] as const;
export type RosterKind = (typeof ROSTER_KINDS)[number];

/** What a date holds for one employee, before any punch. */
export interface RosterEntry {
  date: LocalDate;
  /** The first of `ROSTER_KINDS` that fits. */
  kind: RosterKind;
  shift: Shift;
  holiday: boolean;
  /** Null when no leave covers the date. */
  leavePaid: boolean | null;
}

export function isEmployedOn(
  { joinedOn, leftOn }: Pick<WorkCalendar, 'joinedOn' | 'leftOn'>,
  date: LocalDate,
): boolean {
  return (joinedOn === null || joinedOn <= date) && (leftOn === null || date <= leftOn);
}

/** Where paid and unpaid leave overlap, the day is paid. */
function leavePaidOn({ leaves }: WorkCalendar, date: LocalDate): boolean | null {
  let paid: boolean | null = null;
  for (const leave of leaves) if (isWithin(date, leave)) paid ||= leave.paid;
  return paid;
}

export function rosterEntry(calendar: WorkCalendar, date: LocalDate): RosterEntry {
  const shift = shiftOn(calendar, date);
  const holiday = calendar.holidays.includes(date);
  const leavePaid = leavePaidOn(calendar, date);
  let kind: RosterKind = 'shift';
  if (!isEmployedOn(calendar, date)) kind = 'not_employed';
  else if (!shift.rostered) kind = 'off';
  else if (holiday) kind = 'holiday';
  else if (leavePaid !== null) kind = 'leave';
  return { date, kind, shift, holiday, leavePaid };
}

/** A roster entry as people read it: it has hours only when they are to be worked. */
export interface RosterDay extends Pick<RosterEntry, 'date' | 'kind' | 'leavePaid'> {
  scheduleId: string | null;
  hours: Required<ShiftHours> | null;
  scheduledMin: number;
}

export function rosterDay(calendar: WorkCalendar, date: LocalDate): RosterDay {
  const { kind, shift, leavePaid } = rosterEntry(calendar, date);
  const due = kind === 'shift';
  return {
    date,
    kind,
    leavePaid,
    scheduleId: shift.scheduleId,
    hours: due ? bareHours(shift.hours) : null,
    scheduledMin: due ? shift.scheduledMin : 0,
  };
}

export function mondayOf(date: LocalDate): LocalDate {
  return addDays(date, -((weekdayOf(date) + 6) % 7));
}

export function weekFrom(from: LocalDate): DateRange {
  return { from, to: addDays(from, 6) };
}
