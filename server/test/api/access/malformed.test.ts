import { pathWith } from '@paband/core/api/endpoint';
import { expect, test } from 'vitest';
import { endpointOf } from '../../../../dev/endpoint-of';
import type { ApiInput } from '../../../../dev/api-client';
import { BROKEN_BODIES, spoiledRequests } from './malformed';
import { rightfulCaller, ROUTES, type CallerName } from './outcomes';
import { validPunch } from './requests';
import { useStage } from './stage';

const { server, places, clientOf, requestFor, attempt, rewind } = useStage();

/** An odd value that was taken must not break what is worked out from it later. */
async function statusesOfReaders() {
  const readers = [
    ['POST /payroll/preview', 'admin'],
    ['GET /me/clock', 'employee'],
    ['POST /kiosk/cache', 'kiosk'],
  ] as const;
  const replies = await Promise.all(
    readers.map(([route, who]) => clientOf(who).send(endpointOf(route), requestFor(route, who))),
  );
  return replies.map(reply => reply.status);
}

async function trySpoiling(route: string, caller: CallerName, valid: ApiInput) {
  const endpoint = endpointOf(route);
  for (const [fault, request] of spoiledRequests(endpoint, valid, ROUTES.indexOf(route))) {
    const { status } = await clientOf(caller).send(endpoint, request);
    const wrote = status < 300 && endpoint.method !== 'GET';
    const statuses = [status, ...(wrote ? await statusesOfReaders() : [])];
    expect.soft(Math.max(...statuses), `${fault} gave ${statuses}`).toBeLessThan(500);
    const changes = await rewind();
    if (status >= 300) expect.soft(changes, fault).toEqual([]);
    // A NUL or half of a surrogate pair would be stored as one of these.
    expect.soft(JSON.stringify(changes), fault).not.toMatch(/\\ud|\\u0000|\ufffd/);
  }
}

test.for(ROUTES)('%s survives a bad value in each field', async route => {
  const caller = rightfulCaller(route);
  await trySpoiling(route, caller, requestFor(route, caller));
  expect((await attempt(route, caller)).outcome).toBe('ok');
});

test.for(['leaver', 'kiosk'] as const)('a punch from a %s survives the same', async caller => {
  const { photo, voice, ...punch } = validPunch(places.ours);
  const punches = [{ ...punch, ageMs: 60_000, mocked: false, platform: 'android', canRetry: true }];
  await trySpoiling('POST /punches/sync', caller, { body: { punches } });
});

test.for(BROKEN_BODIES)('no route fails on %s', async ([, mediaType, body]) => {
  for (const route of ROUTES) {
    const { method, path, ...takes } = endpointOf(route);
    if (!takes.body && !takes.upload) continue;
    const caller = rightfulCaller(route);
    const authorization = `Bearer ${clientOf(caller).accessToken}`;
    const reply = await fetch(server.url + pathWith(path, requestFor(route, caller).params), {
      method,
      headers: { authorization, 'content-type': mediaType },
      body,
    });
    expect.soft([400, 415, 422], `${route}: ${await reply.text()}`).toContain(reply.status);
  }
  expect(await rewind()).toEqual([]);
});
