import type { SyncPage } from '@/types/sync';

import { applyRemoteRecords } from './applyRemoteRecords';
import type { SyncContext } from './context';
import { beginRestore, reconcileRestoredPage } from './restore';
import { deleteUnconfirmedHistory } from './revertChanges';
import { ApiError } from '../api/ApiError';
import type { DeviceState } from '../database/schema';
import { readDeviceState, updateDeviceState } from '../deviceState.service';

export async function pullChanges(context: SyncContext): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const state = await readDeviceState(context.database.reader);
    const page = await fetchPage(context, state.cursor);
    const cursorEpoch = state.restore_epoch ?? state.database_epoch;

    if (cursorEpoch === null || cursorEpoch === page.database_epoch) {
      await storePage(context, page, state);
      hasMore = page.has_more;
    } else {
      await context.database.runTransaction((transaction) =>
        beginRestore(transaction, page.database_epoch),
      );
    }
  }
}

async function fetchPage({ api }: SyncContext, cursor: string | null): Promise<SyncPage> {
  const { data, status } = await api.get<SyncPage>('/sync', { params: { since: cursor } });
  if (!data.tables) {
    throw new ApiError('unexpected_response', status);
  }
  return data;
}

/** The page and its cursor commit together, so an interrupted sync resumes without a gap. */
async function storePage(context: SyncContext, page: SyncPage, state: DeviceState): Promise<void> {
  const isFirstSync = state.last_synced_at === null;
  const isRestore = state.restore_epoch !== null;

  const result = await context.database.runTransaction(async (transaction) => {
    const failures = isRestore ? await reconcileRestoredPage(context, transaction, page) : [];
    const colleagueChanges = await applyRemoteRecords(transaction, page.tables, {
      reportChangesFor: isFirstSync || isRestore ? null : context.memberId,
    });
    await updateDeviceState(transaction, {
      cursor: page.cursor,
      last_synced_at: page.has_more ? state.last_synced_at : new Date().toISOString(),
      ...(!isRestore && { database_epoch: page.database_epoch }),
      ...(isFirstSync && getFirstSyncProgress(page, state)),
    });
    if (!page.has_more) {
      await deleteUnconfirmedHistory(transaction);
    }
    return { failures, colleagueChanges };
  });

  if (result.colleagueChanges.length > 0) {
    context.events.colleagueChanges.emit(result.colleagueChanges);
  }
  if (result.failures.length > 0) {
    context.events.changesFailed.emit(result.failures);
  }
}

function getFirstSyncProgress(page: SyncPage, state: DeviceState): Partial<DeviceState> {
  const recordCount = Object.values(page.tables).reduce((sum, records) => sum + records.length, 0);
  const previousCount = state.cursor === null ? 0 : state.first_sync_stored_count;
  return {
    first_sync_stored_count: previousCount + recordCount,
    first_sync_total_count: page.total_count ?? state.first_sync_total_count,
  };
}
