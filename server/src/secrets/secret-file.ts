import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { folderStore } from '../media/folder-store';

const FILE_NAME = 'secret.key';

interface SecretSettings {
  PABAND_DATA: string;
  PABAND_SECRET?: string;
}

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function secretFile({ PABAND_DATA }: SecretSettings): string {
  return path.join(PABAND_DATA, FILE_NAME);
}

export function readSecret(file: string): string {
  return readFileSync(file, 'utf8').trim();
}

/** The setting, or else the file that a first start wrote. */
export function givenSecret(settings: SecretSettings): string | undefined {
  const file = secretFile(settings);
  return settings.PABAND_SECRET ?? ((existsSync(file) && readSecret(file)) || undefined);
}

export function saveSecret({ PABAND_DATA }: SecretSettings, secret: string): Promise<void> {
  return folderStore(PABAND_DATA).put(FILE_NAME, Buffer.from(`${secret}\n`));
}
