import { randomBytes } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { BADGE_TOKEN_BYTES, badgeHash, badgeToken } from '@paband/core/attendance/badges';
import { chunk } from 'es-toolkit';
import { recordAudit } from '../audit/record';
import { holdCompany, lockEmployee } from '../company/locks';
import type { CompanyDb } from '../database/company-db';
import { Problem } from '../http/problem';
import type { Visit } from '../http/route';
import type { EmployeeRow } from '../people/tables';
import { startTrackingIfAble } from '../people/tracking';
import { currentBadgeTokens, sealToken } from './badges';

// Few enough that a punch never waits long behind them.
const BADGES_PER_TRANSACTION = 50;

/** Under the employee's lock. */
async function addBadge(visit: Visit, tx: CompanyDb, employee: EmployeeRow): Promise<string> {
  const qrToken = badgeToken(randomBytes(BADGE_TOKEN_BYTES));
  await tx
    .insert('badges', {
      tokenHash: badgeHash(qrToken),
      sealedToken: sealToken(visit.services.keys, employee.id, qrToken),
      employeeId: employee.id,
      issuedAt: visit.now,
    })
    .execute();
  await startTrackingIfAble(tx, employee.id, visit.now);
  await recordAudit(tx, visit, { action: 'badge_issued', subject: employee });
  return qrToken;
}

export function replaceBadge(visit: Visit, employeeId: string): Promise<string> {
  return visit.db.transaction(async tx => {
    const employee = await lockEmployee(tx, employeeId);
    if (employee.deactivatedAt !== null) throw new Problem(409, 'badge_for_inactive');
    await tx
      .update('badges')
      .set({ replacedAt: visit.now })
      .where('employeeId', '=', employeeId)
      .where('replacedAt', 'is', null)
      .execute();
    return addBadge(visit, tx, employee);
  });
}

/** Each employee's token. A badge that is in use is never replaced. */
export async function ensureBadges(visit: Visit, ids: string[]): Promise<Map<string, string>> {
  const { keys } = visit.services;
  const tokens = await currentBadgeTokens(visit.db, keys, ids);
  const lacking = ids.filter(id => !tokens.has(id));
  for (const some of chunk(lacking, BADGES_PER_TRANSACTION)) {
    await visit.db.transaction(async tx => {
      await holdCompany(tx);
      for (const id of some) {
        const employee = await lockEmployee(tx, id);
        const issuedMeanwhile = (await currentBadgeTokens(tx, keys, [id])).get(id);
        tokens.set(id, issuedMeanwhile ?? (await addBadge(visit, tx, employee)));
      }
    });
    await nextTurn();
  }
  return tokens;
}
