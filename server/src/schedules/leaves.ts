import { randomUUID } from 'node:crypto';
import type { AuditAction } from '@paband/core/api/audit';
import type { Leave, LeaveInput } from '@paband/core/api/leaves';
import { assertReach, ownEmployeeId, reaches } from '../access/reach';
import { recordAudit, type AuditEvent } from '../audit/record';
import { assertUnlocked, companyFacts, type CompanyFacts } from '../company/facts';
import { lockEmployee } from '../company/locks';
import { bit } from '../database/columns';
import type { CompanyDb } from '../database/company-db';
import { found, Problem } from '../http/problem';
import type { Visit } from '../http/route';
import type { EmployeeRow } from '../people/tables';
import { presentLeave } from './present-leave';
import type { LeaveRow } from './tables';

interface LeaveCase {
  leave: LeaveRow;
  employee: EmployeeRow;
  facts: CompanyFacts;
}

function auditFields({ from, to, paid, status, reviewNote }: LeaveRow): AuditEvent['after'] {
  return { from, to, paid: paid === 1, status, reviewNote };
}

async function assertDatesFree(tx: CompanyDb, { employeeId, from, to }: LeaveRow): Promise<void> {
  const other = await tx
    .selectFrom('leaves')
    .select(['from', 'to', 'status'])
    .where('employeeId', '=', employeeId)
    .where('to', '>=', from)
    .where('from', '<=', to)
    .where('status', 'in', ['pending', 'approved'])
    .executeTakeFirst();
  if (!other) return;
  const code = other.status === 'approved' ? 'leave_overlaps' : 'leave_already_requested';
  throw new Problem(409, code, { values: other });
}

export function fileLeave(visit: Visit, input: LeaveInput): Promise<Leave> {
  const { db, caller, now } = visit;
  return db.transaction(async tx => {
    const employee = await lockEmployee(tx, input.employeeId ?? ownEmployeeId(caller));
    assertReach(caller, employee, 'attendance');
    assertUnlocked(await companyFacts(tx, employee.companyRevision), input.from, input.to);
    const decided = reaches(caller, employee, 'decide');
    const leave: LeaveRow = {
      companyId: db.companyId,
      id: randomUUID(),
      employeeId: employee.id,
      from: input.from,
      to: input.to,
      paid: bit(input.paid),
      reason: input.reason ?? null,
      status: decided ? 'approved' : 'pending',
      reviewerId: decided ? caller.userId : null,
      reviewNote: null,
      createdAt: now,
    };
    await assertDatesFree(tx, leave);
    await tx.insert('leaves', leave).execute();
    await recordAudit(tx, visit, {
      action: decided ? 'leave_approved' : 'leave_requested',
      subject: employee,
      after: auditFields(leave),
    });
    return presentLeave(leave, employee.name);
  });
}

/** `decide` sees the leave under its employee's lock, so of two who decide at once one is refused. */
export async function amendLeave(
  visit: Visit & { params: { id: string } },
  action: AuditAction,
  decide: (held: LeaveCase) => Partial<LeaveRow>,
): Promise<Leave> {
  const { id } = visit.params;
  const read = async (db: CompanyDb): Promise<LeaveRow> =>
    found(await db.selectFrom('leaves').selectAll().where('id', '=', id).executeTakeFirst());
  const { employeeId } = await read(visit.db);

  return visit.db.transaction(async tx => {
    const employee = await lockEmployee(tx, employeeId);
    const facts = await companyFacts(tx, employee.companyRevision);
    const leave = await read(tx);
    const changes = decide({ leave, employee, facts });
    await tx.update('leaves').set(changes).where('id', '=', id).execute();

    const amended = { ...leave, ...changes };
    await recordAudit(tx, visit, {
      action,
      subject: employee,
      before: { status: leave.status, ...(changes.to && { to: leave.to }) },
      after: auditFields(amended),
    });
    return presentLeave(amended, employee.name);
  });
}
