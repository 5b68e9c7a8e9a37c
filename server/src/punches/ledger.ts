import { randomUUID } from 'node:crypto';
import { LOOK_BACK } from '@paband/core/attendance/rejudge';
import { addDays, DAY, instantAt, type Instant, type LocalDate } from '@paband/core/time/dates';
import { chunk, groupBy, omit } from 'es-toolkit';
import { assertUnlocked, companyFacts, type CompanyFacts } from '../company/facts';
import { lockEmployee } from '../company/locks';
import { toJson } from '../database/columns';
import { prepare, type CompanyDb } from '../database/company-db';
import type { EmployeeRow } from '../people/tables';
import { shiftSourcesOf } from '../schedules/calendars';
import {
  readHistory,
  saveStandings,
  selectSequence,
  selectStandings,
  UNINDEXED_WORK_DAY,
  type History,
} from './sequence-rows';
import { isInSequence, judgeStandings, type Rulebook, type SequenceRow } from './standing';
import type { PunchRow } from './tables';

// Every change to a punch goes through this file, which keeps the record equal to a replay.

const EMPLOYEES_PER_QUERY = 100;

export const REJUDGE_COLUMNS = ['id', 'assignments', 'fieldWorker'] as const;
type Rejudged = Pick<EmployeeRow, (typeof REJUDGE_COLUMNS)[number]>;

/** One employee's punches, inside a transaction that holds that employee's lock. */
export interface Ledger {
  tx: CompanyDb;
  employee: EmployeeRow;
  facts: CompanyFacts;
}

/** A punch before the sequence has judged it: `synced` says that nothing else is against it. */
export type PunchDraft = Omit<PunchRow, 'workDay' | 'review'>;

export interface Decision {
  reviewerId: string;
  reviewedAt: Instant;
  reviewNote: string | null;
}

type Entered = Pick<PunchRow, 'type' | 'at' | 'receivedAt' | 'source'> & Partial<PunchDraft>;

const insertPunch = prepare((db, row: PunchRow) => db.insert('punches', row));

function rulebookOf(facts: CompanyFacts, employee: Rejudged): Rulebook {
  return {
    sources: shiftSourcesOf(facts, employee),
    finalized: facts.finalized,
    fieldWorker: employee.fieldWorker === 1,
  };
}

/** The first step of its transaction. */
export async function openLedger(
  tx: CompanyDb,
  employeeId: string,
  heardAt?: Instant,
): Promise<Ledger> {
  const employee = await lockEmployee(tx, employeeId, heardAt);
  return { tx, employee, facts: await companyFacts(tx, employee.companyRevision) };
}

export function draftPunch({ employee }: Ledger, fields: Entered): PunchDraft {
  return {
    companyId: employee.companyId,
    id: fields.id ?? randomUUID(),
    employeeId: employee.id,
    deviceAt: null,
    pinnedDay: null,
    syncState: 'synced',
    reason: null,
    platform: null,
    deviceId: null,
    locationId: employee.locationId,
    lat: null,
    lng: null,
    accuracyM: null,
    distanceM: null,
    insideGeofence: null,
    faceScore: null,
    voiceScore: null,
    verifyResult: 'skipped',
    photoRef: null,
    voiceRef: null,
    flags: toJson([]),
    enteredBy: null,
    note: null,
    reviewerId: null,
    reviewedAt: null,
    reviewNote: null,
    ...fields,
  };
}

/** For `postPunches`. A finalized day allows it only for a punch that could never have counted. */
export function asVoided({ facts }: Ledger, punch: PunchRow, decision: Decision): PunchDraft {
  if (isInSequence(punch)) assertUnlocked(facts, punch.workDay);
  return { ...punch, ...decision, syncState: 'rejected', reason: 'voided' };
}

/** For `postPunches`. It sets aside whatever was against the punch, except the sequence. */
export function asAccepted({ facts }: Ledger, punch: PunchRow, decision: Decision): PunchDraft {
  assertUnlocked(facts, punch.workDay);
  return { ...punch, ...decision, syncState: 'synced', reason: null };
}

/**
 * Stores new punches, overwrites changed ones, and judges again every punch that they can affect.
 * Gives them back as they now stand, those added first. `history` saves a query if it was read under
 * the lock, and no punch has changed since.
 */
export async function postPunches(
  { tx, employee, facts }: Ledger,
  { add = [], change = [] }: { add?: PunchDraft[]; change?: PunchDraft[] },
  history?: History,
): Promise<PunchRow[]> {
  const entries = [...add, ...change];
  if (entries.length === 0) return [];
  const changedAt = Math.min(...entries.map(({ at }) => at));
  const { rows: stored } =
    history && history.changedAt <= changedAt
      ? history
      : await readHistory(tx, employee.id, changedAt);
  const others = stored.filter(row => !change.some(({ id }) => id === row.id));
  const rules = rulebookOf(facts, employee);
  const { placed, changes } = judgeStandings(rules, others, entries, changedAt);

  for (const row of placed.slice(0, add.length)) await tx.write(insertPunch, row);
  for (const row of placed.slice(add.length)) {
    const values = omit(row, ['companyId', 'id', 'employeeId']);
    await tx.update('punches').set(values).where('id', '=', row.id).execute();
  }
  await saveStandings(tx, changes);
  return placed;
}

/** What `trial` needs to tell the effect of a correction to this work day. */
export function sequenceAround(
  db: CompanyDb,
  employeeId: string,
  date: LocalDate,
): Promise<SequenceRow[]> {
  const from = addDays(date, -LOOK_BACK / DAY);
  const to = addDays(date, LOOK_BACK / DAY);
  return selectSequence(db)
    .where('employeeId', '=', employeeId)
    .where(eb => eb.between('at', instantAt(from) - LOOK_BACK, instantAt(to) + LOOK_BACK))
    .where(eb => eb.between(UNINDEXED_WORK_DAY, from, to))
    .execute();
}

/** After a change to these employees' shifts. `facts` and their rows must already show it. */
export async function rejudgeEmployees(
  tx: CompanyDb,
  facts: CompanyFacts,
  employees: Rejudged[],
  changedAt: Instant,
): Promise<void> {
  for (const some of chunk(employees, EMPLOYEES_PER_QUERY)) {
    const ids = some.map(({ id }) => id);
    const rows = await selectStandings(tx)
      .select('employeeId')
      .where('employeeId', 'in', ids)
      .where('at', '>=', changedAt - LOOK_BACK)
      .execute();
    const storedOf = groupBy(rows, row => row.employeeId);
    const changes = some.flatMap(employee => {
      const stored = storedOf[employee.id] ?? [];
      return judgeStandings(rulebookOf(facts, employee), stored, [], changedAt).changes;
    });
    await saveStandings(tx, changes);
  }
}
