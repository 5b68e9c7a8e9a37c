import { randomUUID } from 'node:crypto';
import { approveCorrection, listCorrections } from '@paband/core/api/corrections';
import { revokeDevice } from '@paband/core/api/devices';
import { reportScan } from '@paband/core/api/kiosk';
import { expect, test } from 'vitest';
import { badgeOf } from '../../../../dev/sample-kiosk';
import { useTestServer } from '../../support/test-server';
import { dayOf, punch, storedPunches, sync, timeAt, TODAY } from '../punches/punching';
import { gate } from './gate';

const server = useTestServer();

function scan(qrToken: string, time: string) {
  return {
    body: { id: randomUUID(), qrToken, requestedAt: timeAt(time), reason: 'Unknown badge' },
  };
}

test("a day's missed scans become one request to come and one to go", async () => {
  const { admin, worker, kiosk, qrToken } = await gate(server);
  server.clock.set('2026-12-14T19:00');
  await admin.call(revokeDevice, { params: kiosk });
  const morning = scan(qrToken, '09:00');
  const statuses = [];
  for (const each of [morning, morning, scan(qrToken, '09:02'), scan(qrToken, '18:00')]) {
    statuses.push((await kiosk.api.send(reportScan, each)).status);
    server.clock.advance(1);
  }
  expect(statuses).toEqual([201, 201, 409, 201]);

  const { items } = await admin.call(listCorrections, { query: { status: 'pending' } });
  expect(items).toMatchObject([
    { employeeId: worker.id, date: TODAY, requestedType: 'in', requestedAt: timeAt('09:00') },
    { employeeId: worker.id, date: TODAY, requestedType: 'out', requestedAt: timeAt('18:00') },
  ]);
  expect(await storedPunches(admin)).toEqual([]);
  for (const params of items) await admin.call(approveCorrection, { params, body: {} });
  expect(await dayOf(worker)).toMatchObject({ workedMin: 480 });
});

test("the badge is judged as of the scan, and another company's never counts", async () => {
  const { company, worker, kiosk, qrToken } = await gate(server);
  const foreign = (await gate(server)).qrToken;
  server.clock.set('2026-12-14T12:00');
  await badgeOf(company, worker);
  server.clock.set('2026-12-14T19:00');

  expect((await kiosk.api.send(reportScan, scan(qrToken, '09:00'))).status).toBe(201);
  for (const refused of [scan(qrToken, '18:00'), scan(foreign, '09:00')]) {
    expect((await kiosk.api.send(reportScan, refused)).body).toMatchObject({
      code: 'invalid_badge',
    });
  }
});

test('someone who went on to punch from their phone needs no request', async () => {
  const { phone, kiosk, qrToken } = await gate(server);
  await sync(phone, punch('in', '09:00'));
  expect((await kiosk.api.send(reportScan, scan(qrToken, '08:55'))).body).toMatchObject({
    code: 'duplicate',
  });
});

test('a scan from a clock that runs ahead is kept, at the time of its arrival', async () => {
  const { kiosk, qrToken } = await gate(server);
  expect(await kiosk.api.call(reportScan, scan(qrToken, '11:00'))).toMatchObject({
    requestedAt: timeAt('09:00'),
  });
});
