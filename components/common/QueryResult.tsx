import type { ReactNode } from 'react';

import { ErrorState } from './EmptyState';
import { ScreenState } from './Screen';
import { Skeleton } from './Skeleton';

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface QueryResultProps<Data> {
  query: QueryState<Data>;
  skeletonRowCount?: number;
  /** True if no scroll view encloses the result, so that its error needs its own. */
  isFullScreen?: boolean;
  children: (data: Data) => ReactNode;
}

export function QueryResult<Data>({
  query,
  skeletonRowCount,
  isFullScreen,
  children,
}: QueryResultProps<Data>) {
  const { data, error } = query;
  if (error) {
    const errorState = <ErrorState error={error} onRetry={() => query.refetch()} />;
    return isFullScreen ? <ScreenState>{errorState}</ScreenState> : errorState;
  }
  return data === undefined ? <Skeleton rowCount={skeletonRowCount} /> : children(data);
}
