import type { PayPeriod } from '@paband/core/api/payroll';
import { paidPeriod, periodHolding, type Period } from '@paband/core/payroll/periods';
import { localDate, toIsoOrNull, type Instant } from '@paband/core/time/dates';
import { addMonths, type Month } from '@paband/core/time/months';
import type { NotNull } from 'kysely';
import { v5 as nameBasedId } from 'uuid';
import { companyFacts } from '../company/facts';
import type { CompanyDb } from '../database/company-db';
import type { Visit } from '../http/route';
import type { PayPeriodRow } from './tables';

export interface FinalizedPeriod extends Period {
  finalizedAt: Instant;
  runId: string;
  companyName: string;
}

/** A company's period and an employee's payslip keep one id from the first preview on. */
export function idForMonth(ownerId: string, month: Month): string {
  return nameBasedId(month, ownerId);
}

export function presentPeriod(
  companyId: string,
  { month, from, to }: Period,
  row?: Pick<PayPeriodRow, 'finalizedAt'>,
): PayPeriod {
  const finalizedAt = toIsoOrNull(row?.finalizedAt ?? null);
  const status = finalizedAt ? 'finalized' : row ? 'previewed' : 'open';
  return {
    id: idForMonth(companyId, month),
    companyId,
    month,
    start: from,
    end: to,
    status,
    finalizedAt,
  };
}

export function findFinalized(db: CompanyDb, month: Month): Promise<FinalizedPeriod | undefined> {
  return db
    .selectFrom('payPeriods')
    .select(['month', 'start as from', 'end as to', 'finalizedAt', 'runId', 'companyName'])
    .where('month', '=', month)
    .where('finalizedAt', 'is not', null)
    .$narrowType<{ finalizedAt: NotNull; runId: NotNull; companyName: NotNull }>()
    .executeTakeFirst();
}

export async function allPeriods({ db, now }: Visit): Promise<PayPeriod[]> {
  const rows = await db.selectFrom('payPeriods').select(['month', 'finalizedAt']).execute();
  const { company, rule, finalized } = await companyFacts(db);
  const monthAt = (at: Instant): Month =>
    periodHolding(localDate(at), rule.cutoffDay, finalized).month;

  const current = monthAt(now);
  const months = new Set([current, ...finalized.map(period => period.month)]);
  for (let month = monthAt(company.createdAt); month < current; month = addMonths(month, 1)) {
    months.add(month);
  }
  const rowOf = new Map(rows.map(row => [row.month, row]));
  return [...months]
    .sort()
    .reverse()
    .map(month =>
      presentPeriod(db.companyId, paidPeriod(month, rule.cutoffDay, finalized), rowOf.get(month)),
    );
}
