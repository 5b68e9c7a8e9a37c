import { signOut } from '@paband/core/api/auth';
import { SECOND } from '@paband/core/time/dates';
import { callApi } from '../api/client';
import { forgetFacts } from '../queue/saved-facts';
import { endSession, ownerOf, useSession } from '../session/session';
import { store } from '../storage/store';

/** Works offline too: a session whose tokens are gone expires on the server by itself. */
export async function leaveAccount(): Promise<void> {
  const owner = ownerOf(useSession.getState().session);
  await callApi(signOut, { timeoutMs: 3 * SECOND }).catch(() => undefined);
  await endSession();
  // A shared computer must not keep where they punched. Only what is still queued stays.
  if (owner) await forgetFacts(store, owner);
}
