import type { Endpoint } from '@paband/core/api/endpoint';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { callApi, type ApiAnswer, type ApiInput } from '../services/api/client';
import { queryKeyOf } from '../services/api/query-client';

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: ApiInput<E> = {},
  options: Omit<UseQueryOptions<ApiAnswer<E>>, 'queryKey' | 'queryFn'> = {},
): UseQueryResult<ApiAnswer<E>> {
  return useQuery({
    ...options,
    queryKey: queryKeyOf(endpoint, input),
    queryFn: () => callApi(endpoint, input),
  });
}
