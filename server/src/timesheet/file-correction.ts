import { randomUUID } from 'node:crypto';
import type { Correction, CorrectionInput } from '@paband/core/api/corrections';
import { canPin } from '@paband/core/attendance/work-day';
import type { Instant } from '@paband/core/time/dates';
import { assertUnlocked } from '../company/facts';
import type { CompanyDb } from '../database/company-db';
import { invalidField } from '../http/problem';
import { openLedger, type Ledger } from '../punches/ledger';
import { shiftSourcesOf } from '../schedules/calendars';
import { checkTimes, replacedPunch, type Amendment } from './amendment';
import { presentCorrection } from './present-correction';
import type { CorrectionRow } from './tables';

export function findCorrection(db: CompanyDb, id: string): Promise<CorrectionRow | undefined> {
  return db.selectFrom('corrections').selectAll().where('id', '=', id).executeTakeFirst();
}

export function amendmentOf(row: CorrectionRow): Amendment {
  const { requestedType, requestedAt, until, date, replacesPunchId } = row;
  return { type: requestedType, at: requestedAt, until, pinnedDay: date, replacesPunchId };
}

/** The sequence is left to the approval, since other requests and punches may yet make it fit. */
async function checkRequest(ledger: Ledger, row: CorrectionRow): Promise<void> {
  assertUnlocked(ledger.facts, row.date);
  const amendment = amendmentOf(row);
  checkTimes(amendment, row.createdAt, 'requestedAt');
  const sources = shiftSourcesOf(ledger.facts, ledger.employee);
  for (const field of ['requestedAt', 'until'] as const) {
    const at = row[field];
    if (at !== null && !canPin(sources, row.date, at))
      throw invalidField(field, 'sequence_outside_day');
  }
  await replacedPunch(ledger, amendment);
}

/** Opens its own transaction. An id that was filed before gives that request as it now stands. */
export function fileCorrection(
  { db, now }: { db: CompanyDb; now: Instant },
  employeeId: string,
  input: CorrectionInput,
): Promise<Correction> {
  return db.transaction(async tx => {
    const ledger = await openLedger(tx, employeeId);
    const known = input.id ? await findCorrection(tx, input.id) : undefined;
    if (known && known.employeeId !== employeeId) throw invalidField('id', 'invalid_value');
    if (known) return presentCorrection(known, ledger.employee.name);

    const row: CorrectionRow = {
      companyId: tx.companyId,
      id: input.id ?? randomUUID(),
      employeeId,
      date: input.date,
      requestedType: input.requestedType,
      requestedAt: Date.parse(input.requestedAt),
      until: input.until ? Date.parse(input.until) : null,
      reason: input.reason,
      replacesPunchId: input.replacesPunchId ?? null,
      status: 'pending',
      reviewerId: null,
      reviewNote: null,
      reviewedAt: null,
      createdAt: now,
    };
    await checkRequest(ledger, row);
    await tx.insert('corrections', row).execute();
    return presentCorrection(row, ledger.employee.name);
  });
}
