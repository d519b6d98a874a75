import { QueryCache, QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from './api-error';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted: false` keeps a query out of the offline cache. */
    queryMeta: { isPersisted?: boolean };
  }
}

const STALE_TIME_MS = 30_000;

// With networkMode 'always', a request made offline fails at once instead of waiting in a queue:
// a refresh always settles, and no write is sent long after the member asked for it.
export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // Cached data is kept after every error except a 404, which means that it was deleted.
    onError(error, query) {
      if (hasErrorCode(error, 'not_found')) query.setState({ data: undefined });
    },
  }),
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: STALE_TIME_MS,
      // A query that leaves memory also leaves the offline cache.
      gcTime: Infinity,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
