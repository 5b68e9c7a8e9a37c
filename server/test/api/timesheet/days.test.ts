import { getTimesheet } from '@paband/core/api/timesheet';
import type { PunchType } from '@paband/core/attendance/vocabulary';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { AFTER_ALL_CASES, DAY_CASES } from '../../../../core/test/support/cases';
import { sampleCompany } from '../../../../dev/sample-company';
import { refusal } from '../../support/refusal';
import { useTestServer } from '../../support/test-server';
import { lockMonth, punch, TODAY } from '../punches/punching';
import { dayOn, punchLive, team } from './team';
import { hireForCase } from './worked-case';

const server = useTestServer();
beforeAll(() => void vi.stubEnv('TZ', 'America/St_Johns'));
afterAll(() => void vi.unstubAllEnvs());

test.each(DAY_CASES)('worked example through the API: $name', async worked => {
  server.clock.set('2026-11-01T09:00');
  const company = await sampleCompany(server.api);
  const worker = await hireForCase(company, worked);
  const made = worked.punches.map(text => punch(...(text.split(' ') as [PunchType, string])));
  await punchLive(server, worker, ...made);

  server.clock.now = AFTER_ALL_CASES;
  const query = { employeeId: worker.id, from: '2026-11-01', to: '2026-11-30' };
  const { items } = await company.admin.call(getTimesheet, { query });
  expect(Object.fromEntries(items.map(day => [day.date, day]))).toMatchObject(worked.expect.days);

  const shown = items.flatMap(day => day.punches);
  const textOf = (id: string) => worked.punches[made.findIndex(each => each.id === id)];
  const rejected = shown.filter(({ syncState }) => syncState === 'rejected');
  expect(shown).toHaveLength(made.length);
  expect(Object.fromEntries(rejected.map(({ id, reason }) => [textOf(id), reason]))).toEqual(
    worked.expect.rejected,
  );
});

test('a timesheet is asked for by range or by pay period, and marks what is locked', async () => {
  const { worker } = await team(server);
  await lockMonth(server, worker.companyId, '2026-11');
  const november = await worker.api.call(getTimesheet, { query: { periodOf: '2026-11-17' } });
  expect(november).toMatchObject({
    employeeName: 'Asif',
    range: { from: '2026-11-01', to: '2026-11-30' },
  });
  expect(november.items.map(day => day.locked)).toEqual(Array(30).fill(true));

  const query = { from: '2026-11-30', to: '2026-12-02', limit: 2 };
  const first = await worker.api.call(getTimesheet, { query });
  const rest = await worker.api.call(getTimesheet, {
    query: { ...query, cursor: first.nextCursor! },
  });
  expect([...first.items, ...rest.items].map(day => day.locked)).toEqual([true, false, false]);
  expect(rest.nextCursor).toBeNull();
});

test('today is upcoming until the shift ends, then absent', async () => {
  const { worker } = await team(server);
  server.clock.set(`${TODAY}T17:59`);
  expect((await dayOn(worker)).status).toBe('upcoming');
  server.clock.set(`${TODAY}T18:00`);
  expect((await dayOn(worker)).status).toBe('absent');
});

test.each([
  [{}, 'from'],
  [{ from: TODAY, to: '2026-12-01' }, 'to'],
  [{ from: '2025-01-01', to: TODAY }, 'to'],
  [{ periodOf: '2026-02-30' }, 'periodOf'],
])('the range %j is refused at %s', async (query, field) => {
  const { worker } = await team(server);
  expect(await worker.api.send(getTimesheet, { query })).toMatchObject({
    status: 422,
    body: { errors: { [field]: expect.any(String) } },
  });
});

test('an owner has no timesheet of their own', async () => {
  const { admin } = await team(server);
  expect(await admin.send(getTimesheet, { query: { periodOf: TODAY } })).toMatchObject(
    refusal(403, 'not_an_employee'),
  );
});
