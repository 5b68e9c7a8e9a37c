import type { Endpoint } from '@paband/core/api/endpoint';
import type { Page } from '@paband/core/api/shapes';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { callApi, type ApiAnswer, type ApiInput } from '../services/api/client';
import { queryKeyOf } from '../services/api/query-client';

const PAGE_SIZE = 50;

function joinPages({ pages }: InfiniteData<Page<unknown>>): unknown {
  return { ...pages[0], items: pages.flatMap(page => page.items) };
}

/** A paged list. `data` is the first answer, with the `items` of every page loaded so far. */
export function useApiList<E extends Endpoint>(
  endpoint: E,
  input: ApiInput<E> = {},
  options: { enabled?: boolean; refetchInterval?: number } = {},
): UseInfiniteQueryResult<ApiAnswer<E>> {
  return useInfiniteQuery({
    ...options,
    queryKey: queryKeyOf(endpoint, input, 'pages'),
    initialPageParam: undefined as string | undefined,
    queryFn({ pageParam: cursor }) {
      const query = { limit: PAGE_SIZE, ...(input.query as object | undefined), cursor };
      const page: Promise<unknown> = callApi(endpoint, { ...input, query: query as never });
      return page as Promise<Page<unknown>>;
    },
    getNextPageParam: page => page.nextCursor,
    select: joinPages,
  }) as UseInfiniteQueryResult<ApiAnswer<E>>;
}
