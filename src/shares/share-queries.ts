import { queryOptions, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { queryClient } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';
import type { Share, ShareCreation } from '@/api/schema';
import { useRequestId } from '@/api/use-request-id';

/** Newest first. */
export const shareListQuery = queryOptions({
  queryKey: queryKeys.shares,
  queryFn: async ({ signal }) => (await unwrapResponse(api.GET('/shares', { signal }))).items,
  // A link expires or is opened without any action by the member.
  staleTime: 0,
});

/** Applies a saved change to the cache first, so that it shows even if the refetch fails. */
function refreshShares(applyChange: (shares: Share[]) => Share[]): void {
  queryClient.setQueryData(shareListQuery.queryKey, (shares) => shares && applyChange(shares));
  void queryClient.invalidateQueries(shareListQuery);
}

export function useCreateShareMutation(): UseMutationResult<Share, Error, ShareCreation> {
  const getRequestId = useRequestId();
  return useMutation({
    mutationFn: (fields) =>
      unwrapResponse(api.POST('/shares', { body: { ...fields, requestId: getRequestId(fields) } })),
    onSuccess: (share) =>
      refreshShares((shares) => [share, ...shares.filter(({ id }) => id !== share.id)]),
  });
}

/** Follow a success with `markShareRevoked`. */
export function useRevokeShareMutation(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.DELETE('/shares/{id}', { params: { path: { id } } }),
  });
}

export function markShareRevoked(id: string): void {
  refreshShares((shares) =>
    shares.map((share) =>
      share.id === id ? { ...share, status: 'revoked', revoked: true } : share,
    ),
  );
}
