import { randomUUID } from 'node:crypto';
import { listPunches } from '@paband/core/api/punches';
import { getRoster } from '@paband/core/api/roster';
import { createSchedule } from '@paband/core/api/schedules';
import type { PunchType } from '@paband/core/attendance/vocabulary';
import { finalizePayroll } from '@paband/core/api/payroll';
import { syncPunches } from '@paband/core/api/sync';
import {
  OFFICE_HOURS,
  SHOP,
  type SampleCompany,
  type SampleWorker,
} from '../../../../dev/sample-company';
import { pkTime, type TestServer } from '../../support/test-server';

export const NIGHT_HOURS = { ...OFFICE_HOURS, start: '22:00', end: '06:00', breakMin: 30 };

export const addSchedule = ({ admin }: SampleCompany, hours: object = NIGHT_HOURS) =>
  admin.call(createSchedule, { body: { name: 'Other', ...OFFICE_HOURS, ...hours } });

/** Seven days in a line: each one's start, or why it has none. */
export async function weekOf({ admin }: SampleCompany, { id }: { id: string }, from: string) {
  const { items } = await admin.call(getRoster, { query: { employeeId: id, from } });
  return items[0]?.days.map(day => day.hours?.start ?? day.kind).join(' ');
}

export async function punchAt(
  server: TestServer,
  worker: SampleWorker,
  type: PunchType,
  local: string,
) {
  const { now } = server.clock;
  server.clock.set(local);
  const punch = { id: randomUUID(), type, at: pkTime(local), ...SHOP, accuracyM: 10 };
  await worker.api.call(syncPunches, { body: { punches: [punch] } });
  server.clock.now = now;
}

export async function outcomesOf({ admin }: SampleCompany, { id }: SampleWorker) {
  const query = { employeeId: id, from: '2026-10-01', to: '2026-12-31' };
  const { items } = await admin.call(listPunches, { query });
  return items.sort((a, b) => a.at.localeCompare(b.at)).map(punch => punch.reason ?? 'counts');
}

export const finalize = ({ admin }: SampleCompany, month: string) =>
  admin.call(finalizePayroll, { body: { month, acknowledgeWarnings: true } });

export const faultyFields = ({ body }: { body: unknown }) =>
  Object.keys((body as { errors?: object }).errors ?? {});
