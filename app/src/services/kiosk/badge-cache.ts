import { getKioskCache, type BadgeGroup, type KioskFacts } from '@paband/core/api/kiosk';
import type { Instant } from '@paband/core/time/dates';
import { queryOptions } from '@tanstack/react-query';
import { create } from 'zustand';
import { ApiError } from '../api/api-error';
import { currentOwner, deviceQueue, isSignedIn } from '../queue/device-queue';
import { ownerOf, useSession } from '../session/session';
import { store } from '../storage/store';
import type { StoreChange } from '../storage/types';
import { callAs } from '../sync/device-sender';
import { takeStamp } from '../uptime/stamp';
import type { UptimeStamp } from '../uptime/types';

/** The server's last answer, and what the tablet's two clocks read when it came. */
interface Contact {
  facts: KioskFacts;
  deviceTime: Instant;
  stamp: UptimeStamp;
}

export interface BadgeCache extends Contact {
  groups: BadgeGroup[];
}

interface CacheState {
  /** Undefined until the store has been read, and null when it holds none. */
  cache: BadgeCache | null | undefined;
  revoked: boolean;
}

const UNREAD: CacheState = { cache: undefined, revoked: false };

export const useBadgeCache = create<CacheState>(() => UNREAD);

useSession.subscribe((state, before) => {
  if (ownerOf(state.session) !== ownerOf(before.session)) useBadgeCache.setState(UNREAD);
});

/** Whatever is stored under such a key goes when the kiosk is unpaired. */
export function kioskKey(owner: string, name: string): string {
  return `kiosk/${owner}/${name}`;
}

export async function forgetKioskData(owner: string): Promise<void> {
  const keys = await store.keys(kioskKey(owner, ''));
  await store.write(keys.map(key => [key, null]));
}

async function readCache(owner: string): Promise<BadgeCache | null> {
  const contact = await store.get(kioskKey(owner, 'contact'));
  if (contact === null) return null;
  const keys = await store.keys(kioskKey(owner, 'group/'));
  const texts = await Promise.all(keys.map(key => store.get(key)));
  const groups = texts.flatMap(text => (text === null ? [] : (JSON.parse(text) as BadgeGroup)));
  return { ...(JSON.parse(contact) as Contact), groups };
}

async function fetchChanges(owner: string): Promise<void> {
  const held = useBadgeCache.getState().cache?.groups ?? [];
  const body = { tags: held.map(({ tag }) => tag) };
  const { facts, groups: changed } = await callAs(owner, getKioskCache, () => ({ body }));
  if (!isSignedIn(owner)) return;

  const contact: Contact = { facts, deviceTime: Date.now(), stamp: takeStamp() };
  const groups = new Map([...held, ...changed].map(group => [group.id, group]));
  useBadgeCache.setState({ cache: { ...contact, groups: [...groups.values()] } });
  await store.write([
    [kioskKey(owner, 'contact'), JSON.stringify(contact)],
    ...changed.map((group): StoreChange => [
      kioskKey(owner, `group/${group.id}`),
      JSON.stringify(group),
    ]),
  ]);
}

/** Shows the stored cache at once, then brings it up to date. */
export async function refreshBadges(): Promise<true> {
  const owner = currentOwner();
  if (useBadgeCache.getState().cache === undefined) {
    useBadgeCache.setState({ cache: await readCache(owner) });
  }
  try {
    await deviceQueue(owner).catchUp(() => fetchChanges(owner));
    return true;
  } catch (error) {
    if (error instanceof ApiError && error.code === 'forbidden' && isSignedIn(owner)) {
      useBadgeCache.setState({ cache: null, revoked: true });
      await forgetKioskData(owner);
    }
    throw error;
  }
}

export const badgeRefresh = queryOptions({
  queryKey: ['badge-cache'],
  queryFn: refreshBadges,
  staleTime: 0,
  retry: false,
});
