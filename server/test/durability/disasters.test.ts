import { randomBytes, randomUUID } from 'node:crypto';
import { syncPunches } from '@paband/core/api/sync';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../../../dev/api-client';
import { Drill, surviveKills } from '../../../dev/durability/drill';
import { findPostgres } from '../../../dev/find-postgres';
import { fixedScoreSettings } from '../../../dev/fixed-score-settings';
import { createDatabase, startPostgres, type Postgres } from '../../../dev/postgres';
import { sampleCompany, SHOP } from '../../../dev/sample-company';
import { hireEnrolled, syncInput } from '../../../dev/sample-punches';
import type { ProcessSettings } from '../../../dev/server-process';
import { smallDisk } from './small-disk';

function newDrill(settings?: ProcessSettings, disk?: string) {
  const drill = new Drill(settings, disk);
  onTestFinished(() => drill.close());
  return drill;
}

describe('one server on SQLite', () => {
  test('loses no acknowledged punch or photo when it is killed under load', async () => {
    const { counts } = await surviveKills(newDrill(), 4);
    expect(counts.unanswered).toBeGreaterThan(0);
    expect(counts.failed).toBe(0);
  });

  test.runIf(process.platform === 'linux')(
    'answers 5xx while its disk is full, and carries on once there is room',
    async () => {
      const disk = smallDisk();
      const drill = newDrill({}, disk.folder);
      const { pid } = await drill.startServer();
      const rush = await drill.startRush();
      // At first SQLite's log is still growing, and fails. Later it has room, and only photos fail.
      for (const bytes of [0, 500_000, 30_000]) {
        disk.leaveRoom(pid, bytes);
        await rush.until('failed', 30);
        disk.makeRoom(pid);
        await rush.until('acknowledged', 80);
      }
      await drill.killOldestServer();
      await drill.startServer();
      await drill.checkNothingLost(rush);
    },
  );
});

describe.runIf(process.env.CI ?? findPostgres())('two servers on one PostgreSQL', () => {
  let postgres: Postgres;
  beforeAll(async () => void (postgres = await startPostgres()));
  afterAll(() => postgres.stop());

  async function twoServers(settings?: ProcessSettings) {
    const drill = newDrill({ ...settings, DATABASE_URL: await createDatabase(postgres.url) });
    return { drill, first: await drill.startServer(), second: await drill.startServer() };
  }

  test("take one employee's punches at once and agree, through a kill and a database crash", async () => {
    const { drill } = await twoServers();
    const rush = await drill.startRush();
    await rush.until('acknowledged', 150);
    expect(rush.counts).toMatchObject({ failed: 0, unanswered: 0 });

    await postgres.crashAndRestart();
    await rush.until('acknowledged', 50);
    expect(rush.counts.failed).toBeGreaterThan(0);
    expect(rush.counts.unanswered).toBe(0);

    await drill.killOldestServer();
    await drill.startServer();
    await rush.until('acknowledged', 50);
    await drill.checkNothingLost(rush);
  });

  test("share the count of an employee's face attempts", async () => {
    const { first, second } = await twoServers(fixedScoreSettings({ face: 0.4 }));
    const { api } = await hireEnrolled(await sampleCompany(new ApiClient(first.url)), 'face');
    const results = [];
    for (const { url } of [first, second, first]) {
      const punch = { ...SHOP, id: randomUUID(), type: 'in', at: new Date().toISOString() };
      const input = syncInput([{ ...punch, canRetry: true, photo: randomBytes(100) }]);
      results.push(...(await new ApiClient(url, api.accessToken).call(syncPunches, input)).results);
    }
    expect(results).toMatchObject([
      { attemptsLeft: 2 },
      { attemptsLeft: 1 },
      { syncState: 'synced', verifyResult: 'failed' },
    ]);
  });
});
