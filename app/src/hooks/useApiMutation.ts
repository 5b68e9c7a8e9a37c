import type { Endpoint } from '@paband/core/api/endpoint';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { callApi, type ApiAnswer, type ApiInput } from '../services/api/client';
import { queryClient } from '../services/api/query-client';

/** A change that needs the server's answer. Whatever is on screen is then loaded again. */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
): UseMutationResult<ApiAnswer<E>, Error, ApiInput<E>> {
  return useMutation({
    mutationFn: (input: ApiInput<E>) => callApi(endpoint, input),
    // After a failure too: the reply may have been lost, or someone else may have acted first.
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
