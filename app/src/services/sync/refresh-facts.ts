import { getClockFacts } from '@paband/core/api/clock';
import { SECOND } from '@paband/core/time/dates';
import { deviceQueue, showQueue } from '../queue/device-queue';
import { saveFacts, type SavedFacts } from '../queue/saved-facts';
import { store } from '../storage/store';
import { msSince, readClocks } from './clocks';
import { callAs, deviceClocks } from './device-sender';

/** Longer than the call's time-out, so only a sleep can exceed it. */
const LONGEST_ROUND_TRIP = 30 * SECOND;

let latest: Promise<void> = Promise.resolve();

/** The server's time in a reply that the device slept through would make a right clock look wrong. */
async function askServer(owner: string): Promise<SavedFacts> {
  const asked = readClocks(deviceClocks);
  const facts = await callAs(owner, getClockFacts);
  if (msSince(asked, deviceClocks) > LONGEST_ROUND_TRIP) return askServer(owner);
  return { facts, ...readClocks(deviceClocks) };
}

async function fetchFacts(owner: string): Promise<void> {
  await deviceQueue(owner).catchUp(async () => saveFacts(store, owner, await askServer(owner)));
  await showQueue(owner);
}

export function refreshFacts(owner: string): Promise<void> {
  return (latest = fetchFacts(owner));
}

/** Resolves once the refresh that is under way, if any, has ended in whatever way. */
export function refreshEnded(): Promise<void> {
  return latest.catch(() => undefined);
}
