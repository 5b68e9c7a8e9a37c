import type { Instant } from '@paband/core/time/dates';
import type { Bit } from '../database/columns';

export interface CompanyRow {
  companyId: string;
  name: string;
  createdAt: Instant;
  mapEnabled: Bit;
  browserPunches: Bit;
  retentionDays: number;
  /** A new random value with each `lockCompany`. */
  revision: string;
}

export interface CompanyTables {
  companies: CompanyRow;
}
