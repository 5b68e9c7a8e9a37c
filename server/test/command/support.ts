import { randomBytes } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Kysely } from 'kysely';
import { afterAll, expect, onTestFinished } from 'vitest';
import { ApiClient } from '../../../dev/api-client';
import { createDatabase, startPostgres } from '../../../dev/postgres';
import { startS3 } from '../../../dev/s3';
import {
  startCommand,
  startServerProcess,
  type ProcessSettings,
} from '../../../dev/server-process';
import type { Tables } from '../../src/database/tables';
import { createLog } from '../../src/startup/log';
import { readSettings } from '../../src/startup/settings';
import { withExistingDatabase } from '../../src/startup/storage';
import { punch } from '../api/punches/punching';

export const PATIENTLY = { timeout: 60_000 };

export const newSecret = () => randomBytes(24).toString('hex');

export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'paband-command-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

export const newDataFolder = () => ({ PABAND_DATA: scratchFolder() });

export const filesIn = (folder: string) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.relative(folder, path.join(entry.parentPath, entry.name)))
    .sort();

/** The built server, until the test ends. */
export async function serve(settings: ProcessSettings) {
  const server = await startServerProcess({
    MATCHER_WORKERS: '1',
    RATE_LIMIT_PER_MIN: '1000000',
    ...settings,
  });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return { ...server, api: new ApiClient(server.url) };
}

/** The same account, calling another server. */
export const via = (server: { api: ApiClient }, client: ApiClient) =>
  server.api.as(client.accessToken!);

/** What a command that must fail printed. */
export async function refusal(args: string[], settings: ProcessSettings) {
  const command = startCommand(args, settings);
  onTestFinished(async () => void (await command.stop('SIGKILL')));
  expect(await command.exited, command.output()).toBe(1);
  expect(command.output()).not.toMatch(/^ +at /m);
  return command.output();
}

export const inDatabase = <T>(
  settings: ProcessSettings,
  work: (db: Kysely<Tables>) => Promise<T>,
) => withExistingDatabase(readSettings(settings), createLog('error'), work);

export const punchNow = (type: 'in' | 'out', fields: object = {}) =>
  punch(type, '09:00', { at: new Date().toISOString(), ...fields });

/** A server that the first test to ask for it starts, and the file's other tests share. */
function shared<T extends { stop(): Promise<void> }>(start: () => Promise<T>) {
  let started: Promise<T> | undefined;
  afterAll(async () => (await started)?.stop());
  return () => (started ??= start());
}

export function useBackends() {
  const postgres = shared(startPostgres);
  const s3 = shared(startS3);
  return {
    postgres,
    newDatabase: async () => ({ DATABASE_URL: await createDatabase((await postgres()).url) }),
    newBucket: async () => (await s3()).createBucket(),
  };
}
