import { pick } from 'es-toolkit';
import { sql, type Kysely } from 'kysely';
import { companyTables, type AnyRow } from '../../../src/company/table-layouts';
import { isSqlite, tablesParentsFirst } from '../../../src/database/catalog';
import type { Database } from '../../../src/database/database';

export interface Change {
  table: string;
  /** A row that was edited is both gone and added. */
  kind: 'gone' | 'added';
  row: AnyRow;
}

/** One query for every company's rows, parents first, each as the JSON of `[table, row]`. */
async function allRowsQuery({ acrossCompanies: db }: Database, wanted: string[]) {
  const layouts = await db.introspection.getTables();
  const [array, object] = isSqlite(db)
    ? [sql`json_array`, sql`json_object`]
    : [sql`json_build_array`, sql`json_build_object`];
  const tables = (await tablesParentsFirst(db)).filter(name => wanted.includes(name));
  const selects = tables.map(table => {
    const { columns } = layouts.find(({ name }) => name === table)!;
    const fields = sql.join(columns.flatMap(({ name }) => [sql.lit(name), sql.id(name)]));
    return sql`select cast(${array}(${sql.lit(table)}, ${object}(${fields})) as text) as line
      from ${sql.id(table)}`;
  });
  return sql<{ line: string }>`${sql.join(selects, sql` union all `)}`.compile(db);
}

/** Remembers all rows and files as they are now, so that many requests can each start from them. */
export async function takeCheckpoint(database: Database, files: Map<string, Uint8Array>) {
  const db = database.acrossCompanies as unknown as Kysely<Record<string, AnyRow>>;
  // Rewinding takes audit entries away, which the database would refuse.
  const unguard = isSqlite(database.acrossCompanies)
    ? sql`drop trigger "auditEntries_delete"`
    : sql`alter table "auditEntries" disable trigger user`;
  await unguard.execute(db);
  const keys = new Map<string, string[]>();
  for (const { name, key } of await companyTables(database)) keys.set(name, key);
  const query = await allRowsQuery(database, [...keys.keys()]);

  async function read() {
    const { rows } = await db.executeQuery(query);
    const stored = [...files.keys()].map(ref => ['files', { companyId: ref.split('/')[0], ref }]);
    return new Set([...rows.map(row => row.line), ...stored.map(file => JSON.stringify(file))]);
  }
  const saved = await read();
  const savedFiles = new Map(files);

  async function changes(): Promise<Change[]> {
    const now = await read();
    const only = (kind: Change['kind'], these: Set<string>, those: Set<string>) =>
      [...these]
        .filter(line => !those.has(line))
        .map(line => JSON.parse(line))
        .map(([table, row]) => ({ table, kind, row }));
    return [...only('added', now, saved), ...only('gone', saved, now)];
  }

  const keyOf = ({ table, row }: Change) => pick(row, keys.get(table)!);
  const identity = (change: Change) => JSON.stringify([change.table, keyOf(change)]);

  function undo(made: Change[]) {
    const edited = new Set(made.filter(({ kind }) => kind === 'gone').map(identity));
    return db.transaction().execute(async tx => {
      for (const change of made) {
        const { table, kind, row } = change;
        if (kind === 'gone') {
          await tx
            .insertInto(table)
            .values(row)
            .onConflict(conflict => conflict.columns(keys.get(table)!).doUpdateSet(row))
            .execute();
        } else if (!edited.has(identity(change))) {
          await tx
            .deleteFrom(table)
            .where(eb => eb.and(keyOf(change)))
            .execute();
        }
      }
    });
  }

  /** Puts everything back, and gives what had changed. Failed attempts are forgotten. */
  return async function rewind() {
    const made = await changes();
    await db.deleteFrom('attemptCounts').execute();
    if (made.length === 0) return made;
    files.clear();
    for (const [ref, bytes] of savedFiles) files.set(ref, bytes);
    // Deleting a new row can take older ones with it, which the next round brings back.
    for (let left = await changes(); left.length > 0; left = await changes()) await undo(left);
    return made;
  };
}
