import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getMe, signIn, signOut } from '@paband/core/api/auth';
import { getHealth } from '@paband/core/api/health';
import { getPunchPhoto } from '@paband/core/api/punches';
import { describe, expect, test } from 'vitest';
import { fixedScoreSettings } from '../../../dev/fixed-score-settings';
import { lacksPostgres } from '../../../dev/postgres';
import { lacksS3 } from '../../../dev/s3';
import { sampleCompany, TEST_PASSWORD } from '../../../dev/sample-company';
import { hireEnrolled } from '../../../dev/sample-punches';
import { syncOne } from '../api/punches/punching';
import {
  filesIn,
  inDatabase,
  newDataFolder,
  newSecret,
  PATIENTLY,
  punchNow,
  refusal,
  serve,
  useBackends,
  via,
} from './support';

const { postgres, newDatabase, newBucket } = useBackends();

describe.skipIf(lacksPostgres())('on PostgreSQL', () => {
  test('of servers that would each make up a key, only one starts', async () => {
    const database = await newDatabase();
    const folders = [newDataFolder(), newDataFolder(), newDataFolder()];
    const starts = await Promise.allSettled(
      folders.map(folder => serve({ ...database, ...folder })),
    );
    const outcomes = starts.map(start =>
      'reason' in start ? /secret.key is missing/.exec(start.reason)?.[0] : 'ready',
    );
    expect(outcomes.toSorted()).toEqual([
      'ready',
      'secret.key is missing',
      'secret.key is missing',
    ]);

    const keyFile = path.join(folders[outcomes.indexOf('ready')].PABAND_DATA, 'secret.key');
    const withOwnPhotos = {
      ...database,
      ...newDataFolder(),
      PABAND_SECRET: readFileSync(keyFile, 'utf8'),
    };
    expect(await refusal(['serve'], withOwnPhotos)).toContain('Every server needs the same store');
  });

  test('answers 503 while the database is away, and recovers by itself', async () => {
    const { api } = await serve({ ...(await newDatabase()), ...newDataFolder() });
    const { admin } = await sampleCompany(api);
    await (
      await postgres()
    ).crashAndRestart(async () => {
      for (const endpoint of [getHealth, getMe]) {
        const { status, headers } = await admin.send(endpoint);
        expect([status, headers.has('retry-after')]).toEqual([503, true]);
      }
    });
    for (const endpoint of [getHealth, getMe])
      expect((await admin.send(endpoint)).status).toBe(200);
  });

  describe.skipIf(lacksS3())('with an object store', () => {
    async function cluster(scores?: { face: number }) {
      const bucket = await newBucket();
      const settings = {
        ...(await newDatabase()),
        ...newDataFolder(),
        ...bucket.settings,
        ...fixedScoreSettings(scores),
        PABAND_SECRET: newSecret(),
      };
      const startTwo = () => Promise.all([serve(settings), serve(settings)]);
      const samples = () =>
        filesIn(bucket.folder)
          .filter(name => name !== 'paband-store')
          .map(name => path.join(bucket.folder, name));
      return { settings, startTwo, samples };
    }

    test('servers share photos, attempt counts and sign-outs, and keep nothing themselves', async () => {
      const { settings, startTwo, samples } = await cluster({ face: 0.1 });
      const [a, b] = await startTwo();
      const company = await sampleCompany(a.api);
      const worker = await hireEnrolled(company, 'face');

      const sent = punchNow('in', { canRetry: true });
      const photo = randomBytes(60_000);
      const tryOn = (server: typeof a, photo: Buffer) =>
        syncOne(via(server, worker.api), { ...sent, photo });
      expect(await tryOn(a, randomBytes(99))).toMatchObject({ attemptsLeft: 2 });
      expect(await tryOn(b, randomBytes(99))).toMatchObject({ attemptsLeft: 1 });
      expect(await tryOn(a, photo)).toMatchObject({ verifyResult: 'failed', faceScore: 0.1 });
      expect(photo.equals(await via(b, company.admin).call(getPunchPhoto, { params: sent }))).toBe(
        true,
      );
      expect(samples().map(file => readFileSync(file).includes(photo.subarray(0, 32)))).toEqual([
        false,
        false,
        false,
        false,
      ]);
      expect(filesIn(settings.PABAND_DATA)).toEqual([]);

      await via(b, worker.api).call(signOut);
      expect((await worker.api.send(getMe)).status).toBe(401);

      const signInOn = (server: typeof a, password: string) =>
        server.api.send(signIn, { body: { email: company.owner.email, password } });
      for (let round = 0; round < 5; round++)
        await Promise.all([a, b].map(server => signInOn(server, 'a wrong guess')));
      expect((await signInOn(a, TEST_PASSWORD)).status).toBe(429);
    });

    test('servers that run the jobs at once delete what is due, and nothing else', async () => {
      const { settings, startTwo, samples } = await cluster();
      const first = await serve(settings);
      const company = await sampleCompany(first.api);
      const [stayer] = await Promise.all(
        [1, 2, 3, 4, 5, 6].map(() => hireEnrolled(company, 'face')),
      );
      await first.stop();
      expect(samples()).toHaveLength(18);
      await inDatabase(settings, async db => {
        await db
          .updateTable('employees')
          .set({ deactivatedAt: 1 })
          .where('id', '<>', stayer.id)
          .execute();
        await db.updateTable('sessions').set({ expiresAt: 1 }).execute();
      });

      const servers = await startTwo();
      const remaining = () =>
        inDatabase(settings, async db => ({
          samples: await db.selectFrom('samples').select('employeeId').execute(),
          sessions: await db.selectFrom('sessions').select('id').execute(),
        }));
      await expect
        .poll(remaining, PATIENTLY)
        .toEqual({ samples: Array(3).fill({ employeeId: stayer.id }), sessions: [] });
      expect(samples()).toHaveLength(3);
      for (const server of servers) {
        expect(await server.stop()).toBe(0);
        expect(server.output()).not.toContain('"level":50');
      }
    });

    test('a wrong bucket or password stops the start', async () => {
      const { settings } = await cluster();
      expect(await refusal(['serve'], { ...settings, S3_URL: `${settings.S3_URL}x` })).toMatch(
        /S3_URL.*NoSuchBucket/,
      );
      expect(await refusal(['serve'], { ...settings, S3_SECRET_ACCESS_KEY: 'wrong' })).toMatch(
        /S3_URL.*403/,
      );
      await serve(settings);
    });
  });
});
