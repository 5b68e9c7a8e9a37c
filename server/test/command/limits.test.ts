import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getMe, signUp } from '@paband/core/api/auth';
import { importEmployees } from '@paband/core/api/employee-import';
import type { Endpoint } from '@paband/core/api/endpoint';
import { enroll } from '@paband/core/api/enrollments';
import { getHealth } from '@paband/core/api/health';
import { syncPunches } from '@paband/core/api/sync';
import { range } from 'es-toolkit';
import { zipSync } from 'fflate';
import sharp from 'sharp';
import { afterEach, beforeAll, expect, test } from 'vitest';
import wavefile from 'wavefile';
import { ArraySchema, type AnyObjectSchema } from 'yup';
import { ApiClient, type ApiReply } from '../../../dev/api-client';
import { hire, sampleCompany, TEST_PASSWORD } from '../../../dev/sample-company';
import { pairKiosk } from '../../../dev/sample-kiosk';
import { enrollInput, syncInput } from '../../../dev/sample-punches';
import { startServerProcess } from '../../../dev/server-process';
import { allRoutes } from '../../src/http/all-routes';
import { punchNow } from './support';

const MB = 1024 * 1024;
const HEAP_CAP_MB = 128;
/** For the whole process: buffers, and both matchers with their models. */
const MEMORY_CAP_MB = 640;

