/** A date in the company's time zone, as YYYY-MM-DD. Such strings sort by date. */
export type LocalDate = string;
/** A time of day in the company's time zone, as HH:mm. */
export type LocalTime = string;
/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const TIME_ZONE = 'Asia/Karachi';
// A fixed offset, because zone data differs between phones. Pakistan has kept UTC+5 since 2009.
const ZONE_OFFSET = 5 * HOUR;

const EPOCH_WEEKDAY = 4;

const REMEMBERED_DATES = 4096;

// A payroll run converts the same few dates for every employee, and Date is slow at it.
function remembering<K, V>(convert: (key: K) => V): (key: K) => V {
  const known = new Map<K, V>();
  return key => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size >= REMEMBERED_DATES) known.clear();
      value = convert(key);
      known.set(key, value);
    }
    return value;
  };
}

/** Days since 1970-01-01. */
export const dayNumber = remembering((date: LocalDate): number => Date.parse(date) / DAY);

export const dateOfDayNumber = remembering((day: number): LocalDate =>
  new Date(day * DAY).toISOString().slice(0, 10),
);

export function startOfDayNumber(day: number): Instant {
  return day * DAY - ZONE_OFFSET;
}

/** Minutes since the Unix epoch, with the seconds dropped. */
export function minuteNumber(at: Instant): number {
  return Math.floor(at / MINUTE);
}

export function dayNumberAt(at: Instant): number {
  return Math.floor((at + ZONE_OFFSET) / DAY);
}

export function localDate(at: Instant): LocalDate {
  return dateOfDayNumber(dayNumberAt(at));
}

export function localTime(at: Instant): LocalTime {
  return new Date(at + ZONE_OFFSET).toISOString().slice(11, 16);
}

export function minutesOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function instantAt(date: LocalDate, time: LocalTime = '00:00'): Instant {
  return startOfDayNumber(dayNumber(date)) + minutesOfDay(time) * MINUTE;
}

export function toIso(at: Instant): string {
  return new Date(at).toISOString();
}

export function toIsoOrNull(at: Instant | null): string | null {
  return at === null ? null : toIso(at);
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return dateOfDayNumber(dayNumber(date) + days);
}

/** 0 is Sunday. */
export function weekdayOf(date: LocalDate): number {
  return weekdayOfDayNumber(dayNumber(date));
}

export function weekdayOfDayNumber(day: number): number {
  return (((day + EPOCH_WEEKDAY) % 7) + 7) % 7;
}

export function datesIn({ from, to }: DateRange): LocalDate[] {
  const first = dayNumber(from);
  return Array.from({ length: dayNumber(to) - first + 1 }, (_, i) => dateOfDayNumber(first + i));
}

export function isWithin(date: LocalDate, { from, to }: DateRange): boolean {
  return from <= date && date <= to;
}
