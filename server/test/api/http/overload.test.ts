import { once } from 'node:events';
import { request } from 'node:http';
import { signIn } from '@paband/core/api/auth';
import { syncPunches } from '@paband/core/api/sync';
import { countBy, noop } from 'es-toolkit';
import Fastify from 'fastify';
import { expect, test } from 'vitest';
import type { ApiClient } from '../../../../dev/api-client';
import { syncInput } from '../../../../dev/sample-punches';
import { answerWithProblem } from '../../../src/http/errors';
import { shedOverload } from '../../../src/http/overload';
import { MEGABYTE } from '../../../src/http/uploads';
import { scriptedSample } from '../../support/scripted-matcher';
import { useTestServer } from '../../support/test-server';
import { punch, syncOne, workplace } from '../punches/punching';

const server = useTestServer();
const PATIENTLY = { timeout: 20_000 };

/** Announces a full batch, and then sends none of it. */
function stalledUpload({ accessToken }: ApiClient) {
  const upload = request(`${server.url}/punches/sync`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': 'multipart/form-data; boundary=x',
      'content-length': 25 * MEGABYTE,
    },
  });
  upload.flushHeaders();
  return upload.on('error', noop);
}

/** Of three full batches, a company's share of the room holds two. */
async function fillShare(phone: ApiClient) {
  const uploads = [phone, phone, phone].map(stalledUpload);
  const [refused] = await Promise.any(uploads.map(upload => once(upload, 'response')));
  expect(refused.statusCode).toBe(503);
  return uploads;
}

const sendBacklog = (phone: ApiClient) =>
  phone.send(
    syncPunches,
    syncInput([punch('out', '07:00', { photo: Buffer.alloc(5 * MEGABYTE) })]),
  );

test('uploads in flight fill their room, of which one company gets half, and a clock-in still passes', async () => {
  const [a, b, c] = await Promise.all(
    [1, 2, 3].map(async () => (await workplace(server, 'face')).phone),
  );
  const stalled = await fillShare(a);
  expect((await sendBacklog(c)).status).toBe(200);

  stalled.push(...(await fillShare(b)));
  const { headers, body } = await sendBacklog(c);
  expect(Number(headers.get('retry-after'))).toBeGreaterThanOrEqual(2);
  expect(body).toMatchObject({ status: 503, code: 'overloaded' });
  expect(await syncOne(a, punch('in', '09:00', { photo: scriptedSample() }))).toMatchObject({
    verifyResult: 'passed',
  });

  for (const upload of stalled) upload.destroy();
  await expect.poll(async () => (await sendBacklog(a)).status, PATIENTLY).toBe(200);
});

test('past 1,000 unanswered requests it refuses more, and a flood of sign-ins has its own count', async () => {
  const http = Fastify().setErrorHandler(answerWithProblem);
  shedOverload(http);
  const gate = new EventTarget();
  const opened = once(gate, 'open').then(() => 'done');
  http.get('/work', () => opened);
  http.post('/sign-in', { config: { endpoint: signIn } }, () => opened);

  const statuses: number[] = [];
  const flood = (method: 'GET' | 'POST', url: string) =>
    Array.from({ length: 1010 }, async () =>
      statuses.push((await http.inject({ method, url })).statusCode),
    );
  const sent = [...flood('POST', '/sign-in'), ...flood('GET', '/work')];
  await expect.poll(() => statuses, PATIENTLY).toHaveLength(20);
  gate.dispatchEvent(new Event('open'));
  await Promise.all(sent);
  expect(countBy(statuses, status => status)).toEqual({ 200: 2000, 503: 20 });
  expect((await http.inject('/work')).statusCode).toBe(200);
});

test('large answers are compressed, and small ones are not', async () => {
  const encodingOf = async (path: string) =>
    (await fetch(server.url + path)).headers.get('content-encoding');
  expect([await encodingOf('/openapi.json'), await encodingOf('/health')]).toEqual(['gzip', null]);
});
