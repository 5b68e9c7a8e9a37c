import type { Holiday } from '@paband/core/api/holidays';
import type { Schedule } from '@paband/core/api/schedules';
import type { Assignment, WorkCalendar } from '@paband/core/schedules/model';

export interface Planned {
  added: Assignment;
  /** What one person already has. Left out for a group, whose other days are then blank. */
  held?: Assignment[];
  schedules: readonly Schedule[];
}

/** The calendar as it would stand once an assignment is saved. */
export function plannedCalendar(
  { added, held, schedules }: Planned,
  holidays: readonly Holiday[] = [],
): WorkCalendar {
  return {
    schedules: Object.fromEntries(schedules.map(({ id, versions }) => [id, versions])),
    assignments: [...(held ?? []), added],
    holidays: holidays.map(holiday => holiday.date),
    leaves: [],
    joinedOn: held ? null : added.from,
    leftOn: held ? null : added.to,
    trackedFrom: null,
  };
}
