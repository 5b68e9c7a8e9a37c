import { cpSync, mkdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import { signIn } from '@paband/core/api/auth';
import { listEmployees } from '@paband/core/api/employees';
import { listPayslips } from '@paband/core/api/payslips';
import { getPunch, getPunchPhoto } from '@paband/core/api/punches';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { allRecords } from '../../../dev/all-records';
import { lacksPostgres } from '../../../dev/postgres';
import { FIXTURE_SECRET, RELEASE_FIXTURES } from '../../../dev/release-fixtures/folder';
import { TEST_PASSWORD } from '../../../dev/sample-company';
import { runCommand } from '../../../dev/server-process';
import { version } from '../../../package.json';
import { readArchive, writeArchive, type Entry } from '../../src/backup/archive';
import { recordsEntry } from '../../src/backup/format';
import {
  filesIn,
  inDatabase,
  newDataFolder,
  newSecret,
  refusal,
  scratchFolder,
  serve,
  useBackends,
} from './support';

const { newDatabase } = useBackends();

const FIXTURE = path.join(RELEASE_FIXTURES, version);
const BACKUP = path.join(FIXTURE, 'backup.tar');
const newFile = () => path.join(scratchFolder(), 'backup.tar');
const newHome = () => ({ ...newDataFolder(), PABAND_SECRET: FIXTURE_SECRET });

function usedDataFolder() {
  const settings = newDataFolder();
  const keyFile = path.join(settings.PABAND_DATA, 'secret.key');
  cpSync(path.join(FIXTURE, 'data'), settings.PABAND_DATA, { recursive: true });
  writeFileSync(keyFile, FIXTURE_SECRET);
  return { settings, keyFile, media: path.join(settings.PABAND_DATA, 'media') };
}

/** The fixture's backup with other entries, and a checksum that fits them. */
async function rewritten(change: (entries: Entry[]) => Entry[]) {
  const entries = await Readable.from(readArchive(BACKUP)).toArray();
  const file = newFile();
  await writeArchive(file, Readable.from(change(entries)));
  return file;
}

test('a backup says that it lacks the key, and a restore insists on the right one', async () => {
  const { settings, keyFile } = usedDataFolder();
  const file = newFile();
  const printed = await runCommand(['backup', file], settings);
  expect(printed).toMatch(/Records: 100%.*Photos and recordings: 100%/s);
  expect(printed).toContain('The key is NOT in this backup');
  expect(printed).toContain(keyFile);
  expect(printed).toMatch(/Saved .* from the database .*paband\.sqlite/);
  expect(readFileSync(file).includes(FIXTURE_SECRET)).toBe(false);
  expect(statSync(file).mode & 0o777).toBe(0o600);

  const target = newDataFolder();
  expect(await refusal(['restore', file], target)).toContain('does not hold its key');
  expect(await refusal(['restore', file], { ...target, PABAND_SECRET: newSecret() })).toContain(
    'PABAND_SECRET is not the key',
  );
  expect(filesIn(target.PABAND_DATA)).toEqual([]);
  await runCommand(['restore', file, '--key', keyFile], target);
  await serve(target);
});

test('neither command overwrites anything', async () => {
  const { settings, keyFile } = usedDataFolder();
  writeFileSync(keyFile, newSecret());
  const before = await allRecords(settings);
  expect(await refusal(['restore', BACKUP], settings)).toContain('never overwrites');
  expect(await allRecords(settings)).toEqual(before);

  const file = newFile();
  writeFileSync(file, 'last week');
  expect(await refusal(['backup', file], settings)).toContain('already exists');
  expect(readFileSync(file, 'utf8')).toBe('last week');
  expect(await refusal(['backup', newFile()], newDataFolder())).toContain('no Paband data');
});

test('a backup that fails leaves no file, and one that lacks a photo says so, as does its restore', async () => {
  const { settings, media } = usedDataFolder();
  const photo = path.join(media, filesIn(media)[0]);
  const file = newFile();
  expect(await refusal(['backup', path.join(file, 'no/folder.tar')], settings)).toContain('ENOENT');
  rmSync(photo);
  mkdirSync(photo);
  expect(await refusal(['backup', file], settings)).toContain('EISDIR');
  expect(filesIn(path.dirname(file))).toEqual([]);

  rmSync(photo, { recursive: true });
  expect(await runCommand(['backup', file], settings)).toMatch(/missing from .*: 1\./);
  expect(await runCommand(['restore', file], newHome())).toContain('this backup lacks: 1.');
});

test('a damaged, foreign or newer archive is refused before anything is written', async () => {
  const whole = readFileSync(BACKUP);
  const flipped = Buffer.from(whole);
  flipped[whole.lastIndexOf('media/') + 600] ^= 1;
  const target = newHome();
  const file = newFile();
  for (const bytes of [flipped, whole.subarray(0, whole.lastIndexOf('checksum')), 'name,salary']) {
    writeFileSync(file, bytes);
    expect(await refusal(['restore', file], target)).toContain('is damaged');
  }
  for (const newer of [{ format: 2 }, { migration: '999-later' }]) {
    const later = await rewritten(([{ name, bytes }, ...rest]) => [
      {
        name,
        bytes: Buffer.from(
          JSON.stringify({ ...JSON.parse(`${bytes}`), ...newer, release: '9.0.0' }),
        ),
      },
      ...rest,
    ]);
    expect(await refusal(['restore', later], target)).toContain('needs Paband 9.0.0');
  }
  expect(filesIn(target.PABAND_DATA)).toEqual([]);
});

const failingAtItsEnd = () =>
  rewritten(entries => [...entries, recordsEntry('holidays', 2, [{ companyId: 'unknown' }])]);

test('a restore that fails part-way leaves no table or photo, and can be run again', async () => {
  const target = newHome();
  expect(await refusal(['restore', await failingAtItsEnd()], target)).toContain(
    'Nothing was restored',
  );
  expect(filesIn(target.PABAND_DATA)).toEqual(['paband.sqlite']);
  await expect(allRecords(target)).rejects.toThrow('no Paband data');
  expect(await runCommand(['restore', BACKUP], target)).not.toContain('Warning');
});

test.skipIf(lacksPostgres())(
  'a move to PostgreSQL keeps the photos where they are, also when it fails',
  async () => {
    const { settings, media } = usedDataFolder();
    const moved = { ...settings, ...(await newDatabase()) };
    const photos = filesIn(media);
    expect(await refusal(['restore', await failingAtItsEnd()], moved)).toContain(
      'Nothing was restored',
    );
    expect(filesIn(media)).toEqual(photos);
    expect(await runCommand(['restore', BACKUP], moved)).toContain('only one of the two');
    expect(await refusal(['restore', BACKUP], moved)).toContain('never overwrites');

    await inDatabase(moved, db => sql`create table notes as select 'my own' as note`.execute(db));
    const [file, back] = [newFile(), newHome()];
    await runCommand(['backup', file], moved);
    expect(await runCommand(['restore', file], back)).toContain("notes is not Paband's");
    expect(await allRecords(back)).toEqual(await allRecords(settings));
  },
);

test('with the key lost, passwords, punches and payslips can still be saved', async () => {
  const { email, payslips, verifiedPunch } = JSON.parse(
    readFileSync(path.join(FIXTURE, 'expected.json'), 'utf8'),
  );
  const { settings, keyFile } = usedDataFolder();
  rmSync(keyFile);
  const [file, target] = [newFile(), newDataFolder()];
  expect(await runCommand(['backup', file], settings)).toContain('do not have it either');
  expect(await refusal(['restore', file, '--lost-key'], newHome())).toContain('is not lost');
  expect(await runCommand(['restore', file, '--lost-key'], target)).toContain('were left out');

  const { api } = await serve(target);
  const admin = api.as(
    (await api.call(signIn, { body: { email, password: TEST_PASSWORD } })).accessToken,
  );
  expect(
    (await admin.call(listPayslips, { query: { month: payslips[0].month } })).items,
  ).toMatchObject(payslips);
  expect((await admin.call(listEmployees)).items).toHaveLength(3);
  expect(await admin.call(getPunch, { params: verifiedPunch })).toMatchObject({
    verifyResult: 'passed',
  });
  expect((await admin.send(getPunchPhoto, { params: verifiedPunch })).status).toBe(404);
  // Catches a table that a later change seals with the key.
  expect(JSON.stringify(await allRecords(target))).not.toMatch(/sealed[A-Z]/);
});
