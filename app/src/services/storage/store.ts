import { StoreFullError } from './errors';
import { type EncryptedStore, MARKER, openEncryptedStore } from './open-encrypted';
import type { KeyValueStore } from './types';

let opening: Promise<EncryptedStore> | undefined;

function open(): Promise<EncryptedStore> {
  opening ??= openEncryptedStore().catch((error: unknown) => {
    opening = undefined;
    throw error;
  });
  return opening;
}

export const store: KeyValueStore = {
  async get(key) {
    const { mmkv } = await open();
    return mmkv.getString(key) ?? null;
  },

  async getBytes(key) {
    const { mmkv } = await open();
    const buffer = mmkv.getBuffer(key);
    return buffer ? new Uint8Array(buffer) : null;
  },

  async keys(prefix) {
    const { mmkv } = await open();
    return mmkv
      .getAllKeys()
      .filter(key => key.startsWith(prefix) && key !== MARKER)
      .sort();
  },

  async write(changes) {
    const { mmkv, flush } = await open();
    try {
      for (const [key, value] of changes) {
        if (value === null) mmkv.remove(key);
        // Copied, because the bytes may be a view on part of a larger buffer.
        else mmkv.set(key, typeof value === 'string' ? value : new Uint8Array(value).buffer);
      }
      await flush();
    } catch (cause) {
      throw new StoreFullError({ cause });
    }
  },
};
