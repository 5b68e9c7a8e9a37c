import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { getClockFacts } from '@paband/core/api/clock';
import { listPunches } from '@paband/core/api/punches';
import { syncPunches } from '@paband/core/api/sync';
import { summarizeDay } from '@paband/core/attendance/days';
import type { PunchType, VerifyMode } from '@paband/core/attendance/vocabulary';
import { regularPeriod } from '@paband/core/payroll/periods';
import type { ApiClient } from '../../../../dev/api-client';
import { sampleCompany, SHOP } from '../../../../dev/sample-company';
import { hireEnrolled, syncInput, type TestPunch } from '../../../../dev/sample-punches';
import { lockCompany } from '../../../src/company/locks';
import { pkTime, type TestServer } from '../../support/test-server';

export const TODAY = '2026-12-14';
/** 356 m from the shop. */
export const DOWN_THE_ROAD = { lat: 31.5232, lng: 74.35 };

/** Takes `09:00` for today, or `2026-12-10T09:00`. */
export const timeAt = (time: string) => pkTime(time.includes('T') ? time : `${TODAY}T${time}`);

/** A punch made at the shop. */
export function punch(type: PunchType, time: string, fields: object = {}): TestPunch {
  return { id: randomUUID(), type, at: timeAt(time), ...SHOP, accuracyM: 20, ...fields };
}

export async function sync(api: ApiClient, ...punches: TestPunch[]) {
  return (await api.call(syncPunches, syncInput(punches))).results;
}

export async function syncOne(api: ApiClient, one: TestPunch) {
  return (await sync(api, one))[0]!;
}

/** `synced`, or the reason why not. */
export const verdicts = (results: { syncState: string; reason: string | null }[]) =>
  results.map(({ syncState, reason }) => reason ?? syncState);

export async function storedPunches(api: ApiClient, query: object = {}) {
  const range = { from: '2026-11-01', to: '2026-12-31' };
  return (await api.call(listPunches, { query: { ...range, ...query } })).items;
}

/** Today's figures, as the employee's phone works them out from the server's record. */
export async function dayOf({ api }: { api: ApiClient }) {
  const { calendar, punches, serverTime } = await api.call(getClockFacts);
  const counted = punches.filter(each => each.syncState === 'synced');
  const timed = counted.map(each => ({ ...each, at: Date.parse(each.at) }));
  return summarizeDay(calendar, timed, TODAY, Date.parse(serverTime));
}

/** A new company with one employee, who is ready to punch. */
export async function workplace(server: TestServer, verify: VerifyMode = 'none', fields?: object) {
  const company = await sampleCompany(server.api);
  const worker = await hireEnrolled(company, verify, fields);
  const db = server.services.database.forCompany(worker.companyId);
  return { company, admin: company.admin, worker, phone: worker.api, db };
}

/** Locks a month without running its payroll, which would wait for its last shift to end. */
export async function lockMonth(server: TestServer, companyId: string, month: string) {
  const { from: start, to: end } = regularPeriod(month, 1);
  await server.services.database.forCompany(companyId).transaction(async tx => {
    await lockCompany(tx);
    const finalizedAt = server.clock.now;
    await tx.insert('payPeriods', { id: randomUUID(), month, start, end, finalizedAt }).execute();
  });
}

export function filesOnDisk(server: TestServer, companyId: string) {
  const folder = path.join(server.folder, 'media', companyId);
  return existsSync(folder) ? readdirSync(folder).map(name => path.join(folder, name)) : [];
}
