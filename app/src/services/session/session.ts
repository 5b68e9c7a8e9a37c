import type { User } from '@paband/core/api/auth';
import type { Device } from '@paband/core/api/devices';
import { create } from 'zustand';
import { buildSettings } from '../config/build-settings';
import { store } from '../storage/store';
import { otherTabs } from './other-tabs';

/** A person's sign-in has `user`, and a kiosk's has `device`. */
export interface Session {
  accessToken: string;
  refreshToken: string;
  user?: User;
  device?: Device;
}

interface SessionState {
  session: Session | null;
  serverUrl: string;
  /** The server ended the last sign-in, rather than the person. */
  expired: boolean;
}

const SESSION_KEY = 'session';
const SERVER_KEY = 'server-url';

export const useSession = create<SessionState>(() => ({
  session: null,
  serverUrl: buildSettings.serverUrl,
  expired: false,
}));

/** Whom the device's stored punches and cached answers belong to. */
export function ownerOf(session: Session | null): string | null {
  return session?.user?.id ?? session?.device?.id ?? null;
}

export async function restoreSession(): Promise<Session | null> {
  const [stored, serverUrl] = await Promise.all([store.get(SESSION_KEY), store.get(SERVER_KEY)]);
  const session = stored === null ? null : (JSON.parse(stored) as Session);
  useSession.setState({ session, serverUrl: serverUrl ?? buildSettings.serverUrl });
  return session;
}

// Otherwise a tab that was left open would go on punching for someone who has signed out.
otherTabs.listen(() => void restoreSession().catch(() => undefined));

export async function saveSession(session: Session): Promise<void> {
  await store.write([[SESSION_KEY, JSON.stringify(session)]]);
  useSession.setState({ session, expired: false });
  otherTabs.tell();
}

export async function endSession({ expired } = { expired: false }): Promise<void> {
  useSession.setState({ session: null, expired });
  await store.write([[SESSION_KEY, null]]);
  otherTabs.tell();
}

export async function saveServerUrl(serverUrl: string): Promise<void> {
  await store.write([[SERVER_KEY, serverUrl]]);
  useSession.setState({ serverUrl });
}
