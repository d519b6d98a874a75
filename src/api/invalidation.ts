import type { Query } from '@tanstack/react-query';

import { queryClient } from './query-client';
import { queryKeys } from './query-keys';

function listInactiveQueriesCiting(reportIds: string[]): Query[] {
  if (reportIds.length === 0) return [];
  return queryClient.getQueryCache().findAll({
    queryKey: queryKeys.health,
    type: 'inactive',
    predicate(query) {
      const json = JSON.stringify(query.state.data ?? null);
      return reportIds.some((reportId) => json.includes(reportId));
    },
  });
}

/**
 * Call after any change to a report, row, relative, connection or personal detail. Queries on screen
 * refetch now and the rest when next shown. Those that cite one of `changedReportIds` do not wait,
 * so that the offline cache keeps no corrected or deleted value.
 */
export async function invalidateHealthData(...changedReportIds: string[]): Promise<void> {
  const activeRefetch = queryClient.invalidateQueries({ queryKey: queryKeys.health });
  for (const { queryKey, options } of listInactiveQueriesCiting(changedReportIds)) {
    // A query restored from disk has no queryFn until a screen uses it.
    if (options.queryFn) void queryClient.refetchQueries({ queryKey, exact: true });
    else queryClient.removeQueries({ queryKey, exact: true });
  }
  await activeRefetch;
}
