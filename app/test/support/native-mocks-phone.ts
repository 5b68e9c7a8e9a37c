import type { PermissionKind } from '../../src/services/permissions/types';

/** `approximate` is for location only. */
type SystemAnswer = 'granted' | 'denied' | 'blocked' | 'approximate';

export interface Place {
  lat: number;
  lng: number;
  accuracyM: number;
  mocked?: boolean;
}

interface StoreFile {
  key: string | undefined;
  entries: Map<string, string | ArrayBuffer>;
}

function outOfTheBox() {
  const permissions: Record<PermissionKind, SystemAnswer> = {
    location: 'granted',
    camera: 'granted',
    microphone: 'granted',
  };
  return {
    permissions,
    /** What the person answers when a `denied` permission is asked for. */
    promptAnswer: 'granted' as SystemAnswer,
    locationOn: true,
    /** Reported at once and then every second. Null is a GPS that never answers. */
    position: null as Place | null,
    /** What Wi-Fi and masts make of it, on Android. */
    networkPosition: null as Place | null,
    rememberedFix: null as (Place & { at: number }) | null,
    positionWatches: new Map<number, ReturnType<typeof setInterval>>(),
    uptime: { elapsedMs: 3_600_000, bootId: '1' as string | null },
    photo: Uint8Array.of(0xff, 0xd8, 0xff, 0xd9),
    recording: Uint8Array.of(1, 2, 3),
    cameraWorks: true,
    diskFull: false,
    keychainFails: false,
    keychain: new Map<string, string>(),
    stores: new Map<string, StoreFile>(),
    flushedStores: new Map<string, StoreFile>(),
    /** Base64, by path. */
    files: new Map<string, string>(),
    pickedFile: null as Uint8Array | null,
    shared: [] as { url: string; type: string }[],
    reminders: new Map<string, { title: string; body: string; atMs: number }>(),
    tones: [] as ('success' | 'failure')[],
    awake: false,
    bright: false,
    online: true,
    onConnection: new Set<() => void>(),
    onBadge: undefined as ((text: string) => void) | undefined,
    runBackgroundTask: undefined as (() => Promise<void>) | undefined,
  };
}

/** The pretend phone behind the mocked libraries. Tests set and read its fields. */
export const phone = outOfTheBox();

export function setOnline(online: boolean): void {
  phone.online = online;
  for (const listener of phone.onConnection) listener();
}

/** Loses every write that was not flushed. */
export function cutPower(): void {
  phone.stores = new Map(phone.flushedStores);
}

export function resetPhone(): void {
  const { onConnection, runBackgroundTask, positionWatches } = phone;
  // What the app registered stays registered, as its modules stay loaded between tests.
  Object.assign(phone, outOfTheBox(), { onConnection, runBackgroundTask, positionWatches });
}
