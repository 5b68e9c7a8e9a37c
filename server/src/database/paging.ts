import { MAX_PAGE_SIZE, type Page } from '@paband/core/api/shapes';
import { attempt } from 'es-toolkit';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { invalidField } from '../http/problem';
import type { Tables } from './tables';

export interface PageRequest {
  limit?: number;
  cursor?: string;
}

type KeyKind = 'text' | 'integer';

function encodeCursor(values: unknown[]): string {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

function isOfKind(value: unknown, kind: KeyKind): boolean {
  if (kind === 'integer') return Number.isSafeInteger(value);
  return typeof value === 'string' && !value.includes('\0');
}

function decodeCursor(cursor: string, kinds: KeyKind[]): unknown[] {
  const [, values] = attempt((): unknown =>
    JSON.parse(Buffer.from(cursor, 'base64url').toString()),
  );
  const fits =
    Array.isArray(values) &&
    values.length === kinds.length &&
    kinds.every((kind, i) => isOfKind(values[i], kind));
  if (!fits) throw invalidField('cursor', 'cursor_invalid');
  return values;
}

/**
 * One page of a query. `order` names selected columns that together are unique, such as
 * `{ 'punches.at': 'integer', 'punches.id': 'text' }`, so new rows never shift a later page.
 */
export async function queryPage<T extends keyof Tables, Row extends object>(
  query: SelectQueryBuilder<Tables, T, Row>,
  { limit = MAX_PAGE_SIZE, cursor }: PageRequest,
  order: Record<string, KeyKind>,
  direction: 'asc' | 'desc' = 'asc',
): Promise<Page<Row>> {
  const columns = Object.keys(order);
  let page = query.limit(limit + 1);
  for (const column of columns) page = page.orderBy(sql.ref(column), direction);
  if (cursor) {
    const key = sql.join(columns.map(column => sql.ref(column)));
    const last = sql.join(decodeCursor(cursor, Object.values(order)));
    page = page.where(sql<SqlBool>`(${key}) ${sql.raw(direction === 'asc' ? '>' : '<')} (${last})`);
  }

  const rows = (await page.execute()) as Row[];
  if (rows.length <= limit) return { items: rows, nextCursor: null };
  const last = rows[limit - 1] as Record<string, unknown>;
  const key = columns.map(column => last[column.replace(/^\w+\./, '')]);
  return { items: rows.slice(0, limit), nextCursor: encodeCursor(key) };
}

/** One page of a list that is short, or worked out rather than stored. */
export function slicePage<T>(all: T[], { limit = MAX_PAGE_SIZE, cursor }: PageRequest): Page<T> {
  const start = cursor ? Math.max(0, Number(decodeCursor(cursor, ['integer'])[0])) : 0;
  const end = start + limit;
  return {
    items: all.slice(start, end),
    nextCursor: end < all.length ? encodeCursor([end]) : null,
  };
}

export function mapPage<Row, Item>(page: Page<Row>, present: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(row => present(row)), nextCursor: page.nextCursor };
}
