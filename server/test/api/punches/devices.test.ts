import { updateCompany } from '@paband/core/api/company';
import { deactivateEmployee } from '@paband/core/api/employees';
import { getPunch, getPunchPhoto } from '@paband/core/api/punches';
import { syncPunches } from '@paband/core/api/sync';
import { HOUR, MINUTE } from '@paband/core/time/dates';
import { describe, expect, test } from 'vitest';
import { hire, SHOP } from '../../../../dev/sample-company';
import { badgeOf, pairKiosk } from '../../../../dev/sample-kiosk';
import { syncInput } from '../../../../dev/sample-punches';
import { scriptedSample } from '../../support/scripted-matcher';
import { useTestServer } from '../../support/test-server';
import {
  dayOf,
  DOWN_THE_ROAD,
  punch,
  storedPunches,
  sync,
  syncOne,
  verdicts,
  workplace,
} from './punching';

const server = useTestServer();

async function gate(verify?: 'face') {
  const place = await workplace(server, verify);
  const { company, worker } = place;
  return { ...place, kiosk: await pairKiosk(company), qrToken: await badgeOf(company, worker) };
}

describe('a kiosk', () => {
  test("punches for the badge's holder, at its location's pin when it has no fix", async () => {
    const { admin, worker, kiosk, qrToken } = await gate();
    await admin.call(updateCompany, { body: { browserPunches: false } });
    const scan = punch('in', '09:00', { qrToken, lat: null, lng: null, platform: 'web' });
    await sync(kiosk.api, scan);
    expect(await admin.call(getPunch, { params: scan })).toMatchObject({
      ...SHOP,
      employeeId: worker.id,
      syncState: 'synced',
      source: 'kiosk',
      deviceId: kiosk.id,
      deviceName: 'Gate',
    });
  });

  test('is never blocked by the fence', async () => {
    const { kiosk, qrToken } = await gate();
    const result = await syncOne(kiosk.api, punch('in', '09:00', { qrToken, ...DOWN_THE_ROAD }));
    expect(result).toMatchObject({ syncState: 'synced', flags: ['outside_geofence'] });
  });

  test("refuses no badge, any other QR code and another company's badge", async () => {
    const { kiosk, qrToken } = await gate();
    const tokens = [undefined, 'a menu', (await gate()).qrToken, qrToken];
    const results = await sync(
      kiosk.api,
      ...tokens.map(each => punch('in', '09:00', { qrToken: each })),
    );
    expect(verdicts(results)).toEqual([
      'invalid_badge',
      'invalid_badge',
      'invalid_badge',
      'synced',
    ]);
    expect(results[0]?.message).toBe('badge not valid');
  });

  test("judges a badge as of the punch's time, and keeps a scan of a replaced one for review", async () => {
    const { company, worker, kiosk, qrToken } = await gate();
    server.clock.set('2026-12-14T12:00');
    await badgeOf(company, worker);
    server.clock.set('2026-12-14T18:00');
    const results = await sync(
      kiosk.api,
      punch('in', '09:00', { qrToken }),
      punch('out', '18:00', { qrToken }),
    );
    expect(verdicts(results)).toEqual(['synced', 'invalid_badge']);
    expect(await storedPunches(worker.api)).toMatchObject([
      { syncState: 'synced' },
      { syncState: 'rejected', reason: 'invalid_badge', review: 'needed' },
    ]);
  });

  test('does not acknowledge a second person under one id', async () => {
    const { company, kiosk, qrToken } = await gate();
    const first = punch('in', '09:00', { qrToken });
    const second = { ...first, qrToken: await badgeOf(company, await hire(company)) };
    expect(verdicts(await sync(kiosk.api, first, second))).toEqual(['synced', 'invalid']);
    expect(verdicts(await sync(kiosk.api, second))).toEqual(['invalid']);
  });

  test('keeps who scanned after its clock fell back to 2020', async () => {
    const { company, admin, kiosk } = await gate();
    const names = ['Asma', 'Bilal', 'Chand'];
    const scans = [];
    for (const [minute, name] of names.entries()) {
      const qrToken = await badgeOf(company, await hire(company, { name }));
      scans.push(punch('in', `2020-01-01T09:0${minute}`, { qrToken }));
    }
    await sync(kiosk.api, ...scans);
    expect(await storedPunches(admin, { from: '2020-01-01', to: '2020-01-01' })).toMatchObject(
      names.map(employeeName => ({ employeeName, reason: 'too_old', review: 'needed' })),
    );
  });

  test('makes one day of an out that arrives before the in from another kiosk', async () => {
    const { company, worker, kiosk, qrToken } = await gate();
    const second = await pairKiosk(company);
    server.clock.set('2026-12-14T18:00');
    await sync(second.api, punch('out', '18:00', { qrToken }));
    await sync(kiosk.api, punch('in', '09:00', { qrToken, ageMs: 9 * HOUR }));
    expect(await dayOf(worker)).toMatchObject({ status: 'present', workedMin: 480 });
  });

  test("saves a borrowed badge as failed, with the borrower's photo", async () => {
    const { admin, kiosk, qrToken } = await gate('face');
    const scan = punch('in', '09:00', { qrToken, canRetry: true });
    const photos = [1, 2, 3].map(() => scriptedSample({ score: 0.3 }));
    for (const photo of photos) await sync(kiosk.api, { ...scan, photo });
    expect(await storedPunches(admin)).toMatchObject([
      { syncState: 'synced', verifyResult: 'failed', review: 'needed' },
    ]);
    expect(await admin.call(getPunchPhoto, { params: scan })).toEqual(photos[2]);
  });

  test("cannot have its pending punch finished from the employee's phone", async () => {
    const { phone, kiosk, qrToken } = await gate('face');
    const scan = punch('in', '09:00', { qrToken, canRetry: true });
    await sync(kiosk.api, { ...scan, photo: scriptedSample({ score: 0.3 }) });
    expect(verdicts(await sync(phone, { ...scan, photo: scriptedSample() }))).toEqual(['no_match']);
  });

  test('is seen whenever it syncs, without speaking for the phones of those who scan', async () => {
    const { db, kiosk, qrToken } = await gate();
    server.clock.advance(5 * MINUTE);
    await sync(kiosk.api, punch('in', '09:05', { qrToken }));
    expect(await db.selectFrom('devices').select('lastSeenAt').execute()).toEqual([
      { lastSeenAt: server.clock.now },
    ]);
    const heardNow = db
      .selectFrom('employees')
      .select('id')
      .where('lastHeardAt', '=', server.clock.now);
    expect(await heardNow.execute()).toEqual([]);
  });

  test('loses no punch by being unpaired, but later ones wait for a manager', async () => {
    const { admin, db, kiosk, qrToken } = await gate();
    await db
      .update('devices')
      .set({ unpairedAt: server.clock.now + HOUR })
      .execute();
    server.clock.set('2026-12-14T19:00');
    await sync(kiosk.api, punch('in', '09:00', { qrToken }), punch('out', '18:00', { qrToken }));
    expect(await storedPunches(admin)).toMatchObject([
      { syncState: 'synced' },
      { syncState: 'rejected', reason: 'invalid', review: 'needed' },
    ]);
  });
});

describe('a phone', () => {
  test("punches for its owner, even with a colleague's badge", async () => {
    const { company, admin, qrToken, worker } = await gate();
    const colleague = await hire(company);
    await sync(colleague.api, punch('in', '09:00', { qrToken, employeeId: worker.id }));
    expect(await storedPunches(admin)).toMatchObject([
      { employeeId: colleague.id, source: 'phone' },
    ]);
  });

  test('of a leaver hands in earlier punches for 72 hours', async () => {
    const { admin, worker, phone } = await workplace(server);
    server.clock.set('2026-12-14T12:00');
    await admin.call(deactivateEmployee, { params: { id: worker.id }, body: {} });
    server.clock.set('2026-12-14T19:00');
    const backdated = punch('break_start', '11:00', { ageMs: 2 * HOUR });
    await sync(phone, punch('in', '09:00'), backdated, punch('out', '18:00'));
    expect(verdicts(await storedPunches(admin))).toEqual(['synced', 'invalid', 'invalid']);

    server.clock.set('2026-12-17T12:00');
    expect((await phone.send(syncPunches, syncInput([]))).status).toBe(401);
  });
});
