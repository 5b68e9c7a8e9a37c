import type { Kysely } from 'kysely';
import type { Tables } from '../database/tables';
import { fingerprintOf } from '../secrets/keys';
import { givenSecret, newSecret, saveSecret, secretFile } from '../secrets/secret-file';
import { explaining, OperatorError } from './operator-error';
import type { Settings } from './settings';
import type { FileStore } from './storage';

/** A file that tells the store in use from an empty folder or a mistyped bucket. */
const MARKER = 'paband-store';

export function markStore(files: FileStore): Promise<void> {
  const note = Buffer.from("Paband's photos and recordings are kept here.\n");
  return explaining(`Cannot write to ${files.label}`, () => files.put(MARKER, note));
}

export async function isMarked(files: FileStore): Promise<boolean> {
  return (await explaining(`Cannot read ${files.label}`, () => files.get(MARKER))) !== null;
}

export async function fingerprintIn(db: Kysely<Tables>): Promise<string> {
  const row = await db.selectFrom('installation').select('fingerprint').executeTakeFirstOrThrow();
  return row.fingerprint;
}

// Of servers that start together, the insert lets one through and holds the others until it is done.
export async function settleOnFirstStart(
  tx: Kysely<Tables>,
  settings: Settings,
  files: FileStore,
): Promise<void> {
  const given = givenSecret(settings);
  const secret = given ?? newSecret();
  const first = await tx
    .insertInto('installation')
    .values({ id: 1, fingerprint: fingerprintOf(secret) })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!first) return;
  await markStore(files);
  if (!given) await saveSecret(settings, secret);
}

/** The secret from the settings, provided that it is the one this database was set up with. */
export async function ownSecret(db: Kysely<Tables>, settings: Settings): Promise<string> {
  const secret = givenSecret(settings);
  if (secret && fingerprintOf(secret) === (await fingerprintIn(db))) return secret;
  const source = settings.PABAND_SECRET ? 'PABAND_SECRET' : secretFile(settings);
  throw new OperatorError(
    `${source} ${secret ? 'is not the key that this database was set up with' : 'is missing'}. ` +
      "Every server needs the same key: set PABAND_SECRET to the first server's, or to the " +
      'content of its secret.key. If the key is lost for good, see `paband restore --help`.',
  );
}

export async function assertOwnStore(files: FileStore): Promise<void> {
  if (await isMarked(files)) return;
  throw new OperatorError(
    `This database's photos and recordings are not in ${files.label}. Every server needs the ` +
      'same store: set S3_URL or PABAND_DATA as on the first one, or copy all its files here. ' +
      `If they are lost for good, create a file named ${MARKER} here.`,
  );
}

/** Gives the secret, once it and the store are known to be those of this database. */
export async function joinInstallation(
  db: Kysely<Tables>,
  settings: Settings,
  files: FileStore,
): Promise<string> {
  await db.transaction().execute(tx => settleOnFirstStart(tx, settings, files));
  const secret = await ownSecret(db, settings);
  await assertOwnStore(files);
  return secret;
}
