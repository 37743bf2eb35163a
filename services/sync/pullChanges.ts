import type { SyncPage } from '@/types/sync';

import { applyRemoteRecords } from './applyRemoteRecords';
import type { ColleagueChange } from './colleagueChanges';
import type { SyncContext } from './context';
import { beginRestore, reconcileRestoredPage } from './restore';
import { deleteUnconfirmedHistory } from './revertChanges';
import { waitForBoth } from './waitForBoth';
import { ApiError } from '../api/ApiError';
import type { Transaction } from '../database/database';
import { createDeferredIndexes, dropDeferredIndexes } from '../database/deferredIndexes';
import type { DeviceState, FailedChange } from '../database/schema';
import { readDeviceState, updateDeviceState } from '../deviceState.service';

interface StoredPage {
  colleagueChanges: ColleagueChange[];
  failures: FailedChange[];
}

/**
 * Each commit rewrites every index page that it touched, so fewer commits are faster. After the
 * first sync, screens wait for each transaction, so it holds only one page.
 */
const MAX_FIRST_SYNC_PAGES_PER_COMMIT = 8;
/** A weak signal can be too slow for a full page. */
const RETRY_PAGE_ROWS = 250;

export async function pullChanges(context: SyncContext): Promise<void> {
  let pages: SyncPage[] = [];
  do {
    const state = await readDeviceState(context.database.reader);
    if (pages.length === 0) {
      pages = [await fetchPage(context, state.cursor)];
    }
    const cursorEpoch = state.restore_epoch ?? state.database_epoch ?? pages[0].database_epoch;
    const restoredPage = pages.find((page) => page.database_epoch !== cursorEpoch);
    if (restoredPage) {
      await context.database.runTransaction((transaction) =>
        beginRestore(transaction, restoredPage.database_epoch),
      );
      return pullChanges(context);
    }
    pages = await storePagesAndFetchNext(context, pages, state);
  } while (pages.length > 0);
}

/** Downloads the following pages while `pages` are stored. Returns none after the last page. */
async function storePagesAndFetchNext(
  context: SyncContext,
  pages: SyncPage[],
  state: DeviceState,
): Promise<SyncPage[]> {
  const maxPageCount = state.last_synced_at === null ? MAX_FIRST_SYNC_PAGES_PER_COMMIT : 1;
  let isStoring = true;

  async function fetchNextPages(): Promise<SyncPage[]> {
    const nextPages: SyncPage[] = [];
    let page = pages[pages.length - 1];
    while (page.has_more && isStoring && nextPages.length < maxPageCount) {
      page = await fetchPage(context, page.cursor);
      nextPages.push(page);
    }
    return nextPages;
  }

  const storing = storePages(context, pages).finally(() => (isStoring = false));
  const [, nextPages] = await waitForBoth(storing, fetchNextPages());
  return nextPages;
}

async function fetchPage({ api }: SyncContext, cursor: string | null): Promise<SyncPage> {
  const { data, status } = await api.get<SyncPage>('/sync', {
    params: { since: cursor },
    'axios-retry': {
      onRetry(_retryCount, _error, config) {
        config.params = { since: cursor, limit: RETRY_PAGE_ROWS };
      },
    },
  });
  if (!data.tables) {
    throw new ApiError('unexpected_response', status);
  }
  return data;
}

/** The pages and their cursor commit together, so an interrupted sync resumes without a gap. */
async function storePages(context: SyncContext, pages: SyncPage[]): Promise<void> {
  const results: StoredPage[] = [];
  await context.database.runTransaction(async (transaction) => {
    for (const page of pages) {
      results.push(await storePage(context, transaction, page));
    }
  });

  for (const { colleagueChanges, failures } of results) {
    if (colleagueChanges.length > 0) {
      context.events.colleagueChanges.emit(colleagueChanges);
    }
    if (failures.length > 0) {
      context.events.changesFailed.emit(failures);
    }
  }
}

async function storePage(
  context: SyncContext,
  transaction: Transaction,
  page: SyncPage,
): Promise<StoredPage> {
  const state = await readDeviceState(transaction);
  const isFirstSync = state.last_synced_at === null;
  const isRestore = state.restore_epoch !== null;

  if (isFirstSync && state.cursor === null && page.has_more) {
    await dropDeferredIndexes(transaction);
  }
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
  if (isFirstSync && !page.has_more) {
    await createDeferredIndexes(transaction);
  }
  if (!page.has_more) {
    await deleteUnconfirmedHistory(transaction);
  }
  return { failures, colleagueChanges };
}

function getFirstSyncProgress(page: SyncPage, state: DeviceState): Partial<DeviceState> {
  const recordCount = Object.values(page.tables).reduce((sum, records) => sum + records.length, 0);
  const previousCount = state.cursor === null ? 0 : state.first_sync_stored_count;
  return {
    first_sync_stored_count: previousCount + recordCount,
    first_sync_total_count: page.total_count ?? state.first_sync_total_count,
  };
}
