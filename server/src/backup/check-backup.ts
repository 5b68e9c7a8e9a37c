import { stat } from 'node:fs/promises';
import { explaining } from '../startup/operator-error';
import { readArchive } from './archive';
import { readManifest, type Manifest } from './format';
import type { Task } from './task';

/** Reads a backup to its end, and rejects unless it is whole and this release can restore it. */
export async function checkBackup(task: Task, file: string): Promise<Manifest> {
  const { size } = await explaining(`Cannot read ${file}`, () => stat(file));
  const advance = task.progress('Checking', size);
  return explaining(`${file} is damaged, or is not a Paband backup`, async () => {
    let manifest: Manifest | undefined;
    for await (const entry of readArchive(file)) {
      manifest ??= readManifest(entry);
      advance(entry.bytes.length);
    }
    if (!manifest) throw new Error('it is empty');
    advance(size);
    return manifest;
  });
}
