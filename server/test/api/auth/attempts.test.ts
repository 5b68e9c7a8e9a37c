import { randomUUID } from 'node:crypto';
import { acceptInvite, signUp } from '@paband/core/api/auth';
import { HOUR, MINUTE } from '@paband/core/time/dates';
import { countBy } from 'es-toolkit';
import { expect, it, onTestFinished } from 'vitest';
import type { ApiClient, ApiReply } from '../../../../dev/api-client';
import { hire, sampleCompany, TEST_PASSWORD } from '../../../../dev/sample-company';
import { countAttempt, limitFailures } from '../../../src/auth/attempts';
import type { Arrival } from '../../../src/http/route';
import { startTestServer, useTestServer } from '../../support/test-server';
import { invite, newVisitor, trySignIn } from './accounts';

const server = useTestServer();

async function statusesOf(times: number, send: (index: number) => Promise<ApiReply>) {
  const replies = await Promise.all(Array.from({ length: times }, (_, index) => send(index)));
  return countBy(replies, reply => reply.status);
}

const tryCode = (api: ApiClient, from: string, code: unknown = 'AAAAAAAA') =>
  api.send(acceptInvite, {
    body: { code, password: TEST_PASSWORD },
    headers: { 'x-forwarded-for': from },
  });

const arrivalFrom = (ip: string) =>
  ({ services: server.services, now: server.clock.now, request: { ip } }) as Arrival;

it('gives an account ten wrong passwords, from anywhere and however its number is typed', async () => {
  const company = await sampleCompany(server.api);
  const { phone } = await hire(company);
  const spellings = [phone, phone.replace('0', '+92 ')];
  const guesses = await statusesOf(16, i => trySignIn(server.api, spellings[i % 2]!, 'a guess'));
  expect(guesses).toEqual({ 401: 10, 429: 6 });

  server.clock.advance(5 * MINUTE);
  const blocked = await trySignIn(server.api, phone);
  expect(blocked.body).toMatchObject({ detail: 'Too many tries. Try again in 10 min.' });
  expect(blocked.headers.get('retry-after')).toBe('600');
  expect((await trySignIn(server.api, company.owner.email)).status).toBe(200);

  server.clock.advance(10 * MINUTE);
  expect((await trySignIn(server.api, phone, 'a slip')).status).toBe(401);
  expect((await trySignIn(server.api, phone)).status).toBe(200);
});

it('never counts a right password', async () => {
  const { owner } = await sampleCompany(server.api);
  expect(await statusesOf(14, () => trySignIn(server.api, owner.email))).toEqual({ 200: 14 });
});

it('refuses a right guess that wrong ones overtook', async () => {
  const arrival = arrivalFrom('198.51.100.1');
  const attempt = { kind: 'password', account: 'overtaken' } as const;
  const slowButRight = limitFailures(arrival, attempt, async () => {
    for (let i = 0; i < 10; i++) await limitFailures(arrival, attempt, async () => false);
    return true;
  });
  await expect(slowButRight).rejects.toMatchObject({ status: 429 });
});

it('lets a factory on one address slip 300 times', async () => {
  const { owner } = await sampleCompany(server.api);
  const factory = { 'x-forwarded-for': '198.51.100.2' };
  for (let i = 0; i < 299; i++)
    await countAttempt(arrivalFrom('198.51.100.2'), { kind: 'password' });
  expect((await trySignIn(server.api, owner.email, TEST_PASSWORD, factory)).status).toBe(200);
  expect((await trySignIn(server.api, owner.email, 'a slip', factory)).status).toBe(401);
  expect((await trySignIn(server.api, owner.email, TEST_PASSWORD, factory)).status).toBe(429);
  expect((await trySignIn(server.api, owner.email)).status).toBe(200);
});

it('counts wrong codes by the address that the proxy saw, and an IPv6 network as one', async () => {
  const { inviteCode } = await invite(await sampleCompany(server.api));
  const guesses = await statusesOf(62, i => tryCode(server.api, `192.0.2.${i}, 2001:db8::${i}`));
  expect(guesses).toEqual({ 422: 60, 429: 2 });
  expect((await tryCode(server.api, '2001:db8::ff', inviteCode)).status).toBe(429);
  expect((await tryCode(server.api, '198.51.100.3', inviteCode)).status).toBe(200);
});

it('ignores a forwarded address when no proxy is trusted', async () => {
  const direct = await startTestServer({
    policy: { ...server.services.policy, trustedProxies: [] },
  });
  onTestFinished(direct.close);
  expect(await statusesOf(61, i => tryCode(direct.api, `192.0.2.${i}`))).toEqual({
    422: 60,
    429: 1,
  });
});

it('takes 20 sign-ups an hour from one address', async () => {
  const headers = newVisitor();
  const register = () => {
    const email = `${randomUUID()}@example.com`;
    const body = { companyName: 'Shop', ownerName: 'Sana', email, password: TEST_PASSWORD };
    return server.api.send(signUp, { body, headers });
  };
  expect(await statusesOf(22, register)).toEqual({ 201: 20, 429: 2 });
  server.clock.advance(HOUR);
  expect((await register()).status).toBe(201);
});
