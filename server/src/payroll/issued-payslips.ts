import { setImmediate as nextTurn } from 'node:timers/promises';
import type { listPayslips, Payslip } from '@paband/core/api/payslips';
import type { Page } from '@paband/core/api/shapes';
import type { SelectQueryBuilder } from 'kysely';
import { employeeInReach, withinReach } from '../access/reach';
import { fromJson, type Json } from '../database/columns';
import type { CompanyDb } from '../database/company-db';
import { mapPage, queryPage } from '../database/paging';
import type { Tables } from '../database/tables';
import { found } from '../http/problem';
import type { Call, Visit } from '../http/route';
import type { FinalizedPeriod } from './periods';
import type { PaidDay } from './tables';

const ROWS_AT_ONCE = 200;
const BY_NAME = { nameKey: 'text', employeeId: 'text' } as const;

function selectIssued(db: CompanyDb): SelectQueryBuilder<Tables, 'payslips', object> {
  return db
    .selectFrom('payslips')
    .where('runId', 'in', db.selectFrom('payPeriods').select('runId'));
}

/** A period's payslips by name. Other requests run between one batch and the next. */
export async function* issuedIn(
  db: CompanyDb,
  { month, runId }: FinalizedPeriod,
): AsyncGenerator<{ payslip: Payslip; days: Json<PaidDay[]> }> {
  const rows = db
    .selectFrom('payslips')
    .select(['nameKey', 'employeeId', 'content', 'days'])
    .where('month', '=', month)
    .where('runId', '=', runId);
  let cursor: string | undefined;
  do {
    const page = await queryPage(rows, { limit: ROWS_AT_ONCE, cursor }, BY_NAME);
    for (const { content, days } of page.items) yield { payslip: fromJson(content), days };
    cursor = page.nextCursor ?? undefined;
    await nextTurn();
  } while (cursor);
}

export async function pageOfPayslips(call: Call<typeof listPayslips>): Promise<Page<Payslip>> {
  const { db, caller, query } = call;
  let rows = selectIssued(db)
    .select(['month', 'runId', 'nameKey', 'employeeId', 'content'])
    .where(withinReach(caller, 'payslips.employeeId', 'private'));
  if (query.employeeId) {
    await employeeInReach(call, query.employeeId, 'private');
    rows = rows.where('employeeId', '=', query.employeeId);
  }
  if (query.month) rows = rows.where('month', '=', query.month);
  const asIndexed = { month: 'text', runId: 'text', ...BY_NAME } as const;
  const page = await queryPage(rows, query, asIndexed, query.month ? 'asc' : 'desc');
  return mapPage(page, row => fromJson(row.content));
}

export async function payslipInReach(visit: Visit, id: string): Promise<Payslip> {
  const { employeeId, content } = found(
    await selectIssued(visit.db)
      .select(['employeeId', 'content'])
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  await employeeInReach(visit, employeeId, 'private');
  return fromJson(content);
}
