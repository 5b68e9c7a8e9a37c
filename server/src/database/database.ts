import { Kysely, sql } from 'kysely';
import type { Logger } from 'pino';
import { lastMigrationIn } from './catalog';
import { CompanyDb } from './company-db';
import { createGroupCommit } from './group-commit';
import { isKnownMigration, migrate } from './migrations';
import type { Tables } from './tables';

export interface Database {
  forCompany(companyId: string): CompanyDb;
  /** Only for look-ups made before sign-in, and for the operator's jobs. */
  readonly acrossCompanies: Kysely<Tables>;
  close(): Promise<void>;
}

export type DatabaseAddress = { url: string } | { file: string };

/** Rejects unless the database answers. */
export async function connect(address: DatabaseAddress, log: Logger): Promise<Kysely<Tables>> {
  const dialect =
    'url' in address
      ? (await import('./postgres')).postgresDialect(address.url, log)
      : (await import('./sqlite')).sqliteDialect(address.file);
  const db = new Kysely<Tables>({ dialect });
  await sql`select 1`.execute(db);
  return db;
}

/** Connects, and brings the tables up to date. */
export async function openDatabase(address: DatabaseAddress, log: Logger): Promise<Database> {
  const db = await connect(address, log);
  try {
    const last = await lastMigrationIn(db);
    if (last && !isKnownMigration(last)) throw new Error('a newer release of Paband has used it');
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  // PostgreSQL groups its own commits, and a shared transaction could deadlock on its row locks.
  const runGroupCommit =
    'file' in address
      ? createGroupCommit<Kysely<Tables>>(callback => db.transaction().execute(callback))
      : undefined;
  return {
    forCompany: companyId => new CompanyDb(db, companyId, db, runGroupCommit),
    acrossCompanies: db,
    close: () => db.destroy(),
  };
}
