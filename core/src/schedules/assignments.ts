import { dayNumber, type LocalDate } from '../time/dates';
import type { Assignment, RotationStep, ShiftSources } from './model';

export interface ScheduleChoice {
  scheduleId: string | null;
  /** A rotation's day off, on which `scheduleId` gives only the usual hours. */
  resting: boolean;
}

export function assignmentOn(
  assignments: readonly Assignment[],
  date: LocalDate,
): Assignment | undefined {
  let inForce = assignments[0];
  for (const assignment of assignments) {
    const { from, to } = assignment;
    if (from <= date && (to === null || date <= to)) inForce = assignment;
  }
  return inForce;
}

export function scheduleOn(assignments: readonly Assignment[], date: LocalDate): ScheduleChoice {
  const assignment = assignmentOn(assignments, date);
  return assignment?.rotation
    ? rotationChoice(assignment.rotation, dayNumber(date) - dayNumber(assignment.from))
    : { scheduleId: assignment?.scheduleId ?? null, resting: false };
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
