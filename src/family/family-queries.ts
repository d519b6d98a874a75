import { queryOptions, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { invalidateHealthData } from '@/api/invalidation';
import { queryKeys } from '@/api/query-keys';
import { useRequestId } from '@/api/use-request-id';

import type { RelativeDetails } from './relative-form';

export const relativeListQuery = queryOptions({
  queryKey: queryKeys.family,
  queryFn: async ({ signal }) => (await unwrapResponse(api.GET('/family', { signal }))).items,
});

export const conditionListQuery = queryOptions({
  queryKey: queryKeys.familyConditions,
  queryFn: async ({ signal }) =>
    (await unwrapResponse(api.GET('/family/conditions', { signal }))).items,
});

/** Updates the relative `id` or, without one, creates a relative. */
export function useSaveRelativeMutation(
  id?: string,
): UseMutationResult<void, Error, RelativeDetails> {
  const getRequestId = useRequestId();
  return useMutation({
    async mutationFn(body) {
      if (id) await api.PATCH('/family/{id}', { params: { path: { id } }, body });
      else await api.POST('/family', { body: { ...body, requestId: getRequestId(body) } });
    },
    onSuccess: () => invalidateHealthData(),
  });
}

export function useDeleteRelativeMutation(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.DELETE('/family/{id}', { params: { path: { id } } }),
    onSuccess: () => invalidateHealthData(),
  });
}
