import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { hasErrorCode } from '@/api/api-error';
import { api, unwrapResponse } from '@/api/client';
import { invalidateHealthData } from '@/api/invalidation';
import { queryClient } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';
import { eraseCachedReport } from '@/api/report-files';
import type { Report, ReportDetail, ReportUpdate } from '@/api/schema';
import { reportListQuery, STATUS_POLL_INTERVAL_MS } from '@/api/shared-queries';

export const biomarkerListQuery = queryOptions({
  queryKey: queryKeys.biomarkers,
  queryFn: async ({ signal }) => (await unwrapResponse(api.GET('/biomarkers', { signal }))).items,
  staleTime: Infinity,
  // Only the result editor reads the catalogue, and it cannot save offline.
  meta: { isPersisted: false },
});

/** A rejection handler that resolves a 404 to null. */
export function ignoreNotFound(error: unknown): null {
  if (hasErrorCode(error, 'not_found')) return null;
  throw error;
}

/** Polls while the report is processing. A deleted report is null, which replaces its cached copy. */
export function useReportQuery(id: string): UseQueryResult<ReportDetail | null> {
  return useQuery({
    queryKey: queryKeys.report(id),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/reports/{id}', { params: { path: { id } }, signal })).catch(
        ignoreNotFound,
      ),
    refetchInterval: ({ state }) =>
      state.data?.status === 'processing' ? STATUS_POLL_INTERVAL_MS : false,
  });
}

/** Applies a saved change to the cache first, so that it shows even if the refetch fails. */
export function refreshReport(
  id: string,
  applyChange: (report: ReportDetail) => ReportDetail,
): void {
  queryClient.setQueryData<ReportDetail | null>(
    queryKeys.report(id),
    (report) => report && applyChange(report),
  );
  void invalidateHealthData(id);
}

export function useUpdateReportMutation(
  id: string,
): UseMutationResult<ReportDetail, Error, ReportUpdate> {
  return useMutation({
    mutationFn: (body) =>
      unwrapResponse(api.PATCH('/reports/{id}', { params: { path: { id } }, body })),
    onSuccess: (report) => refreshReport(id, () => report),
  });
}

export function useRetryReportMutation(id: string): UseMutationResult<Report, Error, void> {
  return useMutation({
    mutationFn: () => unwrapResponse(api.POST('/reports/{id}/retry', { params: { path: { id } } })),
    onSuccess: (fields) => refreshReport(id, (report) => ({ ...report, ...fields })),
  });
}

/** Follow a success with `removeDeletedReport`, once the report's screen is closed. */
export function useDeleteReportMutation(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () =>
      api.DELETE('/reports/{id}', { params: { path: { id } } }).catch(ignoreNotFound),
  });
}

/** Removes a deleted report from the Locker list, the offline cache and all derived data. */
export async function removeDeletedReport(id: string): Promise<void> {
  queryClient.setQueryData(reportListQuery.queryKey, (reports) =>
    reports?.filter((report) => report.id !== id),
  );
  await eraseCachedReport(id);
  await invalidateHealthData(id);
}
