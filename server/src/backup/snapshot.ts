import { sql, type Kysely } from 'kysely';
import { isSqlite } from '../database/catalog';
import type { Tables } from '../database/tables';
import type { Row } from './format';

/** Also one insert when restoring, so it stays under both databases' limits on bound values. */
const ROWS_AT_ONCE = 250;

/** From here to `endSnapshot`, this connection sees one moment and holds up no writer. */
export async function beginSnapshot(connection: Kysely<Tables>): Promise<void> {
  const begin = isSqlite(connection)
    ? sql`begin deferred`
    : sql`begin isolation level repeatable read, read only`;
  await begin.execute(connection);
}

export async function endSnapshot(connection: Kysely<Tables>): Promise<void> {
  await sql`rollback`.execute(connection);
}

export async function countRows(snapshot: Kysely<Tables>, tables: string[]): Promise<number> {
  const counts = tables.map(table => sql`(select count(*) from ${sql.id(table)})`);
  const query = sql<{ total: number }>`select ${sql.join(counts, sql` + `)} as total`;
  return (await query.execute(snapshot)).rows[0]?.total ?? 0;
}

async function* sqliteBatches(snapshot: Kysely<Tables>, table: string): AsyncGenerator<Row[]> {
  const rows: Row[] = [];
  for await (const row of snapshot.selectFrom(sql.id(table).as('t')).selectAll().stream()) {
    if (rows.push(row) === ROWS_AT_ONCE) yield rows.splice(0);
  }
  if (rows.length > 0) yield rows;
}

async function* postgresBatches(snapshot: Kysely<Tables>, table: string): AsyncGenerator<Row[]> {
  const name = sql.id(table);
  await sql`declare ${name} no scroll cursor for select * from ${name}`.execute(snapshot);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(ROWS_AT_ONCE)} from ${name}`.execute(snapshot);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close ${name}`.execute(snapshot);
}

export function batchesOf(snapshot: Kysely<Tables>, table: string): AsyncGenerator<Row[]> {
  return (isSqlite(snapshot) ? sqliteBatches : postgresBatches)(snapshot, table);
}
