import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isSqlite } from '../database/catalog';
import type { CompanyDb, CompanyTable } from '../database/company-db';
import type { Database } from '../database/database';

const ROWS_AT_ONCE = 500;

export interface TableLayout {
  name: CompanyTable;
  /** The primary key, which starts with `companyId`. */
  key: string[];
}

export type AnyRow = Record<string, string | number | null>;

async function keyOf({ acrossCompanies }: Database, table: string): Promise<string[]> {
  const query: RawBuilder<{ name: string }> = isSqlite(acrossCompanies)
    ? sql`select name from pragma_table_info(${table}) where pk > 0 order by pk`
    : sql`select column_name as name from information_schema.key_column_usage
          where table_schema = current_schema() and constraint_name = ${`${table}_pk`}
          order by ordinal_position`;
  const { rows } = await query.execute(acrossCompanies);
  return rows.map(row => row.name);
}

/** Asks the database itself, so that no table added later can be forgotten. */
export async function companyTables(database: Database): Promise<TableLayout[]> {
  const layouts: TableLayout[] = [];
  const tables = await database.acrossCompanies.introspection.getTables();
  for (const name of new Set(tables.map(table => table.name))) {
    const key = await keyOf(database, name);
    if (key[0] === 'companyId') layouts.push({ name: name as CompanyTable, key });
  }
  return layouts;
}

function columnList(columns: string[]): RawBuilder<unknown> {
  return sql.join(columns.map(column => sql.ref(column)));
}

function keyIs(comparison: '>' | '<=', row: AnyRow, key: string[]): RawBuilder<SqlBool> {
  const ownKey = key.length > 1 ? key.slice(1) : key;
  const values = sql.join(ownKey.map(column => row[column]));
  return sql`(${columnList(ownKey)}) ${sql.raw(comparison)} (${values})`;
}

/** A company's rows of one table, in batches between which other requests get their turn. */
export async function* readInBatches(
  db: CompanyDb,
  { name, key }: TableLayout,
): AsyncGenerator<AnyRow[]> {
  const first = db.selectFrom(name).selectAll().orderBy(columnList(key)).limit(ROWS_AT_ONCE);
  let query = first;
  for (;;) {
    const rows = (await query.execute()) as AnyRow[];
    yield rows;
    const last = rows[ROWS_AT_ONCE - 1];
    if (!last) return;
    query = first.where(keyIs('>', last, key));
    await nextTurn();
  }
}

export async function deleteInBatches(db: CompanyDb, table: TableLayout): Promise<void> {
  for await (const rows of readInBatches(db, table)) {
    const last = rows.at(-1);
    if (last)
      await db
        .deleteFrom(table.name)
        .where(keyIs('<=', last, table.key))
        .execute();
  }
}
