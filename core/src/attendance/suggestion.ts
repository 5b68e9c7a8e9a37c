import {
  DAY,
  instantAt,
  localDate,
  type Instant,
  type LocalDate,
  type LocalTime,
} from '../time/dates';
import { stateAfter, typesAllowed } from './sequence';
import type { PunchType } from './vocabulary';

// What a correction form offers, so that nobody has to work out which date a night's 02:00 is on.

export interface ShiftDay {
  date: LocalDate;
  shift: { start: LocalTime; end: LocalTime };
}

/** The first time after `at` that the clock reads `time`. */
export function firstAfter(at: Instant, time: LocalTime): Instant {
  const sameDate = instantAt(localDate(at), time);
  return sameDate > at ? sameDate : sameDate + DAY;
}

/** When this punch is made on an ordinary day. A break is taken in the middle of the shift. */
export function usualInstant({ date, shift }: ShiftDay, type: PunchType): Instant {
  const startsAt = instantAt(date, shift.start);
  const endsAt = firstAfter(startsAt, shift.end);
  if (type === 'in') return startsAt;
  return type === 'out' ? endsAt : (startsAt + endsAt) / 2;
}

/** The date that puts `time` nearest to this punch's usual time. Only an `in` precedes the shift. */
export function likelyDate(day: ShiftDay, type: PunchType, time: LocalTime): LocalDate {
  const earliest = usualInstant(day, type) - DAY / 2;
  const after = type === 'in' ? earliest : Math.max(earliest, usualInstant(day, 'in'));
  return localDate(firstAfter(after, time));
}

/** What a day lacks, given the last of its punches that counts. Null once it has ended. */
export function missingAfter(last: PunchType | undefined): PunchType | null {
  if (last === undefined) return 'in';
  return last === 'out' ? null : typesAllowed(stateAfter(last))[0];
}
