import { queryOptions } from '@tanstack/react-query';

import { api, unwrapResponse } from './client';
import { queryKeys } from './query-keys';

export const STATUS_POLL_INTERVAL_MS = 3_000;

export const publicConfigQuery = queryOptions({
  queryKey: queryKeys.publicConfig,
  queryFn: ({ signal }) => unwrapResponse(api.GET('/config', { signal })),
});

/** Newest first. */
export const reportListQuery = queryOptions({
  queryKey: queryKeys.reports,
  queryFn: async ({ signal }) => (await unwrapResponse(api.GET('/reports', { signal }))).items,
});

/** Those worth attention first. */
export const trendListQuery = queryOptions({
  queryKey: queryKeys.trends,
  queryFn: async ({ signal }) => (await unwrapResponse(api.GET('/trends', { signal }))).items,
});
