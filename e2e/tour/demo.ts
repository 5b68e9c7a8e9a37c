import { spawn } from 'node:child_process';
import path from 'node:path';
import { signIn } from '@paband/core/api/auth';
import { startPairing } from '@paband/core/api/devices';
import { listEmployees } from '@paband/core/api/employees';
import { listPayslips } from '@paband/core/api/payslips';
import type { Page } from '@playwright/test';
import { ApiClient } from '../../dev/api-client';
import { LOGINS } from '../../dev/demo/cast';
import { TEST_PASSWORD } from '../../dev/sample-company';
import { TEST_PIN } from '../../dev/sample-kiosk';
import { watchProcess } from '../../dev/watch-process';
import { test as base } from '../support/fixtures';

const DEMO = path.join(import.meta.dirname, '../../dev/demo/main.ts');

async function lookUp(api: ApiClient) {
  const as = async (email: string) =>
    api.as((await api.call(signIn, { body: { email, password: TEST_PASSWORD } })).accessToken);
  const [admin, own] = [await as(LOGINS.owner), await as(LOGINS.worker)];
  const [worker] = (await own.call(listEmployees)).items;
  const [payslip] = (await own.call(listPayslips)).items;
  async function pairingCode() {
    const body = { locationId: worker.locationId, pin: TEST_PIN };
    return (await admin.call(startPairing, { body })).pairingCode;
  }
  return { worker, payslip, pairingCode };
}

export type Demo = Awaited<ReturnType<typeof lookUp>>;

/** Runs against what `npm run demo` starts. */
export const test = base.extend<object, { demo: Demo }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    async ({}, use) => {
      const env = { ...process.env, PORT: '0' };
      const demo = watchProcess(spawn(process.execPath, ['--import', 'tsx', DEMO], { env }));
      await use({ ...demo, url: await demo.printed(/ready at (\S+)\n/) });
      await demo.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  demo: [
    async ({ server }, use) => use(await lookUp(new ApiClient(server.url))),
    { scope: 'worker' },
  ],
});

/** Saves a theme and language, which hold from the next page that is loaded. */
export function prefer(page: Page, { scheme, language }: { scheme: string; language: string }) {
  return page.evaluate(
    async preferences => {
      const opening = indexedDB.open('paband');
      await new Promise(resolve => (opening.onsuccess = resolve));
      const saving = opening.result.transaction('entries', 'readwrite');
      for (const [name, value] of Object.entries(preferences)) {
        saving.objectStore('entries').put(value, `preference/${name}`);
      }
      await new Promise(resolve => (saving.oncomplete = resolve));
    },
    { scheme, language },
  );
}
