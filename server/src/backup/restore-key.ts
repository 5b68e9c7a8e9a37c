import type { Kysely } from 'kysely';
import type { Tables } from '../database/tables';
import { fingerprintOf } from '../secrets/keys';
import { givenSecret, readSecret, secretFile } from '../secrets/secret-file';
import { explaining, OperatorError } from '../startup/operator-error';
import type { Settings } from '../startup/settings';
import type { Manifest } from './format';

/** Their rows are encrypted, signed or hashed with the key. */
const KEYED_TABLES = [
  'installation',
  'enrollments',
  'samples',
  'badges',
  'codes',
  'sessions',
] as const;

/** Finds the backup's key. Gives it if it has yet to be saved where a server will look. */
export async function keyToSave(
  settings: Settings,
  manifest: Manifest,
  keyFile?: string,
): Promise<string | undefined> {
  const fits = (secret: string): boolean => fingerprintOf(secret) === manifest.fingerprint;
  const inPlace = givenSecret(settings);
  if (inPlace) {
    if (fits(inPlace)) return undefined;
    throw new OperatorError(
      settings.PABAND_SECRET
        ? "PABAND_SECRET is not the key of this backup. Set it to the old server's."
        : `${secretFile(settings)} is another server's key. Restore into a new folder (PABAND_DATA).`,
    );
  }
  const secret = keyFile
    ? await explaining('Cannot read the key', () => readSecret(keyFile))
    : manifest.secret;
  if (secret && fits(secret)) return secret;
  throw new OperatorError(
    `${keyFile ? `${keyFile} is not the key of this backup` : 'This backup does not hold its key'}. ` +
      "Give the old server's secret.key with --key, or set PABAND_SECRET. " +
      'If the key is lost for good, --lost-key restores all that does not need it.',
  );
}

export function assertKeyIsLost(settings: Settings, manifest: Manifest): void {
  const secret = manifest.secret ?? givenSecret(settings);
  if (!secret || fingerprintOf(secret) !== manifest.fingerprint) return;
  throw new OperatorError(
    `The key is not lost: it is in ${manifest.secret ? 'this backup' : 'these settings'}. ` +
      'Leave out --lost-key, and photos, enrollments and badges come back too.',
  );
}

/** Drops what cannot be read without the key. */
export async function forgetKeyedRecords(tx: Kysely<Tables>): Promise<void> {
  for (const table of KEYED_TABLES) await tx.deleteFrom(table).execute();
  await tx.updateTable('punches').set({ photoRef: null, voiceRef: null }).execute();
}
