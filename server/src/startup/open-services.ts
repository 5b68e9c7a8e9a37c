import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pino } from 'pino';
import { openDatabase } from '../database/database';
import { folderStore } from '../media/folder-store';
import { encrypting } from '../media/media-store';
import { s3Store } from '../media/s3-store';
import { deriveKeys } from '../secrets/keys';
import type { Services } from '../services';
import { openMatchers } from './open-matchers';
import type { Settings } from './settings';

function secretIn(dataDir: string): string {
  const file = path.join(dataDir, 'secret.key');
  if (!existsSync(file)) {
    writeFileSync(file, randomBytes(32).toString('base64url'), { mode: 0o600, flush: true });
  }
  return readFileSync(file, 'utf8').trim();
}

export async function openServices(settings: Settings, assetsDir: string): Promise<Services> {
  const dataDir = path.resolve(settings.PABAND_DATA);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const log = pino();
  const keys = deriveKeys(settings.PABAND_SECRET ?? secretIn(dataDir));
  const address = settings.DATABASE_URL
    ? { url: settings.DATABASE_URL }
    : { file: path.join(dataDir, 'paband.sqlite') };
  const files = settings.S3_URL
    ? s3Store({
        url: settings.S3_URL,
        region: settings.S3_REGION,
        accessKeyId: settings.S3_ACCESS_KEY_ID!,
        secretAccessKey: settings.S3_SECRET_ACCESS_KEY!,
      })
    : folderStore(path.join(dataDir, 'media'));
  return {
    database: await openDatabase(address, log),
    media: encrypting(files, keys.storage),
    matchers: await openMatchers(settings, assetsDir, log),
    mail: null,
    sms: null,
    keys,
    now: Date.now,
    log,
    assetsDir,
    policy: {
      requestsPerMinute: settings.RATE_LIMIT_PER_MIN,
      trustedProxies: settings.TRUSTED_PROXIES,
      publicUrl: settings.PUBLIC_URL ?? null,
    },
  };
}
