import type { Company } from '@paband/core/api/company';
import { TIME_ZONE, toIso } from '@paband/core/time/dates';
import type { CompanyRow } from './tables';

export function presentCompany(company: CompanyRow): Company {
  return {
    id: company.companyId,
    name: company.name,
    country: 'PK',
    currency: 'PKR',
    timezone: TIME_ZONE,
    createdAt: toIso(company.createdAt),
    mapEnabled: company.mapEnabled === 1,
    browserPunches: company.browserPunches === 1,
    retentionDays: company.retentionDays,
  };
}
