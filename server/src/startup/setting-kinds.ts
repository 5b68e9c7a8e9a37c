import { isIP } from 'node:net';
import path from 'node:path';
import { makeValidator, type BaseValidator } from 'envalid';

// No message repeats the value, which may hold a password.
function kind<T>(expected: string, read: (typed: string) => T | false): BaseValidator<T> {
  return makeValidator<T>(typed => {
    const value = read(typed);
    if (value === false) throw new Error(`must be ${expected}`);
    return value;
  });
}

export function wholeNumber(min: number, max: number): BaseValidator<number> {
  return kind(`a whole number from ${min} to ${max}`, typed => {
    const value = Number(typed);
    return Number.isInteger(value) && value >= min && value <= max && value;
  });
}

export function numberBetween(low: number, high: number): BaseValidator<number> {
  return kind(`a number above ${low} and below ${high}`, typed => {
    const value = Number(typed);
    return value > low && value < high && value;
  });
}

export function matching(pattern: RegExp, expected: string): BaseValidator<string> {
  return kind(expected, typed => pattern.test(typed) && typed);
}

export function address(pattern: RegExp, example: string): BaseValidator<string> {
  return kind(
    `an address such as ${example}`,
    typed => pattern.test(typed) && URL.canParse(typed) && typed,
  );
}

export const filePath = makeValidator<string>(typed => path.resolve(typed));

function isNetwork(typed: string): boolean {
  const [, ip = '', bits = '1'] = /^([^/]+)(?:\/(\d+))?$/.exec(typed) ?? [];
  return isIP(ip) > 0 && Number(bits) > 0 && Number(bits) <= (isIP(ip) === 4 ? 32 : 128);
}

export const networks = kind(
  'a list of addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
  typed => {
    const listed = typed.split(/[\s,]+/).filter(Boolean);
    return listed.every(isNetwork) && listed;
  },
);
