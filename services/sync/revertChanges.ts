import { and, isNull, notInArray, type SQL } from 'drizzle-orm';
import map from 'lodash/map';

import type { TableName } from '@/types/records';

import { isOneOf } from '../database/conditions';
import type { Transaction } from '../database/database';
import { refreshDealSearchText } from '../database/dealSearchText';
import { appointmentPeople, type PendingChange, pendingChanges } from '../database/schema';
import { SYNCED_TABLES } from '../database/syncedTables';
import { updateDeviceState } from '../deviceState.service';

const HISTORY_TABLES = ['stage_changes', 'activities'] as const;

/** Removes rows from this device only. A user's delete is a change that sets `deleted`. */
export async function deleteLocalRows(
  transaction: Transaction,
  tableName: TableName,
  condition: SQL | undefined,
): Promise<void> {
  const table = SYNCED_TABLES[tableName];
  const deletedRows = await transaction.delete(table).where(condition).returning({ id: table.id });
  if (deletedRows.length === 0) {
    return;
  }
  const deletedIds = map(deletedRows, 'id');
  transaction.markChanged(tableName);
  await refreshDealSearchText(transaction, tableName, deletedIds);
  if (tableName === 'appointments') {
    await transaction
      .delete(appointmentPeople)
      .where(isOneOf(appointmentPeople.appointment_id, deletedIds));
  }
}

export async function deleteChangedRecords(
  transaction: Transaction,
  changes: PendingChange[],
): Promise<void> {
  for (const tableName of new Set(map(changes, 'table'))) {
    const tableChanges = changes.filter((change) => change.table === tableName);
    const condition = isOneOf(SYNCED_TABLES[tableName].id, map(tableChanges, 'record_id'));
    await deleteLocalRows(transaction, tableName, condition);
  }
}

/** Reverses changes that left the queue without a result, and so without the server's copy. */
export async function revertChanges(
  transaction: Transaction,
  changes: PendingChange[],
): Promise<void> {
  const inserts = changes.filter((change) => change.op === 'insert');
  await deleteChangedRecords(transaction, inserts);
  // Only a pull from the start replaces the local values with the server's.
  await updateDeviceState(transaction, { cursor: null });
}

/** Deletes predicted history rows whose change has left the queue without a server copy. */
export async function deleteUnconfirmedHistory(transaction: Transaction): Promise<void> {
  const changeIds = transaction.select({ id: pendingChanges.id }).from(pendingChanges);
  const recordIds = transaction.select({ id: pendingChanges.record_id }).from(pendingChanges);
  for (const tableName of HISTORY_TABLES) {
    const { id, updated_at: updatedAt } = SYNCED_TABLES[tableName];
    const condition = and(isNull(updatedAt), notInArray(id, changeIds), notInArray(id, recordIds));
    await deleteLocalRows(transaction, tableName, condition);
  }
}
