import { randomUUID } from 'node:crypto';
import type { addPayLine, listPayLines, PayLine } from '@paband/core/api/pay-lines';
import type { Page } from '@paband/core/api/shapes';
import { isEqual, omit, pick } from 'es-toolkit';
import { recordAudit } from '../audit/record';
import { lockEmployee } from '../company/locks';
import type { CompanyDb } from '../database/company-db';
import { mapPage, queryPage } from '../database/paging';
import { found, Problem } from '../http/problem';
import type { Call, Visit } from '../http/route';
import type { EmployeeRow } from '../people/tables';
import { employeeNameIn } from '../timesheet/names';
import { findFinalized } from './periods';
import type { PayLineRow } from './tables';

const AUDITED = ['month', 'label', 'amountPaisa'] as const;
const GIVEN = ['id', 'employeeId', ...AUDITED] as const;

async function lockOpenPayslip(
  tx: CompanyDb,
  { employeeId, month }: Pick<PayLineRow, 'employeeId' | 'month'>,
): Promise<EmployeeRow> {
  const employee = await lockEmployee(tx, employeeId);
  if (await findFinalized(tx, month)) throw new Problem(409, 'period_locked');
  return employee;
}

export async function pageOfPayLines({
  db,
  query,
}: Call<typeof listPayLines>): Promise<Page<PayLine>> {
  const lines = db
    .selectFrom('payLines')
    .select([...GIVEN, 'createdAt'])
    .select(employeeNameIn('payLines'))
    .where('month', '=', query.month);
  const page = await queryPage(lines, query, { createdAt: 'integer', id: 'text' });
  return mapPage(page, row => omit(row, ['createdAt']));
}

export function addLine(call: Call<typeof addPayLine>): Promise<PayLine> {
  return call.db.transaction(async tx => {
    const line = { ...call.body, id: call.body.id ?? randomUUID() };
    const employee = await lockOpenPayslip(tx, line);
    const answer = { ...line, employeeName: employee.name };
    const earlier = await tx
      .selectFrom('payLines')
      .select(GIVEN)
      .where('id', '=', line.id)
      .executeTakeFirst();
    if (isEqual(earlier, line)) return answer;
    if (earlier) throw new Problem(409, 'line_saved_already');

    await tx.insert('payLines', { ...line, createdAt: call.now }).execute();
    await recordAudit(tx, call, {
      action: 'pay_line_added',
      subject: employee,
      after: pick(line, AUDITED),
    });
    return answer;
  });
}

export function removeLine(visit: Visit, id: string): Promise<void> {
  return visit.db.transaction(async tx => {
    const line = found(
      await tx.selectFrom('payLines').selectAll().where('id', '=', id).executeTakeFirst(),
    );
    const employee = await lockOpenPayslip(tx, line);
    // Another admin may have removed it while this one waited for the lock.
    found(await tx.deleteFrom('payLines').where('id', '=', id).returning('id').executeTakeFirst());
    await recordAudit(tx, visit, {
      action: 'pay_line_removed',
      subject: employee,
      before: pick(line, AUDITED),
    });
  });
}
