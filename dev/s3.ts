import { spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import { findPrograms } from './find-program';
import { skipTestsOf } from './skipping';
import { watchProcess } from './watch-process';

interface Bucket {
  /** What `paband` needs to use this bucket. */
  settings: { S3_URL: string; S3_ACCESS_KEY_ID: string; S3_SECRET_ACCESS_KEY: string };
  /** Where its objects lie, as plain files. */
  folder: string;
}

export interface S3Server {
  createBucket(): Promise<Bucket>;
  stop(): Promise<void>;
}

// `serve s3` came with rclone 1.65, and Debian 12 has 1.60.
function findRclone(): string | undefined {
  return findPrograms('rclone').find(file =>
    spawnSync(file, ['serve', 's3', '--help']).stdout.includes('--auth-key'),
  );
}

/** Whether tests that need an object store must be skipped. */
export function lacksS3(): boolean {
  return !findRclone() && skipTestsOf('an object store', 'rclone 1.65 or later is not on PATH');
}

/** Starts a throwaway S3-compatible store on loopback. */
export async function startS3(): Promise<S3Server> {
  const rclone = findRclone();
  if (!rclone) throw new Error('rclone 1.65 or later is not installed');
  const root = mkdtempSync(path.join(tmpdir(), 'paband-s3-'));
  const [keyId, secret] = ['paband', randomUUID()];
  const options = ['--addr=127.0.0.1:0', `--auth-key=${keyId},${secret}`];
  const store = watchProcess(spawn(rclone, ['serve', 's3', root, '--config=', ...options]));
  const url = await store.printed(/Starting s3 server on \[?(http:\/\/[\d.:]+)/);
  const client = new AwsClient({ accessKeyId: keyId, secretAccessKey: secret, service: 's3' });
  return {
    async createBucket() {
      const name = randomUUID();
      await client.fetch(`${url}/${name}`, { method: 'PUT' });
      return {
        settings: {
          S3_URL: `${url}/${name}`,
          S3_ACCESS_KEY_ID: keyId,
          S3_SECRET_ACCESS_KEY: secret,
        },
        folder: path.join(root, name),
      };
    },
    stop: () => store.stop('SIGKILL').then(() => rmSync(root, { recursive: true })),
  };
}
