import { SECOND } from '@paband/core/time/dates';
import { onlineManager } from '@tanstack/react-query';
import { showQueue, useQueue } from '../queue/device-queue';
import type { QueueEntry } from '../queue/entries';
import { syncNow } from '../sync/device-sync';

export const WAIT_FOR_ANSWER = 2.5 * SECOND;

/** The work goes on, but the person waits no longer than this for it, and offline not at all. */
export function waitAtMost<Result>(ms: number, work: Promise<Result>): Promise<Result | undefined> {
  if (!onlineManager.isOnline()) return Promise.resolve(undefined);
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(undefined), ms);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Starts sending, and gives a newly queued entry as it stands a moment later. */
export async function sendBriefly(owner: string, id: string): Promise<QueueEntry | undefined> {
  let latest: QueueEntry | undefined;
  // Watched, since an answered entry may be forgotten before the wait is over.
  const stop = useQueue.subscribe(({ entries }) => {
    latest = entries.find(entry => entry.id === id) ?? latest;
  });
  await showQueue(owner);
  await waitAtMost(WAIT_FOR_ANSWER, syncNow());
  stop();
  return latest;
}
