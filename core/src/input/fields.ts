import { array, boolean, number, setLocale, string } from 'yup';
import type { AnyObject, ArraySchema, ISchema, NumberSchema, StringSchema } from 'yup';
import type { MessageCode } from '../messages/catalog';
import { dateOfDayNumber, dayNumber } from '../time/dates';
import { parseNumber, plainDigits } from './digits';
import { CODE_LENGTH, parseCnic, parseMobile, plainCode } from './identifiers';

// Errors are message codes, which the server and the app put into the reader's language.
setLocale({
  mixed: {
    default: 'invalid_value',
    notType: 'invalid_value',
    required: 'required',
    defined: 'required',
    notNull: 'required',
    oneOf: 'not_a_choice',
  },
  string: { max: 'too_long' },
  array: { min: 'choose_one', max: 'too_many' },
});

/** Marks a string as a message code, so that a misspelt one does not compile. */
export function says(code: MessageCode): string {
  return code;
}

/** Optional text, tidied before it is checked. Left blank, it is absent. */
function tidied(tidy: (typed: string) => string | null): StringSchema {
  return string().transform((value: unknown) =>
    typeof value === 'string' ? (tidy(value) ?? value).trim() || undefined : value,
  );
}

function whenGiven(isValid: (value: string) => boolean): (value: unknown) => boolean {
  return value => typeof value !== 'string' || isValid(value);
}

/** One line of a user's own words. Half of an emoji, which nothing can store, is dropped. */
export function text(maxLength: number): StringSchema {
  return tidied(typed => typed.replace(/[\p{Cc}\p{Cs}\s]+/gu, ' ')).max(maxLength);
}

export function decimal(min: number, max: number, code: MessageCode): NumberSchema {
  return number()
    .transform((_value: unknown, typed: unknown) => {
      if (typeof typed !== 'string') return typed;
      return typed.trim() === '' ? undefined : parseNumber(typed);
    })
    .typeError(code)
    .min(min, code)
    .max(max, code);
}

export function whole(min: number, max: number, code: MessageCode): NumberSchema {
  return decimal(min, max, code).integer(code);
}

export function oneOf<T extends string>(values: readonly T[]): StringSchema<T | undefined> {
  return string<T>().oneOf(values);
}

/** yup checks every item of a list that is far too long, so it is given only one too many. */
export function upTo<T>(max: number, item: ISchema<T>): ArraySchema<T[] | undefined, AnyObject> {
  return array(item)
    .transform((value: unknown) => (Array.isArray(value) ? value.slice(0, max + 1) : value))
    .max(max);
}

export function isRealDate(value: string): boolean {
  if (!/^(19[5-9]|20\d)\d-\d\d-\d\d$/.test(value)) return false;
  const day = dayNumber(value);
  return Number.isFinite(day) && dateOfDayNumber(day) === value;
}

// Without a zone, the same text would mean another instant on each machine.
const ZONED_TIME = /^T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

/** ISO 8601 and RFC 3339 also allow +0500, +05, a space and small letters. */
function plainInstant(written: string): string {
  return written
    .trim()
    .toUpperCase()
    .replace(' ', 'T')
    .replace(
      /(:[\d.]{2,12}[+-]\d\d)(\d\d)?$/,
      (_all, start, minutes = '00') => `${start}:${minutes}`,
    );
}

function isInstant(value: string): boolean {
  return (
    isRealDate(value.slice(0, 10)) &&
    ZONED_TIME.test(value.slice(10)) &&
    Number.isFinite(Date.parse(value))
  );
}

export const flag = boolean();

export const uuid = tidied(typed => typed.toLowerCase()).matches(
  /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/,
  says('not_a_choice'),
);

export const uuids = upTo(20_000, uuid.required()).min(1).required();

export const date = tidied(plainDigits).test('date', says('date_format'), whenGiven(isRealDate));

export const month = tidied(plainDigits).matches(/^20\d\d-(0[1-9]|1[0-2])$/, says('month_format'));

export const time = tidied(typed => plainDigits(typed).replace(/^\d:/, '0$&')).matches(
  /^([01]\d|2[0-3]):[0-5]\d$/,
  says('time_format'),
);

export const instant = tidied(plainInstant).test(
  'instant',
  says('instant_format'),
  whenGiven(isInstant),
);

export const email = tidied(typed => typed.toLowerCase())
  .max(254)
  .email(says('email_format'));

export const cnic = tidied(parseCnic).matches(/^\d{13}$/, says('cnic_format'));

export const mobile = tidied(parseMobile).matches(/^03\d{9}$/, says('mobile_format'));

export const accessCode = tidied(plainCode).length(CODE_LENGTH, says('code_format'));

export const pin = tidied(plainDigits).matches(/^\d{6}$/, says('pin_format'));

export const password = string().max(200).required();

export const newPassword = password.min(8, says('password_short'));
