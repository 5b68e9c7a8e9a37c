import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { ApiClient } from '../../dev/api-client';
import { sampleCompany, type SampleCompany } from '../../dev/sample-company';
import { startServerProcess, type ServerProcess } from '../../dev/server-process';
import { attachCamera, type FakeCamera } from './camera';

export const DESKTOP = { width: 1280, height: 800 };

// Chromium's own PDF viewer loads from the last two.
const INSIDE_BROWSER = ['data:', 'chrome:', 'chrome-extension:'];

interface TestFixtures {
  api: ApiClient;
  company: SampleCompany;
  camera: FakeCamera;
  staysPrivate: void;
}

/** Each test runs against the built server with its real matchers, in a company of its own. */
export const test = base.extend<TestFixtures, { server: ServerProcess }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    async ({}, use) => {
      const folder = mkdtempSync(path.join(tmpdir(), 'paband-e2e-'));
      const server = await startServerProcess({
        PABAND_DATA: folder,
        TZ: 'America/Los_Angeles',
        NODE_OPTIONS: `--require "${path.join(import.meta.dirname, 'report-connections.cjs')}"`,
      });
      await use(server);
      await server.stop();
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  api: ({ server }, use) => use(new ApiClient(server.url)),
  company: async ({ api }, use) => use(await sampleCompany(api)),
  camera: async ({ context }, use) => use(await attachCamera(context)),

  staysPrivate: [
    async ({ context, server }, use) => {
      const faults: string[] = [];
      context.on('request', request => {
        const { origin, protocol } = new URL(request.url());
        if (origin !== server.url && !INSIDE_BROWSER.includes(protocol))
          faults.push(`Asked ${request.url()}`);
      });
      context.on('console', message => {
        if (message.text().includes('Content Security Policy')) faults.push(message.text());
      });
      context.on('weberror', thrown => faults.push(String(thrown.error().stack)));
      await use();
      expect(faults).toEqual([]);
      expect(server.output()).not.toContain('OUTGOING CONNECTION');
    },
    { auto: true },
  ],
});
