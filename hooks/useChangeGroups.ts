import { useAgencySession } from '@/context/SessionContext';
import { t } from '@/locales';
import { listChangeGroups } from '@/services/changeGroups.service';
import { failedChanges, pendingChanges } from '@/services/database/schema';
import { SYNCED_TABLE_NAMES } from '@/services/database/syncedTables';
import {
  deleteFailedGroup,
  insertFailedChanges,
  reapplyFailedGroup,
  reapplyWorkLostInRestore,
} from '@/services/sync/failedChanges';
import type { ChangeGroup } from '@/types/changeGroups';

import { showErrorToast, showToast } from './toast';
import { type PagedQuery, usePagedQuery } from './useLocalQuery';
import { useWrite } from './useWrite';

const CHANGE_TABLES = { pending_changes: pendingChanges, failed_changes: failedChanges };
const PAGE_SIZE = 10;

interface FailedGroupActions {
  reapplyGroup: (groupId: string) => Promise<unknown>;
  dismissGroup: (groupId: string) => Promise<void>;
  reapplyLostWork: () => Promise<void>;
}

export function useChangeGroupsQuery(
  tableName: keyof typeof CHANGE_TABLES,
): PagedQuery<ChangeGroup> {
  return usePagedQuery({
    key: ['sync', tableName],
    tables: [tableName, ...SYNCED_TABLE_NAMES],
    pageSize: PAGE_SIZE,
    readPage: (reader, range) => listChangeGroups(reader, CHANGE_TABLES[tableName], range),
  });
}

export function useFailedGroupActions(): FailedGroupActions {
  const session = useAgencySession();
  const runWrite = useWrite();
  const savedToast = { message: t('sync.attention.saved') };

  return {
    reapplyGroup: (groupId) =>
      runWrite((writer) => reapplyFailedGroup(writer, groupId), savedToast),

    async dismissGroup(groupId) {
      const write = await runWrite(({ transaction }) => deleteFailedGroup(transaction, groupId));
      // The second tap of a double tap deletes nothing, and must not replace the first one's Undo.
      if (write && write.value.length > 0) {
        const onPress = () =>
          runWrite(({ transaction }) => insertFailedChanges(transaction, write.value));
        showToast({
          message: t('sync.attention.dismissed'),
          action: { label: t('common.undo'), onPress },
        });
      }
    },

    reapplyLostWork: () =>
      reapplyWorkLostInRestore(session).then(() => showToast(savedToast), showErrorToast),
  };
}
