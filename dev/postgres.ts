import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { findPostgres } from './find-postgres';
import { freePort } from './free-port';
import { skipTestsOf } from './skipping';

export interface Postgres {
  url: string;
  /** Stops at once, as in a crash, and starts again once `meanwhile` is done. */
  crashAndRestart(meanwhile?: () => Promise<void>): Promise<void>;
  stop(): Promise<void>;
}

// PostgreSQL refuses to run as root.
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOfNobody = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOfNobody('-u'), gid: idOfNobody('-g') };
}

/** Whether tests that need PostgreSQL must be skipped. */
export function lacksPostgres(): boolean {
  return !findPostgres() && skipTestsOf('PostgreSQL', 'PostgreSQL is not installed');
}

/** Starts a throwaway PostgreSQL server on loopback. */
export async function startPostgres(): Promise<Postgres> {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed');
  const folder = mkdtempSync(path.join(tmpdir(), 'paband-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);

  async function run(program: string, ...args: string[]): Promise<void> {
    const file = path.join(programs ?? '', program);
    await promisify(execFile)(file, ['-D', 'data', ...args], { cwd: folder, ...user });
  }
  const port = await freePort();
  const options = `-h 127.0.0.1 -p ${port} -k ${folder} -N 300`;
  const start = (): Promise<void> => run('pg_ctl', '-w', '-l', 'log', '-o', options, 'start');
  const crash = (): Promise<void> => run('pg_ctl', '-w', '-m', 'immediate', 'stop');

  await run('initdb', '-U', 'paband', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://paband@127.0.0.1:${port}/postgres`,
    crashAndRestart: meanwhile => crash().then(meanwhile).finally(start),
    stop: () => crash().then(() => rmSync(folder, { recursive: true })),
  };
}

/** Makes an empty database on a server, and gives its URL. */
export async function createDatabase(serverUrl: string): Promise<string> {
  const name = `paband_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(name, serverUrl).href;
}
