import type { Correction } from '@paband/core/api/corrections';
import { toIso, toIsoOrNull } from '@paband/core/time/dates';
import type { CorrectionRow } from './tables';

export function presentCorrection(row: CorrectionRow, employeeName: string): Correction {
  return {
    id: row.id,
    employeeId: row.employeeId,
    employeeName,
    date: row.date,
    requestedType: row.requestedType,
    requestedAt: toIso(row.requestedAt),
    until: toIsoOrNull(row.until),
    reason: row.reason,
    replacesPunchId: row.replacesPunchId,
    status: row.status,
    reviewerId: row.reviewerId,
    reviewNote: row.reviewNote,
    reviewedAt: toIsoOrNull(row.reviewedAt),
    createdAt: toIso(row.createdAt),
  };
}
