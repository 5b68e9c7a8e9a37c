import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { sql, type Kysely, type SqlBool } from 'kysely';
import { version } from '../../package.json';
import { lastMigrationIn, tablesParentsFirst } from '../database/catalog';
import type { Tables } from '../database/tables';
import { fingerprintOf } from '../secrets/keys';
import { givenSecret, secretFile } from '../secrets/secret-file';
import { assertOwnStore, fingerprintIn, ownSecret } from '../startup/installation';
import { explaining, OperatorError } from '../startup/operator-error';
import type { Settings } from '../startup/settings';
import { fileStore, withExistingDatabase } from '../startup/storage';
import { writeArchive, type Entry } from './archive';
import { manifestEntry, mediaEntry, recordsEntry } from './format';
import { batchesOf, beginSnapshot, countRows, endSnapshot } from './snapshot';
import type { Task } from './task';

const FILES_AT_ONCE = 16;

async function* recordEntries(
  snapshot: Kysely<Tables>,
  tables: string[],
  advance: (done: number) => void,
): AsyncGenerator<Entry> {
  for (const table of tables) {
    let part = 0;
    for await (const rows of batchesOf(snapshot, table)) {
      yield recordsEntry(table, ++part, rows);
      advance(rows.length);
    }
  }
}

// A file is stored before its row and never changes. So today's rows name every file of the
// snapshot that has not been deleted on purpose since, and a restore passes over the newer ones.
async function* mediaEntries(task: Task, db: Kysely<Tables>, total: number): AsyncGenerator<Entry> {
  const files = fileStore(task.settings);
  const advance = task.progress('Photos and recordings', total);
  const kept = db
    .selectFrom('samples')
    .select(['companyId', 'ref'])
    .where('purpose', 'in', ['punch', 'enrollment']);
  let after: { companyId: string; ref: string } | undefined = { companyId: '', ref: '' };
  let lost = 0;
  while (after) {
    const samples: NonNullable<typeof after>[] = await kept
      .where(sql<SqlBool>`("companyId", "ref") > (${after.companyId}, ${after.ref})`)
      .orderBy('companyId')
      .orderBy('ref')
      .limit(FILES_AT_ONCE)
      .execute();
    const contents = await Promise.all(samples.map(({ ref }) => files.get(ref)));
    for (const [index, sample] of samples.entries()) {
      const sealed = contents[index];
      if (sealed) yield mediaEntry(sample.ref, sealed);
      else if (await kept.where(eb => eb.and(sample)).executeTakeFirst()) lost += 1;
      advance(1);
    }
    after = samples.at(-1);
  }
  if (lost > 0)
    task.warn(
      `Photos or recordings missing from ${files.label}, and so from this backup: ${lost}.`,
    );
}

async function* allEntries(
  task: Task,
  connection: Kysely<Tables>,
  secret?: string,
): AsyncGenerator<Entry> {
  await beginSnapshot(connection);
  const tables = await tablesParentsFirst(connection);
  const manifest = {
    release: version,
    takenAt: new Date().toISOString(),
    migration: (await lastMigrationIn(connection))!,
    fingerprint: await fingerprintIn(connection),
    secret,
    records: await countRows(connection, tables),
    files: await countRows(connection, ['samples']),
  };
  yield manifestEntry(manifest);
  yield* recordEntries(connection, tables, task.progress('Records', manifest.records));
  // Ended before the slow part, since neither database can tidy up while it lasts.
  await endSnapshot(connection);
  yield* mediaEntries(task, connection, manifest.files);
}

function keyWarning(settings: Settings, fingerprint: string): string {
  const secret = givenSecret(settings);
  const source = settings.PABAND_SECRET ? 'the value of PABAND_SECRET' : secretFile(settings);
  const advice =
    secret && fingerprintOf(secret) === fingerprint
      ? `Keep a copy of ${source} away from this machine, and apart from the backup.`
      : "These settings do not have it either: find the server's secret.key or PABAND_SECRET now.";
  return (
    'The key is NOT in this backup. Photos, recordings, enrollments and badges cannot be ' +
    `restored without it. ${advice}`
  );
}

/** Writes the whole installation to one file, which appears only once it is complete. */
export async function backUp(
  task: Task,
  file: string,
  { withKey }: { withKey?: boolean },
): Promise<void> {
  const { settings, log } = task;
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Name a new file.`);
  await withExistingDatabase(settings, log, async db => {
    await assertOwnStore(fileStore(settings));
    const secret = withKey ? await ownSecret(db, settings) : undefined;
    const warning = withKey
      ? 'The key is in this backup, so whoever has the file can see every photo and act as any user.'
      : keyWarning(settings, await fingerprintIn(db));

    const unfinished = `${file}.${process.pid}.unfinished`;
    await explaining(`The backup to ${file} failed`, async () => {
      await db.connection().execute(one => writeArchive(unfinished, allEntries(task, one, secret)));
      task.warn(warning);
      await rename(unfinished, file);
    }).finally(() => existsSync(unfinished) && rm(unfinished));
  });
}
