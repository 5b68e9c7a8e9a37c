import { updateCompany } from '@paband/core/api/company';
import { HOUR, MINUTE } from '@paband/core/time/dates';
import { describe, expect, test } from 'vitest';
import { useTestServer } from '../../support/test-server';
import {
  dayOf,
  DOWN_THE_ROAD,
  punch,
  storedPunches,
  sync,
  syncOne,
  timeAt,
  verdicts,
  workplace,
} from './punching';

const server = useTestServer();

describe('place', () => {
  const FAULTS = [
    ['outside_geofence', DOWN_THE_ROAD],
    ['no_location', { lat: null, lng: null }],
    ['no_location', { lng: undefined }],
    ['low_accuracy', { accuracyM: 201 }],
    ['mock_location', { mocked: true }],
  ] as const;

  test('counts a punch inside the fence', async () => {
    const { phone } = await workplace(server);
    const sent = punch('in', '09:00', { lat: 31.52072, accuracyM: 12.6, platform: 'android' });
    expect(await syncOne(phone, sent)).toEqual({
      id: sent.id,
      syncState: 'synced',
      reason: null,
      message: null,
      at: sent.at,
      distanceM: 80,
      insideGeofence: true,
      faceScore: null,
      voiceScore: null,
      verifyResult: 'skipped',
      flags: [],
    });
    expect(await storedPunches(phone)).toMatchObject([
      { source: 'phone', platform: 'android', accuracyM: 13, review: 'none' },
    ]);
  });

  test('measures the distance itself, whatever the device claims', async () => {
    const { phone } = await workplace(server);
    const claims = { ...DOWN_THE_ROAD, distanceM: 5, insideGeofence: true, source: 'kiosk' };
    expect(await syncOne(phone, punch('in', '09:00', claims))).toMatchObject({
      syncState: 'rejected',
      message: 'outside work location',
      distanceM: 356,
      insideGeofence: false,
    });
  });

  test.each(FAULTS)('blocks but keeps a punch with %s', async (reason, fields) => {
    const { phone, admin } = await workplace(server);
    expect(await syncOne(phone, punch('in', '09:00', fields))).toMatchObject({ reason });
    expect(await storedPunches(admin)).toMatchObject([
      { syncState: 'rejected', reason, review: 'needed', workDay: '2026-12-14' },
    ]);
    expect(verdicts(await sync(phone, punch('in', '09:00:30')))).toEqual(['synced']);
  });

  test.each(FAULTS)("saves a field worker's punch, flagged %s", async (flag, fields) => {
    const { phone } = await workplace(server, 'none', { fieldWorker: true });
    await sync(phone, punch('in', '09:00', fields));
    const review = flag === 'outside_geofence' ? 'none' : 'needed';
    expect(await storedPunches(phone)).toMatchObject([
      { syncState: 'synced', flags: [flag], review },
    ]);
  });

  test('refuses punches from a browser once the company has switched them off', async () => {
    const { phone, admin } = await workplace(server);
    const fromBrowser = { platform: 'web' };
    expect(verdicts(await sync(phone, punch('in', '08:59', fromBrowser)))).toEqual(['synced']);
    await admin.call(updateCompany, { body: { browserPunches: false } });
    const results = await sync(phone, punch('out', '09:00', fromBrowser), punch('out', '09:01'));
    expect(verdicts(results)).toEqual(['browser_not_allowed', 'synced']);
  });
});

describe('device clocks', () => {
  test('corrects a clock that was set back for the punch', async () => {
    const { phone, worker } = await workplace(server);
    server.clock.set('2026-12-14T09:50');
    await sync(phone, punch('in', '09:00', { ageMs: 10 * MINUTE }));
    expect(await storedPunches(phone)).toMatchObject([
      {
        at: timeAt('09:40'),
        deviceAt: timeAt('09:00'),
        flags: ['clock_changed'],
        review: 'needed',
      },
    ]);
    expect(await dayOf(worker)).toMatchObject({ lateMin: 30 });
  });

  test('gives no overtime for a clock that runs fast', async () => {
    const { phone, worker } = await workplace(server);
    await sync(phone, punch('in', '09:00'));
    server.clock.set('2026-12-14T18:20');
    expect(await syncOne(phone, punch('out', '18:15', { ageMs: 20 * MINUTE }))).toMatchObject({
      at: timeAt('18:00'),
      flags: ['clock_changed'],
    });
    expect(await dayOf(worker)).toMatchObject({ workedMin: 480, otMin: 0 });
  });

  test('never moves an honest late punch, and flags it only without its age', async () => {
    const { phone } = await workplace(server);
    server.clock.set('2026-12-14T20:00');
    const results = await sync(
      phone,
      punch('in', '09:00', { ageMs: 11 * HOUR + 900 }),
      punch('out', '18:00'),
    );
    expect(results).toMatchObject([
      { at: timeAt('09:00'), flags: [] },
      { at: timeAt('18:00'), flags: ['time_unverified'], syncState: 'synced' },
    ]);
  });

  test('does not move a punch from a checked clock when its request was held up', async () => {
    const { phone } = await workplace(server);
    server.clock.set('2026-12-14T09:40');
    const results = await sync(
      phone,
      punch('in', '09:00', { ageMs: 500, clockChecked: true }),
      // No delay can make an age too great.
      punch('out', '09:35', { ageMs: 20 * MINUTE, clockChecked: true }),
    );
    expect(results).toMatchObject([
      { at: timeAt('09:00'), flags: [] },
      { at: timeAt('09:20'), flags: ['clock_changed'] },
    ]);
  });

  test('allows five minutes ahead and no more', async () => {
    const { phone } = await workplace(server);
    const results = await sync(
      phone,
      punch('in', '09:05'),
      punch('out', '09:05:01'),
      punch('out', '2099-12-31T23:00'),
    );
    expect(verdicts(results)).toEqual(['synced', 'in_future', 'in_future']);
  });

  test('drops nothing after four days without data', async () => {
    const { phone, admin } = await workplace(server);
    const days = ['10', '11', '12', '13'].map(day => `2026-12-${day}`);
    const queue = days.flatMap(day => [punch('in', `${day}T09:00`), punch('out', `${day}T18:00`)]);
    const expected = ['too_old', 'too_old', ...Array<string>(6).fill('synced')];
    expect(verdicts(await sync(phone, ...queue))).toEqual(expected);
    expect(verdicts(await storedPunches(admin))).toEqual(expected);
  });
});
