import { formatRupees } from '@paband/core/payroll/money';
import {
  type DateRange,
  type Instant,
  localDate,
  type LocalDate,
  localTime,
  type LocalTime,
  weekdayOf,
} from '@paband/core/time/dates';
import { i18n } from './i18n';

type Length = 'short' | 'long';
type Names = 'months' | 'shortMonths' | 'weekdays' | 'shortWeekdays';

function nameOf(names: Names, index: number): string {
  return i18n.t(`calendar.${names}`, { returnObjects: true })[index] ?? '';
}

/** Sunday is 0. */
export function formatWeekday(weekday: number, length: Length = 'short'): string {
  return nameOf(length === 'short' ? 'shortWeekdays' : 'weekdays', weekday);
}

/** "November 2026", from `2026-11` or any date in it. */
export function formatMonth(month: string): string {
  return `${nameOf('months', Number(month.slice(5, 7)) - 1)} ${month.slice(0, 4)}`;
}

/** "5 Nov" */
function formatDayMonth(date: LocalDate): string {
  return `${Number(date.slice(8))} ${nameOf('shortMonths', Number(date.slice(5, 7)) - 1)}`;
}

/** "5 Nov 2026" */
export function formatDate(date: LocalDate): string {
  return `${formatDayMonth(date)} ${date.slice(0, 4)}`;
}

/** "Thu, 5 Nov" */
export function formatDay(date: LocalDate): string {
  return i18n.t('format.day', {
    weekday: formatWeekday(weekdayOf(date)),
    date: formatDayMonth(date),
  });
}

/** "26 Oct – 25 Nov 2026" */
export function formatDateRange({ from, to }: DateRange): string {
  if (from === to) return formatDate(from);
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return i18n.t('format.range', {
    from: sameYear ? formatDayMonth(from) : formatDate(from),
    to: formatDate(to),
  });
}

function partOfDay(hour: number): 'smallHours' | 'morning' | 'afternoon' | 'evening' | 'night' {
  if (hour < 4) return 'smallHours';
  if (hour < 12) return 'morning';
  if (hour < 16) return 'afternoon';
  return hour < 20 ? 'evening' : 'night';
}

/** "6:05 pm", from `18:05`. */
export function formatTime(time: LocalTime): string {
  const hour = Number(time.slice(0, 2));
  return i18n.t(`format.time.${partOfDay(hour)}`, { time: `${hour % 12 || 12}${time.slice(2)}` });
}

export function formatTimeRange(from: LocalTime, to: LocalTime): string {
  return i18n.t('format.range', { from: formatTime(from), to: formatTime(to) });
}

/** The company's time of day at an instant or ISO timestamp, whatever the device's zone. */
export function formatTimeAt(at: Instant | string): string {
  return formatTime(localTime(new Date(at).getTime()));
}

/** "5 Nov · 6:05 pm" */
export function formatDateTimeAt(at: Instant | string): string {
  return `${formatDayMonth(localDate(new Date(at).getTime()))} · ${formatTimeAt(at)}`;
}

/** "8h 5m" */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = Math.floor(totalMinutes % 60);
  const minutesText = i18n.t('format.minutes', { minutes });
  if (hours === 0) return minutesText;
  const hoursText = hours === 1 ? i18n.t('format.oneHour') : i18n.t('format.hours', { hours });
  return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
}

/** "80 m", "1.2 km" */
export function formatDistance(metres: number): string {
  return Math.round(metres) < 1000
    ? i18n.t('format.metres', { distance: Math.round(metres) })
    : i18n.t('format.kilometres', { distance: Math.round(metres / 100) / 10 });
}

/** "Rs 60,000" or "-Rs 400" */
export function formatMoney(paisa: number): string {
  const rupees = formatRupees(paisa);
  return i18n.language === 'en'
    ? rupees
    : i18n.t('format.rupees', { amount: rupees.replace('Rs ', '') });
}
