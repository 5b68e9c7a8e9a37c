import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Month } from '@paband/core/time/months';
import { chunk } from 'es-toolkit';
import { holdCompany } from '../company/locks';
import { toJson } from '../database/columns';
import type { CompanyDb, NewRow } from '../database/company-db';
import { calculatePayslips, paidDay, type Calculated, type Calculation } from './calculate';
import { findFinalized } from './periods';
import { findingOf, type Finding } from './readiness';

// A few milliseconds' writing, which is as long as a clock-in should wait behind it.
const ROWS_AT_ONCE = 100;

/** A payslip that is ready to be stored. */
export interface Draft extends Finding {
  row: NewRow<'payslips'>;
}

function draftOf(runId: string, calculated: Calculated): Draft {
  const { payee, payslip, days } = calculated;
  const row = {
    id: payslip.id,
    runId,
    month: payslip.month,
    employeeId: payee.id,
    nameKey: payee.nameKey,
    content: toJson(payslip),
    days: toJson(days.map(paidDay)),
  };
  return { ...findingOf(calculated), row };
}

export async function draftPayslips(calculation: Calculation, runId: string): Promise<Draft[]> {
  const drafts: Draft[] = [];
  for await (const page of calculatePayslips(calculation)) {
    drafts.push(...page.map(calculated => draftOf(runId, calculated)));
  }
  return drafts;
}

export async function storeDrafts(db: CompanyDb, drafts: Draft[]): Promise<void> {
  for (const some of chunk(drafts, ROWS_AT_ONCE)) {
    await db.insert('payslips', ...some.map(draft => draft.row)).execute();
    await nextTurn();
  }
}

export async function withdrawDrafts(db: CompanyDb, runId: string, drafts: Draft[]): Promise<void> {
  for (const some of chunk(drafts, ROWS_AT_ONCE)) {
    const ids = some.map(draft => draft.row.id);
    await db.deleteFrom('payslips').where('id', 'in', ids).where('runId', '=', runId).execute();
  }
}

/**
 * Deletes what a run stored in vain. Once the month is finalized no other run can win, so the
 * drafts of those that were killed part-way go too.
 */
export function sweepDrafts(db: CompanyDb, month: Month, runId: string): Promise<void> {
  return db.transaction(async tx => {
    // If the connection broke during the run's commit, this waits until its outcome is known.
    await holdCompany(tx);
    const winner = (await findFinalized(tx, month))?.runId;
    await tx
      .deleteFrom('payslips')
      .where('month', '=', month)
      .where(eb => (winner ? eb('runId', '<>', winner) : eb('runId', '=', runId)))
      .execute();
  });
}
