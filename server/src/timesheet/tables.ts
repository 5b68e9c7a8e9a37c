import type { PunchType, RequestStatus } from '@paband/core/attendance/vocabulary';
import type { Instant, LocalDate } from '@paband/core/time/dates';

export interface CorrectionRow {
  companyId: string;
  id: string;
  employeeId: string;
  date: LocalDate;
  requestedType: PunchType;
  requestedAt: Instant;
  until: Instant | null;
  reason: string;
  replacesPunchId: string | null;
  status: RequestStatus;
  reviewerId: string | null;
  reviewNote: string | null;
  reviewedAt: Instant | null;
  createdAt: Instant;
}

interface DayConfirmationRow {
  companyId: string;
  date: LocalDate;
  employeeId: string;
  /** What the manager saw. The confirmation holds only while the day still gives the same. */
  figures: string;
}

export interface TimesheetTables {
  corrections: CorrectionRow;
  dayConfirmations: DayConfirmationRow;
}
