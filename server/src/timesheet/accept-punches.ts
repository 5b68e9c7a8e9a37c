import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Acceptance, acceptPunches } from '@paband/core/api/review';
import { admit } from '@paband/core/attendance/admission';
import { hasPlausibleTime } from '@paband/core/attendance/review';
import { DUPLICATE_WINDOW } from '@paband/core/attendance/sequence';
import { messageText } from '@paband/core/messages/catalog';
import { isDateLocked } from '@paband/core/payroll/periods';
import { toIso, type Instant } from '@paband/core/time/dates';
import { groupBy, uniq } from 'es-toolkit';
import { assertReach } from '../access/reach';
import { recordAudit } from '../audit/record';
import { Problem } from '../http/problem';
import type { Call, Visit } from '../http/route';
import {
  asAccepted,
  asVoided,
  postPunches,
  type Decision,
  type Ledger,
  type PunchDraft,
} from '../punches/ledger';
import type { PunchRow } from '../punches/tables';
import { shiftSourcesOf } from '../schedules/calendars';
import { correctionDraft, sequenceOver } from './amendment';
import { closeCorrection } from './decide-correction';
import { decideOn, decisionBy } from './deciding';
import { explain, type Refusal } from './refusal';

function obstacleTo({ facts }: Ledger, punch: PunchRow, now: Instant): Refusal | null {
  if (punch.syncState === 'pending') return 'still_being_checked';
  if (punch.review !== 'needed') return 'already_decided';
  if (isDateLocked(punch.workDay, facts.finalized)) return 'period_locked';
  return hasPlausibleTime(punch, now) ? null : 'date_implausible';
}

/** Voiding replaces a punch's reason, so the note keeps it. */
function overruling(visit: Visit, { reason }: PunchRow): Decision {
  const cause = messageText(reason ?? 'invalid', visit.language);
  return decisionBy(visit, messageText('accepted_despite', visit.language, { cause }));
}

/** The employee may have asked for just what the manager has now done. */
async function approveRequestsFor(
  visit: Visit,
  ledger: Ledger,
  accepted: PunchRow[],
): Promise<void> {
  const pending = await ledger.tx
    .selectFrom('corrections')
    .selectAll()
    .where('employeeId', '=', ledger.employee.id)
    .where('status', '=', 'pending')
    .where('until', 'is', null)
    .execute();
  for (const request of pending) {
    const met = accepted.some(
      ({ id, type, at }) =>
        (request.replacesPunchId ?? id) === id &&
        request.requestedType === type &&
        Math.abs(request.requestedAt - at) < DUPLICATE_WINDOW,
    );
    if (met) await closeCorrection(visit, ledger, request, { status: 'approved' });
  }
}

/** Accepts what it can of one employee's punches, and says what is against each of the others. */
async function acceptOwn(
  visit: Visit,
  ledger: Ledger,
  ids: string[],
): Promise<Map<string, Refusal>> {
  const { tx, employee, facts } = ledger;
  const punches = await tx.selectFrom('punches').selectAll().where('id', 'in', ids).execute();
  const refusals = new Map<string, Refusal>();
  for (const punch of punches) {
    const obstacle = obstacleTo(ledger, punch, visit.now);
    if (obstacle) refusals.set(punch.id, obstacle);
  }

  const rejected = punches.filter(
    ({ id, syncState }) => syncState === 'rejected' && !refusals.has(id),
  );
  const existing = await sequenceOver(
    ledger,
    rejected.map(({ workDay }) => workDay),
  );
  const { corrections, faults } = admit(shiftSourcesOf(facts, employee), existing, rejected);
  // A double tap needs no correction of its own, and is set aside with the punch that it repeats.
  for (const [id, fault] of faults) if (fault.cause !== 'duplicate') refusals.set(id, fault);

  const accepted = punches.filter(({ id }) => !refusals.has(id));
  const add: PunchDraft[] = [];
  const change = accepted.map(punch => {
    const correction = corrections.find(({ id }) => id === punch.id);
    if (!correction && !faults.has(punch.id))
      return asAccepted(ledger, punch, decisionBy(visit, null));
    const decision = overruling(visit, punch);
    if (correction)
      add.push(correctionDraft(ledger, { ...correction, id: randomUUID() }, decision));
    return asVoided(ledger, punch, decision);
  });
  await postPunches(ledger, { add, change });
  await approveRequestsFor(
    visit,
    ledger,
    rejected.filter(({ id }) => !refusals.has(id)),
  );
  await recordAudit(
    tx,
    visit,
    accepted.map(({ type, at }) => ({
      action: 'punch_accepted',
      subject: employee,
      after: { type, at: toIso(at) },
    })),
  );
  return refusals;
}

/** Refuses the whole request, before any change, if one punch is out of the caller's reach. */
async function byEmployee(
  { db, caller }: Visit,
  ids: string[],
): Promise<Record<string, { id: string }[]>> {
  const punches = await db
    .selectFrom('punches')
    .select(['id', 'employeeId'])
    .where('id', 'in', ids)
    .execute();
  if (punches.length < ids.length) throw new Problem(404, 'not_found');
  const groups = groupBy(punches, punch => punch.employeeId);
  const employees = await db
    .selectFrom('employees')
    .select(['id', 'managerId'])
    .where('id', 'in', Object.keys(groups))
    .execute();
  for (const employee of employees) assertReach(caller, employee, 'decide');
  return groups;
}

export async function accept(call: Call<typeof acceptPunches>): Promise<Acceptance> {
  const ids = uniq(call.body.ids);
  const refused: Acceptance['refused'] = [];
  for (const [employeeId, punches] of Object.entries(await byEmployee(call, ids))) {
    const own = punches.map(({ id }) => id);
    const refusals = await decideOn(call, employeeId, ledger => acceptOwn(call, ledger, own));
    for (const [id, refusal] of refusals) refused.push({ id, ...explain(refusal, call.language) });
    await nextTurn();
  }
  return { accepted: ids.length - refused.length, refused };
}
