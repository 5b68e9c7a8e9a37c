import { existsSync } from 'node:fs';
import { asyncNoop } from 'es-toolkit';
import { sql, type Kysely } from 'kysely';
import { lastMigrationIn } from '../database/catalog';
import { connect } from '../database/database';
import { migrate } from '../database/migrations';
import type { Tables } from '../database/tables';
import type { MediaStore } from '../media/media-store';
import { saveSecret } from '../secrets/secret-file';
import { isMarked, markStore, settleOnFirstStart } from '../startup/installation';
import { explaining, OperatorError } from '../startup/operator-error';
import { databaseAddress, databaseLabel, fileStore, prepareDataFolder } from '../startup/storage';
import { readArchive } from './archive';
import { checkBackup } from './check-backup';
import { refOf, type Manifest } from './format';
import { loadBackup } from './load-backup';
import { assertKeyIsLost, forgetKeyedRecords, keyToSave } from './restore-key';
import type { Task } from './task';

const WITHOUT_THE_KEY =
  'Photos and recordings were left out. Enroll faces and voices, issue badges and pair kiosks again.';

export interface RestoreOptions {
  /** A copy of the old server's secret.key. */
  key?: string;
  lostKey?: boolean;
}

/** Runs `fill` as one transaction, tables included: a failure or a crash leaves none behind. */
async function fillEmptyDatabase(
  { settings, log }: Task,
  fill: (tx: Kysely<Tables>) => Promise<void>,
): Promise<void> {
  const label = databaseLabel(settings);
  await prepareDataFolder(settings);
  const db = await explaining(`Cannot open ${label}`, () =>
    connect(databaseAddress(settings), log),
  );
  try {
    // Kysely's migrator cannot work inside Kysely's own kind of transaction.
    await db.connection().execute(async tx => {
      await sql`begin`.execute(tx);
      if (await lastMigrationIn(tx)) {
        throw new OperatorError(
          `Paband already uses ${label}, and a restore never overwrites. ` +
            'Restore into a new folder, or a database on which no server has started yet.',
        );
      }
      await fill(tx);
      await sql`commit`.execute(tx);
    });
  } finally {
    await db.destroy();
  }
}

/** Comes before the key's check, whose refusal could make someone replace a key that is in use. */
async function assertUnused(task: Task): Promise<void> {
  const address = databaseAddress(task.settings);
  if ('url' in address || existsSync(address.file)) await fillEmptyDatabase(task, asyncNoop);
}

async function removeFilesOf(file: string, store: MediaStore): Promise<void> {
  for await (const entry of readArchive(file)) {
    const ref = refOf(entry);
    if (ref) await store.remove(ref);
  }
}

/** Fills an empty database from a backup. Nothing is written until all of the file is checked. */
export async function restore(
  task: Task,
  file: string,
  options: RestoreOptions,
): Promise<Manifest> {
  const { settings } = task;
  await assertUnused(task);
  const manifest = await checkBackup(task, file);
  if (options.lostKey) assertKeyIsLost(settings, manifest);
  const secret = options.lostKey ? undefined : await keyToSave(settings, manifest, options.key);

  // A store in use may be this installation's own, so no whole file in it is replaced or removed.
  const store = fileStore(settings);
  const storeInUse = await isMarked(store);
  let needsCleaning = false;
  async function putFile(ref: string, bytes: Uint8Array): Promise<void> {
    needsCleaning = !storeInUse;
    if (!storeInUse || (await store.get(ref))?.length !== bytes.length) await store.put(ref, bytes);
  }

  async function fill(tx: Kysely<Tables>): Promise<void> {
    await migrate(tx, { upTo: manifest.migration, inTransaction: true });
    await loadBackup({ task, file, manifest, tx, putFile: options.lostKey ? undefined : putFile });
    await migrate(tx, { inTransaction: true });
    if (options.lostKey) {
      await forgetKeyedRecords(tx);
      await settleOnFirstStart(tx, settings, store);
    }
    if (secret) await saveSecret(settings, secret);
    await markStore(store);
  }

  try {
    await explaining('Nothing was restored', () => fillEmptyDatabase(task, fill));
  } catch (error) {
    if (needsCleaning) {
      await removeFilesOf(file, store).catch(() =>
        task.warn(`Some files remain in ${store.label}.`),
      );
    }
    throw error;
  }
  if (options.lostKey) task.warn(WITHOUT_THE_KEY);
  if (storeInUse) {
    task.warn(
      `Another database has used ${store.label}. Run servers on only one of the two, ` +
        'since each deletes the files that it no longer needs.',
    );
  }
  return manifest;
}
