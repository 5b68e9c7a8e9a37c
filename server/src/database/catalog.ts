import { DEFAULT_MIGRATION_TABLE, sql, SqliteIntrospector, type Kysely } from 'kysely';
import type { Tables } from './tables';

interface Link {
  name: string;
  /** A table that it refers to. */
  parent: string | null;
}

export function isSqlite(db: Kysely<Tables>): boolean {
  return db.introspection instanceof SqliteIntrospector;
}

async function linksIn(db: Kysely<Tables>): Promise<Link[]> {
  const query = isSqlite(db)
    ? sql<Link>`select t.name, k."table" as parent from sqlite_schema t
        left join pragma_foreign_key_list(t.name) k
        where t.type = 'table' and t.name not like 'sqlite%' order by 1, 2`
    : sql<Link>`select t.relname as name, p.relname as parent from pg_class t
        join pg_namespace n on n.oid = t.relnamespace and n.nspname = current_schema()
        left join pg_constraint k on k.conrelid = t.oid and k.contype = 'f'
        left join pg_class p on p.oid = k.confrelid
        where t.relkind in ('r', 'p') and not t.relispartition order by 1, 2`;
  return (await query.execute(db)).rows;
}

/** Every table of records that exists, each after those that it refers to. */
export async function tablesParentsFirst(db: Kysely<Tables>): Promise<string[]> {
  const links = await linksIn(db);
  const seen = new Set<string>();
  function withParents(table: string | null): string[] {
    if (table === null || seen.has(table)) return [];
    seen.add(table);
    const own = links.filter(({ name }) => name === table);
    return [...own.flatMap(({ parent }) => withParents(parent)), table];
  }
  return links
    .flatMap(({ name }) => withParents(name))
    .filter(name => !name.startsWith(DEFAULT_MIGRATION_TABLE));
}

/** Undefined for a database that Paband has never set up. */
export async function lastMigrationIn(db: Kysely<Tables>): Promise<string | undefined> {
  if (!(await linksIn(db)).some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return undefined;
  const { rows } = await sql<{ name: string }>`
    select name from ${sql.id(DEFAULT_MIGRATION_TABLE)} order by name desc limit 1`.execute(db);
  return rows[0]?.name;
}
