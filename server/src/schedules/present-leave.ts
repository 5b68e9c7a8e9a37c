import type { Leave } from '@paband/core/api/leaves';
import { toIso } from '@paband/core/time/dates';
import type { LeaveRow } from './tables';

export function presentLeave(row: LeaveRow, employeeName: string): Leave {
  return {
    id: row.id,
    employeeId: row.employeeId,
    employeeName,
    from: row.from,
    to: row.to,
    paid: row.paid === 1,
    reason: row.reason,
    status: row.status,
    reviewerId: row.reviewerId,
    reviewNote: row.reviewNote,
    createdAt: toIso(row.createdAt),
  };
}
