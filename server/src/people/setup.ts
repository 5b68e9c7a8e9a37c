import type { SetupProgress } from '@paband/core/api/setup';
import type { CompanyDb } from '../database/company-db';

export async function setupProgress(db: CompanyDb): Promise<SetupProgress> {
  const hasAny = async (
    table: 'locations' | 'schedules' | 'employees' | 'payrollRules',
  ): Promise<boolean> =>
    (await db.selectFrom(table).select('companyId').limit(1).executeTakeFirst()) !== undefined;
  return {
    location: await hasAny('locations'),
    schedule: await hasAny('schedules'),
    employees: await hasAny('employees'),
    payrollRules: await hasAny('payrollRules'),
  };
}
