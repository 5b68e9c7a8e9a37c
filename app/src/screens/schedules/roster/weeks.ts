import { isRealDate } from '@paband/core/input/fields';
import { mondayOf } from '@paband/core/schedules/roster';
import { dayNumber, localDate, type LocalDate } from '@paband/core/time/dates';
import { i18n } from '../../../i18n/i18n';

const t = i18n.getFixedT(null, 'schedules');

/** The Monday of the week that an address names, or else of this week. */
export function weekShown(date?: string): LocalDate {
  return mondayOf(date && isRealDate(date) ? date : localDate(Date.now()));
}

export function weekName(monday: LocalDate): string {
  const ahead = (dayNumber(monday) - dayNumber(weekShown())) / 7;
  if (ahead === 0) return t('week.this');
  return t(ahead > 0 ? 'week.ahead' : 'week.ago', { count: Math.abs(ahead) });
}
