import type { Kysely, Migration } from 'kysely';
import { createAccountTables } from './first-release/accounts';
import { createCompanyTables } from './first-release/company';
import { createKioskTables } from './first-release/kiosk';
import { createPayrollTables } from './first-release/payroll';
import { createPeopleTables } from './first-release/people';
import { createPunchTables } from './first-release/punches';
import { createScheduleTables } from './first-release/schedules';
import { createTimesheetTables } from './first-release/timesheet';
import { createVerificationTables } from './first-release/verification';

/** Run in name order. A released migration never changes: add another. */
export const migrations: Record<string, Migration> = {
  '001-first-release': {
    async up({ schema }: Kysely<unknown>) {
      await createCompanyTables(schema);
      await createPeopleTables(schema);
      await createKioskTables(schema);
      await createAccountTables(schema);
      await createScheduleTables(schema);
      await createPunchTables(schema);
      await createVerificationTables(schema);
      await createTimesheetTables(schema);
      await createPayrollTables(schema);
    },
  },
};
