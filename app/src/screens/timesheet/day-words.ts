import type { DayFigures } from '@paband/core/api/day-figures';
import { timeOnDay } from '../../components/punches/words';
import { formatDuration, formatTimeRange } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';

const t = i18n.getFixedT(null, ['timesheet', 'common']);

/** Blank on a day off or a holiday. */
export function shiftText({ dueMin, shift }: DayFigures): string {
  return dueMin > 0 ? formatTimeRange(shift.start, shift.end) : '';
}

/** From the first clock-in to the last clock-out. Blank without a clock-in. */
export function spanText({ date, firstIn, lastOut, open }: DayFigures): string {
  if (!firstIn) return '';
  const from = timeOnDay(firstIn, date);
  if (lastOut) return t('common:format.range', { from, to: timeOnDay(lastOut, date) });
  return t(open ? 'day.since' : 'day.neverOut', { from });
}

/** Blank for zero, so that the figures that matter stand out in a column. */
export function minutesText(minutes: number): string {
  return minutes > 0 ? formatDuration(minutes) : '';
}
