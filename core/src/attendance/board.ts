import type { Instant } from '../time/dates';
import { minutesPastGrace, type DaySummary } from './days';

export const BOARD_GROUPS = ['present', 'late', 'absent', 'onLeave'] as const;
export type BoardGroup = (typeof BOARD_GROUPS)[number];

/** The board's counts that include this day. Someone late is also present. */
export function boardGroups(day: DaySummary, now: Instant): BoardGroup[] {
  switch (day.status) {
    case 'present':
    case 'incomplete':
      return day.lateMin > 0 ? ['present', 'late'] : ['present'];
    case 'leave':
      return ['onLeave'];
    case 'absent':
      return ['absent'];
    case 'upcoming':
      return minutesPastGrace(day.shift, now) > 0 ? ['absent'] : [];
    default:
      return [];
  }
}
