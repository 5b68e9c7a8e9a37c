import { refreshSession } from '@paband/core/api/auth';
import type { Endpoint, Part } from '@paband/core/api/endpoint';
import type { Sample } from '../files/types';
import {
  endSession,
  ownerOf,
  restoreSession,
  saveSession,
  useSession,
  type Session,
} from '../session/session';
import { exclusive } from '../storage/exclusive';
import { ApiError, unanswered } from './api-error';
import { exchange, type Exchange } from './transport';

export type ApiInput<E> = Pick<Exchange, 'form' | 'timeoutMs'> & {
  params?: Part<E, 'params'>;
  query?: Part<E, 'query'>;
  body?: Part<E, 'body'>;
};

export type ApiAnswer<E> = E extends { download: unknown } ? Sample : Part<E, 'response'>;

function isSignedOut(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

/** Refreshes once for all the calls, and browser tabs, that found the same token stale. */
function renew(stale: Session): Promise<Session> {
  return exclusive('session', async () => {
    const stored = await restoreSession();
    // A call made for one person must never go out with the next person's token.
    if (!stored || ownerOf(stored) !== ownerOf(stale)) throw unanswered('signed_out');
    if (stored.accessToken !== stale.accessToken) return stored;

    const body = { refreshToken: stored.refreshToken };
    const fresh = (await exchange(refreshSession, { body })) as Session;
    if (ownerOf(useSession.getState().session) !== ownerOf(stale)) throw unanswered('signed_out');
    // A full phone must still send its punches. The stored token works until its successor is used.
    await saveSession(fresh).catch(() => undefined);
    return fresh;
  });
}

/**
 * Calls the server as whoever is signed in now. On a 401 it refreshes once, then signs out.
 * `input` may be a function, to be read again for the second try.
 */
export async function callApi<E extends Endpoint>(
  endpoint: E,
  input: ApiInput<E> | (() => ApiInput<E>) = {},
): Promise<ApiAnswer<E>> {
  const send = (session?: Session): Promise<ApiAnswer<E>> => {
    const request = (typeof input === 'function' ? input() : input) as Exchange;
    return exchange(endpoint, request, session?.accessToken) as Promise<ApiAnswer<E>>;
  };
  if (endpoint.allow === 'anyone') return send();

  const { session } = useSession.getState();
  if (!session) throw unanswered('signed_out');
  try {
    return await send(session);
  } catch (error) {
    if (!isSignedOut(error)) throw error;
  }
  try {
    return await send(await renew(session));
  } catch (error) {
    const stillTheirs = ownerOf(useSession.getState().session) === ownerOf(session);
    if (isSignedOut(error) && stillTheirs) await endSession({ expired: true });
    throw error;
  }
}
