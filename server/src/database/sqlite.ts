import Sqlite from 'better-sqlite3';
import { zipObject } from 'es-toolkit';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import type { DatabaseConnection, Dialect, SqliteDatabase, SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';

class WriteLockingDriver extends SqliteDriver {
  // A deferred transaction fails at once if another process wrote since its first read.
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** The library takes twice as long to build a row's object as JavaScript does. */
function buildingRows(statement: Sqlite.Statement<unknown[], unknown[]>): SqliteStatement {
  if (!statement.reader) return statement;
  let names: string[] = [];
  return {
    reader: true,
    run: values => statement.run(values),
    iterate: values => statement.raw(false).iterate(values),
    all(values) {
      const rows = statement.raw().all(values);
      // Read at first use, and again if a migration has changed what `select *` gives.
      if (rows[0] && rows[0].length !== names.length)
        names = statement.columns().map(({ name }) => name);
      return rows.map(row => zipObject(names, row));
    },
  };
}

function openFile(file: string): SqliteDatabase {
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  // Without this a commit is acknowledged before it reaches the disk.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  const statements = new LRUCache<string, SqliteStatement>({
    maxSize: 200_000,
    sizeCalculation: (_statement, text) => text.length,
    memoMethod: text => buildingRows(sqlite.prepare(text)),
  });
  return {
    prepare: text => statements.memo(text),
    close: () => sqlite.close(),
    get inTransaction() {
      return sqlite.inTransaction;
    },
  };
}

export function sqliteDialect(file: string): Dialect {
  const config = { database: openFile(file) };
  return new (class extends SqliteDialect {
    override createDriver = () => new WriteLockingDriver(config);
    override createAdapter = () => new AtomicMigrationAdapter();
  })(config);
}
