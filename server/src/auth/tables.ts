import type { Role } from '@paband/core/api/endpoint';
import type { Instant } from '@paband/core/time/dates';

export interface UserRow {
  companyId: string;
  id: string;
  role: Role;
  employeeId: string | null;
  name: string;
  email: string | null;
  phone: string | null;
  /** Null until the invite is accepted. */
  passwordHash: string | null;
  disabledAt: Instant | null;
}

interface SessionRow {
  companyId: string;
  id: string;
  userId: string | null;
  deviceId: string | null;
  refreshHash: string;
  expiresAt: Instant;
}

export interface AccountTables {
  users: UserRow;
  sessions: SessionRow;
}
