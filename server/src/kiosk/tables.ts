import type { Instant } from '@paband/core/time/dates';

export interface DeviceRow {
  companyId: string;
  id: string;
  name: string;
  locationId: string;
  pinHash: string;
  pairedAt: Instant;
  lastSeenAt: Instant;
  unpairedAt: Instant | null;
}

interface BadgeRow {
  companyId: string;
  tokenHash: string;
  sealedToken: string;
  employeeId: string;
  issuedAt: Instant;
  replacedAt: Instant | null;
}

export interface KioskTables {
  devices: DeviceRow;
  badges: BadgeRow;
}
