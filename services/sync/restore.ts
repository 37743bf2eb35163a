import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import keyBy from 'lodash/keyBy';
import map from 'lodash/map';

import type { RemoteRecord, TableName } from '@/types/records';
import type { SyncPage } from '@/types/sync';

import type { SyncContext } from './context';
import { insertFailedChanges } from './failedChanges';
import { findLostEdit, findLostInserts, type LostChange } from './lostChanges';
import { deleteLocalRows } from './revertChanges';
import { isOneOf } from '../database/conditions';
import type { Transaction } from '../database/database';
import { type FailedChange, unverifiedRecords } from '../database/schema';
import { SYNCED_TABLE_NAMES, SYNCED_TABLES } from '../database/syncedTables';
import { readDeviceState, updateDeviceState } from '../deviceState.service';

interface VersionPair {
  table: TableName;
  serverCopy: RemoteRecord;
  serverVersion: number;
  localVersion: number;
}

/** Restarts the pull. Local records stay usable until the pull replaces or removes them. */
export async function beginRestore(transaction: Transaction, epoch: string): Promise<void> {
  for (const tableName of SYNCED_TABLE_NAMES) {
    await transaction.run(sql`
      INSERT OR IGNORE INTO ${unverifiedRecords} ("table", record_id)
      SELECT ${tableName}, id FROM ${SYNCED_TABLES[tableName]} WHERE updated_at IS NOT NULL`);
  }
  await updateDeviceState(transaction, { restore_epoch: epoch, backup_version: 0, cursor: null });
}

/** Call before `page` is stored. Moves the member's work that the backup lacks to failed changes. */
export async function reconcileRestoredPage(
  { memberId, dependencies }: SyncContext,
  transaction: Transaction,
  page: SyncPage,
): Promise<FailedChange[]> {
  const lostEdits = await resetLostVersions(transaction, page, memberId);
  const lostInserts = page.has_more ? [] : await finishRestore(transaction, page, memberId);
  const failures = [...lostEdits, ...lostInserts].map((change) => ({
    ...change,
    id: dependencies.generateId(),
    group_id: dependencies.generateId(),
    created_at: new Date().toISOString(),
  }));
  await insertFailedChanges(transaction, failures);
  return failures;
}

/** Clears each local version that the backup lacks, so that even an older copy replaces it. */
async function resetLostVersions(
  transaction: Transaction,
  page: SyncPage,
  memberId: string,
): Promise<LostChange[]> {
  const pairs = await verifyRecords(transaction, page);
  const backupVersion = await advanceBackupVersion(transaction, pairs);

  const lostEdits: LostChange[] = [];
  for (const { table: tableName, serverCopy, serverVersion, localVersion } of pairs) {
    const isOverwritten = serverVersion > localVersion && localVersion > backupVersion;
    if (localVersion > serverVersion || isOverwritten) {
      const lostEdit = await findLostEdit(transaction, tableName, serverCopy, memberId);
      if (lostEdit) {
        lostEdits.push(isOverwritten ? { ...lostEdit, error_code: 'conflict' } : lostEdit);
      }
      const table = SYNCED_TABLES[tableName];
      await transaction.update(table).set({ updated_at: null }).where(eq(table.id, serverCopy.id));
    }
  }
  return lostEdits;
}

/** Marks the page's records as found, and returns those that the device has also synced. */
async function verifyRecords(transaction: Transaction, page: SyncPage): Promise<VersionPair[]> {
  const pairs: VersionPair[] = [];
  for (const tableName of SYNCED_TABLE_NAMES) {
    const table = SYNCED_TABLES[tableName];
    const copiesById = keyBy<RemoteRecord>(page.tables[tableName], 'id');
    const ids = Object.keys(copiesById);
    await transaction
      .delete(unverifiedRecords)
      .where(
        and(eq(unverifiedRecords.table, tableName), isOneOf(unverifiedRecords.record_id, ids)),
      );

    const localRows = await transaction
      .select({ id: table.id, localVersion: sql<number>`${table.updated_at}` })
      .from(table)
      .where(and(isOneOf(table.id, ids), isNotNull(table.updated_at)));
    for (const { id, localVersion } of localRows) {
      const serverCopy = copiesById[id];
      pairs.push({
        table: tableName,
        serverCopy,
        serverVersion: Date.parse(serverCopy.updated_at),
        localVersion,
      });
    }
  }
  return pairs;
}

/** Pages arrive in version order, so this is final before the first write made after the restore. */
async function advanceBackupVersion(
  transaction: Transaction,
  pairs: VersionPair[],
): Promise<number> {
  // A photo upload does not wait for a sync, so its version can be from after the restore.
  const sharedPairs = pairs.filter(
    (pair) => pair.localVersion === pair.serverVersion && pair.table !== 'photos',
  );
  const state = await readDeviceState(transaction);
  const backupVersion = Math.max(state.backup_version, ...map(sharedPairs, 'localVersion'));
  await updateDeviceState(transaction, { backup_version: backupVersion });
  return backupVersion;
}

/** Removes the records that no page contained. */
async function finishRestore(
  transaction: Transaction,
  lastPage: SyncPage,
  memberId: string,
): Promise<LostChange[]> {
  const lostInserts: LostChange[][] = [];
  for (const tableName of SYNCED_TABLE_NAMES) {
    const missingIds = transaction
      .select({ id: unverifiedRecords.record_id })
      .from(unverifiedRecords)
      .where(eq(unverifiedRecords.table, tableName));
    const isMissing = inArray(SYNCED_TABLES[tableName].id, missingIds);
    lostInserts.push(await findLostInserts(transaction, tableName, isMissing, memberId));
    await deleteLocalRows(transaction, tableName, isMissing);
  }
  await transaction.delete(unverifiedRecords);
  await updateDeviceState(transaction, {
    database_epoch: lastPage.database_epoch,
    restore_epoch: null,
  });
  return lostInserts.flat();
}
