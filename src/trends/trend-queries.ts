import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/api-error';
import { api, unwrapResponse } from '@/api/client';
import { queryKeys } from '@/api/query-keys';
import type { TrendDetail } from '@/api/schema';

/** A 404 resolves to null, so that it replaces cached readings whose reports were since deleted. */
export function useTrendQuery(biomarkerCode: string): UseQueryResult<TrendDetail | null> {
  return useQuery({
    queryKey: queryKeys.trend(biomarkerCode),
    async queryFn({ signal }) {
      try {
        return await unwrapResponse(
          api.GET('/trends/{biomarkerCode}', { params: { path: { biomarkerCode } }, signal }),
        );
      } catch (error) {
        if (hasErrorCode(error, 'not_found', 'unknown_biomarker')) return null;
        throw error;
      }
    },
  });
}
