import { randomUUID } from 'node:crypto';
import type { Instant } from '@paband/core/time/dates';
import { sql } from 'kysely';
import { prepare, type CompanyDb } from '../database/company-db';
import { found } from '../http/problem';
import type { EmployeeRow } from '../people/tables';

// An update is the one row lock that both databases have. To rule out deadlocks, a transaction
// locks one employee, or else takes the company first.

const nextVersion = sql<number>`"version" + 1`;

const employeeLock = prepare((db, { id, heardAt }: { id: string; heardAt: Instant | null }) =>
  db
    .update('employees')
    .set({ version: nextVersion, lastHeardAt: sql`coalesce(${heardAt}, "lastHeardAt")` })
    .where('id', '=', id)
    .returningAll(),
);

/**
 * The first step of a transaction that can change one employee's hours or pay. `heardAt` notes,
 * in the same write, that their phone has reached the server.
 */
export async function lockEmployee(
  tx: CompanyDb,
  id: string,
  heardAt: Instant | null = null,
): Promise<EmployeeRow> {
  const [employee] = await tx.run(employeeLock, { id, heardAt });
  return found(employee);
}

/**
 * Makes other admins wait, but no punch: for adding people, and for checks that span them.
 * Gives the revision that new employees start with.
 */
export async function holdCompany(tx: CompanyDb): Promise<string> {
  const company = await tx
    .update('companies')
    .set(eb => ({ revision: eb.ref('revision') }))
    .returning('revision')
    .executeTakeFirst();
  return found(company).revision;
}

/**
 * The first step of a transaction that changes what holds for everyone: settings, locations,
 * schedules, holidays, payroll rules or periods. It locks every employee.
 */
export async function lockCompany(tx: CompanyDb): Promise<void> {
  const revision = randomUUID();
  await tx.update('companies').set({ revision }).execute();
  await tx.update('employees').set({ companyRevision: revision, version: nextVersion }).execute();
}
