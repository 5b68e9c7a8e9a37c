import type { Correction } from '@paband/core/api/corrections';
import { oppositeOf } from '@paband/core/attendance/sequence';
import type { PunchType } from '@paband/core/attendance/vocabulary';
import { localDate, type LocalDate, weekdayOf } from '@paband/core/time/dates';
import { inWords } from '../../i18n/error-text';
import { formatTimeAt, formatWeekday } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';

const t = i18n.getFixedT(null, ['timesheet', 'common']);

/** "6:05 am", or "6:05 am (Tue)" when that is not on `date`. */
export function timeOnDay(at: string, date: LocalDate): string {
  const time = formatTimeAt(at);
  const actual = localDate(Date.parse(at));
  return actual === date
    ? time
    : t('day.otherDate', { time, weekday: formatWeekday(weekdayOf(actual)) });
}

export function punchOnDay({ type, at }: { type: PunchType; at: string }, date: LocalDate): string {
  return `${t(`common:punchType.${type}`)} · ${timeOnDay(at, date)}`;
}

/** The one or two punches that a request asks for, a line each. */
export function requestedPunches({ requestedType, requestedAt, until, date }: Correction): string {
  const first = punchOnDay({ type: requestedType, at: requestedAt }, date);
  return until
    ? `${first}\n${punchOnDay({ type: oppositeOf(requestedType), at: until }, date)}`
    : first;
}

export function rejectionText(reason: string | null): string {
  return t('punch.rejected', { reason: inWords(reason ?? 'invalid') });
}
