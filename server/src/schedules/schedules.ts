import { randomUUID } from 'node:crypto';
import type { ScheduleEdit, ScheduleInput } from '@paband/core/api/schedules';
import type { ScheduleVersion } from '@paband/core/schedules/model';
import { withVersion } from '@paband/core/schedules/versions';
import { localDate, type LocalDate } from '@paband/core/time/dates';
import { isEqual } from 'es-toolkit';
import { recordAudit } from '../audit/record';
import { readCompanyFacts } from '../company/facts';
import { lockCompany } from '../company/locks';
import { fromJson, toJson } from '../database/columns';
import type { CompanyDb } from '../database/company-db';
import { found, Problem } from '../http/problem';
import type { Visit } from '../http/route';
import { planFields } from './audit-words';
import { holdersOf } from './holders';
import { planOn, tidyPlan } from './present-schedule';
import { settleShifts } from './settle-shifts';
import type { ScheduleRow } from './tables';

interface Revision {
  name: string;
  versions: ScheduleVersion[];
  /** The first date on which the hours can differ. */
  from: LocalDate;
}

export async function scheduleById(db: CompanyDb, id: string): Promise<ScheduleRow> {
  return found(
    await db.selectFrom('schedules').selectAll().where('id', '=', id).executeTakeFirst(),
  );
}

function withLockedSchedule<T>(
  { db }: Visit,
  id: string,
  work: (tx: CompanyDb, row: ScheduleRow) => Promise<T>,
): Promise<T> {
  return db.transaction(async tx => {
    await lockCompany(tx);
    return work(tx, await scheduleById(tx, id));
  });
}

export function addSchedule(visit: Visit, input: ScheduleInput): Promise<ScheduleRow> {
  const plan = tidyPlan(input);
  const row: ScheduleRow = {
    companyId: visit.db.companyId,
    id: randomUUID(),
    name: input.name,
    versions: toJson([{ ...plan, from: localDate(visit.now) }]),
    archived: 0,
  };
  return visit.db.transaction(async tx => {
    await lockCompany(tx);
    await tx.insert('schedules', row).execute();
    const after = planFields(row.name, plan);
    await recordAudit(tx, visit, { action: 'schedule_added', subject: row, after });
    return row;
  });
}

async function revise(
  tx: CompanyDb,
  visit: Visit,
  row: ScheduleRow,
  { name, versions, from }: Revision,
): Promise<ScheduleRow> {
  const fields = { name, versions: toJson(versions) };
  const revised = { ...row, ...fields };
  if (isEqual(revised, row)) return row;
  await tx.update('schedules').set(fields).where('id', '=', row.id).execute();

  const hoursChanged = revised.versions !== row.versions;
  if (hoursChanged) {
    const facts = await readCompanyFacts(tx);
    const schedules = { ...facts.schedules, [row.id]: fromJson(row.versions) };
    const changes = (await holdersOf(tx, row.id)).map(employee => ({
      employee,
      before: { schedules, assignments: fromJson(employee.assignments) },
    }));
    await settleShifts(tx, facts, changes, from);
  }
  await recordAudit(tx, visit, {
    action: 'schedule_changed',
    subject: revised,
    before: planFields(row.name, planOn(row, from)),
    after: { ...planFields(name, planOn(revised, from)), from: hoursChanged ? from : null },
  });
  return revised;
}

export function editSchedule(visit: Visit, id: string, edit: ScheduleEdit): Promise<ScheduleRow> {
  const today = localDate(visit.now);
  const from = edit.from ?? today;
  const plan = tidyPlan(edit);
  return withLockedSchedule(visit, id, async (tx, row) => {
    const stored = fromJson(row.versions);
    // A slip mended before anyone has the schedule must not live on as the hours of all earlier dates.
    const unused = from === today && stored.length === 1 && (await holdersOf(tx, id)).length === 0;
    // The same hours on a coming date are kept: they end a season that is still to be entered.
    const onlyRenamed = from <= today && isEqual(plan, planOn(row, from));
    const versions = onlyRenamed ? stored : withVersion(unused ? [] : stored, { ...plan, from });
    return revise(tx, visit, row, { name: edit.name, versions, from });
  });
}

export async function dropVersion(visit: Visit, id: string, from: LocalDate): Promise<void> {
  await withLockedSchedule(visit, id, (tx, row) => {
    const stored = fromJson(row.versions);
    const dropped = found(stored.find(version => version.from === from));
    if (dropped === stored[0]) throw new Problem(409, 'first_cannot_be_undone');
    const versions = stored.filter(version => version !== dropped);
    return revise(tx, visit, row, { name: row.name, versions, from });
  });
}

export function archiveOrDelete(visit: Visit, id: string): Promise<{ archived: boolean }> {
  return withLockedSchedule(visit, id, async (tx, row) => {
    const archived = (await holdersOf(tx, id)).length > 0;
    if (archived) await tx.update('schedules').set({ archived: 1 }).where('id', '=', id).execute();
    else await tx.deleteFrom('schedules').where('id', '=', id).execute();
    await recordAudit(tx, visit, { action: 'schedule_removed', subject: row, after: { archived } });
    return { archived };
  });
}

export function unarchive(visit: Visit, id: string): Promise<ScheduleRow> {
  return withLockedSchedule(visit, id, async (tx, row) => {
    if (row.archived === 0) return row;
    await tx.update('schedules').set({ archived: 0 }).where('id', '=', id).execute();
    await recordAudit(tx, visit, {
      action: 'schedule_changed',
      subject: row,
      before: { archived: true },
      after: { archived: false },
    });
    return { ...row, archived: 0 };
  });
}
