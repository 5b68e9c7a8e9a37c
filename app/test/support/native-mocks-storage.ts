import { fromByteArray } from 'base64-js';

import { phone } from './native-mocks-phone';

function needSpace(): void {
  if (phone.diskFull) throw new Error('No space left on device');
}

/** As MMKV does, a wrong key reads nothing and its first write replaces everything. */
export const mmkv = {
  createMMKV({ id, path, encryptionKey }: { id: string; path: string; encryptionKey?: string }) {
    const file = `${path}/${id}`;
    const entries = () => {
      const stored = phone.stores.get(file);
      return stored && stored.key === encryptionKey
        ? stored.entries
        : new Map<string, string | ArrayBuffer>();
    };
    return {
      getString: (key: string) => entries().get(key),
      getBuffer: (key: string) => entries().get(key),
      getAllKeys: () => [...entries().keys()],
      remove: (key: string) => entries().delete(key),
      set(key: string, value: string | ArrayBuffer) {
        needSpace();
        phone.stores.set(file, { key: encryptionKey, entries: entries().set(key, value) });
      },
    };
  },
};

export async function flush(path: string): Promise<void> {
  const stored = phone.stores.get(path);
  if (stored) phone.flushedStores.set(path, { ...stored, entries: new Map(stored.entries) });
}

export const keychain = {
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  async getGenericPassword({ service }: { service: string }) {
    if (phone.keychainFails) throw new Error('The keychain is locked');
    const password = phone.keychain.get(service);
    return password !== undefined && { password };
  },
  async setGenericPassword(_user: string, password: string, { service }: { service: string }) {
    phone.keychain.set(service, password);
    return { service };
  },
};

const PICKED = 'content://picked';

async function readFile(path: string): Promise<string> {
  const content = phone.files.get(path);
  if (content === undefined) throw new Error(`No such file: ${path}`);
  return content;
}

async function writeFile(path: string, content: string): Promise<void> {
  needSpace();
  phone.files.set(path, content);
}

export const fileSystem = {
  CachesDirectoryPath: '/caches',
  readFile,
  writeFile,
  mkdir: async () => undefined,
  exists: async (path: string) => phone.files.has(path),
  copyFile: async (from: string, to: string) => writeFile(to, await readFile(from)),
  async unlink(path: string) {
    for (const file of phone.files.keys()) {
      if (`${file}/`.startsWith(`${path}/`)) phone.files.delete(file);
    }
  },
  async pickFile() {
    if (!phone.pickedFile) return [];
    phone.files.set(PICKED, fromByteArray(phone.pickedFile));
    return [PICKED];
  },
};
