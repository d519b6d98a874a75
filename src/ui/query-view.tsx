import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { useConnectivity } from '@/api/connectivity';
import { getErrorMessage } from '@/api/error-message';
import { strings } from '@/i18n';

import { EmptyState } from './empty-state';
import { ErrorState } from './error-state';
import { ListSkeleton } from './skeleton';

interface QueryState<Data> extends Pick<UseQueryResult, 'fetchStatus'> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Shown instead of `children` when the data is an empty array. */
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading, offline or error state. Cached data outranks an error. */
export function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  empty,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { data, error, fetchStatus } = query;
  const isOffline = useConnectivity() === 'offline';
  if (data !== undefined) {
    return empty && Array.isArray(data) && data.length === 0 ? empty : children(data);
  }
  if (isOffline) {
    return <EmptyState icon={WifiOff} tone="neutral" {...strings.common.unavailableOffline} />;
  }
  if (error && fetchStatus === 'idle') {
    return <ErrorState message={getErrorMessage(error)} onRetry={() => query.refetch()} />;
  }
  return skeleton;
}
