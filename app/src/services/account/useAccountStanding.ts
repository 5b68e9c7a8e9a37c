import { getMe, type User } from '@paband/core/api/auth';
import { MINUTE } from '@paband/core/time/dates';
import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';
import { useApiQuery } from '../../hooks/useApiQuery';
import { ApiError } from '../api/api-error';
import { queryClient } from '../api/query-client';
import { restoreSession, saveSession, useSession } from '../session/session';
import { exclusive } from '../storage/exclusive';

async function storeUser(user: User): Promise<void> {
  if (shallow(useSession.getState().session?.user, user)) return;
  // In turn with a token refresh, whose new tokens this must not overwrite.
  await exclusive('session', async () => {
    const session = await restoreSession();
    if (session?.user?.id === user.id) await saveSession({ ...session, user });
  });
}

/** Keeps the stored name and role, and with them the menu, in step with the server. */
export function useAccountStanding(): { closed: boolean; checkAgain: () => void } {
  const { data: user, error } = useApiQuery(getMe, {}, { staleTime: MINUTE });
  useEffect(() => {
    // If the store refuses, the next token refresh brings the same news.
    if (user) storeUser(user).catch(() => undefined);
  }, [user]);
  return {
    closed: error instanceof ApiError && error.code === 'account_closed',
    checkAgain: () => void queryClient.invalidateQueries(),
  };
}
