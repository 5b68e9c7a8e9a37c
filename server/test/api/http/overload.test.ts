import { once } from 'node:events';
import { request } from 'node:http';
import { signIn } from '@paband/core/api/auth';
import { syncPunches } from '@paband/core/api/sync';
import { noop, range } from 'es-toolkit';
import Fastify, { type InjectOptions } from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import type { ApiClient } from '../../../../dev/api-client';
import { hire, sampleCompany } from '../../../../dev/sample-company';
import { syncInput } from '../../../../dev/sample-punches';
import type { Caller } from '../../../src/access/caller';
import { answerWithProblem } from '../../../src/http/errors';
import { shedOverload } from '../../../src/http/overload';
import { MEGABYTE } from '../../../src/http/uploads';
import { scriptedSample } from '../../support/scripted-matcher';
import { useTestServer } from '../../support/test-server';
import { punch, syncOne, workplace } from '../punches/punching';

const server = useTestServer();
const PATIENTLY = { timeout: 20_000 };

const FULL_BATCH = {
  path: '/punches/sync',
  type: 'multipart/form-data; boundary=x',
  size: 25 * MEGABYTE,
};

/** Announces a body, and then sends none of it. */
function stall({ accessToken }: ApiClient, { path, type, size } = FULL_BATCH) {
  const upload = request(server.url + path, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': type,
      'content-length': size,
    },
  });
  upload.flushHeaders();
  onTestFinished(() => void upload.destroy());
  return upload.on('error', noop);
}

/** One request from each, which is one more than their share holds. */
async function fillShare(senders: ApiClient[], body = FULL_BATCH) {
  const uploads = senders.map(sender => stall(sender, body));
  const [refused] = await Promise.any(uploads.map(upload => once(upload, 'response')));
  expect(refused.statusCode).toBe(503);
  return uploads;
}

async function threePhones() {
  const { company, phone } = await workplace(server, 'face');
  return [phone, (await hire(company)).api, (await hire(company)).api];
}

const sendBacklog = (phone: ApiClient) =>
  phone.send(
    syncPunches,
    syncInput([punch('out', '07:00', { photo: Buffer.alloc(5 * MEGABYTE) })]),
  );

test('uploads in flight fill their room, of which one company gets half, and a clock-in still passes', async () => {
  const [a, b, [c]] = await Promise.all([1, 2, 3].map(threePhones));
  const stalled = await fillShare(a);
  expect((await sendBacklog(c)).status).toBe(200);

  stalled.push(...(await fillShare(b)));
  const { headers, body } = await sendBacklog(c);
  expect(Number(headers.get('retry-after'))).toBeGreaterThanOrEqual(2);
  expect(body).toMatchObject({ status: 503, code: 'overloaded' });
  expect(await syncOne(a[0], punch('in', '09:00', { photo: scriptedSample() }))).toMatchObject({
    verifyResult: 'passed',
  });

  for (const upload of stalled) upload.destroy();
  await expect.poll(async () => (await sendBacklog(a[0])).status, PATIENTLY).toBe(200);
});

test("one account's stalled requests hold up neither a colleague nor another company", async () => {
  const company = await sampleCompany(server.api);
  const [{ api: stuck }, colleague] = [await hire(company), await hire(company)];
  await fillShare(Array(251).fill(stuck), { ...FULL_BATCH, type: 'application/json', size: 100 });
  for (const phone of [colleague.api, (await workplace(server)).phone]) {
    expect((await phone.send(syncPunches, syncInput([punch('in', '09:00')]))).status).toBe(200);
  }
});

/** How many of these requests are let in while none of them is answered. */
async function admitted(requests: InjectOptions[]) {
  const http = Fastify().setErrorHandler(answerWithProblem);
  shedOverload(http);
  http.addHook('onRequest', async request => {
    const { company: companyId, user: userId } = request.headers;
    if (userId) request.caller = { companyId, userId } as Caller;
  });
  const held: (() => void)[] = [];
  const hold = () => new Promise(resolve => held.push(() => resolve('done')));
  http.get('/work', hold);
  http.post('/sign-in', { config: { endpoint: signIn } }, hold);
  http.get('/after', async () => 'done');

  let refused = 0;
  const sent = requests.map(async each => {
    if ((await http.inject(each)).statusCode === 503) refused += 1;
  });
  await expect.poll(() => held.length + refused, PATIENTLY).toBe(requests.length);
  for (const answer of held) answer();
  await Promise.all(sent);
  expect((await http.inject('/after')).statusCode).toBe(200);
  return held.length;
}

const work = (company: number, user: number): InjectOptions => ({
  url: '/work',
  headers: { company: `company ${company}`, user: `user ${user}` },
});

const signInFrom = (host: number, payload?: object): InjectOptions => ({
  method: 'POST',
  url: '/sign-in',
  remoteAddress: `192.0.2.${host}`,
  payload,
});

test('past 1,000 unanswered requests it refuses more, and a flood of sign-ins has its own count', async () => {
  const flood = range(1010).flatMap(n => [signInFrom(n % 10), work(n, n)]);
  expect(await admitted(flood)).toBe(2000);
});

test('a company gets half of the room, and an account or a signed-out address a quarter', async () => {
  expect(await admitted(range(510).map(n => work(1, n)))).toBe(500);
  expect(await admitted(range(260).map(() => work(1, 1)))).toBe(250);
  expect(await admitted(range(260).map(() => signInFrom(1)))).toBe(250);
  const quarterMegabyte = ['x'.repeat(MEGABYTE / 4 - 4)];
  expect(await admitted(range(70).map(() => signInFrom(1, quarterMegabyte)))).toBe(64);
});

test('large answers are compressed, and small ones are not', async () => {
  const encodingOf = async (path: string) =>
    (await fetch(server.url + path)).headers.get('content-encoding');
  expect([await encodingOf('/openapi.json'), await encodingOf('/health')]).toEqual(['gzip', null]);
});
