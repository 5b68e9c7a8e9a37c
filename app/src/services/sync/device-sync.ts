import { focusManager, onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { queryClient } from '../api/query-client';
import { isSignedIn, showQueue } from '../queue/device-queue';
import { useSession } from '../session/session';
import { deviceSender } from './device-sender';
import { scheduleRounds, type Scheduler } from './scheduler';
import { sendRound, type Round } from './sender';

interface SyncStatus {
  sending: boolean;
  /** What kept the last round from emptying the queue. */
  failure: unknown;
}

const RESTING: SyncStatus = { sending: false, failure: null };

export const useSyncStatus = create<SyncStatus>(() => RESTING);

let scheduler: Scheduler | undefined;

/** A kiosk's only server data is its badge cache, which is too large to fetch after every scan. */
export function reloadScreens(): void {
  if (useSession.getState().session?.user) void queryClient.invalidateQueries();
}

async function sendInView(owner: string): Promise<Round> {
  let failure: unknown = null;
  useSyncStatus.setState({ sending: true });
  try {
    await showQueue(owner);
    const round = await sendRound(deviceSender(owner));
    if (round.settled > 0) reloadScreens();
    if (round.waiting > 0) failure = round.failure;
    return round;
  } catch (error) {
    failure = error;
    throw error;
  } finally {
    // Another tab may have done the sending while this one waited its turn.
    await showQueue(owner);
    if (isSignedIn(owner)) useSyncStatus.setState({ sending: false, failure });
  }
}

/** Never rejects: what went wrong is in `useSyncStatus`. */
export async function syncNow(): Promise<void> {
  await scheduler?.wake();
}

/** Sends at once, on each return to the foreground and on each reconnection, until stopped. */
export function startSync(owner: string): () => void {
  const own = (scheduler = scheduleRounds(() => sendInView(owner), Math.random));
  const wakeIf = (ready: boolean): void => void (ready && own.wake());
  const stops = [own.stop, focusManager.subscribe(wakeIf), onlineManager.subscribe(wakeIf)];
  useSyncStatus.setState(RESTING);
  void own.wake();
  return () => stops.forEach(stop => stop());
}
