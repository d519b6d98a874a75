import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { queryClient } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';
import type { MetricAverage } from '@/api/schema';

/** Includes disconnected providers, whose data may still be stored. */
export const connectionListQuery = queryOptions({
  queryKey: queryKeys.connections,
  queryFn: async ({ signal }) => (await unwrapResponse(api.GET('/connections', { signal }))).items,
});

export const metricOverviewQuery = queryOptions({
  queryKey: queryKeys.metricOverview,
  queryFn: ({ signal }) => unwrapResponse(api.GET('/metrics/overview', { signal })),
});

export function useReportMetricsQuery(reportId: string): UseQueryResult<MetricAverage[]> {
  const params = { path: { id: reportId } };
  return useQuery({
    queryKey: queryKeys.reportMetrics(reportId),
    queryFn: async ({ signal }) =>
      (await unwrapResponse(api.GET('/reports/{id}/metrics', { params, signal }))).items,
  });
}

/** Keeps deleted data out of the offline cache, where a report's averages would otherwise stay. */
export function eraseCachedMetrics(): void {
  queryClient.removeQueries({
    queryKey: queryKeys.reportDetails,
    type: 'inactive',
    predicate: ({ queryKey }) => queryKey.at(-1) === 'metrics',
  });
}
