import { SECOND } from '@paband/core/time/dates';
import { AwsClient } from 'aws4fetch';
import type { MediaStore } from './media-store';

const TIMEOUT = 20 * SECOND;

interface Bucket {
  /** The bucket's own address, which may end in a folder. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function s3Store({ url, ...credentials }: Bucket): MediaStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 3 });

  async function ask(method: string, ref: string, bytes?: Uint8Array): Promise<Buffer | null> {
    const response = await client.fetch(`${url.replace(/\/+$/, '')}/${ref}`, {
      method,
      body: bytes && new Uint8Array(bytes),
      // A redirect would take the file to a host that the operator never named.
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT),
    });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.ok) return body;
    // A missing bucket is a 404 too, and must not pass for a file that is already gone.
    const code = /<Code>(\w+)</.exec(body.toString())?.[1] ?? response.statusText;
    if (code === 'NoSuchKey' && method !== 'PUT') return null;
    throw new Error(`The object store answered ${response.status} ${code}`);
  }

  return {
    put: async (ref, bytes) => void (await ask('PUT', ref, bytes)),
    get: ref => ask('GET', ref),
    remove: async ref => void (await ask('DELETE', ref)),
  };
}
