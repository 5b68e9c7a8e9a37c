import { randomUUID } from 'node:crypto';
import { toIso } from '@paband/core/time/dates';
import canned from '../../../dev/stand-in/canned.json';
import { isWaiting } from '../../src/services/queue/entries';
import { Queue } from '../../src/services/queue/queue';
import { StoreFullError } from '../../src/services/storage/errors';
import { takeTurns } from '../../src/services/storage/take-turns';
import type { KeyValueStore, StoreChange } from '../../src/services/storage/types';

export const TAPPED_AT = Date.parse('2026-12-14T09:00:00+05:00');

/** Like the phone's store, it keeps the changes that came before a failure. */
export class MemoryStore implements KeyValueStore {
  readonly values = new Map<string, string | Uint8Array>();
  /** How many more values fit. Deleting always works. */
  room = Infinity;
  /** How many more changes happen before the app is killed. */
  life = Infinity;

  get = async (key: string) => (this.values.get(key) as string) ?? null;
  getBytes = async (key: string) => (this.values.get(key) as Uint8Array) ?? null;
  keys = async (prefix: string) =>
    [...this.values.keys()].filter(key => key.startsWith(prefix)).sort();

  async write(changes: readonly StoreChange[]) {
    for (const [key, value] of changes) {
      if (this.life-- <= 0) throw new Error('Killed');
      if (value === null) this.values.delete(key);
      else if (this.room-- > 0) this.values.set(key, value);
      else throw new StoreFullError();
    }
  }
}

export const openQueue = (store: MemoryStore, owner = 'asma') =>
  new Queue({ owner, store, exclusive: takeTurns });

export const tap = (type = 'in', at = TAPPED_AT) => ({
  punch: { id: randomUUID(), type, at: toIso(at) },
  stamp: { elapsedMs: 0, bootId: 'first' },
});

export const photo = (size: number, shade = 1) => ({
  face: { bytes: new Uint8Array(size).fill(shade), mediaType: 'image/jpeg' },
});

export const resultFor = (id: string, fields = {}) => ({
  ...canned.result,
  id,
  at: toIso(TAPPED_AT),
  ...fields,
});

export async function waitingIds(queue: Queue) {
  return (await queue.read()).entries.filter(isWaiting).map(({ id }) => id);
}
