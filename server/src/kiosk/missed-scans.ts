import type { Correction } from '@paband/core/api/corrections';
import type { reportScan } from '@paband/core/api/kiosk';
import { workDayOf } from '@paband/core/attendance/clock';
import { typeOfMissedScan } from '@paband/core/attendance/kiosk';
import type { TimedPunch } from '@paband/core/attendance/sequence';
import { DAY, toIso, type Instant } from '@paband/core/time/dates';
import { companyFacts } from '../company/facts';
import type { CompanyDb } from '../database/company-db';
import { Problem, refusedField } from '../http/problem';
import type { Call } from '../http/route';
import { selectSequence } from '../punches/sequence-rows';
import { shiftSourcesOf } from '../schedules/calendars';
import { fileCorrection } from '../timesheet/file-correction';
import { badgeHolderAt } from './badge-holder';

/** Pending requests count, so that a morning's scan and an evening's become an `in` and an `out`. */
async function madeOrRequested(
  db: CompanyDb,
  employeeId: string,
  around: Instant,
): Promise<TimedPunch[]> {
  const [from, to] = [around - 2 * DAY, around + DAY];
  const punches = await selectSequence(db)
    .where('employeeId', '=', employeeId)
    .where(eb => eb.between('at', from, to))
    .execute();
  const requests = await db
    .selectFrom('corrections')
    .select(['id', 'requestedType as type', 'requestedAt as at', 'date as pinnedDay'])
    .where('employeeId', '=', employeeId)
    .where('status', '=', 'pending')
    .where(eb => eb.between('requestedAt', from, to))
    .execute();
  return [...punches, ...requests];
}

/** Nobody's face was checked, and the kiosk could not know their state, so a manager decides. */
export async function fileMissedScan(call: Call<typeof reportScan>): Promise<Correction> {
  const { db, now, body } = call;
  const at = Math.min(Date.parse(body.requestedAt), now);
  const holder = await badgeHolderAt(db, body.qrToken, at);
  if (!holder?.valid) {
    throw refusedField('qrToken', 'invalid_badge');
  }
  const { employeeId } = holder;

  const employee = await db
    .selectFrom('employees')
    .select('assignments')
    .where('id', '=', employeeId)
    .executeTakeFirstOrThrow();
  const sources = shiftSourcesOf(await companyFacts(db), employee);
  const others = (await madeOrRequested(db, employeeId, at)).filter(({ id }) => id !== body.id);
  const type = typeOfMissedScan(sources, others, at);
  if (!type) throw new Problem(409, 'duplicate');

  return fileCorrection(call, employeeId, {
    id: body.id,
    date: workDayOf(sources, others, { id: '', type, at }),
    requestedType: type,
    requestedAt: toIso(at),
    reason: body.reason,
  });
}
