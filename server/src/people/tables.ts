import type { VerifyMode } from '@paband/core/attendance/vocabulary';
import type { Assignment } from '@paband/core/schedules/model';
import type { Instant, LocalDate } from '@paband/core/time/dates';
import type { Bit, Json } from '../database/columns';

export interface LocationRow {
  companyId: string;
  id: string;
  name: string;
  address: string;
  lat: number;
  lng: number;
  radiusM: number;
  archived: Bit;
}

export interface EmployeeRow {
  companyId: string;
  id: string;
  code: string;
  /** The code and the name in one case, since the databases compare letters differently. */
  codeKey: string;
  name: string;
  nameKey: string;
  cnic: string;
  phone: string;
  locationId: string;
  managerId: string | null;
  assignments: Json<Assignment[]>;
  salaries: Json<{ fromMonth: string | null; paisa: number }[]>;
  fieldWorker: Bit;
  verify: VerifyMode;
  joinedOn: LocalDate | null;
  leftOn: LocalDate | null;
  trackedFrom: LocalDate | null;
  createdAt: Instant;
  deactivatedAt: Instant | null;
  /** When their own phone last reached the server. */
  lastHeardAt: Instant | null;
  /** Rises with every lock, so with anything that can change their hours or pay. */
  version: number;
  /** A copy of the company's revision, which a punch reads under this row's lock. */
  companyRevision: string;
}

export interface PeopleTables {
  locations: LocationRow;
  employees: EmployeeRow;
}
