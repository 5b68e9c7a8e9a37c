import { type Timesheet, timesheetDay } from '@paband/core/api/timesheet';
import { summarizeDays } from '@paband/core/attendance/days';
import { periodHolding } from '@paband/core/payroll/periods';
import { addDays, type Instant, type LocalDate } from '@paband/core/time/dates';
import type { OwnRecord } from '../../services/punching/own-record';

type Period = Pick<Timesheet, 'range' | 'items'>;

/** Today, or tomorrow once its shift has claimed a punch: that may open the next period. */
export function latestWorkDay(record: OwnRecord | undefined, today: LocalDate): LocalDate {
  const tomorrow = addDays(today, 1);
  return record?.punches.some(({ workDay }) => workDay === tomorrow) ? tomorrow : today;
}

/** The period that holds `date`, worked out on the device: its saved one, or one begun since. */
export function periodOnDevice(record: OwnRecord, date: LocalDate, now: Instant): Period {
  const cutoffDay = Number(addDays(record.period.to, 1).slice(8));
  const range = date <= record.period.to ? record.period : periodHolding(date, cutoffDay, []);
  const days = summarizeDays(record.calendar, record.sequence, range, now);
  return { range, items: days.map(day => timesheetDay(day, record)) };
}

/** An earlier period as the server has it, with the requests that have not reached it. */
export function withUnsentRequests({ range, items }: Period, { corrections }: OwnRecord): Period {
  const known = new Set(items.flatMap(day => day.corrections.map(({ id }) => id)));
  const unsent = corrections.filter(({ id }) => !known.has(id));
  return {
    range,
    items: items.map(day => ({
      ...day,
      corrections: [...day.corrections, ...unsent.filter(({ date }) => date === day.date)],
    })),
  };
}
