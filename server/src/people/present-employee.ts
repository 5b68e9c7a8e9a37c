import type { Employee } from '@paband/core/api/employees';
import { periodHolding } from '@paband/core/payroll/periods';
import { salaryFor } from '@paband/core/payroll/salary';
import { scheduleOn } from '@paband/core/schedules/assignments';
import { localDate, type LocalDate } from '@paband/core/time/dates';
import type { Month } from '@paband/core/time/months';
import { reaches } from '../access/reach';
import { companyFacts } from '../company/facts';
import { fromJson } from '../database/columns';
import type { Visit } from '../http/route';
import { currentBadgeTokens } from '../kiosk/badges';
import { enrolledKinds } from '../verification/enrolled-kinds';
import type { EmployeeRecord } from './employee-records';
import type { EmployeeRow } from './tables';

/** Even a rotation's day off belongs to a schedule. */
export function scheduleIdOn(employee: EmployeeRow, date: LocalDate): string {
  return scheduleOn(fromJson(employee.assignments), date).scheduleId!;
}

function privateFields(record: EmployeeRecord, month: Month): Partial<Employee> {
  const salaries = fromJson(record.salaries);
  return {
    cnic: record.cnic,
    monthlySalaryPaisa: salaryFor(salaries, month),
    comingSalaries: salaries.flatMap(({ fromMonth, paisa }) =>
      fromMonth !== null && fromMonth > month ? { fromMonth, paisa } : [],
    ),
  };
}

/** Reads what it takes to show these employees to the caller. */
export async function employeePresenter(
  { services, db, caller, now }: Visit,
  ids: string[],
): Promise<(record: EmployeeRecord) => Employee> {
  const today = localDate(now);
  const { rule, finalized } = await companyFacts(db);
  const { month } = periodHolding(today, rule.cutoffDay, finalized);
  const enrolled = await enrolledKinds(db, ids);
  const badges = await currentBadgeTokens(db, services.keys, ids);
  return record => ({
    id: record.id,
    companyId: record.companyId,
    code: record.code,
    name: record.name,
    phone: record.phone,
    email: record.email,
    role: record.role,
    locationId: record.locationId,
    scheduleId: scheduleIdOn(record, today),
    managerId: record.managerId,
    fieldWorker: record.fieldWorker === 1,
    verify: record.verify,
    enrolled: enrolled.get(record.id) ?? [],
    status: record.deactivatedAt === null ? 'active' : 'inactive',
    inviteAccepted: record.hasPassword === 1,
    joinedOn: record.joinedOn,
    leftOn: record.leftOn,
    trackedFrom: record.trackedFrom,
    ...(reaches(caller, record, 'private') && {
      ...privateFields(record, month),
      qrToken: badges.get(record.id) ?? null,
    }),
  });
}

export async function presentEmployee(visit: Visit, record: EmployeeRecord): Promise<Employee> {
  const present = await employeePresenter(visit, [record.id]);
  return present(record);
}
