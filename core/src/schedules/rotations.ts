import { minutesOfDay } from '../time/dates';
import type { RotationStep, ShiftHours } from './model';

export const MAX_ROTATION_STEPS = 20;

type Listed = Pick<ShiftHours, 'start' | 'end'> & { id: string };

export interface RotationPreset {
  key: 'weekOfEach' | 'dayOnDayOff' | 'fourOnTwoOff';
  rotation: RotationStep[];
  /** A cycle that brings its own days off has no use for the schedule's. */
  everyDay: boolean;
}

/** The shifts that each start as another ends, from `chain` on, until they have gone round the clock. */
function relay(chain: Listed[], shifts: readonly Listed[]): Listed[] | undefined {
  const handover = chain.at(-1)?.end;
  if (handover && handover === chain[0]?.start) return chain;
  for (const next of shifts) {
    const later = chain.every(({ start }) => start < next.start);
    const found =
      later && (!handover || next.start === handover) && relay([...chain, next], shifts);
    if (found) return found;
  }
  return undefined;
}

function onAndOff(schedule: Listed | undefined, on: number, off: number): RotationStep[] {
  if (!schedule) return [];
  return [
    { scheduleId: schedule.id, days: on },
    { scheduleId: null, days: off },
  ];
}

/** The common rotations that can be made of these schedules, around `chosenId` where it fits. */
export function rotationPresets(
  schedules: readonly Listed[],
  chosenId?: string | null,
): RotationPreset[] {
  const chosenOf = (some: Listed[]): Listed | undefined =>
    some.find(({ id }) => id === chosenId) ?? some[0];
  const fullDays = schedules.filter(({ start, end }) => start === end);
  const shifts = schedules
    .filter(schedule => !fullDays.includes(schedule))
    .sort((a, b) => minutesOfDay(a.start) - minutesOfDay(b.start));
  // A mill's office hours are no part of the rotation of its three shifts.
  const rotating = (relay([], shifts) ?? shifts).slice(0, MAX_ROTATION_STEPS);
  const presets: RotationPreset[] = [
    {
      key: 'weekOfEach',
      rotation: rotating.map(({ id }) => ({ scheduleId: id, days: 7 })),
      everyDay: false,
    },
    { key: 'dayOnDayOff', rotation: onAndOff(chosenOf(fullDays), 1, 1), everyDay: true },
    { key: 'fourOnTwoOff', rotation: onAndOff(chosenOf(shifts), 4, 2), everyDay: true },
  ];
  return presets.filter(preset => preset.rotation.length > 1);
}
