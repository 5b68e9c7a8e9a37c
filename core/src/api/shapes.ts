import { array, boolean, number, object, string } from 'yup';
import type { AnyObject, ArraySchema, ISchema, ObjectSchema, StringSchema } from 'yup';
import { date, isRealDate, says, text, uuid, whole } from '../input/fields';
import { dayNumber } from '../time/dates';

// The parts that answers are described with.
export const str = string().defined();
export const num = number().defined();
export const int = number().integer().defined();
export const bool = boolean().defined();

export function choice<T extends string>(values: readonly T[]): StringSchema<NoInfer<T>> {
  return string<T>().oneOf(values).defined() as StringSchema<T>;
}

export function listOf<T>(item: ISchema<T>): ArraySchema<T[], AnyObject> {
  return array(item).defined();
}

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export function pageOf<T>(item: ISchema<T>): ObjectSchema<Page<T>> {
  return object({ items: listOf(item), nextCursor: str.nullable() });
}

export const problemShape = object({
  type: str,
  title: str,
  status: int,
  code: str,
  detail: str,
  errors: object().optional(),
});

export const MAX_PAGE_SIZE = 500;
const MAX_RANGE_DAYS = 366;

export const byId = object({ id: uuid.required() });

export const paging = {
  limit: whole(1, MAX_PAGE_SIZE, 'limit_range'),
  cursor: text(2000),
};

function daysAfterFrom(to: unknown, parent: { from?: unknown }): number {
  const { from } = parent;
  if (typeof from !== 'string' || typeof to !== 'string') return 0;
  return isRealDate(from) && isRealDate(to) ? dayNumber(to) - dayNumber(from) : 0;
}

/** The last date of a range, beside a field named `from`. */
export const rangeEnd = date
  .test('order', says('range_backwards'), (to, { parent }) => daysAfterFrom(to, parent) >= 0)
  .test('span', says('range_too_long'), (to, { parent }) => {
    return daysAfterFrom(to, parent) < MAX_RANGE_DAYS;
  });

export const dateRange = { from: date.required(), to: rangeEnd.required() };

export const rangeShape = object({ from: str, to: str });

export const reviewNote = text(500);
