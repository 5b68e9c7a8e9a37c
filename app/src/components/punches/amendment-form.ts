import type { Punch } from '@paband/core/api/punches';
import { correctionInput } from '@paband/core/api/corrections';
import { hasPlausibleTime, isAhead } from '@paband/core/attendance/review';
import {
  firstAfter,
  likelyDate,
  type ShiftDay,
  usualInstant,
} from '@paband/core/attendance/suggestion';
import type { PunchType } from '@paband/core/attendance/vocabulary';
import { date, isRealDate, says, time } from '@paband/core/input/fields';
import {
  type Instant,
  instantAt,
  localDate,
  type LocalDate,
  localTime,
  type LocalTime,
} from '@paband/core/time/dates';
import type { InferType } from 'yup';
import { trueNow } from '../../services/punching/punch-flow';

/** The punch that a form is about. */
export interface Aim {
  type: PunchType;
  replaced?: Punch;
  day?: ShiftDay;
}

export interface Amendment {
  type: PunchType;
  at: string;
  until: string | null;
  reason: string;
  replacesPunchId: string | null;
}

const fields = correctionInput.pick(['reason']).shape({
  /** Null while it follows the time. */
  date: date.nullable(),
  time: time.required(),
  until: time.nullable(),
});

type Times = Partial<Omit<InferType<typeof fields>, 'reason'>>;

export function isPlausible({ at, receivedAt }: Punch): boolean {
  return hasPlausibleTime({ at: Date.parse(at), receivedAt: Date.parse(receivedAt) }, trueNow());
}

/** A new stint or break can be given its end at once. */
export function takesEnd({ type, replaced }: Aim): boolean {
  return !replaced && (type === 'in' || type === 'break_start');
}

export function suggestedTimes({ type, replaced, day }: Aim): Required<Times> {
  const blank = { date: null, time: '', until: null };
  if (replaced && !isPlausible(replaced))
    return { ...blank, date: day ? null : localDate(Date.parse(replaced.receivedAt)) };
  if (replaced) {
    const at = Date.parse(replaced.at);
    const follows = day && likelyDate(day, type, localTime(at)) === localDate(at);
    return { ...blank, date: follows ? null : localDate(at), time: localTime(at) };
  }
  const usual = (of: PunchType): LocalTime | null =>
    day && usualInstant(day, of) <= trueNow() ? localTime(usualInstant(day, of)) : null;
  if (type === 'in') return { ...blank, time: usual('in') ?? '', until: usual('out') };
  return type === 'out' ? { ...blank, time: usual('out') ?? '' } : blank;
}

export function dateMeant(aim: Aim, typed: Times): LocalDate | null {
  if (typed.date || !aim.day) return typed.date ?? suggestedTimes(aim).date;
  return typed.time ? likelyDate(aim.day, aim.type, typed.time) : aim.day.date;
}

export function instantsMeant(
  aim: Aim,
  typed: Times,
): { at: Instant | null; until: Instant | null } {
  const on = dateMeant(aim, typed);
  if (!on || !isRealDate(on) || !typed.time) return { at: null, until: null };
  const at = instantAt(on, typed.time);
  return { at, until: typed.until && takesEnd(aim) ? firstAfter(at, typed.until) : null };
}

/** Checked here as well as on the server, whose answer may be days away. */
export function amendmentSchema(aim: Aim): typeof fields {
  return fields.test('past', (typed, { createError }) => {
    const { at, until } = instantsMeant(aim, typed);
    const isToCome = (instant: Instant | null): boolean =>
      instant !== null && isAhead(instant, trueNow());
    if (!isToCome(until ?? at)) return true;
    return createError({
      path: isToCome(at) ? 'time' : 'until',
      message: says('time_not_reached'),
    });
  });
}
