import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createEmployee } from '@paband/core/api/employees';
import { pick, range } from 'es-toolkit';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../../../../dev/api-client';
import { sampleCompany, sampleEmployee, type SampleCompany } from '../../../../dev/sample-company';
import { useTestServer } from '../../support/test-server';
import { finalize, issued, preview } from './support';

// More than one batch of drafts.
const PEOPLE = 101;

const server = useTestServer();
let company: SampleCompany;

beforeAll(async () => {
  company = await sampleCompany(server.api);
  for (const body of range(PEOPLE).map(() => sampleEmployee(company))) {
    await company.admin.call(createEmployee, { body });
  }
});

async function finalizeOnDyingServer(month: string, death: object) {
  const child = fork(path.join(import.meta.dirname, 'dying-server.ts'), {
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
  });
  onTestFinished(() => void child.kill());
  const exit = once(child, 'exit');
  const services = pick(server.services, ['keys', 'assetsDir', 'policy']);
  child.send({ ...services, ...death, address: server.address, now: server.clock.now });
  const [url] = await Promise.race([once(child, 'message'), exit]);
  const admin = new ApiClient(url, company.admin.accessToken);
  await expect(finalize({ admin }, { month })).rejects.toThrow('fetch failed');
  expect(await exit).toEqual([null, 'SIGKILL']);
}

test.each([
  [
    'between two batches of drafts',
    '2026-09',
    { write: 'insert', table: 'payslips', nth: 2 },
    false,
  ],
  ['just before the commit', '2026-10', { write: 'insert', table: 'auditEntries', nth: 1 }, false],
  ['just after the commit', '2026-11', { write: 'deleteFrom', table: 'payslips', nth: 1 }, true],
])('a server killed %s leaves a whole period or none', async (_when, month, death, whole) => {
  const { items } = await preview(company, month);
  await finalizeOnDyingServer(month, death);
  expect((await preview(company, month)).period.status).toBe(whole ? 'finalized' : 'previewed');
  expect(await issued(company, month)).toEqual(whole ? items : []);

  const { period } = await finalize(company, { month });
  expect(await issued(company, month)).toEqual(items);
  const db = server.services.database.forCompany(period.companyId);
  expect(
    await db.selectFrom('payslips').select('id').where('month', '=', month).execute(),
  ).toHaveLength(PEOPLE);
});
