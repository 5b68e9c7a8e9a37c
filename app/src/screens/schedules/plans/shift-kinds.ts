import { endsNextDay } from '@paband/core/schedules/hours';
import type { ShiftHours } from '@paband/core/schedules/model';

export const SHIFT_KINDS = ['day', 'night', 'split', 'fullDay'] as const;
export type ShiftKind = (typeof SHIFT_KINDS)[number];

export const TYPICAL_HOURS: Record<ShiftKind, Required<ShiftHours>> = {
  day: { start: '09:00', end: '18:00', breakMin: 60, gap: null },
  night: { start: '22:00', end: '06:00', breakMin: 30, gap: null },
  split: { start: '11:00', end: '23:00', breakMin: 0, gap: { start: '15:00', end: '19:00' } },
  fullDay: { start: '08:00', end: '08:00', breakMin: 60, gap: null },
};

export function kindOf(hours: Omit<ShiftHours, 'breakMin'>): ShiftKind {
  if (hours.gap) return 'split';
  if (hours.start === hours.end) return 'fullDay';
  return endsNextDay(hours) ? 'night' : 'day';
}
