import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pino } from 'pino';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { createDatabase } from '../../../dev/postgres';
import { openDatabase } from '../../src/database/database';
import { buildServer } from '../../src/http/server';
import { folderStore } from '../../src/media/folder-store';
import { encrypting } from '../../src/media/media-store';
import { deriveKeys } from '../../src/secrets/keys';
import type { Services } from '../../src/services';
import { ScriptedMatcher } from './scripted-matcher';
import { TestClient } from './test-client';

declare module 'vitest' {
  interface ProvidedContext {
    postgresUrl?: string;
  }
}

/** A Monday. */
const START = '2026-12-14T09:00';

/** ISO text for a time in Pakistan, such as `2026-12-14T09:00`. */
export const pkTime = (local: string) => new Date(`${local}+05:00`).toISOString();

/** Stands still until a test moves it. */
class TestClock {
  now = Date.parse(pkTime(START));

  set(local: string) {
    this.now = Date.parse(pkTime(local));
  }

  advance(milliseconds: number) {
    this.now += milliseconds;
  }
}

/** The real server on an empty database: SQLite, or PostgreSQL in the project of that name. */
export async function startTestServer(overrides: Partial<Services> = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), 'paband-test-'));
  const postgresUrl = inject('postgresUrl');
  const address = postgresUrl
    ? { url: await createDatabase(postgresUrl) }
    : { file: path.join(folder, 'paband.sqlite') };

  const clock = new TestClock();
  const log = pino({ level: 'error' });
  const keys = deriveKeys('the secret of the tests');
  const matchers = {
    face: new ScriptedMatcher('image/jpeg'),
    voice: new ScriptedMatcher('audio/wav'),
  };
  const services: Services = {
    database: await openDatabase(address, log),
    media: encrypting(folderStore(path.join(folder, 'media')), keys.storage),
    matchers,
    mail: null,
    sms: null,
    keys,
    now: () => clock.now,
    log,
    assetsDir: folder,
    policy: {
      requestsPerMinute: 1e6,
      messagesPerDay: { company: 1e6, server: 1e6 },
      trustedProxies: ['127.0.0.1'],
      publicUrl: null,
    },
    ...overrides,
  };
  const http = await buildServer(services);
  const url = await http.listen({ host: '127.0.0.1', port: 0 });

  async function close() {
    http.server.closeAllConnections();
    await http.close();
    await services.database.close();
    rmSync(folder, { recursive: true, force: true });
  }
  return {
    url,
    folder,
    address,
    services,
    clock,
    matchers,
    api: new TestClient(services, url),
    close,
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** One server for a file's tests, each of which makes its own company and starts at `START`. */
export function useTestServer(overrides?: () => Partial<Services> | Promise<Partial<Services>>) {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(await overrides?.())));
  beforeEach(() => server.clock.set(START));
  afterAll(() => server.close());
  return server;
}
