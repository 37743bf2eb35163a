import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import isEmpty from 'lodash/isEmpty';
import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';

import type { LocalRecord, RemoteRecord, TableName } from '@/types/records';
import type { ChangePayload, SyncPage } from '@/types/sync';

import type { SyncContext } from './context';
import { insertFailedChanges } from './failedChanges';
import { deleteLocalRows } from './revertChanges';
import { isOneOf } from '../database/conditions';
import type { Reader, Transaction } from '../database/database';
import { getRecord } from '../database/queries';
import { type FailedChange, pendingChanges, unverifiedRecords } from '../database/schema';
import { SYNCED_TABLE_NAMES, SYNCED_TABLES } from '../database/syncedTables';
import { updateDeviceState } from '../deviceState.service';
import { pickChangedFields, pickWritableFields } from '../records/payloads';

type LostChange = Pick<FailedChange, 'table' | 'record_id' | 'op' | 'payload'>;

const SERVER_CREATED_TABLES: TableName[] = ['members', 'photos', 'stage_changes'];

/** Restarts the pull. Local records stay usable until the pull replaces or removes them. */
export async function beginRestore(transaction: Transaction, epoch: string): Promise<void> {
  for (const tableName of SYNCED_TABLE_NAMES) {
    await transaction.run(sql`
      INSERT OR IGNORE INTO ${unverifiedRecords} ("table", record_id)
      SELECT ${tableName}, id FROM ${SYNCED_TABLES[tableName]} WHERE updated_at IS NOT NULL`);
  }
  await updateDeviceState(transaction, { restore_epoch: epoch, cursor: null });
}

/** Call before `page` is stored. Moves the member's work that the backup lacks to failed changes. */
export async function reconcileRestoredPage(
  { memberId, dependencies }: SyncContext,
  transaction: Transaction,
  page: SyncPage,
): Promise<FailedChange[]> {
  const lostChanges: LostChange[][] = [];
  for (const tableName of SYNCED_TABLE_NAMES) {
    const serverCopies = page.tables[tableName] ?? [];
    lostChanges.push(await resetNewerRecords(transaction, tableName, serverCopies, memberId));
    if (!page.has_more) {
      lostChanges.push(await deleteMissingRecords(transaction, tableName, memberId));
    }
  }

  const failures = lostChanges.flat().map((change) => ({
    ...change,
    id: dependencies.generateId(),
    group_id: dependencies.generateId(),
    created_at: new Date().toISOString(),
    error_code: 'database_restored',
  }));
  await insertFailedChanges(transaction, failures);
  if (!page.has_more) {
    await transaction.delete(unverifiedRecords);
    await updateDeviceState(transaction, {
      database_epoch: page.database_epoch,
      restore_epoch: null,
    });
  }
  return failures;
}

/** Clears the version of each local record that is newer, so that its server copy replaces it. */
async function resetNewerRecords(
  transaction: Transaction,
  tableName: TableName,
  serverCopies: RemoteRecord[],
  memberId: string,
): Promise<LostChange[]> {
  const table = SYNCED_TABLES[tableName];
  const copiesById = keyBy(serverCopies, 'id');
  const ids = Object.keys(copiesById);
  await transaction
    .delete(unverifiedRecords)
    .where(and(eq(unverifiedRecords.table, tableName), isOneOf(unverifiedRecords.record_id, ids)));

  const localVersions = await transaction
    .select({ id: table.id, updatedAt: table.updated_at, authorId: table.updated_by_id })
    .from(table)
    .where(isOneOf(table.id, ids));
  const newerVersions = localVersions.filter(
    ({ id, updatedAt }) =>
      updatedAt && Date.parse(updatedAt) > Date.parse(copiesById[id].updated_at),
  );

  const lostChanges: LostChange[] = [];
  for (const { id } of newerVersions.filter(({ authorId }) => authorId === memberId)) {
    const record = await getRecord(transaction, tableName, id);
    const queuedFields = await listQueuedFields(transaction, tableName, id);
    const syncedFields = omit(pickWritableFields(tableName, record), queuedFields);
    const payload = pickChangedFields(syncedFields, normalizeTimestamps({ ...copiesById[id] }));
    if (isWritable(record) && !isEmpty(payload)) {
      lostChanges.push({ table: tableName, record_id: id, op: 'update', payload });
    }
  }
  await transaction
    .update(table)
    .set({ updated_at: null })
    .where(isOneOf(table.id, map(newerVersions, 'id')));
  return lostChanges;
}

async function deleteMissingRecords(
  transaction: Transaction,
  tableName: TableName,
  memberId: string,
): Promise<LostChange[]> {
  const table = SYNCED_TABLES[tableName];
  const isMissing: SQL = inArray(
    table.id,
    transaction
      .select({ id: unverifiedRecords.record_id })
      .from(unverifiedRecords)
      .where(eq(unverifiedRecords.table, tableName)),
  );
  const isOwn = sql`${memberId} IN (${table.created_by_id}, ${table.updated_by_id})`;
  const ownRows = SERVER_CREATED_TABLES.includes(tableName)
    ? []
    : await transaction.select({ id: table.id }).from(table).where(and(isMissing, isOwn));

  const lostChanges: LostChange[] = [];
  for (const { id } of ownRows) {
    const record = await getRecord(transaction, tableName, id);
    if (isWritable(record)) {
      const payload = pickWritableFields(tableName, record);
      lostChanges.push({ table: tableName, record_id: id, op: 'insert', payload });
    }
  }
  await deleteLocalRows(transaction, tableName, isMissing);
  return lostChanges;
}

async function listQueuedFields(
  reader: Reader,
  tableName: TableName,
  id: string,
): Promise<string[]> {
  const changes = await reader
    .select({ payload: pendingChanges.payload })
    .from(pendingChanges)
    .where(and(eq(pendingChanges.table, tableName), eq(pendingChanges.record_id, id)));
  return changes.flatMap(({ payload }) => Object.keys(payload));
}

/** Only the server writes an erased person or a price change. */
function isWritable(record: LocalRecord): boolean {
  const isErased = 'erased_at' in record && record.erased_at !== null;
  return !isErased && !('type' in record && record.type === 'price_change');
}

/** The server and the device format the same instant differently. */
function normalizeTimestamps(fields: ChangePayload): ChangePayload {
  return mapValues(fields, (value, name) =>
    name.endsWith('_at') && typeof value === 'string' ? new Date(value).toISOString() : value,
  );
}
