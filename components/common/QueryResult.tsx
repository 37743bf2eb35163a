import type { ReactNode } from 'react';

import { ErrorState } from './EmptyState';
import { Skeleton } from './Skeleton';

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface QueryResultProps<Data> {
  query: QueryState<Data>;
  skeletonRowCount?: number;
  children: (data: Data) => ReactNode;
}

export function QueryResult<Data>({ query, skeletonRowCount, children }: QueryResultProps<Data>) {
  const { data, error } = query;
  if (error) {
    return <ErrorState error={error} onRetry={() => query.refetch()} />;
  }
  return data === undefined ? <Skeleton rowCount={skeletonRowCount} /> : children(data);
}
