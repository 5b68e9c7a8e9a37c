import type { Endpoint } from '@paband/core/api/endpoint';
import { SECOND } from '@paband/core/time/dates';
import { QueryClient } from '@tanstack/react-query';
import { ownerOf, useSession } from '../session/session';
import { ApiError } from './api-error';

function isWorthRetrying(failures: number, error: Error): boolean {
  if (failures > 0 || !(error instanceof ApiError)) return false;
  return error.code === 'no_connection' || error.status >= 500;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // A phone's own idea of being offline is often wrong, so every call is tried.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 5 * SECOND,
      retry: isWorthRetrying,
      retryDelay: (_failures, error) => (error instanceof ApiError && error.retryAfterMs) || SECOND,
    },
    mutations: { networkMode: 'always' },
  },
});

export function queryKeyOf(endpoint: Endpoint, ...rest: unknown[]): unknown[] {
  return [endpoint.method, endpoint.path, ...rest];
}

// On a shared phone the next person must not see what the last one loaded.
useSession.subscribe((state, before) => {
  if (ownerOf(state.session) !== ownerOf(before.session)) queryClient.removeQueries();
});
