import type { UseQueryResult } from '@tanstack/react-query';

import { countUnsentWork, fetchDevices, type SignedInDevice } from '@/services/account.service';
import { DELETABLE_TABLES, listDeletedRecords } from '@/services/recentlyDeleted.service';
import type { DeletedRecord } from '@/utils/recentlyDeleted';
import type { UnsentWork } from '@/utils/unsentWork';

import { useToday } from './useClock';
import { type PagedQuery, useLocalQuery, usePagedQuery } from './useLocalQuery';
import { useServerQuery } from './useServerQuery';

export function useUnsentWork(): UnsentWork | undefined {
  return useLocalQuery({
    key: ['settings', 'unsentWork'],
    tables: ['pending_changes', 'failed_changes', 'photo_uploads'],
    read: countUnsentWork,
  }).data;
}

export function useDevicesQuery(): UseQueryResult<SignedInDevice[]> {
  return useServerQuery({ key: ['devices'], fetchData: ({ api }) => fetchDevices(api) });
}

export function useDeletedRecordsQuery(): PagedQuery<DeletedRecord> {
  const today = useToday();
  return usePagedQuery({
    key: ['settings', 'deletedRecords', today],
    tables: DELETABLE_TABLES,
    readPage: (reader, range) => listDeletedRecords(reader, today, range),
  });
}
