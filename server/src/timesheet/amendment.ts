import { randomUUID } from 'node:crypto';
import { isAhead } from '@paband/core/attendance/review';
import { oppositeOf, type TimedPunch } from '@paband/core/attendance/sequence';
import { trial, type Trial } from '@paband/core/attendance/trial';
import type { PunchType } from '@paband/core/attendance/vocabulary';
import { isDateLocked } from '@paband/core/payroll/periods';
import { localDate, type Instant, type LocalDate } from '@paband/core/time/dates';
import { uniq, uniqBy } from 'es-toolkit';
import { invalidField } from '../http/problem';
import {
  asVoided,
  draftPunch,
  postPunches,
  sequenceAround,
  type Decision,
  type Ledger,
  type PunchDraft,
} from '../punches/ledger';
import { isInSequence, type SequenceRow } from '../punches/standing';
import type { PunchRow } from '../punches/tables';
import { shiftSourcesOf } from '../schedules/calendars';
import type { Refusal } from './refusal';

/** What a request asks for, or a manager enters. */
export interface Amendment {
  type: PunchType;
  at: Instant;
  /** The time of the opposite punch, when one is added too. */
  until: Instant | null;
  pinnedDay: LocalDate | null;
  replacesPunchId: string | null;
}

export interface AmendmentPlan {
  added: TimedPunch[];
  replaced: PunchRow | null;
  existing: SequenceRow[];
  outcome: Trial;
  refusal: Refusal | null;
}

export function checkTimes({ at, until }: Amendment, now: Instant, atField: string): void {
  if (isAhead(at, now)) throw invalidField(atField, 'time_not_reached');
  if (until === null) return;
  if (until <= at) throw invalidField('until', 'until_not_later');
  if (isAhead(until, now)) throw invalidField('until', 'time_not_reached');
}

export async function replacedPunch(
  { tx, employee }: Ledger,
  { replacesPunchId }: Amendment,
): Promise<PunchRow | null> {
  if (replacesPunchId === null) return null;
  const punch = await tx
    .selectFrom('punches')
    .selectAll()
    .where('id', '=', replacesPunchId)
    .executeTakeFirst();
  if (punch?.employeeId !== employee.id) throw invalidField('replacesPunchId', 'not_found');
  return punch;
}

export async function sequenceOver(
  { tx, employee }: Ledger,
  dates: LocalDate[],
): Promise<SequenceRow[]> {
  const rows: SequenceRow[] = [];
  for (const date of uniq(dates)) rows.push(...(await sequenceAround(tx, employee.id, date)));
  return uniqBy(rows, row => row.id);
}

/** Reads, and changes nothing. */
export async function planAmendment(ledger: Ledger, amendment: Amendment): Promise<AmendmentPlan> {
  const { facts, employee } = ledger;
  const { type, at, until, pinnedDay } = amendment;
  const added: TimedPunch[] = [{ id: randomUUID(), type, at, pinnedDay }];
  if (until !== null)
    added.push({ id: randomUUID(), type: oppositeOf(type), at: until, pinnedDay });

  const replaced = await replacedPunch(ledger, amendment);
  const vacated = replaced && isInSequence(replaced) ? [replaced.workDay] : [];
  const existing = await sequenceOver(ledger, [pinnedDay ?? localDate(at), ...vacated]);
  const outcome = trial(shiftSourcesOf(facts, employee), existing, {
    add: added,
    voidId: replaced?.id,
  });

  const reached = outcome.verdicts.filter(({ punch }) => added.includes(punch));
  const touched = [...vacated, ...reached.map(({ workDay }) => workDay)];
  let refusal: Refusal | null = outcome.fault;
  if (replaced?.syncState === 'pending') refusal = 'still_being_checked';
  if (touched.some(date => isDateLocked(date, facts.finalized))) refusal = 'period_locked';
  return { added, replaced, existing, outcome, refusal };
}

export function correctionDraft(
  ledger: Ledger,
  { id, type, at, pinnedDay = null }: TimedPunch,
  { reviewerId, reviewedAt, reviewNote }: Decision,
): PunchDraft {
  const origin = { receivedAt: reviewedAt, enteredBy: reviewerId, note: reviewNote };
  return draftPunch(ledger, { id, type, at, pinnedDay, source: 'correction', ...origin });
}

/** A punch that was voided before keeps who voided it, and why. */
export async function voidedDrafts(
  ledger: Ledger,
  ids: string[],
  decision: Decision,
): Promise<PunchDraft[]> {
  if (ids.length === 0) return [];
  const rows = await ledger.tx.selectFrom('punches').selectAll().where('id', 'in', ids).execute();
  return rows.filter(row => row.reason !== 'voided').map(row => asVoided(ledger, row, decision));
}

/** For a plan without a refusal. Gives the first punch that it adds. */
export async function carryOut(
  ledger: Ledger,
  plan: AmendmentPlan,
  decision: Decision,
): Promise<PunchRow> {
  const [first] = await postPunches(ledger, {
    add: plan.added.map(punch => correctionDraft(ledger, punch, decision)),
    change: await voidedDrafts(ledger, plan.outcome.voidIds, decision),
  });
  return first!;
}
