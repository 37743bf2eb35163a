import { type Query, QueryClient } from '@tanstack/react-query';

import type { LocalTableName } from '@/services/database/database';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables: readonly LocalTableName[] };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Local reads must not pause offline. SQLite is the cache, so unused results are dropped.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Runs again the mounted queries that read one of `tableNames`. */
export async function invalidateTables(
  queryClient: QueryClient,
  tableNames: ReadonlySet<LocalTableName>,
): Promise<void> {
  const predicate = (query: Query): boolean =>
    query.meta?.tables.some((tableName) => tableNames.has(tableName)) ?? false;
  // Invalidation alone would let a first read that began before the change finish with old rows.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}
