import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAgencySession } from '@/context/SessionContext';
import { readDeviceState } from '@/services/deviceState.service';
import { countWaitingItems } from '@/services/sync/queueCounts';
import type { SyncStatus } from '@/services/sync/SyncEngine';

import { useLocalQuery } from './useLocalQuery';

export interface FirstSyncProgress {
  isComplete: boolean;
  storedCount: number;
  totalCount: number | null;
}

export function useSyncStatus<Value>(selectValue: (status: SyncStatus) => Value): Value {
  return useStore(useAgencySession().syncEngine.status, selectValue);
}

export function useWaitingCount(): number {
  const query = useLocalQuery({
    key: ['sync', 'waitingCount'],
    tables: ['pending_changes', 'photo_uploads'],
    read: countWaitingItems,
  });
  return query.data ?? 0;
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
