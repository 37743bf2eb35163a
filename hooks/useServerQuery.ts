import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAgencySession } from '@/context/SessionContext';
import type { LocalTableName } from '@/services/database/database';
import type { AgencySession } from '@/services/session/types';

import { useSyncStatus } from './useSync';

interface ServerQueryOptions<Data> {
  key: QueryKey;
  /** A change to one of these local tables repeats the request. */
  tables?: readonly LocalTableName[];
  fetchData: (session: AgencySession) => Promise<Data>;
}

/** Reads data that is not synced. It waits while the device is offline, then fetches again. */
export function useServerQuery<Data>({
  key,
  tables = [],
  fetchData,
}: ServerQueryOptions<Data>): UseQueryResult<Data> {
  const session = useAgencySession();
  const isOffline = useSyncStatus((status) => status.isOffline);
  return useQuery({
    queryKey: ['server', ...key],
    queryFn: () => fetchData(session),
    meta: { tables },
    enabled: !isOffline,
    staleTime: 0,
  });
}
