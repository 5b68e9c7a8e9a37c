import { setImmediate as nextTurn } from 'node:timers/promises';
import { DAY, HOUR, type Instant } from '@paband/core/time/dates';
import { LAST_SYNC_WINDOW } from '../auth/authenticate';
import { holdCompany, lockEmployee } from '../company/locks';
import type { CompanyDb } from '../database/company-db';
import { settleAbandonedPunches } from '../punches/abandoned';
import type { Services } from '../services';
import { removeEnrollment } from './enrollments';
import { discardSamples, sweepDiscarded } from './samples';

const PUNCHES_PER_STEP = 200;
const LONGEST_ARRIVAL = HOUR;

async function forgetLeavers(db: CompanyDb, now: Instant): Promise<void> {
  const leftBy = now - LAST_SYNC_WINDOW;
  const leavers = db.selectFrom('employees').select('id').where('deactivatedAt', '<=', leftBy);
  const enrollments = await db
    .selectFrom('enrollments')
    .select(['employeeId', 'kind'])
    .where('employeeId', 'in', leavers)
    .execute();
  for (const { employeeId, kind } of enrollments) {
    await db.transaction(async tx => {
      // They may have been taken back on since the list was read.
      const { deactivatedAt } = await lockEmployee(tx, employeeId);
      if ((deactivatedAt ?? now) <= leftBy) await removeEnrollment(tx, employeeId, kind);
    });
  }
}

/** The next punches whose samples are past their time, and whose pay period is finalized. */
async function expiredPunchIds(db: CompanyDb, storedBy: Instant): Promise<string[]> {
  const rows = await db
    .selectFrom('samples')
    .select('ownerId')
    .where('purpose', '=', 'punch')
    .where('createdAt', '<=', storedBy)
    .where(eb => {
      const workDay = eb
        .selectFrom('punches')
        .select('workDay')
        .whereRef('punches.companyId', '=', 'samples.companyId')
        .whereRef('punches.id', '=', 'samples.ownerId');
      return eb.exists(
        db
          .selectFrom('payPeriods')
          .select('month')
          .where('finalizedAt', 'is not', null)
          .where('start', '<=', workDay)
          .where('end', '>=', workDay),
      );
    })
    .limit(PUNCHES_PER_STEP)
    .execute();
  return rows.map(({ ownerId }) => ownerId);
}

async function expirePunchSamples(
  services: Services,
  db: CompanyDb,
  storedBy: Instant,
): Promise<void> {
  const ids = await expiredPunchIds(db, storedBy);
  if (ids.length === 0) return;
  await db.transaction(async tx => {
    // Two servers updating these rows in different orders would deadlock.
    await holdCompany(tx);
    await tx
      .update('punches')
      .set({ photoRef: null, voiceRef: null })
      .where('id', 'in', ids)
      .execute();
    await discardSamples(tx, 'ownerId', ids);
  });
  await sweepDiscarded(services, db);
  await expirePunchSamples(services, db, storedBy);
}

/** Left by a server that died between writing a file and storing its punch. */
async function discardStrandedSamples(db: CompanyDb, now: Instant): Promise<void> {
  await db
    .update('samples')
    .set({ purpose: 'discarded' })
    .where('purpose', '=', 'arriving')
    .where('createdAt', '<=', now - LONGEST_ARRIVAL)
    .execute();
}

/** Deletes what may no longer be kept. Any number of servers may run it at once. */
export async function runRetention(services: Services): Promise<void> {
  const { database, log } = services;
  const now = services.now();
  const companies = await database.acrossCompanies
    .selectFrom('companies')
    .select(['companyId', 'retentionDays'])
    .execute();
  for (const { companyId, retentionDays } of companies) {
    const db = database.forCompany(companyId);
    try {
      await settleAbandonedPunches(db, now);
      await forgetLeavers(db, now);
      await expirePunchSamples(services, db, now - retentionDays * DAY);
      await discardStrandedSamples(db, now);
      await sweepDiscarded(services, db);
    } catch (err) {
      log.error({ err, companyId }, "A company's retention run failed");
    }
    // SQLite answers without leaving the event loop, so requests get their turn here.
    await nextTurn();
  }
}
