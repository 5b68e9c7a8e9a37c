import { randomUUID } from 'node:crypto';
import type { AssignmentInput } from '@paband/core/api/assignments';
import type { Assignment } from '@paband/core/schedules/model';
import { localDate } from '@paband/core/time/dates';
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import { recordAudit, type Acting } from '../audit/record';
import { assertUnlocked, companyFacts, type CompanyFacts } from '../company/facts';
import { fromJson, toJson } from '../database/columns';
import type { CompanyDb } from '../database/company-db';
import { found, invalidField, Problem } from '../http/problem';
import { assignmentFields } from './audit-words';
import { shiftSourcesOf } from './calendars';
import type { Holder } from './holders';
import { settleShifts } from './settle-shifts';
import type { ScheduleRow } from './tables';

const EMPLOYEES_PER_UPDATE = 100;

type Named = Pick<ScheduleRow, 'id' | 'name' | 'archived'>;

function namedSchedules(tx: CompanyDb): Promise<Named[]> {
  return tx.selectFrom('schedules').select(['id', 'name', 'archived']).execute();
}

function assertAssignable({ scheduleId, rotation }: Assignment, schedules: Named[]): void {
  for (const [i, step] of (rotation ?? [{ scheduleId }]).entries()) {
    if (step.scheduleId === null) continue;
    const field = rotation ? `rotation[${i}].scheduleId` : 'scheduleId';
    const schedule = schedules.find(({ id }) => id === step.scheduleId);
    if (!schedule) throw invalidField(field, 'not_a_choice');
    if (schedule.archived) throw invalidField(field, 'schedule_archived', { name: schedule.name });
  }
}

async function rewriteAssignments(
  tx: CompanyDb,
  facts: CompanyFacts,
  employees: Holder[],
  { from }: Assignment,
  rewrite: (assignments: Assignment[]) => Assignment[],
): Promise<void> {
  const changes = employees.map(employee => ({
    employee: { ...employee, assignments: toJson(rewrite(fromJson(employee.assignments))) },
    before: shiftSourcesOf(facts, employee),
  }));
  for (const some of chunk(changes, EMPLOYEES_PER_UPDATE)) {
    const ids = some.map(({ employee }) => employee.id);
    const cases = some.map(({ employee }) => sql`when ${employee.id} then ${employee.assignments}`);
    await tx
      .update('employees')
      .set({ assignments: sql`case "id" ${sql.join(cases, sql` `)} end` })
      .where('id', 'in', ids)
      .execute();
  }
  await settleShifts(tx, facts, changes, from);
}

/** Checks, stores and audits an assignment. The transaction must hold these employees' locks. */
export async function assign(
  tx: CompanyDb,
  acting: Acting,
  employees: Holder[],
  input: AssignmentInput,
): Promise<Assignment> {
  const assignment: Assignment = {
    id: randomUUID(),
    from: input.from ?? localDate(acting.now),
    to: input.to ?? null,
    scheduleId: input.scheduleId ?? null,
    rotation: input.rotation ?? null,
    ...(input.everyDay && { everyDay: true }),
    ...(employees.length > 1 && { shared: true }),
  };
  const { from, to } = assignment;
  if (to !== null && to < from) throw invalidField('to', 'range_backwards');
  const schedules = await namedSchedules(tx);
  assertAssignable(assignment, schedules);
  const facts = await companyFacts(tx);
  assertUnlocked(facts, from, to ?? from);

  await rewriteAssignments(tx, facts, employees, assignment, held => [...held, assignment]);
  const after = assignmentFields(assignment, schedules);
  await recordAudit(
    tx,
    acting,
    employees.map(subject => ({ action: 'assignment_added', subject, after })),
  );
  return assignment;
}

/** Undoes `assign`, under the same locks, for employees who all hold that assignment. */
export async function unassign(
  tx: CompanyDb,
  acting: Acting,
  employees: Holder[],
  assignmentId: string,
): Promise<void> {
  const sample = fromJson(found(employees[0]).assignments);
  const assignment = found(sample.find(({ id }) => id === assignmentId));
  if (assignment === sample[0]) throw new Problem(409, 'first_cannot_be_undone');

  await rewriteAssignments(tx, await companyFacts(tx), employees, assignment, held =>
    held.filter(({ id }) => id !== assignmentId),
  );
  const before = assignmentFields(assignment, await namedSchedules(tx));
  await recordAudit(
    tx,
    acting,
    employees.map(subject => ({ action: 'assignment_removed', subject, before })),
  );
}
