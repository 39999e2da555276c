import { QueryClient } from '@tanstack/react-query';

export const DATABASE_QUERY_KEY = 'database';

export function createQueryClient(): QueryClient {
  // The default network mode would pause reads and writes of SQLite while offline.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/**
 * A running read can predate the commit, so it is followed by another. It is not cancelled, because
 * a burst of commits would then keep every read from finishing.
 */
export function invalidateDatabaseQueries(queryClient: QueryClient): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: [DATABASE_QUERY_KEY] })) {
    const invalidateQuery = (): Promise<void> =>
      queryClient.invalidateQueries(
        // An exact `queryKey` filter would hash the key again for each query in the cache.
        { predicate: ({ queryHash }) => queryHash === query.queryHash },
        { cancelRefetch: false },
      );
    if (query.state.fetchStatus === 'idle') void invalidateQuery();
    else void query.promise?.then(invalidateQuery, invalidateQuery);
  }
}
