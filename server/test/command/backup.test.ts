import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { enroll } from '@paband/core/api/enrollments';
import { finalizePayroll } from '@paband/core/api/payroll';
import { listPayslips } from '@paband/core/api/payslips';
import { getPunchPhoto } from '@paband/core/api/punches';
import { MINUTE } from '@paband/core/time/dates';
import { describe, expect, test } from 'vitest';
import { allRecords } from '../../../dev/all-records';
import { fixedScoreSettings } from '../../../dev/fixed-score-settings';
import { lacksPostgres } from '../../../dev/postgres';
import { lacksS3 } from '../../../dev/s3';
import { hire, sampleCompany, type SampleWorker } from '../../../dev/sample-company';
import { enrollInput, hireEnrolled } from '../../../dev/sample-punches';
import { runCommand, type ProcessSettings } from '../../../dev/server-process';
import { lacksSharedData, sharedEntries } from '../../../dev/shared-data';
import { sync, syncOne } from '../api/punches/punching';
import {
  newDataFolder,
  PATIENTLY,
  punchNow,
  scratchFolder,
  serve,
  useBackends,
  via,
} from './support';

const { newDatabase, newBucket } = useBackends();

const HOMES: Record<string, () => Promise<ProcessSettings>> = {
  SQLite: async () => newDataFolder(),
};
if (!lacksPostgres() && !lacksS3()) {
  HOMES['PostgreSQL and S3'] = async () => ({
    ...newDataFolder(),
    ...(await newDatabase()),
    ...(await newBucket()).settings,
  });
}

async function backUp(settings: ProcessSettings) {
  const file = path.join(scratchFolder(), 'backup.tar');
  await runCommand(['backup', file, '--with-key'], settings);
  return file;
}

/** Each worker clocks in and out with a photo, without a pause, until `stop`. */
function keepPunching(workers: SampleWorker[]) {
  const photos = new Map<string, Buffer>();
  const start = Date.now() - 70 * 60 * MINUTE;
  let running = true;
  const loops = workers.map(async ({ api }) => {
    for (let n = 0; running; n++) {
      const photo = randomBytes(2000);
      const sent = punchNow(n % 2 ? 'out' : 'in', {
        at: new Date(start + n * MINUTE).toISOString(),
        photo,
      });
      expect(await syncOne(api, sent)).toMatchObject({ verifyResult: 'passed' });
      photos.set(sent.id, photo);
    }
  });
  async function stop() {
    running = false;
    await Promise.all(loops);
  }
  return { photos, stop };
}

test.each(Object.keys(HOMES))('a backup of %s under load restores on each database', async home => {
  const settings = await HOMES[home]();
  const company = await sampleCompany((await serve({ ...settings, ...fixedScoreSettings() })).api);
  const workers = await Promise.all(
    [1, 2].map(() => hireEnrolled(company, 'face', { name: 'عائشہ "Ash" بی بی' })),
  );
  const query = { month: '2024-11' };
  await company.admin.call(finalizePayroll, { body: { ...query, acknowledgeWarnings: true } });
  const payslips = await company.admin.call(listPayslips, { query });
  expect(payslips.items).toHaveLength(2);

  // More rows than the backup reads at once.
  const { api: phone } = await hire(company);
  for (const type of ['in', 'out'] as const)
    await sync(phone, ...Array.from({ length: 150 }, () => punchNow(type)));

  const { photos, stop } = keepPunching(workers);
  await expect.poll(() => photos.size, PATIENTLY).toBeGreaterThan(20);
  const acknowledged = [...photos.keys()];
  const file = await backUp(settings);
  await stop();
  const original = await allRecords(settings);

  for (const newHome of Object.values(HOMES)) {
    const target = await newHome();
    await runCommand(['restore', file], target);
    const restored = await allRecords(target);
    expect(original.punches).toEqual(expect.arrayContaining(restored.punches));
    const withPhoto = restored.punches.map(row => JSON.parse(row)).filter(row => row.photoRef);
    const ids = withPhoto.map(row => row.id).sort();
    expect(restored.punches).toHaveLength(300 + ids.length);
    expect(ids).toEqual(expect.arrayContaining(acknowledged));
    expect(ids.length).toBeLessThan(photos.size);

    // A punch and its sample's row are stored together, so tables read at two moments would differ.
    const samples = restored.samples
      .map(row => JSON.parse(row))
      .filter(row => row.purpose === 'punch');
    expect(samples.map(row => row.ownerId).sort()).toEqual(ids);

    const admin = via(await serve(target), company.admin);
    expect(await admin.call(listPayslips, { query })).toEqual(payslips);
    for (const id of ids) {
      expect(photos.get(id)!.equals(await admin.call(getPunchPhoto, { params: { id } }))).toBe(
        true,
      );
    }
  }
});

describe.skipIf(lacksSharedData('faces'))('with the real matcher', () => {
  const photosOf = (name: string) =>
    sharedEntries('faces', 'lfw', name).map(file => readFileSync(file));

  test('an enrolled face still passes on each database, and another does not', async () => {
    const own = photosOf('Abdullah_Gul');
    const settings = newDataFolder();
    const company = await sampleCompany((await serve(settings)).api);
    const worker = await hire(company, { verify: 'face' });
    await company.admin.call(enroll, enrollInput(worker.id, 'face', own.slice(0, 3)));
    const file = await backUp(settings);

    for (const newHome of Object.values(HOMES)) {
      const target = await newHome();
      await runCommand(['restore', file], target);
      const phone = via(await serve(target), worker.api);
      const results = await sync(
        phone,
        punchNow('in', { photo: own[3] }),
        punchNow('out', { photo: photosOf('Adrien_Brody')[0] }),
      );
      expect(results).toMatchObject([{ verifyResult: 'passed' }, { verifyResult: 'failed' }]);
    }
  });
});
