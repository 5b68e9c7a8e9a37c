import {
  listDevices,
  pairDevice,
  revokeDevice,
  startPairing,
  updateDevice,
} from '@paband/core/api/devices';
import { getKioskCache, leaveKiosk } from '@paband/core/api/kiosk';
import { createLocation, removeLocation } from '@paband/core/api/locations';
import { pinKeyFor } from '@paband/core/attendance/kiosk-pin';
import { HOUR, MINUTE } from '@paband/core/time/dates';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { sampleCompany, SHOP } from '../../../../dev/sample-company';
import { pairingCodeOf, pairKiosk, TEST_PIN } from '../../../../dev/sample-kiosk';
import { allRoutes } from '../../../src/http/all-routes';
import { useTestServer } from '../../support/test-server';
import { punch, sync, timeAt, verdicts } from '../punches/punching';
import { audited, cacheOf, gate } from './gate';

const server = useTestServer();

function pair(code: string, address = '203.0.113.1') {
  const headers = { 'x-forwarded-for': address };
  return server.api.send(pairDevice, { body: { code, name: 'Gate' }, headers });
}

test('a code pairs one tablet, typed as people type it, within ten minutes', async () => {
  const company = await sampleCompany(server.api);
  const [code, unused] = [await pairingCodeOf(company), await pairingCodeOf(company)];
  server.clock.advance(9 * MINUTE);
  const typed = `${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase();
  const replies = await Promise.all([pair(typed), pair(typed)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
  expect(await audited(company.admin, 'kiosk_paired')).toMatchObject([
    { actorName: company.owner.name, subjectName: 'Gate' },
  ]);

  server.clock.advance(MINUTE);
  expect((await pair(unused)).body).toMatchObject({ code: 'pairing_code_invalid' });
});

test('an address that keeps guessing codes must wait, even with a right one', async () => {
  const code = await pairingCodeOf(await sampleCompany(server.api));
  await Promise.all(range(20).map(() => pair('AAAAAAAA', '203.0.113.2')));
  expect((await pair(code, '203.0.113.2')).status).toBe(429);
  expect((await pair(code)).status).toBe(200);
});

test("pairing needs six digits and one of the company's locations", async () => {
  const [{ admin }, other] = [await sampleCompany(server.api), await sampleCompany(server.api)];
  const stall = await admin.call(createLocation, { body: { name: 'Stall', ...SHOP } });
  const body = { locationId: stall.id, pin: TEST_PIN };
  for (const wrong of [{ pin: '1234' }, { locationId: other.location.id }]) {
    const reply = await admin.send(startPairing, { body: { ...body, ...wrong } });
    expect(reply.body).toHaveProperty(['errors', ...Object.keys(wrong)]);
  }

  const { pairingCode } = await admin.call(startPairing, { body });
  await admin.call(removeLocation, { params: stall });
  expect((await pair(pairingCode)).body).toMatchObject({ code: 'pairing_code_invalid' });
});

test('a revoked kiosk gets no badges, but hands in the punches that it holds', async () => {
  const { company, admin, kiosk, qrToken } = await gate(server);
  const yard = await pairKiosk(company, 'Yard');
  server.clock.advance(HOUR);
  await cacheOf(yard);
  expect((await (await gate(server)).admin.send(revokeDevice, { params: kiosk })).status).toBe(404);
  await admin.call(revokeDevice, { params: kiosk });
  await admin.call(revokeDevice, { params: kiosk });

  expect((await admin.call(listDevices)).items).toMatchObject([
    { name: 'Yard', active: true, lastSeenAt: timeAt('10:00') },
    { name: 'Gate', active: false, lastSeenAt: timeAt('09:00') },
  ]);
  expect(await audited(admin, 'kiosk_unpaired')).toHaveLength(1);
  expect((await kiosk.api.send(getKioskCache, { body: {} })).status).toBe(403);
  expect(verdicts(await sync(kiosk.api, punch('in', '09:00', { qrToken })))).toEqual(['synced']);
});

test('a new name and PIN reach the kiosk, and the log shows no PIN', async () => {
  const { admin, kiosk } = await gate(server);
  await admin.call(updateDevice, { params: kiosk, body: { name: 'Main gate', pin: '۸۰۲۶۴۹' } });
  await admin.call(updateDevice, { params: kiosk, body: { pin: '' } });

  const { facts } = await cacheOf(kiosk);
  expect(facts.deviceName).toBe('Main gate');
  expect(await pinKeyFor(facts.pinHash, TEST_PIN)).toBeNull();
  expect(await pinKeyFor(facts.pinHash, '802649')).not.toBeNull();
  expect((await audited(admin, 'kiosk_changed')).flatMap(entry => entry.changes)).toEqual([
    { field: 'name', before: 'Gate', after: 'Main gate' },
    { field: 'newPin', before: null, after: true },
  ]);
});

test('a kiosk leaves only with its PIN, and five wrong tries make it wait', async () => {
  const { admin, kiosk } = await gate(server);
  const { pinHash } = (await cacheOf(kiosk)).facts;
  const leave = async (pinKey?: string | null) =>
    (await kiosk.api.send(leaveKiosk, { body: { pinKey } })).status;
  const pinKey = await pinKeyFor(pinHash, TEST_PIN);

  for (const held of [...pinHash.split(':'), 'a', 'b', 'c']) expect(await leave(held)).toBe(422);
  expect(await leave(pinKey)).toBe(429);
  server.clock.advance(15 * MINUTE);
  expect(await leave(pinKey)).toBe(204);
  expect((await admin.call(listDevices)).items).toMatchObject([{ active: false }]);
});

test('a kiosk may call nothing else', () => {
  const open = allRoutes
    .map(({ endpoint }) => endpoint)
    .filter(({ allow }) => allow.includes('kiosk'));
  expect(open.map(({ path }) => path).sort()).toEqual([
    '/kiosk/cache',
    '/kiosk/leave',
    '/kiosk/scans',
    '/punches/sync',
  ]);
});
