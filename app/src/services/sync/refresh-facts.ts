import { getClockFacts } from '@paband/core/api/clock';
import { deviceQueue, showQueue } from '../queue/device-queue';
import { saveFacts } from '../queue/saved-facts';
import { store } from '../storage/store';
import { takeStamp } from '../uptime/stamp';
import { callAs } from './device-sender';

let latest: Promise<void> = Promise.resolve();

async function fetchFacts(owner: string): Promise<void> {
  await deviceQueue(owner).catchUp(async () => {
    const facts = await callAs(owner, getClockFacts);
    await saveFacts(store, owner, { facts, deviceTime: Date.now(), stamp: takeStamp() });
  });
  await showQueue(owner);
}

export function refreshFacts(owner: string): Promise<void> {
  return (latest = fetchFacts(owner));
}

/** Resolves once the refresh that is under way, if any, has ended in whatever way. */
export function refreshEnded(): Promise<void> {
  return latest.catch(() => undefined);
}
