import type { Correction } from '@paband/core/api/corrections';
import { toIso, toIsoOrNull } from '@paband/core/time/dates';
import { recordAudit } from '../audit/record';
import { found, Problem } from '../http/problem';
import type { Visit } from '../http/route';
import type { Ledger } from '../punches/ledger';
import { carryOut, planAmendment } from './amendment';
import { decideOn, decisionBy } from './deciding';
import { amendmentOf, findCorrection } from './file-correction';
import { presentCorrection } from './present-correction';
import { conflict } from './refusal';
import type { CorrectionRow } from './tables';

interface Answer {
  status: 'approved' | 'rejected';
  reviewNote?: string | null;
}

export async function closeCorrection(
  visit: Visit,
  { tx, employee }: Ledger,
  request: CorrectionRow,
  { status, reviewNote = null }: Answer,
): Promise<Correction> {
  const outcome = { status, ...decisionBy(visit, reviewNote) };
  await tx.update('corrections').set(outcome).where('id', '=', request.id).execute();
  await recordAudit(tx, visit, {
    action: `correction_${status}`,
    subject: employee,
    after: {
      date: request.date,
      requestedType: request.requestedType,
      requestedAt: toIso(request.requestedAt),
      until: toIsoOrNull(request.until),
      reason: request.reason,
      reviewNote,
    },
  });
  return presentCorrection({ ...request, ...outcome }, employee.name);
}

/** A request left in a finalized period can still be rejected, which changes no figure. */
export async function decideCorrection(
  visit: Visit,
  id: string,
  answer: Answer,
): Promise<Correction> {
  const { employeeId } = found(await findCorrection(visit.db, id));
  return decideOn(visit, employeeId, async ledger => {
    // Read again under the lock: someone else may have just decided.
    const request = found(await findCorrection(ledger.tx, id));
    if (request.status !== 'pending') throw new Problem(409, 'already_decided');
    if (answer.status === 'approved') {
      const plan = await planAmendment(ledger, amendmentOf(request));
      if (plan.refusal) throw conflict(plan.refusal, visit.language);
      await carryOut(ledger, plan, decisionBy(visit, request.reason));
    }
    return closeCorrection(visit, ledger, request, answer);
  });
}
