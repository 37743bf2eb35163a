import { and, isNull, notInArray } from 'drizzle-orm';

import type { SyncPage } from '@/types/sync';

import { ApiError } from '../api/ApiError';
import type { Transaction } from '../database/database';
import { type DeviceState, pendingChanges } from '../database/schema';
import { SYNCED_TABLES } from '../database/syncedTables';
import { readDeviceState, updateDeviceState } from '../deviceState.service';
import { applyRemoteRecords } from './applyRemoteRecords';
import type { SyncContext } from './context';

const HISTORY_TABLES = ['stage_changes', 'activities'] as const;

export async function pullChanges(context: SyncContext): Promise<void> {
  let page: SyncPage;
  do {
    const state = await readDeviceState(context.database.reader);
    page = await fetchPage(context, state.cursor);
    await storePage(context, page, state);
  } while (page.has_more);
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

  const colleagueChanges = await context.database.runTransaction(async (transaction) => {
    const changes = await applyRemoteRecords(transaction, page.tables, {
      reportChangesFor: isFirstSync ? null : context.memberId,
    });
    await updateDeviceState(transaction, {
      cursor: page.cursor,
      database_epoch: page.database_epoch,
      last_synced_at: page.has_more ? state.last_synced_at : new Date().toISOString(),
      ...(isFirstSync && getFirstSyncProgress(page, state)),
    });
    if (!page.has_more) {
      await deleteUnconfirmedHistory(transaction);
    }
    return changes;
  });

  if (colleagueChanges.length > 0) {
    context.events.colleagueChanges.emit(colleagueChanges);
  }
}

function getFirstSyncProgress(page: SyncPage, state: DeviceState): Partial<DeviceState> {
  const recordCount = Object.values(page.tables).reduce((sum, records) => sum + records.length, 0);
  return {
    first_sync_stored_count: state.first_sync_stored_count + recordCount,
    first_sync_total_count: page.total_count ?? state.first_sync_total_count,
  };
}

/** Deletes predicted history rows whose change has left the queue without a server copy. */
async function deleteUnconfirmedHistory(transaction: Transaction): Promise<void> {
  for (const tableName of HISTORY_TABLES) {
    const table = SYNCED_TABLES[tableName];
    const deletedRows = await transaction
      .delete(table)
      .where(
        and(
          isNull(table.updated_at),
          notInArray(table.id, transaction.select({ id: pendingChanges.id }).from(pendingChanges)),
          notInArray(
            table.id,
            transaction.select({ id: pendingChanges.record_id }).from(pendingChanges),
          ),
        ),
      )
      .returning({ id: table.id });
    if (deletedRows.length > 0) {
      transaction.markChanged(tableName);
    }
  }
}
