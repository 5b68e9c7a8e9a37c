import { type DBSchema, type IDBPDatabase, openDB } from 'idb';

import { StoreFullError, StoreLockedError } from './errors';
import type { KeyValueStore } from './types';

interface Schema extends DBSchema {
  entries: { key: string; value: string | Uint8Array };
}

let opening: Promise<IDBPDatabase<Schema>> | undefined;

async function connect(): Promise<IDBPDatabase<Schema>> {
  // Without this a browser that is short of space may evict queued punches.
  if (isSecureContext) void navigator.storage.persist();
  return openDB<Schema>('paband', 1, {
    upgrade: database => database.createObjectStore('entries'),
    terminated: () => (opening = undefined),
  });
}

function open(): Promise<IDBPDatabase<Schema>> {
  opening ??= connect().catch((cause: unknown) => {
    opening = undefined;
    throw new StoreLockedError({ cause });
  });
  return opening;
}

export const store: KeyValueStore = {
  async get(key) {
    const value = await (await open()).get('entries', key);
    return typeof value === 'string' ? value : null;
  },

  async getBytes(key) {
    const value = await (await open()).get('entries', key);
    return value instanceof Uint8Array ? value : null;
  },

  async keys(prefix) {
    return (await open()).getAllKeys('entries', IDBKeyRange.bound(prefix, `${prefix}\uffff`));
  },

  async write(changes) {
    const database = await open();
    try {
      const { store: entries, done } = database.transaction('entries', 'readwrite', {
        durability: 'strict',
      });
      const requests = changes.map(([key, value]) =>
        value === null ? entries.delete(key) : entries.put(value, key),
      );
      await Promise.all([...requests, done]);
    } catch (cause) {
      throw new StoreFullError({ cause });
    }
  },
};
