import { Kysely, Migrator } from 'kysely';
import type { Logger } from 'pino';
import { CompanyDb } from './company-db';
import { migrations } from './migrations';
import type { Tables } from './tables';

export interface Database {
  forCompany(companyId: string): CompanyDb;
  /** Only for look-ups made before sign-in, and for the operator's jobs. */
  readonly acrossCompanies: Kysely<Tables>;
  close(): Promise<void>;
}

export type DatabaseAddress = { url: string } | { file: string };

/** Connects, and brings the tables up to date. */
export async function openDatabase(address: DatabaseAddress, log: Logger): Promise<Database> {
  const dialect =
    'url' in address
      ? (await import('./postgres')).postgresDialect(address.url, log)
      : (await import('./sqlite')).sqliteDialect(address.file);
  const sql = new Kysely<Tables>({ dialect });

  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db: sql, provider }).migrateToLatest();
  if (error) {
    await sql.destroy();
    throw new Error('The database could not be opened', { cause: error });
  }

  return {
    forCompany: companyId => new CompanyDb(sql, companyId),
    acrossCompanies: sql,
    close: () => sql.destroy(),
  };
}