async function startCapped(folder: string) {
  const server = await startServerProcess({
    PABAND_DATA: folder,
    MATCHER_WORKERS: '1',
    NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MB}`,
  });
  const api = new ApiClient(server.url);
  const company = await sampleCompany(api);
  return { ...server, ...company, api, company, worker: await hire(company) };
}

let site: Awaited<ReturnType<typeof startCapped>>;

beforeAll(async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'paband-limits-'));
  site = await startCapped(folder);
  return () => site.stop('SIGKILL').then(() => rmSync(folder, { recursive: true }));
});

afterEach(async () => {
  expect((await site.api.send(getHealth)).status).toBe(200);
  const status = `/proc/${site.pid}/status`;
  if (!existsSync(status)) return;
  const peakKb = Number(/VmHWM:\s*(\d+)/.exec(readFileSync(status, 'utf8'))?.[1]);
  expect(peakKb / 1024).toBeLessThan(MEMORY_CAP_MB);
});

function expectRefusal(reply: ApiReply, status: number, words: string) {
  expect(JSON.stringify(reply.body)).toContain(words);
  expect(reply.status).toBe(status);
}

const blank = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'grey' } });

const small = () => blank(64, 64).jpeg().toBuffer();

function silence(seconds: number, rate: number) {
  const wave = new wavefile.WaveFile();
  wave.fromScratch(1, rate, '16', new Int16Array(seconds * rate));
  return wave.toBuffer();
}

const paddedTo = (length: number, file: Uint8Array) => Buffer.concat([file], length);

test.for([
  ['a photo over 10 MB', 'face', '10 MB', async () => paddedTo(10 * MB + 1, await small())],
  [
    'a photo over 50 megapixels',
    'face',
    '50 megapixels',
    () => blank(10_000, 5001).png().toBuffer(),
  ],
  ['a recording over 5 MB', 'voice', '5 MB', () => paddedTo(5 * MB + 1, silence(2, 8000))],
  ['a recording over 30 s', 'voice', '30 seconds', () => silence(31, 8000)],
] as const)('%s', async ([, kind, words, make]) => {
  const other = kind === 'face' ? await small() : silence(2, 8000);
  const request = enrollInput(site.worker.id, kind, [await make(), other, other]);
  expectRefusal(await site.admin.send(enroll, request), 413, words);
});

test('a photo that is no JPEG, PNG or WebP', async () => {
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="64" height="64"/>');
  const photos = [await blank(64, 64).gif().toBuffer(), await blank(64, 64).tiff().toBuffer(), svg];
  const reply = await site.admin.send(enroll, enrollInput(site.worker.id, 'face', photos));
  expectRefusal(reply, 422, '["unreadable","unreadable","unreadable"]');
});

test('a photo that is empty, cut off or not an image', async () => {
  const photos = [Buffer.alloc(0), (await small()).subarray(0, 100), Buffer.from('not a photo')];
  const reply = await site.admin.send(enroll, enrollInput(site.worker.id, 'face', photos));
  expectRefusal(reply, 422, '["unreadable","unreadable","unreadable"]');
});

test('a sync of 201 punches', async () => {
  const punches = range(201).map(() => punchNow('in'));
  expectRefusal(await site.worker.api.send(syncPunches, syncInput(punches)), 422, '200');
});

test.for([
  ['a sync over 25 MB', syncPunches, 25],
  ['an import over 10 MB', importEmployees, 10],
] as const)('%s is refused before its end has arrived', async ([, { method, path }, megabytes]) => {
  const hangUp = new AbortController();
  const header = '--cut\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
  const start = paddedTo((megabytes + 0.25) * MB, Buffer.from(header));
  const reply = await fetch(site.url + path, {
    method,
    headers: {
      authorization: `Bearer ${site.admin.accessToken}`,
      'content-type': 'multipart/form-data; boundary=cut',
    },
    body: new ReadableStream({ start: endless => endless.enqueue(start) }),
    duplex: 'half',
    signal: hangUp.signal,
  });
  const { status, headers } = reply;
  expectRefusal({ status, headers, body: await reply.json() }, 413, `${megabytes} MB`);
  hangUp.abort();
});

const COLUMNS = 'code,name,cnic,phone,location,schedule,salary\n';
const row = (i: number) => `${i},Ali,${3520200000000 + i},0${3000000000 + i},Shop,Day shift,1\n`;

test.for([
  ['20,001 rows', '20,000 rows', () => COLUMNS + range(20_001).map(row).join('')],
  ['millions of rows', '20,000 rows', () => COLUMNS + 'a\n'.repeat(4 * MB)],
  ['millions of columns', 'too many cells', () => COLUMNS + 'a,'.repeat(4 * MB)],
  [
    '40 kB that unpack to 40 MB',
    'too many cells',
    () => zipSync({ 'a.xml': Buffer.alloc(40 * MB) }),
  ],
] as const)('an import of %s', async ([, words, make]) => {
  const reply = await site.admin.send(importEmployees, { form: [['file', Buffer.from(make())]] });
  expectRefusal(reply, 413, words);
});

const ENDPOINTS = allRoutes.map(route => route.endpoint);
const fieldsOf = (schema: Endpoint['body']) =>
  (schema as AnyObjectSchema | undefined)?.fields ?? {};

test('367 days, in every query that takes a range', async () => {
  const ranged = ENDPOINTS.filter(({ query }) => 'to' in fieldsOf(query));
  expect(ranged.length).toBeGreaterThan(5);
  for (const endpoint of ranged) {
    const until = (to: string) =>
      site.admin.send(endpoint, { query: { employeeId: site.worker.id, from: '2024-01-01', to } });
    expect((await until('2024-12-31')).status, endpoint.path).toBe(200);
    expectRefusal(await until('2025-01-01'), 422, '366');
  }
});

test('300,000 items, in every list that a body takes', async () => {
  const kiosk = await pairKiosk(site.company);
  for (const endpoint of ENDPOINTS) {
    for (const [name, field] of Object.entries(fieldsOf(endpoint.body))) {
      if (!(field instanceof ArraySchema)) continue;
      const caller = endpoint.allow.includes('admin') ? site.admin : kiosk.api;
      const body = { [name]: Array(300_000).fill({}) };
      expectRefusal(await caller.send(endpoint, { params: site.worker, body }), 422, `"${name}":`);
    }
  }
});

test("one account's 1,201st request in a minute", async () => {
  const { api } = await hire(site.company);
  for (let sent = 0; sent < 1200; sent += 20)
    await Promise.all(range(20).map(() => api.call(getMe)));
  const reply = await api.send(getMe);
  expectRefusal(reply, 429, 'rate_limited');
  expect(reply.headers.has('retry-after')).toBe(true);
  expect((await site.worker.api.send(getMe)).status).toBe(200);
});

test("one address's 21st sign-up in an hour", async () => {
  const request = (i: number) => ({
    body: { companyName: 'A', ownerName: 'B', email: `${i}@example.com`, password: TEST_PASSWORD },
    headers: { 'x-forwarded-for': '198.51.100.1' },
  });
  await Promise.all(range(20).map(i => site.api.call(signUp, request(i))));
  expectRefusal(await site.api.send(signUp, request(20)), 429, 'too_many_attempts');
});
