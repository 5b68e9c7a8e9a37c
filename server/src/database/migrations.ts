import { Migrator, type Kysely, type Migration } from 'kysely';
import { createAccountTables } from './first-release/accounts';
import { makeAuditAppendOnly } from './first-release/append-only';
import { createCompanyTables } from './first-release/company';
import { createInstallationTable } from './first-release/installation';
import { createKioskTables } from './first-release/kiosk';
import { createPayrollTables } from './first-release/payroll';
import { createPeopleTables } from './first-release/people';
import { createPunchTables } from './first-release/punches';
import { createScheduleTables } from './first-release/schedules';
import { createTimesheetTables } from './first-release/timesheet';
import { createVerificationTables } from './first-release/verification';
import type { Tables } from './tables';

/** Run in name order. A released migration never changes: add another. */
const migrations: Record<string, Migration> = {
  '001-first-release': {
    async up(db: Kysely<unknown>) {
      const { schema } = db;
      await createInstallationTable(schema);
      await createCompanyTables(schema);
      await createPeopleTables(schema);
      await createKioskTables(schema);
      await createAccountTables(schema);
      await createScheduleTables(schema);
      await createPunchTables(schema);
      await createVerificationTables(schema);
      await createTimesheetTables(schema);
      await createPayrollTables(schema);
      await makeAuditAppendOnly(db);
    },
  },
};

export function isKnownMigration(name: string): boolean {
  return Object.hasOwn(migrations, name);
}

/** Applies the pending migrations, all of them or none, while other processes wait. */
export async function migrate(
  db: Kysely<Tables>,
  { upTo, inTransaction }: { upTo?: string; inTransaction?: boolean } = {},
): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const migrator = new Migrator({ db, provider, disableTransactions: inTransaction });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error) throw error;
}
