import { randomUUID } from 'node:crypto';
import type { finalizePayroll, PayPeriod } from '@paband/core/api/payroll';
import { paidPeriod } from '@paband/core/payroll/periods';
import { chunk, partition, pick } from 'es-toolkit';
import { recordAudit } from '../audit/record';
import { readCompanyFacts } from '../company/facts';
import { lockCompany } from '../company/locks';
import { IDS_PER_QUERY, toJson } from '../database/columns';
import type { CompanyDb } from '../database/company-db';
import { Problem } from '../http/problem';
import type { Call } from '../http/route';
import { planCalculation, selectPayees, type Calculation } from './calculate';
import { draftPayslips, storeDrafts, sweepDrafts, withdrawDrafts, type Draft } from './drafts';
import { findFinalized, presentPeriod } from './periods';
import { assessReadiness, type Readiness } from './readiness';

// The company's lock stops every clock-in, so the payslips are worked out and stored as drafts
// without it. One short transaction then redoes those whose employee has changed meanwhile, and
// issues them all by writing the run's id into the period.

type Finalizing = Call<typeof finalizePayroll>;

interface Run {
  id: string;
  calculation: Calculation;
  drafts: Draft[];
}

async function finalizedAlready(
  db: CompanyDb,
  { body }: Finalizing,
): Promise<PayPeriod | undefined> {
  const finalized = await findFinalized(db, body.month);
  return finalized && presentPeriod(db.companyId, finalized, finalized);
}

async function assertReady({ body }: Finalizing, { calculation, drafts }: Run): Promise<Readiness> {
  const readiness = await assessReadiness(calculation, drafts);
  if (readiness.obstacle) throw new Problem(409, readiness.obstacle);
  if (body.digest && body.digest !== readiness.digest) throw new Problem(409, 'figures_changed');
  if (readiness.warnings.length > 0 && !body.acknowledgeWarnings) {
    throw new Problem(409, 'warnings_unacknowledged');
  }
  return readiness;
}

/** For those who were added, or locked by anything but the `lockCompany` that `tx` holds. */
async function planRecalculation(tx: CompanyDb, earlier: Calculation): Promise<Calculation> {
  const ifUntouched = new Map(earlier.payees.map(({ id, version }) => [id, version + 1]));
  const versions = await tx.selectFrom('employees').select(['id', 'version']).execute();
  const touched = versions.filter(({ id, version }) => version !== ifUntouched.get(id));
  const payees: Calculation['payees'] = [];
  for (const some of chunk(touched, IDS_PER_QUERY)) {
    const ids = some.map(({ id }) => id);
    payees.push(...(await selectPayees(tx).where('id', 'in', ids).execute()));
  }
  const facts = await readCompanyFacts(tx);
  const period = paidPeriod(earlier.period.month, facts.rule.cutoffDay, facts.finalized);
  return { db: tx, now: earlier.now, facts, period, payees };
}

async function bringUpToDate(
  tx: CompanyDb,
  { id, calculation: earlier, drafts }: Run,
): Promise<Run> {
  const calculation = await planRecalculation(tx, earlier);
  const touched = new Set(calculation.payees.map(payee => payee.id));
  if (touched.size === 0) return { id, calculation, drafts };

  const [stale, sound] = partition(drafts, draft => touched.has(draft.employeeId));
  const redone = await draftPayslips(calculation, id);
  await withdrawDrafts(tx, id, stale);
  await storeDrafts(tx, redone);
  return { id, calculation, drafts: sound.concat(redone) };
}

async function issue(call: Finalizing, tx: CompanyDb, run: Run): Promise<PayPeriod> {
  const { warnings } = await assertReady(call, run);
  const { company, rule } = run.calculation.facts;
  const period = presentPeriod(tx.companyId, run.calculation.period, { finalizedAt: call.now });
  const row = {
    ...pick(period, ['id', 'month', 'start', 'end']),
    finalizedAt: call.now,
    runId: run.id,
    companyName: company.name,
    rule: toJson(rule),
  };
  await tx
    .insert('payPeriods', row)
    .onConflict(conflict => conflict.columns(['companyId', 'month']).doUpdateSet(row))
    .execute();
  await recordAudit(tx, call, {
    action: 'payroll_finalized',
    subject: { id: period.id, name: period.month },
    after: {
      from: period.start,
      to: period.end,
      payslips: run.drafts.length,
      warnings: warnings.length,
    },
  });
  return period;
}

export async function finalize(call: Finalizing): Promise<PayPeriod> {
  const { db, body } = call;
  const earlier = await finalizedAlready(db, call);
  if (earlier) return earlier;

  const id = randomUUID();
  const calculation = await planCalculation(call, body.month);
  const run = { id, calculation, drafts: await draftPayslips(calculation, id) };
  await assertReady(call, run);
  try {
    await storeDrafts(db, run.drafts);
    return await db.transaction(async tx => {
      await lockCompany(tx);
      return (await finalizedAlready(tx, call)) ?? issue(call, tx, await bringUpToDate(tx, run));
    });
  } finally {
    await sweepDrafts(db, body.month, id);
  }
}
