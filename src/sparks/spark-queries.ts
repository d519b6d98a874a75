import {
  queryOptions,
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { queryKeys } from '@/api/query-keys';
import type { Spark } from '@/api/schema';
import { showErrorToast } from '@/ui/request-error';

/** Most important first. */
export const sparkListQuery = queryOptions({
  queryKey: queryKeys.sparks,
  queryFn: async ({ signal }) => (await unwrapResponse(api.GET('/sparks', { signal }))).items,
  select: (sparks) => sparks.filter((spark) => !spark.dismissed),
});

type Dismissal = Pick<Spark, 'id' | 'dismissed'>;

/** Dismisses or restores a Spark. The cached list changes at once, and reverts if the request fails. */
export function useUpdateSparkMutation(): UseMutationResult<Spark, Error, Dismissal> {
  const queryClient = useQueryClient();
  const { queryKey } = sparkListQuery;

  function updateCachedSpark({ id, dismissed }: Dismissal): void {
    queryClient.setQueryData(queryKey, (sparks) =>
      sparks?.map((spark) => (spark.id === id ? { ...spark, dismissed } : spark)),
    );
  }

  return useMutation({
    mutationKey: queryKey,
    mutationFn: ({ id, dismissed }) =>
      unwrapResponse(api.PATCH('/sparks/{id}', { params: { path: { id } }, body: { dismissed } })),
    async onMutate(dismissal) {
      await queryClient.cancelQueries({ queryKey });
      updateCachedSpark(dismissal);
    },
    onError(error, { id, dismissed }) {
      updateCachedSpark({ id, dismissed: !dismissed });
      showErrorToast(error);
    },
    onSettled() {
      // A refetch during another pending dismissal would show that Spark again.
      if (queryClient.isMutating({ mutationKey: queryKey }) === 1)
        void queryClient.invalidateQueries({ queryKey });
    },
  });
}
