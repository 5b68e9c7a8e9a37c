import { refreshSession } from '@paband/core/api/auth';
import { pairDevice, type Device } from '@paband/core/api/devices';
import type { Part } from '@paband/core/api/endpoint';
import { leaveKiosk } from '@paband/core/api/kiosk';
import { ApiError } from '../api/api-error';
import { callApi } from '../api/client';
import { exchange, type Exchange } from '../api/transport';
import { deviceQueue, isSignedIn } from '../queue/device-queue';
import { isWaiting } from '../queue/entries';
import {
  endSession,
  restoreSession,
  saveSession,
  useSession,
  type Session,
} from '../session/session';
import { exclusive } from '../storage/exclusive';
import { store } from '../storage/store';
import { callAs, deviceSender, type CallServer } from '../sync/device-sender';
import { sendRound } from '../sync/sender';
import { forgetKioskData } from './badge-cache';

/** A time that this tablet spent as a kiosk. It is remembered until its last punch has been sent. */
interface Pairing {
  device: Device;
  serverUrl: string;
  /** Absent when the server ended the sign-in. */
  refreshToken?: string;
  /** Lets the server be told that the Admin PIN was typed to leave. */
  pinKey?: string;
}

const PREFIX = 'pairing/';

function remember(pairing: Omit<Pairing, 'serverUrl'>): Promise<void> {
  const { serverUrl } = useSession.getState();
  return store.write([[PREFIX + pairing.device.id, JSON.stringify({ ...pairing, serverUrl })]]);
}

export async function enterKioskMode(body: Part<typeof pairDevice, 'body'>): Promise<void> {
  const session = await callApi(pairDevice, { body });
  await exclusive('session', async () => {
    await remember({ device: session.device });
    await saveSession(session);
  });
}

/** Works offline: `settleFormerPairings` sends what is left, and then tells the server. */
export function leaveKioskMode(pinKey?: string): Promise<void> {
  return exclusive('session', async () => {
    const session = await restoreSession();
    if (!session?.device) return;
    await remember({ device: session.device, refreshToken: session.refreshToken, pinKey });
    await endSession();
  });
}

function unlessRefused(...statuses: number[]): (error: unknown) => null {
  return error => {
    if (error instanceof ApiError && statuses.includes(error.status)) return null;
    throw error;
  };
}

async function asFormerSelf({ refreshToken, serverUrl }: Pairing): Promise<CallServer | null> {
  if (!refreshToken) return null;
  // A refresh token works until its successor has been used, so the new one need not be kept.
  const renewal = exchange(refreshSession, { body: { refreshToken }, serverUrl });
  const session = (await renewal.catch(unlessRefused(401))) as Session | null;
  if (!session) return null;
  return (endpoint, input) =>
    exchange(endpoint, { ...(input() as Exchange), serverUrl }, session.accessToken) as never;
}

function asPairedAgain({ device, serverUrl }: Pairing): CallServer | null {
  const now = useSession.getState();
  const current = now.session?.device;
  if (current?.companyId !== device.companyId || now.serverUrl !== serverUrl) return null;
  return (endpoint, input) => callAs(current.id, endpoint, input);
}

interface Leftovers {
  waiting: number;
  /** Those that can be sent only once the tablet is paired again. */
  stranded: number;
}

async function settle(pairing: Pairing): Promise<Leftovers> {
  const { device, pinKey } = pairing;
  const queue = deviceQueue(device.id);
  await forgetKioskData(device.id);
  const own = await asFormerSelf(pairing);
  const call = own ?? asPairedAgain(pairing);
  if (call) await sendRound(deviceSender(device.id, call));

  const { entries, unreadable } = await queue.read();
  const waiting = entries.filter(isWaiting).length + unreadable;
  if (waiting === 0) {
    // If the PIN was changed meanwhile, the kiosk stays in the admin's list until it is revoked.
    if (pinKey) await own?.(leaveKiosk, () => ({ body: { pinKey } })).catch(unlessRefused(422));
    for (const { id } of entries) await queue.dismiss(id);
    await store.write([[PREFIX + device.id, null]]);
  }
  return { waiting, stranded: call ? 0 : waiting };
}

async function formerPairings(): Promise<Pairing[]> {
  const isFormer = (key: string): boolean => !isSignedIn(key.slice(PREFIX.length));
  const keys = await store.keys(PREFIX);
  // Another browser tab may have paired since this one read the session.
  if (keys.some(isFormer)) await exclusive('session', restoreSession);
  const texts = await Promise.all(keys.filter(isFormer).map(key => store.get(key)));
  return texts.flatMap(text => (text === null ? [] : (JSON.parse(text) as Pairing)));
}

/** Sends what this tablet still holds from being a kiosk, whoever is signed in now. */
export async function settleFormerPairings(): Promise<Leftovers> {
  const each = await Promise.all((await formerPairings()).map(settle));
  const total = (part: keyof Leftovers): number => each.reduce((sum, one) => sum + one[part], 0);
  return { waiting: total('waiting'), stranded: total('stranded') };
}
