import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { unanswered } from '../api/api-error';
import { ownerOf, useSession } from '../session/session';
import { exclusive } from '../storage/exclusive';
import { store } from '../storage/store';
import { takeTurns } from '../storage/take-turns';
import { isWaiting } from './entries';
import { Queue, type QueueContents } from './queue';
import { readFacts, type SavedFacts } from './saved-facts';

export interface QueueView extends QueueContents {
  loaded: boolean;
  saved: SavedFacts | null;
  /** Why the device's storage could not be read. */
  error: unknown;
}

const UNREAD: QueueView = { loaded: false, entries: [], unreadable: 0, saved: null, error: null };

/** What the device holds for whoever is signed in. */
export const useQueue = create<QueueView>(() => UNREAD);

useSession.subscribe((state, before) => {
  if (ownerOf(state.session) !== ownerOf(before.session)) useQueue.setState(UNREAD);
});

export function useWaitingCount(): number {
  return useQueue(({ entries }) => entries.filter(isWaiting).length);
}

export function isSignedIn(owner: string): boolean {
  return ownerOf(useSession.getState().session) === owner;
}

export function currentOwner(): string {
  const owner = ownerOf(useSession.getState().session);
  if (!owner) throw unanswered('signed_out');
  return owner;
}

const queues = new Map<string, Queue>();

export function deviceQueue(owner = currentOwner()): Queue {
  const onChange = (): void => void showQueue(owner);
  const queue = queues.get(owner) ?? new Queue({ owner, store, exclusive, onChange });
  queues.set(owner, queue);
  return queue;
}

/** Brings `useQueue` up to date with the store, which another tab may have changed. */
export function showQueue(owner: string): Promise<void> {
  return takeTurns('show-queue', async () => {
    try {
      // In this order: an entry is forgotten only after facts that hold it have been saved.
      const contents = await deviceQueue(owner).read();
      const saved = await readFacts(store, owner);
      const view = { ...contents, saved, loaded: true, error: null };
      // What has not changed keeps its identity, so that no screen is drawn again for it.
      if (isSignedIn(owner)) useQueue.setState(shown => replaceEqualDeep(shown, view));
    } catch (error) {
      if (isSignedIn(owner)) useQueue.setState({ loaded: true, error });
    }
  });
}
