import type { Punch } from '@paband/core/api/punches';
import type { voidPunch } from '@paband/core/api/review';
import { trial } from '@paband/core/attendance/trial';
import { toIso } from '@paband/core/time/dates';
import { recordAudit } from '../audit/record';
import { Problem } from '../http/problem';
import type { Call } from '../http/route';
import { postPunches, sequenceAround } from '../punches/ledger';
import { presentPunch } from '../punches/present-punch';
import { punchInReach } from '../punches/read-punches';
import { shiftSourcesOf } from '../schedules/calendars';
import { voidedDrafts } from './amendment';
import { decideOn, decisionBy } from './deciding';

/** A false punch must go even if later ones depend on it. Those then come up for review. */
export async function annul(call: Call<typeof voidPunch>): Promise<Punch> {
  const { reviewNote } = call.body;
  const { punch } = await punchInReach(call, call.params.id);
  return decideOn(call, punch.employeeId, async ledger => {
    const { tx, employee, facts } = ledger;
    const existing = await sequenceAround(tx, employee.id, punch.workDay);
    const { voidIds } = trial(shiftSourcesOf(facts, employee), existing, {
      add: [],
      voidId: punch.id,
    });
    const change = await voidedDrafts(ledger, voidIds, decisionBy(call, reviewNote));
    const voided = (await postPunches(ledger, { change })).find(({ id }) => id === punch.id);
    if (!voided) throw new Problem(409, 'already_decided');
    await recordAudit(tx, call, {
      action: 'punch_voided',
      subject: employee,
      after: { type: voided.type, at: toIso(voided.at), reviewNote },
    });
    return presentPunch(voided, employee.name);
  });
}
