import { runInBackground } from '../background/run-in-background';
import { ownerOf, restoreSession, useSession } from '../session/session';
import { deviceSender } from './device-sender';
import { sendRound } from './sender';

async function sendWaiting(): Promise<void> {
  // Android runs this without mounting the app, so nothing has read the session yet.
  const owner = ownerOf(useSession.getState().session ?? (await restoreSession()));
  if (owner) await sendRound(deviceSender(owner));
}

export function registerBackgroundSync(): void {
  // Storage is locked until the first unlock after a restart. The next run tries again.
  runInBackground(() => sendWaiting().catch(() => undefined));
}
