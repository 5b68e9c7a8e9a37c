import { syncPunches } from '@paband/core/api/sync';
import { MINUTE, toIso } from '@paband/core/time/dates';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { syncInput } from '../../../../dev/sample-punches';
import { MEGABYTE } from '../../../src/http/uploads';
import { scriptedSample } from '../../support/scripted-matcher';
import { useTestServer } from '../../support/test-server';
import { filesOnDisk, punch, storedPunches, sync, syncOne, verdicts, workplace } from './punching';

const server = useTestServer();

function inAndOut(count: number, fields: () => object = () => ({})) {
  return range(count).map(i => {
    const at = toIso(server.clock.now - (count - i) * 2 * MINUTE);
    return punch(i % 2 === 0 ? 'in' : 'out', '09:00', { at, ...fields() });
  });
}

test('answers each unreadable punch without failing the others', async () => {
  const { phone } = await workplace(server);
  const faults = [
    { id: 'not-a-uuid' },
    { type: 'lunch' },
    { at: '2026-12-14T09:00' },
    { at: '2026-02-30T09:00:00Z' },
    { lat: 91 },
    { ageMs: -1 },
    { accuracyM: { toString: 1 } },
  ];
  const bad = [...faults.map(fields => punch('in', '09:00', fields)), null, 7, 'in', [], {}];
  const { results } = await phone.call(syncPunches, {
    body: { punches: [...bad, punch('in', '09:00')] },
  });
  expect(verdicts(results)).toEqual([...bad.map(() => 'invalid'), 'synced']);
  expect(results[0]?.id).toBe('not-a-uuid');
  expect(await storedPunches(phone)).toHaveLength(1);
});

test('takes an id in capitals as the same punch, and answers with it as sent', async () => {
  const { phone } = await workplace(server, 'face');
  const sent = punch('in', '09:00', { photo: scriptedSample() });
  const id = sent.id.toUpperCase();
  expect(await syncOne(phone, { ...sent, id })).toMatchObject({ id, verifyResult: 'passed' });
  expect(await syncOne(phone, sent)).toMatchObject({ id: sent.id, syncState: 'synced' });
});

test('gives the reason in the language asked for', async () => {
  const { phone } = await workplace(server);
  const input = { ...syncInput([punch('in', '10:00')]), headers: { 'accept-language': 'ur' } };
  expect((await phone.call(syncPunches, input)).results[0]?.message).toBe('ڈیوائس کی گھڑی آگے ہے');
});

test('takes 200 punches with both samples, and refuses 201', async () => {
  const { phone, worker } = await workplace(server, 'face_voice');
  const samples = () => ({ photo: scriptedSample(), voice: scriptedSample() });
  expect((await phone.send(syncPunches, syncInput(inAndOut(201)))).status).toBe(422);
  expect(verdicts(await sync(phone, ...inAndOut(200, samples)))).toEqual(Array(200).fill('synced'));
  expect(filesOnDisk(server, worker.companyId)).toHaveLength(406);
}, 120_000);

test('refuses a request of over 25 MB and stores none of it', async () => {
  const { phone } = await workplace(server, 'face');
  const batch = inAndOut(3, () => ({ photo: Buffer.alloc(8.4 * MEGABYTE) }));
  expect(await phone.send(syncPunches, syncInput(batch))).toMatchObject({
    status: 413,
    body: { code: 'too_large' },
  });
  expect(await storedPunches(phone)).toEqual([]);
});

test('reads the batch from a file part too', async () => {
  const { phone } = await workplace(server);
  const batch = Buffer.from(JSON.stringify({ punches: [punch('in', '09:00')] }));
  const { results } = await phone.call(syncPunches, { form: [['batch', batch]] });
  expect(verdicts(results)).toEqual(['synced']);
});

test.each([
  ['other', '{}', 'batch'],
  ['batch', '{"punches": [', 'batch'],
  ['batch', '{}', 'punches'],
])('names the fault in a form whose field %s is %s', async (name, value, field) => {
  const { phone } = await workplace(server);
  const reply = await phone.send(syncPunches, { form: [[name, value]] });
  expect(reply).toMatchObject({ status: 422, body: { errors: { [field]: expect.any(String) } } });
});

test('tells an owner who is not on the payroll that they cannot punch', async () => {
  const { admin } = await workplace(server);
  const reply = await admin.send(syncPunches, syncInput([punch('in', '09:00')]));
  expect(reply).toMatchObject({ status: 403, body: { code: 'not_an_employee' } });
});
