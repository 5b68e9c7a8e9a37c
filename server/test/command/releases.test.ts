import { createHash, randomBytes } from 'node:crypto';
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { signIn } from '@paband/core/api/auth';
import { listLocations } from '@paband/core/api/locations';
import { listPayslips } from '@paband/core/api/payslips';
import { getPunchPhoto, getPunchRecording, listPunches } from '@paband/core/api/punches';
import { describe, expect, test } from 'vitest';
import { allRecords } from '../../../dev/all-records';
import { fixedScoreSettings } from '../../../dev/fixed-score-settings';
import { lacksPostgres } from '../../../dev/postgres';
import { FIXTURE_SECRET, RELEASE_FIXTURES } from '../../../dev/release-fixtures/folder';
import { TEST_PASSWORD, type SampleCompany } from '../../../dev/sample-company';
import { pairKiosk } from '../../../dev/sample-kiosk';
import { runCommand, type ProcessSettings } from '../../../dev/server-process';
import { migrate } from '../../src/database/migrations';
import { syncOne } from '../api/punches/punching';
import { inDatabase, newDataFolder, punchNow, serve, useBackends } from './support';

const { newDatabase } = useBackends();

const newHome = () => ({
  ...newDataFolder(),
  ...fixedScoreSettings(),
  PABAND_SECRET: FIXTURE_SECRET,
});
const sha256 = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');

describe.each(readdirSync(RELEASE_FIXTURES))('what release %s wrote', release => {
  const fixture = (name: string) => path.join(RELEASE_FIXTURES, release, name);
  const expected = JSON.parse(readFileSync(fixture('expected.json'), 'utf8'));

  function copyOfDataFolder() {
    const settings = newHome();
    cpSync(fixture('data'), settings.PABAND_DATA, { recursive: true });
    return settings;
  }

  async function expectTheCompany(settings: ProcessSettings) {
    const { api } = await serve(settings);
    const { accessToken } = await api.call(signIn, {
      body: { email: expected.email, password: TEST_PASSWORD },
    });
    const admin = api.as(accessToken);
    expect((await admin.call(listPunches, { query: expected.range })).items).toMatchObject(
      expected.punches,
    );

    const payslips = (await admin.call(listPayslips, { query: { month: '2024-11' } })).items;
    expect(payslips).toMatchObject(expected.payslips);
    // Rs 60,000, less one day of 30, plus 3 h at 1.5 times Rs 250, plus a bonus of Rs 500.
    expect(payslips).toMatchObject([{ employeeName: 'عائشہ بی بی', netPaisa: 5_962_500 }]);

    const params = expected.verifiedPunch;
    expect(sha256(await admin.call(getPunchPhoto, { params }))).toBe(params.photo);
    expect(sha256(await admin.call(getPunchRecording, { params }))).toBe(params.voice);

    const [location] = (await admin.call(listLocations)).items;
    const kiosk = await pairKiosk({ admin, location } as SampleCompany);
    const scanned = {
      qrToken: expected.latecomerBadge,
      photo: randomBytes(99),
      voice: randomBytes(99),
    };
    expect(await syncOne(kiosk.api, punchNow('in', scanned))).toMatchObject({
      syncState: 'synced',
      verifyResult: 'passed',
    });
  }

  async function expectToRestore(target: ProcessSettings) {
    const upgraded = copyOfDataFolder();
    await inDatabase(upgraded, migrate);
    await runCommand(['restore', fixture('backup.tar')], target);
    expect(
      await allRecords(target),
      'A migration was changed after its fixtures were made',
    ).toEqual(await allRecords(upgraded));
    await expectTheCompany(target);
  }

  test('its data folder opens', () => expectTheCompany(copyOfDataFolder()));

  test('its backup restores on SQLite', () => expectToRestore(newHome()));

  test.skipIf(lacksPostgres())('its backup restores on PostgreSQL', async () =>
    expectToRestore({ ...newHome(), ...(await newDatabase()) }),
  );
});
