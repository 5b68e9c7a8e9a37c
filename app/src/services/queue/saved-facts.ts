import type { ClockFacts } from '@paband/core/api/clock';
import type { Instant } from '@paband/core/time/dates';
import type { KeyValueStore } from '../storage/types';
import type { UptimeStamp } from '../uptime/types';
import { QUEUE_FORMAT } from './entries';

/** The server's last answer, and what the device's two clocks read when it came. */
export interface SavedFacts {
  facts: ClockFacts;
  deviceTime: Instant;
  stamp: UptimeStamp;
}

const keyOf = (owner: string): string => `facts/${owner}`;

export function saveFacts(store: KeyValueStore, owner: string, saved: SavedFacts): Promise<void> {
  return store.write([[keyOf(owner), JSON.stringify({ format: QUEUE_FORMAT, ...saved })]]);
}

export function forgetFacts(store: KeyValueStore, owner: string): Promise<void> {
  return store.write([[keyOf(owner), null]]);
}

/** A copy that cannot be read counts as none, since the server can give another. */
export async function readFacts(store: KeyValueStore, owner: string): Promise<SavedFacts | null> {
  const text = await store.get(keyOf(owner));
  try {
    const saved = JSON.parse(text ?? '{}') as SavedFacts & { format?: number };
    return saved.format === QUEUE_FORMAT ? saved : null;
  } catch {
    return null;
  }
}
