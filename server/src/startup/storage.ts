import { accessSync, constants, existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import type { Kysely } from 'kysely';
import type { Logger } from 'pino';
import { lastMigrationIn } from '../database/catalog';
import { connect, type DatabaseAddress } from '../database/database';
import type { Tables } from '../database/tables';
import { folderStore } from '../media/folder-store';
import type { MediaStore } from '../media/media-store';
import { s3Store } from '../media/s3-store';
import { explaining, OperatorError } from './operator-error';
import type { Settings } from './settings';

/** The media store as it is, without encryption, and its name in messages. */
export type FileStore = MediaStore & { label: string };

export function databaseAddress({ DATABASE_URL, PABAND_DATA }: Settings): DatabaseAddress {
  return DATABASE_URL ? { url: DATABASE_URL } : { file: path.join(PABAND_DATA, 'paband.sqlite') };
}

/** Names the database in messages, without its password. */
export function databaseLabel(settings: Settings): string {
  const address = databaseAddress(settings);
  if ('file' in address) return `the database ${address.file} (PABAND_DATA)`;
  const { host, pathname } = new URL(address.url);
  return `the database at ${host}${pathname} (DATABASE_URL)`;
}

export function fileStore(settings: Settings): FileStore {
  const { S3_URL: url, S3_REGION: region } = settings;
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = settings;
  if (url && accessKeyId && secretAccessKey) {
    const store = s3Store({ url, region, accessKeyId, secretAccessKey });
    return { ...store, label: `the bucket ${url} (S3_URL)` };
  }
  const folder = path.join(settings.PABAND_DATA, 'media');
  return { ...folderStore(folder), label: `the folder ${folder} (PABAND_DATA)` };
}

/** Makes the data folder, unless the settings keep everything elsewhere. */
export async function prepareDataFolder(settings: Settings): Promise<void> {
  const { PABAND_DATA: folder, DATABASE_URL, S3_URL, PABAND_SECRET } = settings;
  if (DATABASE_URL && S3_URL && PABAND_SECRET) return;
  await explaining(`Cannot write to the folder ${folder} (PABAND_DATA)`, () => {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    accessSync(folder, constants.W_OK);
  });
}

/** Runs `work` on a database that a server has set up, without creating or migrating anything. */
export async function withExistingDatabase<T>(
  settings: Settings,
  log: Logger,
  work: (db: Kysely<Tables>) => Promise<T>,
): Promise<T> {
  const address = databaseAddress(settings);
  const label = databaseLabel(settings);
  const unused = new OperatorError(
    `There is no Paband data in ${label}. Run this command with the server's settings.`,
  );
  if ('file' in address && !existsSync(address.file)) throw unused;
  const db = await explaining(`Cannot open ${label}`, () => connect(address, log));
  try {
    if (!(await lastMigrationIn(db))) throw unused;
    return await work(db);
  } finally {
    await db.destroy();
  }
}
