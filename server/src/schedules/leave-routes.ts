import {
  approveLeave,
  cancelLeave,
  createLeave,
  listLeaves,
  rejectLeave,
  withdrawLeave,
} from '@paband/core/api/leaves';
import { addDays } from '@paband/core/time/dates';
import { assertReach, employeeInReach, withinReach } from '../access/reach';
import { assertUnlocked } from '../company/facts';
import { bit } from '../database/columns';
import { mapPage, queryPage } from '../database/paging';
import { invalidField, Problem } from '../http/problem';
import { route, type Route, type Visit } from '../http/route';
import { amendLeave, fileLeave } from './leaves';
import { presentLeave } from './present-leave';
import type { LeaveRow } from './tables';

function assertPending({ status }: LeaveRow): void {
  if (status !== 'pending') throw new Problem(409, 'leave_not_pending');
}

function reviewOf({ caller, body }: Visit & { body: { reviewNote?: string } }): Partial<LeaveRow> {
  return { reviewerId: caller.userId, reviewNote: body.reviewNote ?? null };
}

export const leaveRoutes: Route[] = [
  route(listLeaves, async call => {
    const { employeeId, status, from, to, decidable } = call.query;
    let leaves = call.db
      .selectFrom('leaves')
      .innerJoin('employees', join =>
        join
          .onRef('employees.companyId', '=', 'leaves.companyId')
          .onRef('employees.id', '=', 'leaves.employeeId'),
      )
      .selectAll('leaves')
      .select('employees.name')
      .where(withinReach(call.caller, 'leaves.employeeId', decidable ? 'decide' : 'attendance'));
    if (employeeId) {
      await employeeInReach(call, employeeId, 'attendance');
      leaves = leaves.where('leaves.employeeId', '=', employeeId);
    }
    if (status) leaves = leaves.where('leaves.status', '=', status);
    if (from) leaves = leaves.where('leaves.to', '>=', from);
    if (to) leaves = leaves.where('leaves.from', '<=', to);
    const order = { 'leaves.to': 'text', 'leaves.id': 'text' } as const;
    const page = await queryPage(leaves, call.query, order, 'desc');
    return mapPage(page, row => presentLeave(row, row.name));
  }),

  route(createLeave, call => fileLeave(call, call.body)),

  route(approveLeave, call =>
    amendLeave(call, 'leave_approved', ({ leave, employee, facts }) => {
      assertReach(call.caller, employee, 'decide');
      assertPending(leave);
      assertUnlocked(facts, leave.from, leave.to);
      const paid = bit(call.body.paid ?? leave.paid === 1);
      return { ...reviewOf(call), status: 'approved', paid };
    }),
  ),

  route(rejectLeave, call =>
    amendLeave(call, 'leave_rejected', ({ leave, employee }) => {
      assertReach(call.caller, employee, 'decide');
      assertPending(leave);
      return { ...reviewOf(call), status: 'rejected' };
    }),
  ),

  route(cancelLeave, call =>
    amendLeave(call, 'leave_removed', ({ leave, employee, facts }) => {
      assertReach(call.caller, employee, 'decide');
      if (leave.status !== 'approved') throw new Problem(409, 'leave_not_approved');
      const { from = leave.from } = call.body;
      if (from > leave.to) throw invalidField('from', 'range_backwards');
      const inPart = from > leave.from;
      assertUnlocked(facts, inPart ? from : leave.from, leave.to);
      return {
        ...reviewOf(call),
        ...(inPart ? { to: addDays(from, -1) } : { status: 'cancelled' }),
      };
    }),
  ),

  route(withdrawLeave, call =>
    amendLeave(call, 'leave_removed', ({ leave, employee }) => {
      assertReach(call.caller, employee, 'attendance');
      if (employee.id !== call.caller.employeeId) throw new Problem(403, 'forbidden');
      assertPending(leave);
      return { status: 'withdrawn' };
    }),
  ),
];
