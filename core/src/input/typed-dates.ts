import { addDays, type LocalDate } from '../time/dates';
import { isRealDate } from './fields';
import { matchKey } from './match-key';

export type DateOrder = 'day_first' | 'month_first';

// prettier-ignore
const MONTHS = [
  ['january', 'جنوری'], ['february', 'فروری'], ['march', 'مارچ'], ['april', 'اپریل'],
  ['may', 'مئی'], ['june', 'جون'], ['july', 'جولائی'], ['august', 'اگست'],
  ['september', 'ستمبر'], ['october', 'اکتوبر'], ['november', 'نومبر'], ['december', 'دسمبر'],
];

const WEEKDAY = /^(sun|mon|tue|wed|thu|fri|sat)[a-z]*,? /;
// With a zone, any time but midnight could fall on another date in Pakistan.
const TIME_OF_DAY =
  /[t ](00:00(:00(\.0+)?)?(z|\+00:?00)|\d\d?:\d\d(:\d\d(\.\d+)?)? ?([ap]m|\+05:?00)?)$/;
const EXCEL_DAY_ZERO = '1899-12-30';

function realDate(year = '', month = '', day = ''): LocalDate[] {
  const century = Number(year) < 50 ? '20' : '19';
  const date = [
    year.length === 2 ? century + year : year,
    month.padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  return isRealDate(date) ? [date] : [];
}

function monthNamed(word = ''): string | undefined {
  const index = MONTHS.findIndex(
    names => word.length >= 3 && names.some(name => name.startsWith(word)),
  );
  return index < 0 ? undefined : String(index + 1);
}

/**
 * Every date that the text can mean: none, one, or without an `order` two, as 03/04/2024 does.
 */
export function dateReadings(typed: string, order?: DateOrder): LocalDate[] {
  const text = matchKey(typed).replace(WEEKDAY, '').replace(TIME_OF_DAY, '');
  // A date cell that lost its format shows Excel's count of days.
  if (/^\d{5}$/.test(text)) return [addDays(EXCEL_DAY_ZERO, Number(text))].filter(isRealDate);

  const [first, second, third, ...rest] = text
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(\d)(st|nd|rd|th|ء)/g, '$1')
    .split(/[-/., ]+/);
  if (!third || rest.length > 0) return [];
  if (monthNamed(first)) return realDate(third, monthNamed(first), second);
  if (first?.length === 4) return realDate(first, monthNamed(second) ?? second, third);
  if (monthNamed(second)) return realDate(third, monthNamed(second), first);

  const dayFirst = order === 'month_first' ? [] : realDate(third, second, first);
  const monthFirst = order === 'day_first' ? [] : realDate(third, first, second);
  return [...new Set([...dayFirst, ...monthFirst])];
}

/** The order that a column's dates prove, as 25/03/2024 does, unless another contradicts it. */
export function provenDateOrder(column: readonly string[]): DateOrder | undefined {
  const proven = new Set<DateOrder>();
  for (const typed of new Set(column)) {
    const [dayFirst] = dateReadings(typed, 'day_first');
    const [monthFirst] = dateReadings(typed, 'month_first');
    if (!dayFirst !== !monthFirst) proven.add(dayFirst ? 'day_first' : 'month_first');
  }
  return proven.size === 1 ? [...proven][0] : undefined;
}
