import {
  CachesDirectoryPath,
  mkdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';

// The cache is left out of backups, and is the one place that Android lets us share from.
const ROOT = `${CachesDirectoryPath}/scratch`;

export interface ScratchFolder {
  path: string;
  write(name: string, bytes: Uint8Array): Promise<string>;
  read(name: string): Promise<Uint8Array>;
  remove(): Promise<void>;
}

let leftoversRemoved: Promise<void> | undefined;
let foldersMade = 0;

/** Whatever a failure leaves behind goes with the next run's leftovers. */
function discard(path: string): Promise<void> {
  return unlink(path).catch(() => undefined);
}

/** A place for libraries that work only with files. `write` resolves to the file's URI. */
export async function makeScratchFolder(): Promise<ScratchFolder> {
  await (leftoversRemoved ??= discard(ROOT));
  const path = `${ROOT}/${++foldersMade}`;
  await mkdir(path);
  return {
    path,
    async write(name, bytes) {
      await writeFile(`${path}/${name}`, fromByteArray(bytes), 'base64');
      return `file://${path}/${encodeURIComponent(name)}`;
    },
    read: async name => toByteArray(await readFile(`${path}/${name}`, 'base64')),
    remove: () => discard(path),
  };
}
