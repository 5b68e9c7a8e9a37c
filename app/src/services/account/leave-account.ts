import { signOut } from '@paband/core/api/auth';
import { SECOND } from '@paband/core/time/dates';
import { callApi } from '../api/client';
import { endSession } from '../session/session';

/** Works offline too: a session whose tokens are gone expires on the server by itself. */
export async function leaveAccount(): Promise<void> {
  await callApi(signOut, { timeoutMs: 3 * SECOND }).catch(() => undefined);
  await endSession();
}
