import Sqlite from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import type { DatabaseConnection, Dialect, SqliteDatabase } from 'kysely';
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

function openFile(file: string): SqliteDatabase {
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  // Without this a commit is acknowledged before it reaches the disk.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  const statements = new LRUCache<string, Sqlite.Statement>({
    maxSize: 200_000,
    sizeCalculation: (_statement, text) => text.length,
    memoMethod: text => sqlite.prepare(text),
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
