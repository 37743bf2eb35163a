import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAgencySession } from '@/context/SessionContext';
import { hasErrorCode } from '@/services/api/ApiError';
import { readDeviceState } from '@/services/deviceState.service';
import { countFailedItems, countWaitingItems } from '@/services/sync/queueCounts';
import type { SyncStatus } from '@/services/sync/SyncEngine';

import { useLocalQuery } from './useLocalQuery';

export type SyncProblem = 'offline' | 'updateRequired' | 'failing';

export interface QueueCounts {
  waitingCount: number;
  failedCount: number;
}

export interface FirstSyncProgress {
  isComplete: boolean;
  storedCount: number;
  totalCount: number | null;
}

export function useSyncStatus<Value>(selectValue: (status: SyncStatus) => Value): Value {
  return useStore(useAgencySession().syncEngine.status, selectValue);
}

export function useSyncProblem(): SyncProblem | null {
  return useSyncStatus(({ isOffline, error }) => {
    if (isOffline) {
      return 'offline';
    }
    if (hasErrorCode(error, 'app_update_required')) {
      return 'updateRequired';
    }
    return error === null ? null : 'failing';
  });
}

export function useQueueCountsQuery(): UseQueryResult<QueueCounts> {
  return useLocalQuery({
    key: ['sync', 'queueCounts'],
    tables: ['pending_changes', 'failed_changes', 'photo_uploads'],
    read: async (reader) => ({
      waitingCount: await countWaitingItems(reader),
      failedCount: await countFailedItems(reader),
    }),
  });
}

export function useWaitingCount(): number {
  return useQueueCountsQuery().data?.waitingCount ?? 0;
}

export function useFailedCount(): number {
  return useQueueCountsQuery().data?.failedCount ?? 0;
}

export function useLastSyncedAt(): string | null {
  const query = useLocalQuery({
    key: ['sync', 'lastSyncedAt'],
    tables: ['device_state'],
    read: async (reader) => (await readDeviceState(reader)).last_synced_at,
  });
  return query.data ?? null;
}

export function useFirstSyncQuery(): UseQueryResult<FirstSyncProgress> {
  return useLocalQuery({
    key: ['sync', 'firstSync'],
    tables: ['device_state'],
    async read(reader) {
      const state = await readDeviceState(reader);
      return {
        isComplete: state.last_synced_at !== null,
        storedCount: state.first_sync_stored_count,
        totalCount: state.first_sync_total_count,
      };
    },
  });
}
