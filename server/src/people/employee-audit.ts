import type { EmployeeChanges } from '@paband/core/api/employees';
import type { AuditEvent } from '../audit/record';
import type { CompanyDb } from '../database/company-db';
import { readEmployee } from './employee-records';
import type { Workplace } from './workplace';

/** An employee's fields as the audit log shows them, with names in place of ids. */
export async function readableFields(
  tx: CompanyDb,
  { locations, schedules }: Workplace,
  fields: EmployeeChanges,
): Promise<AuditEvent['after']> {
  const { locationId, scheduleId, managerId } = fields;
  return {
    ...fields,
    locationId: locationId && locations.get(locationId)?.name,
    scheduleId: scheduleId && schedules.get(scheduleId)?.name,
    managerId: managerId && (await readEmployee(tx, managerId)).name,
  };
}
