import {
  previewCorrection,
  rejectCorrection,
  requestCorrection,
} from '@paband/core/api/corrections';
import { acceptPunches, confirmDay, listDaysToCheck, voidPunch } from '@paband/core/api/review';
import { expect, test } from 'vitest';
import { hire, sampleCompany } from '../../../../dev/sample-company';
import { useTestServer } from '../../support/test-server';
import { DOWN_THE_ROAD, lockMonth, punch, syncOne } from '../punches/punching';
import { approve, ask, dayOn, enter, inReview, punchLive, requestFor, team } from './team';

const server = useTestServer();

const LAST = '2026-11-30';
const LOCKED = { status: 409, body: { code: 'period_locked', detail: 'period locked' } };

test('nothing changes a day of a finalized period', async () => {
  server.clock.set('2026-12-01T12:00');
  const { admin, worker } = await team(server);
  const [arrival, blocked] = [
    punch('in', `${LAST}T09:00`),
    punch('out', `${LAST}T18:00`, DOWN_THE_ROAD),
  ];
  await punchLive(server, worker, arrival, blocked);
  const request = await ask(worker, 'out', `${LAST}T18:00`, { date: LAST });
  await lockMonth(server, worker.companyId, '2026-11');
  const before = await dayOn(worker, LAST);

  expect([
    await worker.api.send(requestCorrection, requestFor('out', `${LAST}T17:00`, { date: LAST })),
    await approve(admin, request),
    await enter(admin, worker, 'out', `${LAST}T18:00`),
    await enter(admin, worker, 'out', '2026-12-01T01:00'),
    await enter(admin, worker, 'out', '2026-12-01T01:00', { date: '2026-12-01' }),
    await enter(admin, worker, 'in', '2026-12-01T09:00', { replacesPunchId: arrival.id }),
    await admin.send(voidPunch, { params: arrival, body: { reviewNote: 'No' } }),
    await admin.send(confirmDay, { body: { employeeId: worker.id, date: LAST } }),
  ]).toMatchObject(Array(8).fill(LOCKED));
  expect(await admin.call(acceptPunches, { body: { ids: [blocked.id] } })).toMatchObject({
    refused: [{ code: 'period_locked' }],
  });
  expect(await admin.call(previewCorrection, { params: request })).toMatchObject({
    obstacle: 'period locked',
  });
  expect(await dayOn(worker, LAST)).toEqual(before);

  expect(await inReview(admin)).toEqual([]);
  expect((await admin.call(listDaysToCheck)).items).toEqual([]);
  expect(
    await admin.call(rejectCorrection, {
      params: request,
      body: { reviewNote: 'Paid as arrears' },
    }),
  ).toMatchObject({ status: 'rejected' });
});

test('a punch that came too late for its period waits in review until it is voided', async () => {
  server.clock.set('2026-12-01T12:00');
  const { admin, worker } = await team(server);
  await lockMonth(server, worker.companyId, '2026-11');
  const { id } = await syncOne(worker.api, punch('in', `${LAST}T09:00`));
  expect(await inReview(admin)).toMatchObject([{ id, reason: 'period_locked' }]);
  await admin.call(voidPunch, { params: { id }, body: { reviewNote: 'Paid as arrears' } });
  expect(await inReview(admin)).toEqual([]);
  expect((await dayOn(worker, LAST)).status).toBe('absent');
});

test("the small hours of a night shift are locked with the night's own date", async () => {
  const company = await sampleCompany(server.api, { start: '22:00', end: '06:00' });
  const worker = await hire(company);
  await lockMonth(server, worker.companyId, '2026-11');
  expect(await enter(company.admin, worker, 'in', '2026-12-01T00:20')).toMatchObject(LOCKED);
  expect(await enter(company.admin, worker, 'in', '2026-12-01T22:00')).toMatchObject({
    status: 201,
  });
});
