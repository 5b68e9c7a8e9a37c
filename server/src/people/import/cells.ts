import type { Role } from '@paband/core/api/endpoint';
import type { VerifyMode } from '@paband/core/attendance/vocabulary';
import { parseRupees, plainDigits } from '@paband/core/input/digits';
import { matchKey } from '@paband/core/input/match-key';
import { dateReadings, type DateOrder } from '@paband/core/input/typed-dates';
import type { LocalDate } from '@paband/core/time/dates';
import type { Choice } from '../workplace';
import { Unreadable } from './fault';

export type CellReader<Value = unknown> = (cell: string) => Value | Unreadable;

const NO = ['no', 'n', 'false', '0', 'off', 'nahi', 'nahin', 'نہیں'];
const YES = ['yes', 'y', 'true', '1', 'on', '✓', '✔', 'haan', 'han', 'ji', 'ہاں', 'جی', 'جی ہاں'];

const ROLE_WORDS: Record<Role, string[]> = {
  employee: ['worker', 'staff', 'ملازم'],
  manager: ['مینیجر', 'منیجر'],
  admin: ['ایڈمن'],
};

const VERIFY_WORDS: Record<VerifyMode, string[]> = {
  none: [...NO, 'کوئی نہیں'],
  face: ['چہرہ'],
  voice: ['آواز'],
  face_voice: ['face and voice', 'voice face', 'voice and face', 'both', 'چہرہ اور آواز', 'دونوں'],
};

// Excel saves a long number as 3.52021E+12, and reads that back as 3520210000000.
const ROUNDED = /^(\d([.,]\d+)?e\+\d+|\d[.,]\d+e\d+|\d{6}0{7}|923\d{3}0{6})$/i;

const CHOICES_SHOWN = 10;

/** Writes out 3.520212345671E+12, which has kept every digit. */
function withoutExponent(cell: string): string {
  const [, decimals = '', exponent] = /^\d[.,](\d+)e\+?(\d+)$/i.exec(cell) ?? [];
  return decimals.length >= Number(exponent) ? String(Number(cell.replace(',', '.'))) : cell;
}

function wordKey(word: string): string {
  return matchKey(word).replace(/[\s_+&,-]/g, '');
}

function oneOfWords<Value extends string>(words: Record<Value, string[]>): CellReader<Value> {
  const values = Object.keys(words) as Value[];
  const byWord = new Map(
    values.flatMap(value => [value, ...words[value]].map(word => [wordKey(word), value] as const)),
  );
  return cell =>
    byWord.get(wordKey(cell)) ?? new Unreadable('cell_not_one_of', { choices: values.join(', ') });
}

export const readRole = oneOfWords(ROLE_WORDS);
export const readVerify = oneOfWords(VERIFY_WORDS);

export function readYesOrNo(cell: string): boolean | Unreadable {
  const word = matchKey(cell);
  return NO.includes(word) ? false : YES.includes(word) || new Unreadable('cell_not_yes_or_no');
}

// Not "45,00", which is more likely 45,000 with a zero missing.
const DECIMAL_COMMA = /^(\d{4,}|\d{1,3}(?:[.\s]\d{3})+),(\d\d?)$/;

export function readRupees(cell: string): number | Unreadable {
  const [, whole, fraction] = DECIMAL_COMMA.exec(cell) ?? [];
  const paisa = parseRupees(
    whole ? `${whole.replace(/\D/g, '')}.${fraction}` : withoutExponent(cell),
  );
  if (!Number.isNaN(paisa)) return paisa;
  return new Unreadable(ROUNDED.test(cell) ? 'cell_rounded_by_excel' : 'cell_not_rupees');
}

export function readCode(cell: string): string | Unreadable {
  return ROUNDED.test(plainDigits(cell)) ? new Unreadable('cell_rounded_by_excel') : cell;
}

/** To see all the digits of a CNIC or mobile, people format it as a number, with commas and ".00". */
export function readLongNumber(cell: string): string | Unreadable {
  return readCode(
    withoutExponent(cell)
      .replace(/[.,]00?$/, '')
      .replace(/[.,](?=[\d.,]+$)/g, ''),
  );
}

export function dateReader(order: DateOrder | undefined): CellReader<LocalDate> {
  return cell => {
    const [date, other] = dateReadings(cell, order);
    if (!date) return new Unreadable('date_format');
    return other
      ? new Unreadable('cell_date_ambiguous', { dayFirst: date, monthFirst: other })
      : date;
  };
}

/** Turns the name of a location or schedule into its id. */
export function nameReader(all: Map<string, Choice>): CellReader<string> {
  const open = [...all.values()].filter(choice => !choice.archived);
  const choices = open
    .map(choice => choice.name)
    .sort()
    .slice(0, CHOICES_SHOWN)
    .join(', ');
  const unknown = new Unreadable(choices ? 'cell_not_one_of' : 'cell_nothing_to_name', { choices });
  const byName = new Map<string, string | Unreadable>();
  for (const { id, name } of open) {
    const key = matchKey(name);
    byName.set(key, byName.has(key) ? new Unreadable('cell_names_several') : id);
  }
  return cell => byName.get(matchKey(cell)) ?? unknown;
}

/** Damage that a cell of any column can take on its way out of Excel. */
export function damageTo(cell: string): Unreadable | undefined {
  // Plain CSV turns each Urdu letter into a question mark.
  if (/\ufffd|\?\?/.test(cell)) return new Unreadable('cell_letters_lost');
  return /^#(N\/A|[A-Z/0]+[!?])$/.test(cell) ? new Unreadable('cell_formula_failed') : undefined;
}
