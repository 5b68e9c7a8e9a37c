import { createHash, type Hash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { extract, pack } from 'tar-stream';

/** The last entry: the SHA-256 of all the others' names and bytes. */
const CHECKSUM = 'checksum';
const LARGEST_ENTRY = 128 * 1024 * 1024;

export interface Entry {
  name: string;
  bytes: Buffer;
}

function addTo(hash: Hash, { name, bytes }: Entry): void {
  hash.update(`${name} ${bytes.length}\n`).update(bytes);
}

/** Writes a tar file, holding one entry in memory at a time. */
export async function writeArchive(file: string, entries: AsyncIterable<Entry>): Promise<void> {
  const tar = pack();
  const hash = createHash('sha256');
  const write = ({ name, bytes }: Entry): Promise<void> =>
    new Promise((resolve, reject) => {
      tar
        .entry({ name, mode: 0o600 }, bytes, error => (error ? reject(error) : resolve()))
        .on('error', reject);
    });
  async function fill(): Promise<void> {
    for await (const entry of entries) {
      addTo(hash, entry);
      await write(entry);
    }
    await write({ name: CHECKSUM, bytes: Buffer.from(hash.digest('hex')) });
    tar.finalize();
  }
  const filled = fill().catch((error: Error) => tar.destroy(error));
  await pipeline(tar, createWriteStream(file, { mode: 0o600, flush: true })).finally(() => filled);
}

/** Gives the entries in order, and throws at the end if any was changed or is missing. */
export async function* readArchive(file: string): AsyncGenerator<Entry> {
  const tar = extract();
  const source = createReadStream(file).on('error', error => tar.destroy(error));
  const hash = createHash('sha256');
  let checksum: string | undefined;
  try {
    for await (const stream of source.pipe(tar)) {
      const { name, size = 0 } = stream.header;
      if (size > LARGEST_ENTRY) throw new Error('one of its entries is too large');
      const entry = { name, bytes: await buffer(stream) };
      if (name === CHECKSUM) {
        checksum = entry.bytes.toString();
        continue;
      }
      addTo(hash, entry);
      yield entry;
    }
  } finally {
    source.destroy();
  }
  if (checksum === undefined) throw new Error('it ends too early');
  if (checksum !== hash.digest('hex')) throw new Error('its checksum does not match');
}
