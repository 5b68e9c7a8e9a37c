import { MAX_ROTATION_STEPS } from '@paband/core/api/assignments';
import type { Schedule } from '@paband/core/api/schedules';
import type { RotationStep } from '@paband/core/schedules/model';
import { minutesOfDay } from '@paband/core/time/dates';

export interface RotationPreset {
  key: 'weekOfEach' | 'dayOnDayOff' | 'fourOnTwoOff';
  rotation: RotationStep[];
  /** A cycle that brings its own days off has no use for the schedule's. */
  everyDay: boolean;
}

/** The common rotations that can be made of these schedules. */
export function rotationPresets(schedules: readonly Schedule[]): RotationPreset[] {
  const roundTheClock = schedules.find(schedule => schedule.start === schedule.end);
  const shifts = schedules
    .filter(schedule => schedule.start !== schedule.end)
    .sort((a, b) => minutesOfDay(a.start) - minutesOfDay(b.start));
  const onAndOff = (schedule: Schedule | undefined, on: number, off: number): RotationStep[] => [
    { scheduleId: schedule?.id ?? null, days: on },
    { scheduleId: null, days: off },
  ];
  const presets: RotationPreset[] = [
    {
      key: 'weekOfEach',
      rotation: shifts.slice(0, MAX_ROTATION_STEPS).map(({ id }) => ({ scheduleId: id, days: 7 })),
      everyDay: false,
    },
    { key: 'dayOnDayOff', rotation: onAndOff(roundTheClock ?? shifts[0], 1, 1), everyDay: true },
    { key: 'fourOnTwoOff', rotation: onAndOff(shifts[0] ?? roundTheClock, 4, 2), everyDay: true },
  ];
  return presets.filter(preset => preset.rotation.length > 1);
}
