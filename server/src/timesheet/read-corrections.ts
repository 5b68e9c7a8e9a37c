import type {
  Correction,
  CorrectionPreview,
  listCorrections,
  PreviewDay,
} from '@paband/core/api/corrections';
import { dayFigures } from '@paband/core/api/day-figures';
import type { Page } from '@paband/core/api/shapes';
import { summarizeDay } from '@paband/core/attendance/days';
import { replay } from '@paband/core/attendance/replay';
import type { TimedPunch } from '@paband/core/attendance/sequence';
import { toIso } from '@paband/core/time/dates';
import { employeeInReach, withinReach } from '../access/reach';
import { companyFacts } from '../company/facts';
import { mapPage, queryPage } from '../database/paging';
import { found } from '../http/problem';
import type { Call, Visit } from '../http/route';
import { loadCalendars } from '../schedules/calendars';
import { planAmendment } from './amendment';
import { amendmentOf, findCorrection } from './file-correction';
import { employeeNameIn } from './names';
import { assertFilterInReach } from './people-in-reach';
import { presentCorrection } from './present-correction';
import { explain } from './refusal';

export async function pageOfCorrections(
  call: Call<typeof listCorrections>,
): Promise<Page<Correction>> {
  const { status, employeeId, from, to } = call.query;
  let requests = call.db
    .selectFrom('corrections')
    .selectAll()
    .select(employeeNameIn('corrections'))
    .where(withinReach(call.caller, 'corrections.employeeId', 'attendance'));
  await assertFilterInReach(call);
  if (employeeId) requests = requests.where('employeeId', '=', employeeId);
  if (status) requests = requests.where('status', '=', status);
  if (from) requests = requests.where('date', '>=', from);
  if (to) requests = requests.where('date', '<=', to);
  const direction = status === 'pending' ? 'asc' : 'desc';
  const page = await queryPage(
    requests,
    call.query,
    { createdAt: 'integer', id: 'text' },
    direction,
  );
  return mapPage(page, row => presentCorrection(row, row.employeeName));
}

export async function correctionPreview(visit: Visit, id: string): Promise<CorrectionPreview> {
  const { db, now, language } = visit;
  const request = found(await findCorrection(db, id));
  const { date } = request;
  const employee = await employeeInReach(visit, request.employeeId, 'attendance');
  const facts = await companyFacts(db, employee.companyRevision);
  const calendarOf = await loadCalendars(db, facts, { from: date, to: date }, employee.id);
  const calendar = calendarOf(employee);
  const plan = await planAmendment({ tx: db, employee, facts }, amendmentOf(request));

  function countedOnDay(punches: TimedPunch[]): TimedPunch[] {
    const { verdicts } = replay(calendar, punches);
    return verdicts
      .filter(({ outcome, workDay }) => outcome === 'accepted' && workDay === date)
      .map(({ punch }) => punch);
  }

  function dayWith(punches: TimedPunch[], otherSide: TimedPunch[]): PreviewDay {
    const shared = countedOnDay(otherSide);
    return {
      ...dayFigures(summarizeDay(calendar, punches, date, now)),
      punches: countedOnDay(punches).map(punch => ({
        type: punch.type,
        at: toIso(punch.at),
        changed: !shared.includes(punch),
      })),
    };
  }

  const refusal = request.status === 'pending' ? plan.refusal : 'already_decided';
  const amended = refusal ? plan.existing : plan.outcome.punches;
  return {
    before: dayWith(plan.existing, amended),
    after: refusal ? null : dayWith(amended, plan.existing),
    obstacle: refusal && explain(refusal, language).message,
  };
}
