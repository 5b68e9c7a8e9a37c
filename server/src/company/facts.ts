import { DEFAULT_PAYROLL_RULE, type PayrollRule } from '@paband/core/payroll/model';
import { isRangeLocked, type Period } from '@paband/core/payroll/periods';
import type { ShiftSources } from '@paband/core/schedules/model';
import type { LocalDate } from '@paband/core/time/dates';
import { LRUCache } from 'lru-cache';
import { fromJson } from '../database/columns';
import type { CompanyDb } from '../database/company-db';
import { found, Problem } from '../http/problem';
import type { LocationRow } from '../people/tables';
import type { CompanyRow } from './tables';

/** What holds for everyone in a company. It changes only under `lockCompany`. */
export interface CompanyFacts {
  company: CompanyRow;
  locations: Map<string, LocationRow>;
  schedules: ShiftSources['schedules'];
  rule: PayrollRule;
  finalized: Period[];
}

/** For a transaction that holds `lockCompany`, and so may have changed them. */
export async function readCompanyFacts(db: CompanyDb): Promise<CompanyFacts> {
  const company = found(await db.selectFrom('companies').selectAll().executeTakeFirst());
  const locations = await db.selectFrom('locations').selectAll().execute();
  const schedules = await db.selectFrom('schedules').select(['id', 'versions']).execute();
  const rule = await db
    .selectFrom('payrollRules')
    .select(['basisDays', 'latePolicy', 'absenceDeduct', 'otMultiplier', 'cutoffDay'])
    .executeTakeFirst();
  const finalized = await db
    .selectFrom('payPeriods')
    .select(['month', 'start as from', 'end as to'])
    .where('finalizedAt', 'is not', null)
    .execute();
  return {
    company,
    locations: new Map(locations.map(location => [location.id, location])),
    schedules: Object.fromEntries(schedules.map(({ id, versions }) => [id, fromJson(versions)])),
    rule: rule ? { ...rule, absenceDeduct: rule.absenceDeduct === 1 } : DEFAULT_PAYROLL_RULE,
    finalized,
  };
}

// A revision is never reused, so an entry cannot go stale, however many servers run.
const byRevision = new LRUCache<string, CompanyFacts>({ max: 5000 });

/**
 * For everywhere else. Read the employees first, so that every schedule and location they name is
 * there; a locked employee's `companyRevision` saves a query.
 */
export async function companyFacts(db: CompanyDb, revision?: string): Promise<CompanyFacts> {
  revision ??= found(
    await db.selectFrom('companies').select('revision').executeTakeFirst(),
  ).revision;
  const known = byRevision.get(revision);
  if (known) return known;
  const facts = await readCompanyFacts(db);
  byRevision.set(facts.company.revision, facts);
  return facts;
}

export function assertUnlocked(facts: CompanyFacts, from: LocalDate, to: LocalDate = from): void {
  if (isRangeLocked({ from, to }, facts.finalized)) throw new Problem(409, 'period_locked');
}
