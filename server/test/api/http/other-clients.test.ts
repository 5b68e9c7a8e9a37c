import { createLocation } from '@paband/core/api/locations';
import { expect, test } from 'vitest';
import { SHOP } from '../../../../dev/sample-company';
import { useTestServer } from '../../support/test-server';
import { punch, storedPunches, syncOne, timeAt, workplace } from '../punches/punching';

const server = useTestServer();

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'a request that is labelled %s but has no body counts as one without',
  async type => {
    const { admin, worker } = await workplace(server);
    const headers = { authorization: `Bearer ${admin.accessToken}`, 'content-type': type };
    const post = (path: string) => fetch(server.url + path, { method: 'POST', headers });
    expect((await post(`/employees/${worker.id}/badge`)).status).toBe(201);
    expect(await (await post('/holidays')).json()).toMatchObject({
      status: 422,
      errors: { date: 'Fill this in.' },
    });
  },
);

test.each([
  '2026-12-14T09:00:00+05:00',
  '2026-12-14T09:00:00+0500',
  '2026-12-14T09:00+05',
  '2026-12-13T23:30:00.000-0430',
  '2026-12-14 04:00:00.000000+00:00',
  '2026-12-14t04:00:00z',
])('%s is nine in the morning', async at => {
  const { phone } = await workplace(server);
  expect(await syncOne(phone, punch('in', '09:00', { at }))).toMatchObject({
    syncState: 'synced',
    at: timeAt('09:00'),
  });
});

test.each([
  ['iOS', 'ios'],
  ['windows', null],
])('the platform %s does not cost a punch', async (sent, platform) => {
  const { phone } = await workplace(server);
  await syncOne(phone, punch('in', '09:00', { platform: sent }));
  expect(await storedPunches(phone)).toMatchObject([{ syncState: 'synced', platform }]);
});

test('an unreadable punch is answered with its bad fields', async () => {
  const { phone } = await workplace(server);
  const result = await syncOne(phone, punch('in', '09:00', { at: '2026-12-14T09:00', lat: 91 }));
  expect(result.errors).toEqual({
    at: expect.stringContaining('with its zone'),
    lat: expect.stringContaining('90'),
  });
});

test('null stands for a field that may be left out', async () => {
  const { admin } = await workplace(server);
  const body = { name: 'Depot', ...SHOP, address: null, radiusM: null };
  expect(await admin.call(createLocation, { body })).toMatchObject({ address: '', radiusM: 150 });
  const { body: refusal } = await admin.send(createLocation, { body: { ...body, name: null } });
  expect(refusal).toMatchObject({ errors: { name: 'Fill this in.' } });
});
