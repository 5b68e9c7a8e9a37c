/** The length of an `in` list, well within what either database can bind. */
export const IDS_PER_QUERY = 500;

/** SQLite cannot bind booleans, so both databases hold them as 0 or 1. */
export type Bit = 0 | 1;

export function bit(value: boolean): Bit {
  return value ? 1 : 0;
}

declare const holds: unique symbol;

/** JSON kept as text, which both databases hand back unchanged. */
export type Json<T> = string & { [holds]: T };

export function toJson<T>(value: T): Json<T> {
  return JSON.stringify(value) as Json<T>;
}

export function fromJson<T>(stored: Json<T>): T {
  return JSON.parse(stored) as T;
}
