import { approveCorrection, enterPunch, requestCorrection } from '@paband/core/api/corrections';
import { listPunchesInReview } from '@paband/core/api/review';
import { getTimesheet } from '@paband/core/api/timesheet';
import type { PunchType, VerifyMode } from '@paband/core/attendance/vocabulary';
import type { ApiClient } from '../../../../dev/api-client';
import { hire, sampleCompany } from '../../../../dev/sample-company';
import { hireEnrolled, type TestPunch } from '../../../../dev/sample-punches';
import type { TestServer } from '../../support/test-server';
import { syncOne, timeAt, TODAY } from '../punches/punching';

export const TOMORROW = '2026-12-15';

interface Someone {
  id: string;
  api: ApiClient;
}

/** A company in which a manager manages one worker. */
export async function team(server: TestServer, verify: VerifyMode = 'none', fields: object = {}) {
  const company = await sampleCompany(server.api);
  const manager = await hire(company, { role: 'manager', name: 'Mariam' });
  const worker = await hireEnrolled(company, verify, {
    name: 'Asif',
    managerId: manager.id,
    ...fields,
  });
  return { company, admin: company.admin, manager, worker };
}

/** Sends each punch at its own time, and leaves the clock at the latest time that it has shown. */
export async function punchLive(server: TestServer, { api }: Someone, ...punches: TestPunch[]) {
  const results = [];
  for (const each of punches) {
    const before = server.clock.now;
    server.clock.now = Date.parse(each.at);
    results.push(await syncOne(api, each));
    server.clock.now = Math.max(before, server.clock.now);
  }
  return results;
}

export async function dayOn({ api }: Someone, date = TODAY) {
  return (await api.call(getTimesheet, { query: { from: date, to: date } })).items[0]!;
}

export const requestFor = (requestedType: PunchType, time: string, fields: object = {}) => ({
  body: { date: TODAY, requestedType, requestedAt: timeAt(time), reason: 'Forgot', ...fields },
});

export const ask = ({ api }: Someone, ...request: Parameters<typeof requestFor>) =>
  api.call(requestCorrection, requestFor(...request));

export const approve = (api: ApiClient, { id }: { id: string }) =>
  api.send(approveCorrection, { params: { id }, body: {} });

export const enter = (
  api: ApiClient,
  { id }: Someone,
  type: PunchType,
  time: string,
  fields: object = {},
) =>
  api.send(enterPunch, {
    body: { employeeId: id, type, at: timeAt(time), reason: 'Seen at work', ...fields },
  });

export const inReview = async (api: ApiClient, query = {}) =>
  (await api.call(listPunchesInReview, { query })).items;

export const idsOf = (items: { id: string }[]) => items.map(({ id }) => id);
