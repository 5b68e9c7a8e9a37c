import type { SetupProgress } from '@paband/core/api/setup';
import type { CompanyDb } from '../database/company-db';
import { readWorkplace, type Choice } from './workplace';

function hasOpen(choices: Map<string, Choice>): boolean {
  return [...choices.values()].some(choice => !choice.archived);
}

export async function setupProgress(db: CompanyDb): Promise<SetupProgress> {
  const hasAny = async (table: 'employees' | 'payrollRules'): Promise<boolean> =>
    (await db.selectFrom(table).select('companyId').limit(1).executeTakeFirst()) !== undefined;
  const { locations, schedules } = await readWorkplace(db);
  return {
    location: hasOpen(locations),
    schedule: hasOpen(schedules),
    employees: await hasAny('employees'),
    payrollRules: await hasAny('payrollRules'),
  };
}
