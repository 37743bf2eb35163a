import type { UseQueryResult } from '@tanstack/react-query';

import { readSetupProgress, type SetupProgress } from '@/services/agencySetup.service';
import { type BranchSummary, readBranchSummary } from '@/services/branchSummary.service';
import {
  fetchOpenWork,
  type OpenRecordLabel,
  type OpenWork,
  readOpenRecordLabels,
} from '@/services/openWork.service';
import {
  fetchLastSyncTimes,
  type LastSyncTimes,
  readInviteCode,
  refreshInviteCode,
} from '@/services/team.service';

import { useToday } from './useClock';
import { useLocalQuery } from './useLocalQuery';
import { useServerQuery } from './useServerQuery';
import { useSyncStatus } from './useSync';

interface InviteCode {
  /** Null until the first fetch, for a member who became an admin after signing in. */
  code: string | null;
  /** True if the server could not be asked whether `code` is still valid. */
  isUnverified: boolean;
}

export function useBranchSummaryQuery(): UseQueryResult<BranchSummary> {
  const today = useToday();
  return useLocalQuery({
    key: ['team', 'branchSummary', today],
    tables: ['appointments', 'deals', 'tasks'],
    read: (reader) => readBranchSummary(reader, today),
  });
}

export function useLastSyncTimes(): LastSyncTimes {
  const query = useServerQuery({
    key: ['lastSyncTimes'],
    tables: ['members'],
    fetchData: ({ api }) => fetchLastSyncTimes(api),
  });
  return query.data ?? {};
}

export function useOpenWorkQuery(memberId: string): UseQueryResult<OpenWork> {
  return useServerQuery({
    key: ['openWork', memberId],
    fetchData: ({ api }) => fetchOpenWork(api, memberId),
  });
}

export function useOpenRecordLabels(table: keyof OpenWork, ids: string[]): OpenRecordLabel[] {
  const today = useToday();
  const query = useLocalQuery({
    key: ['team', 'openRecordLabels', table, ids, today],
    tables: [table, 'properties', 'people'],
    read: (reader) => readOpenRecordLabels(reader, table, ids, today),
  });
  return query.data ?? [];
}

export function useInviteCode(): InviteCode {
  const isOffline = useSyncStatus((status) => status.isOffline);
  // The server replaces the code whenever a member leaves.
  const { isError } = useServerQuery({
    key: ['inviteCode'],
    tables: ['members'],
    fetchData: refreshInviteCode,
  });
  const { data: code = null } = useLocalQuery({
    key: ['team', 'inviteCode'],
    tables: ['device_state'],
    read: readInviteCode,
  });
  return { code, isUnverified: isOffline || isError };
}

export function useSetupProgress(): SetupProgress | undefined {
  return useLocalQuery({
    key: ['team', 'setupProgress'],
    tables: ['people', 'properties'],
    read: readSetupProgress,
  }).data;
}
