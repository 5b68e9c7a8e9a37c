import type { LeaveStatus } from '@paband/core/api/leaves';
import type { ScheduleVersion } from '@paband/core/schedules/model';
import type { Instant, LocalDate } from '@paband/core/time/dates';
import type { Bit, Json } from '../database/columns';

export interface ScheduleRow {
  companyId: string;
  id: string;
  name: string;
  versions: Json<ScheduleVersion[]>;
  archived: Bit;
}

interface HolidayRow {
  companyId: string;
  id: string;
  date: LocalDate;
  name: string;
}

export interface LeaveRow {
  companyId: string;
  id: string;
  employeeId: string;
  from: LocalDate;
  to: LocalDate;
  paid: Bit;
  reason: string | null;
  status: LeaveStatus;
  reviewerId: string | null;
  reviewNote: string | null;
  createdAt: Instant;
}

export interface ScheduleTables {
  schedules: ScheduleRow;
  holidays: HolidayRow;
  leaves: LeaveRow;
}
