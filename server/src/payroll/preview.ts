import type { PayrollPreview } from '@paband/core/api/payroll';
import type { Payslip } from '@paband/core/api/payslips';
import type { Month } from '@paband/core/time/months';
import { pick } from 'es-toolkit';
import type { CompanyDb } from '../database/company-db';
import type { Visit } from '../http/route';
import { calculatePayslips, planCalculation } from './calculate';
import { issuedIn } from './issued-payslips';
import { findFinalized, presentPeriod, type FinalizedPeriod } from './periods';
import { assessReadiness, findingOf, type Finding } from './readiness';

async function asIssued(db: CompanyDb, finalized: FinalizedPeriod): Promise<PayrollPreview> {
  const items: Payslip[] = [];
  for await (const { payslip } of issuedIn(db, finalized)) items.push(payslip);
  const period = presentPeriod(db.companyId, finalized, finalized);
  return { period, items, warnings: [], obstacle: null, digest: null };
}

export async function preview(visit: Visit, month: Month): Promise<PayrollPreview> {
  const { db } = visit;
  const finalized = await findFinalized(db, month);
  if (finalized) return asIssued(db, finalized);

  const calculation = await planCalculation(visit, month);
  const items: Payslip[] = [];
  const findings: Finding[] = [];
  for await (const page of calculatePayslips(calculation)) {
    items.push(...page.map(each => each.payslip));
    findings.push(...page.map(findingOf));
  }

  const period = presentPeriod(db.companyId, calculation.period, { finalizedAt: null });
  await db
    .insert('payPeriods', pick(period, ['id', 'month', 'start', 'end']))
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return { period, items, ...(await assessReadiness(calculation, findings)) };
}
