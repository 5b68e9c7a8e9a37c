import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStore } from './media-store';

// A new file's name is durable only once its folder is synced. Windows has no such call.
async function syncFolder(folder: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

export function folderStore(root: string): MediaStore {
  const remove = (ref: string): Promise<void> => rm(path.join(root, ref), { force: true });
  return {
    async put(ref, bytes) {
      const file = path.join(root, ref);
      const created = await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
      try {
        await writeFile(file, bytes, { flush: true, mode: 0o600 });
      } catch (error) {
        await remove(ref);
        throw error;
      }
      await syncFolder(path.dirname(file));
      if (created) await Promise.all([root, path.dirname(root)].map(syncFolder));
    },
    get: ref =>
      readFile(path.join(root, ref)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    remove,
  };
}
