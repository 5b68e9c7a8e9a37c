import { randomUUID } from 'node:crypto';
import type { EmployeeInput } from '@paband/core/api/employees';
import { matchKey } from '@paband/core/input/match-key';
import type { Salary } from '@paband/core/payroll/salary';
import type { Assignment } from '@paband/core/schedules/model';
import { localDate } from '@paband/core/time/dates';
import { recordAudit, type AuditEvent } from '../audit/record';
import { deliverInvites, issueInvites } from '../auth/invites';
import { holdCompany } from '../company/locks';
import { bit, toJson } from '../database/columns';
import type { CompanyDb, NewRow } from '../database/company-db';
import type { Visit } from '../http/route';
import { readableFields } from './employee-audit';
import { accountWithEmail, checkFields, emailTakenBy } from './employee-checks';
import { readEmployee, type EmployeeRecord } from './employee-records';
import { checkDateOrder } from './employment-dates';
import type { EmployeeRow } from './tables';
import { startTrackingIfAble } from './tracking';
import { readWorkplace, type Workplace } from './workplace';

/** A transaction that holds the company in order to add people to it. */
export interface Hiring {
  tx: CompanyDb;
  visit: Visit;
  revision: string;
  workplace: Workplace;
}

export interface Hire {
  record: EmployeeRecord;
  inviteCode: string | null;
}

export async function whileHiring<T>(
  visit: Visit,
  work: (hiring: Hiring) => Promise<T>,
): Promise<T> {
  const result = await visit.db.transaction(async tx => {
    const revision = await holdCompany(tx);
    return work({ tx, visit, revision, workplace: await readWorkplace(tx) });
  });
  deliverInvites(visit.services);
  return result;
}

function newEmployee({ tx, visit, revision }: Hiring, input: EmployeeInput): EmployeeRow {
  const { scheduleId } = input;
  const from = localDate(visit.now);
  return {
    companyId: tx.companyId,
    id: randomUUID(),
    code: input.code,
    codeKey: matchKey(input.code),
    name: input.name,
    nameKey: matchKey(input.name),
    cnic: input.cnic,
    phone: input.phone,
    locationId: input.locationId,
    managerId: input.managerId ?? null,
    assignments: toJson<Assignment[]>([
      { id: randomUUID(), from, to: null, scheduleId, rotation: null },
    ]),
    salaries: toJson<Salary[]>([{ fromMonth: null, paisa: input.monthlySalaryPaisa }]),
    fieldWorker: bit(input.fieldWorker),
    verify: input.verify,
    joinedOn: input.joinedOn ?? null,
    leftOn: input.leftOn ?? null,
    trackedFrom: input.trackedFrom ?? null,
    createdAt: visit.now,
    deactivatedAt: null,
    lastHeardAt: null,
    version: 0,
    companyRevision: revision,
  };
}

function newAccount(
  { role, name, email = null, phone }: EmployeeInput,
  employeeId: string,
): NewRow<'users'> {
  return {
    id: randomUUID(),
    role,
    employeeId,
    name,
    email,
    phone,
    passwordHash: null,
    disabledAt: null,
  };
}

async function addedEvent(
  { tx, workplace }: Hiring,
  input: EmployeeInput,
  employee: EmployeeRow,
): Promise<AuditEvent> {
  return {
    action: 'employee_added',
    subject: employee,
    after: await readableFields(tx, workplace, input),
  };
}

/** Stores people whose fields have been checked, each with an account and an invite. */
export async function hireAll(hiring: Hiring, inputs: EmployeeInput[]): Promise<Hire[]> {
  const { tx, visit } = hiring;
  const people = inputs.map(input => {
    const employee = newEmployee(hiring, input);
    return { input, employee, account: newAccount(input, employee.id) };
  });
  await tx.insertMany(
    'employees',
    people.map(person => person.employee),
  );
  await tx.insertMany(
    'users',
    people.map(person => person.account),
  );
  const events = people.map(({ input, employee }) => addedEvent(hiring, input, employee));
  await recordAudit(tx, visit, await Promise.all(events));
  const codes = await issueInvites(
    tx,
    visit,
    people.map(person => person.account.id),
  );
  return people.map(({ employee, account: { id: userId, role, email = null } }) => ({
    record: { ...employee, userId, role, email, hasPassword: 0 },
    inviteCode: codes.get(userId) ?? null,
  }));
}

/** Puts the owner on the payroll. They keep their account, and with it their password and role. */
export async function hireOwner(
  hiring: Hiring,
  input: EmployeeInput,
  userId: string,
): Promise<Hire> {
  const { tx, visit } = hiring;
  const employee = newEmployee(hiring, input);
  await tx.insert('employees', employee).execute();
  await tx
    .update('users')
    .set({ employeeId: employee.id, name: input.name, phone: input.phone })
    .where('id', '=', userId)
    .execute();
  await startTrackingIfAble(tx, employee.id, visit.now);
  const record = await readEmployee(tx, employee.id);
  await recordAudit(tx, visit, await addedEvent(hiring, { ...input, role: record.role }, employee));
  return { record, inviteCode: null };
}

export function addEmployee(visit: Visit, input: EmployeeInput): Promise<Hire> {
  checkDateOrder(input);
  return whileHiring(visit, async hiring => {
    await checkFields(hiring.tx, hiring.workplace, input);
    const account = input.email ? await accountWithEmail(hiring.tx, input.email) : undefined;
    if (account?.employeeId) throw emailTakenBy(account);
    if (account) return hireOwner(hiring, input, account.id);
    const [hire] = await hireAll(hiring, [input]);
    return hire!;
  });
}
