import type { TimedPunch } from '@paband/core/attendance/sequence';
import type { PunchType } from '@paband/core/attendance/vocabulary';
import type { Assignment, WeekPlan, WorkCalendar } from '@paband/core/schedules/model';

export const OFFICE: WeekPlan = {
  weekdays: [1, 2, 3, 4, 5, 6],
  start: '09:00',
  end: '18:00',
  breakMin: 60,
  graceMin: 10,
};
export const NIGHTS: WeekPlan = { ...OFFICE, start: '22:00', end: '06:00', breakMin: 30 };
export const MORNINGS: WeekPlan = { ...NIGHTS, start: '06:00', end: '14:00' };
export const ROUND_THE_CLOCK: WeekPlan = {
  ...OFFICE,
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  start: '08:00',
  end: '08:00',
};

/** The instant of a Pakistani date and time, such as 2026-11-02T09:00. */
export function at(dateTime: string) {
  return Date.parse(`${dateTime}+05:00`);
}

/** Reads "in 2026-11-02T09:00", or "out 2026-11-03T08:00 for 2026-11-02". The text is the id. */
export function punch(text: string): TimedPunch {
  const [type, dateTime = '', , pinnedDay] = text.split(' ');
  return { id: text, type: type as PunchType, at: at(dateTime), pinnedDay };
}

export function punches(...texts: string[]) {
  return texts.map(punch);
}

export function assignment(fields: Partial<Assignment>): Assignment {
  return {
    id: 'assignment',
    from: '2026-01-01',
    to: null,
    scheduleId: null,
    rotation: null,
    ...fields,
  };
}

/** Someone long employed and tracked, who is assigned each plan from its date. */
export function calendarOf(
  plans: (WeekPlan & { from?: string })[],
  fields: Partial<WorkCalendar> = {},
): WorkCalendar {
  const versions = plans.map(plan => ({ from: '2026-01-01', ...plan }));
  return {
    schedules: Object.fromEntries(versions.map((version, i) => [`s${i}`, [version]])),
    assignments: versions.map(({ from }, i) => assignment({ from, scheduleId: `s${i}` })),
    holidays: [],
    leaves: [],
    joinedOn: null,
    leftOn: null,
    trackedFrom: '2026-01-01',
    ...fields,
  };
}
