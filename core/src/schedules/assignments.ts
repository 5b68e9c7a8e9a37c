import { addDays, dayNumber, type LocalDate } from '../time/dates';
import type { Assignment, RotationStep, ShiftSources } from './model';

export interface ScheduleChoice {
  scheduleId: string | null;
  /** An assigned day off, on which `scheduleId` gives only the usual hours. */
  resting: boolean;
  everyDay?: boolean;
}

/**
 * A one-day swap lies over a range, and a range over a lasting change, whichever was made first.
 * Lasting changes follow one another by date. Of two equals, the one made later wins.
 */
export function assignmentOn(
  assignments: readonly Assignment[],
  date: LocalDate,
): Assignment | undefined {
  const first = assignments[0];
  let lasting: Assignment | undefined;
  let range: Assignment | undefined;
  let swap: Assignment | undefined;
  for (const assignment of assignments) {
    const { from, to } = assignment;
    if (assignment === first || date < from || (to !== null && to < date)) continue;
    if (to === from) swap = assignment;
    else if (to !== null) range = assignment;
    else if (!lasting || lasting.from <= from) lasting = assignment;
  }
  return swap ?? range ?? lasting ?? first;
}

/** What was planned before `added`, and still holds on dates that `added` asks for. */
export function assignmentsKept(
  assignments: readonly Assignment[],
  added: Assignment,
): Assignment[] {
  const all = [...assignments, added];
  // The assignment in force can change only where one starts or has just ended.
  const turns = all.flatMap(({ from, to }) => (to === null ? [from] : [from, addDays(to, 1)]));
  const inForce = turns
    .filter(date => added.from <= date && (added.to === null || date <= added.to))
    .map(date => assignmentOn(all, date));
  return assignments.filter(assignment => inForce.includes(assignment));
}

export function scheduleOn(assignments: readonly Assignment[], date: LocalDate): ScheduleChoice {
  const assignment = assignmentOn(assignments, date);
  if (!assignment) return { scheduleId: null, resting: false };
  const { scheduleId, rotation, from, everyDay } = assignment;
  if (scheduleId) return { scheduleId, resting: false, everyDay };
  if (rotation) return { ...rotationChoice(rotation, dayNumber(date) - dayNumber(from)), everyDay };
  const beneath = assignments.filter(other => other !== assignment);
  return { scheduleId: scheduleOn(beneath, date).scheduleId, resting: true };
}

function rotationChoice(steps: readonly RotationStep[], daysIn: number): ScheduleChoice {
  let cycle = 0;
  // Days off that open the cycle follow the last schedule of the cycle before.
  let scheduleId: string | null = null;
  for (const step of steps) {
    cycle += step.days;
    scheduleId = step.scheduleId ?? scheduleId;
  }
  let left = ((daysIn % cycle) + cycle) % cycle;
  for (const step of steps) {
    scheduleId = step.scheduleId ?? scheduleId;
    if (left < step.days) return { scheduleId, resting: step.scheduleId === null };
    left -= step.days;
  }
  return { scheduleId, resting: true };
}

export function scheduleIdsUsed(
  assignments: readonly Pick<Assignment, 'scheduleId' | 'rotation'>[],
): string[] {
  const ids = assignments.flatMap(({ scheduleId, rotation }) =>
    rotation ? rotation.map(step => step.scheduleId) : [scheduleId],
  );
  return [...new Set(ids.filter(id => id !== null))];
}

export function schedulesUsed({ schedules, assignments }: ShiftSources): ShiftSources['schedules'] {
  const used = scheduleIdsUsed(assignments);
  return Object.fromEntries(Object.entries(schedules).filter(([id]) => used.includes(id)));
}
