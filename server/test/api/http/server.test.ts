import { getHealth } from '@paband/core/api/health';
import { expect, test } from 'vitest';
import { pkTime, useTestServer } from '../../support/test-server';

const server = useTestServer();

test("health gives the server's time", async () => {
  server.clock.set('2026-12-01T10:00');
  expect(await server.api.call(getHealth)).toEqual({
    status: 'ok',
    time: pkTime('2026-12-01T10:00'),
  });
});

test('the root leads to the console', async () => {
  const response = await fetch(server.url, { redirect: 'manual' });
  expect(response.headers.get('location')).toBe('/app/');
});

test("an unknown address is a problem in the caller's language", async () => {
  const response = await fetch(`${server.url}/nowhere`, {
    headers: { 'accept-language': 'ur-PK' },
  });
  expect(response.headers.get('content-type')).toContain('application/problem+json');
  expect(await response.json()).toMatchObject({
    status: 404,
    code: 'not_found',
    detail: 'یہ ریکارڈ نہیں ملا۔',
  });
});

test('the OpenAPI document describes an answer from its schema', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const { schema } = paths['/health'].get.responses[200].content['application/json'];
  expect(Object.keys(schema.properties)).toEqual(['status', 'time']);
});
