import type { enterPunch } from '@paband/core/api/corrections';
import type { Punch } from '@paband/core/api/punches';
import { toIso, toIsoOrNull } from '@paband/core/time/dates';
import { recordAudit } from '../audit/record';
import type { Call } from '../http/route';
import { presentPunch } from '../punches/present-punch';
import { carryOut, checkTimes, planAmendment, type Amendment } from './amendment';
import { decideOn, decisionBy } from './deciding';
import { conflict } from './refusal';

export function enter(call: Call<typeof enterPunch>): Promise<Punch> {
  const { body } = call;
  const amendment: Amendment = {
    type: body.type,
    at: Date.parse(body.at),
    until: body.until ? Date.parse(body.until) : null,
    pinnedDay: body.date ?? null,
    replacesPunchId: body.replacesPunchId ?? null,
  };
  return decideOn(call, body.employeeId, async ledger => {
    checkTimes(amendment, call.now, 'at');
    const plan = await planAmendment(ledger, amendment);
    if (plan.refusal) throw conflict(plan.refusal, call.language);
    const punch = await carryOut(ledger, plan, decisionBy(call, body.reason));
    await recordAudit(ledger.tx, call, {
      action: 'punch_entered',
      subject: ledger.employee,
      before: { at: plan.replaced && toIso(plan.replaced.at) },
      after: {
        date: punch.workDay,
        type: punch.type,
        at: toIso(punch.at),
        until: toIsoOrNull(amendment.until),
        reason: body.reason,
      },
    });
    return presentPunch(punch, ledger.employee.name);
  });
}
