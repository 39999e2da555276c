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

export async function invalidateDatabaseQueries(queryClient: QueryClient): Promise<void> {
  const filters = { queryKey: [DATABASE_QUERY_KEY] };
  // Invalidation alone reuses a running first fetch, which may have read before the commit.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
