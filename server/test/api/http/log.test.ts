import { getCompany } from '@paband/core/api/company';
import { attempt } from 'es-toolkit';
import { sql } from 'kysely';
import { beforeEach, expect, test, vi } from 'vitest';
import { hire, sampleCompany, SHOP, TEST_PASSWORD } from '../../../../dev/sample-company';
import { createLog } from '../../../src/startup/log';
import { useTestServer } from '../../support/test-server';

let logged = '';
const log = createLog('error', { write: line => void (logged += line) });
const server = useTestServer(() => ({ log }));
beforeEach(() => void (logged = ''));

test("a database's complaint is logged without the values that it repeats", async () => {
  const { cnic, name } = await hire(await sampleCompany(server.api), { name: 'Nasreen Akhtar' });
  const statements = [
    sql`update employees set code = null`,
    sql`update locations set name = null`,
    sql`update employees set code = null, version = ${name}`,
    sql`update locations set name = null, "radiusM" = ${cnic}`,
  ];
  for (const statement of statements) {
    await statement.execute(server.services.database.acrossCompanies).catch(err => log.error(err));
  }
  expect(logged.match(/"code":"(SQLITE_CONSTRAINT|2[23])/g)).toHaveLength(4);
  for (const personal of [cnic, 'Nasreen', SHOP.lng])
    expect(logged).not.toContain(String(personal));
});

test('a failed request is logged by its route and stack, without its query or token', async () => {
  const { admin } = await sampleCompany(server.api);
  const [cause] = attempt(() => JSON.parse(TEST_PASSWORD));
  vi.spyOn(server.services.database, 'forCompany').mockImplementationOnce(() => {
    throw new Error(`No ${admin.accessToken} for 35202-1234567-1 or a@example.com at 74.35`, {
      cause,
    });
  });
  const { status, body } = await admin.send(getCompany, { query: { search: 'Nasreen' } });
  expect(status).toBe(500);
  expect(JSON.parse(logged)).toMatchObject({
    route: '/company',
    err: {
      message: 'No … for … or … at …',
      stack: expect.arrayContaining([expect.stringContaining('log.test.ts')]),
      cause: { type: 'SyntaxError' },
    },
  });
  expect(logged + JSON.stringify(body)).not.toMatch(/Nasreen|chai at|1234567|eyJ/);
});
