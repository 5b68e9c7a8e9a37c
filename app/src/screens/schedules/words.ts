import type { Schedule } from '@paband/core/api/schedules';
import { MONDAY_FIRST } from '@paband/core/schedules/hours';
import type { Assignment, ShiftHours, WeekPlan } from '@paband/core/schedules/model';
import type { RosterDay } from '@paband/core/schedules/roster';
import {
  formatDate,
  formatDateRange,
  formatDuration,
  formatTimeRange,
  formatWeekday,
} from '../../i18n/format';
import { i18n } from '../../i18n/i18n';

const t = i18n.getFixedT(null, ['schedules', 'common']);

/** "11 am – 3 pm, 7:30 pm – 11 pm" */
export function hoursText({ start, end, gap }: ShiftHours, between: string = t('comma')): string {
  const stretches = gap
    ? [formatTimeRange(start, gap.start), formatTimeRange(gap.end, end)]
    : [formatTimeRange(start, end)];
  return stretches.join(between).replaceAll(':00', '');
}

/** "Mon – Sat" for an unbroken run, and otherwise each day. */
export function weekdaysText(weekdays: readonly number[]): string {
  const days = MONDAY_FIRST.filter(weekday => weekdays.includes(weekday));
  if (days.length === MONDAY_FIRST.length) return t('week.everyDay');
  const names = days.map(weekday => formatWeekday(weekday));
  const isRun = days.length > 2 && MONDAY_FIRST.join('').includes(days.join(''));
  return isRun
    ? t('common:format.range', { from: names[0], to: names.at(-1) })
    : names.join(t('comma'));
}

export function planText(plan: WeekPlan): string {
  return `${weekdaysText(plan.weekdays)} · ${hoursText(plan)}`;
}

export function dayText({ kind, hours, leavePaid }: RosterDay): string {
  if (kind === 'shift') return hours ? hoursText(hours) : '';
  if (kind === 'leave') return t(leavePaid ? 'day.paidLeave' : 'day.unpaidLeave');
  return t(`common:dayStatus.${kind}`);
}

export function totalText(days: readonly RosterDay[]): string {
  return formatDuration(days.reduce((total, day) => total + day.scheduledMin, 0));
}

export function scheduleName(schedules: readonly Schedule[], id: string | null): string {
  if (id === null) return t('assign.off');
  return schedules.find(schedule => schedule.id === id)?.name ?? '';
}

export function assignmentText(
  { scheduleId, rotation }: Assignment,
  schedules: readonly Schedule[],
): string {
  if (!rotation) return scheduleName(schedules, scheduleId);
  return rotation
    .map(step =>
      t('rotation.stepText', { name: scheduleName(schedules, step.scheduleId), count: step.days }),
    )
    .join(t('comma'));
}

export function assignmentDates({ from, to }: Assignment): string {
  return to === null ? t('fromDate', { date: formatDate(from) }) : formatDateRange({ from, to });
}
