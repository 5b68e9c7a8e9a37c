import type { EmployeeChanges } from '@paband/core/api/employees';
import { matchKey } from '@paband/core/input/match-key';
import { periodHolding } from '@paband/core/payroll/periods';
import { salaryFor, withSalary } from '@paband/core/payroll/salary';
import { localDate, type LocalDate } from '@paband/core/time/dates';
import { addMonths, type Month } from '@paband/core/time/months';
import { pick, pickBy } from 'es-toolkit';
import { recordAudit } from '../audit/record';
import { companyFacts, type CompanyFacts } from '../company/facts';
import { holdCompany, lockEmployee } from '../company/locks';
import { bit, fromJson, toJson } from '../database/columns';
import type { CompanyDb } from '../database/company-db';
import { invalidField } from '../http/problem';
import type { Visit } from '../http/route';
import { assign } from '../schedules/assign';
import { readableFields } from './employee-audit';
import { accountWithEmail, assertNotLastAdmin, checkFields, emailTakenBy } from './employee-checks';
import { readEmployee, type EmployeeRecord } from './employee-records';
import { assertDatesMovable, checkDateOrder, lockedAt } from './employment-dates';
import { scheduleIdOn } from './present-employee';
import { startTrackingIfAble } from './tracking';
import { readWorkplace } from './workplace';

/** A transaction that holds the company and one employee. */
export interface Editing {
  tx: CompanyDb;
  employee: EmployeeRecord;
  facts: CompanyFacts;
}

type Fields = Required<Omit<EmployeeChanges, 'salaryFrom' | 'scheduleFrom'>>;

const STORED_AS_GIVEN = [
  'code',
  'name',
  'cnic',
  'phone',
  'locationId',
  'managerId',
  'verify',
  'joinedOn',
  'leftOn',
  'trackedFrom',
] as const;

/** Gives the employee as `work` left them. */
export function whileEditing(
  { db }: Visit,
  id: string,
  work: (editing: Editing) => Promise<void>,
): Promise<EmployeeRecord> {
  return db.transaction(async tx => {
    const revision = await holdCompany(tx);
    await lockEmployee(tx, id);
    await work({
      tx,
      employee: await readEmployee(tx, id),
      facts: await companyFacts(tx, revision),
    });
    return readEmployee(tx, id);
  });
}

function isFinalized({ finalized }: CompanyFacts, month: Month): boolean {
  return finalized.some(period => period.month === month);
}

function monthBeingWorked(facts: CompanyFacts, today: LocalDate): Month {
  const { month } = periodHolding(today, facts.rule.cutoffDay, facts.finalized);
  return isFinalized(facts, month) ? addMonths(month, 1) : month;
}

function fieldsOf(employee: EmployeeRecord, date: LocalDate, month: Month): Fields {
  return {
    ...pick(employee, [...STORED_AS_GIVEN, 'role', 'email']),
    fieldWorker: employee.fieldWorker === 1,
    scheduleId: scheduleIdOn(employee, date),
    monthlySalaryPaisa: salaryFor(fromJson(employee.salaries), month),
  };
}

async function checkAccount({ tx, employee }: Editing, changed: Partial<Fields>): Promise<void> {
  const holder = changed.email && (await accountWithEmail(tx, changed.email));
  if (holder) throw emailTakenBy(holder);
  if (changed.role) await assertNotLastAdmin(tx, employee);
}

function checkDates({ employee, facts }: Editing, changed: Partial<Fields>, after: Fields): void {
  if (changed.joinedOn || changed.leftOn) checkDateOrder(after);
  if (after.leftOn === null && employee.deactivatedAt !== null) {
    throw invalidField('leftOn', 'leaver_needs_last_day');
  }
  assertDatesMovable(employee, after, facts.finalized);
}

async function storeFields({ tx, employee }: Editing, after: Fields): Promise<void> {
  const keys = { codeKey: matchKey(after.code), nameKey: matchKey(after.name) };
  await tx
    .update('employees')
    .set({ ...pick(after, STORED_AS_GIVEN), ...keys, fieldWorker: bit(after.fieldWorker) })
    .where('id', '=', employee.id)
    .execute();
  await tx
    .update('users')
    .set(pick(after, ['name', 'phone', 'email', 'role']))
    .where('id', '=', employee.userId)
    .execute();
  // A code that went to a mistyped number or address is in a stranger's hands.
  if (after.phone !== employee.phone || (employee.email && after.email !== employee.email)) {
    await tx.deleteFrom('codes').where('userId', '=', employee.userId).execute();
  }
}

async function storeSalary(
  { tx, employee, facts }: Editing,
  fromMonth: Month,
  paisa: number,
): Promise<void> {
  if (isFinalized(facts, fromMonth)) throw lockedAt('salaryFrom');
  const salaries = toJson(withSalary(fromJson(employee.salaries), { fromMonth, paisa }));
  await tx.update('employees').set({ salaries }).where('id', '=', employee.id).execute();
}

export function editEmployee(
  visit: Visit,
  id: string,
  { salaryFrom, scheduleFrom, ...given }: EmployeeChanges,
): Promise<EmployeeRecord> {
  return whileEditing(visit, id, async editing => {
    const { tx, employee, facts } = editing;
    const from = scheduleFrom ?? localDate(visit.now);
    const month = salaryFrom ?? monthBeingWorked(facts, localDate(visit.now));
    const before = fieldsOf(employee, from, month);
    const changed = pickBy(given, (value, field) => value !== undefined && value !== before[field]);
    if (Object.keys(changed).length === 0) return;
    const after = { ...before, ...changed };
    const newSalary = changed.monthlySalaryPaisa !== undefined;

    const workplace = await readWorkplace(tx);
    await checkFields(tx, workplace, changed, id);
    await checkAccount(editing, changed);
    checkDates(editing, changed, after);

    await storeFields(editing, after);
    if (newSalary) await storeSalary(editing, month, after.monthlySalaryPaisa);
    if (changed.scheduleId)
      await assign(tx, visit, [employee], { scheduleId: changed.scheduleId, from });
    await startTrackingIfAble(tx, id, visit.now);
    await recordAudit(tx, visit, {
      action: 'employee_changed',
      subject: { id, name: after.name },
      before: await readableFields(tx, workplace, before),
      after: await readableFields(tx, workplace, {
        ...after,
        salaryFrom: newSalary ? month : null,
      }),
    });
  });
}
