import { and, eq, or, type SQL } from 'drizzle-orm';
import isEmpty from 'lodash/isEmpty';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';

import type { LocalRecord, RemoteRecord, TableName } from '@/types/records';
import type { ChangePayload } from '@/types/sync';

import type { Reader } from '../database/database';
import { getRecord } from '../database/queries';
import { type FailedChange, pendingChanges } from '../database/schema';
import { SYNCED_TABLES } from '../database/syncedTables';
import { pickChangedFields, pickWritableFields } from '../records/payloads';

/** A change that would put back work which a restored server lacks. */
export type LostChange = Pick<
  FailedChange,
  'table' | 'record_id' | 'op' | 'payload' | 'error_code'
>;

const SERVER_CREATED_TABLES: TableName[] = ['members', 'photos', 'stage_changes'];

/** Returns null unless `memberId` wrote the local copy, and it differs from `serverCopy`. */
export async function findLostEdit(
  reader: Reader,
  table: TableName,
  serverCopy: RemoteRecord,
  memberId: string,
): Promise<LostChange | null> {
  const record = await getRecord(reader, table, serverCopy.id);
  if (record.updated_by_id !== memberId || !isWritable(record)) {
    return null;
  }
  const queuedFields = await listQueuedFields(reader, table, record.id);
  const syncedFields = omit(pickWritableFields(table, record), queuedFields);
  const payload = pickChangedFields(syncedFields, normalizeTimestamps({ ...serverCopy }));
  return isEmpty(payload)
    ? null
    : { table, record_id: record.id, op: 'update', payload, error_code: 'database_restored' };
}

/** Returns an insert for each record that matches `isMissing`, and that `memberId` worked on. */
export async function findLostInserts(
  reader: Reader,
  tableName: TableName,
  isMissing: SQL,
  memberId: string,
): Promise<LostChange[]> {
  if (SERVER_CREATED_TABLES.includes(tableName)) {
    return [];
  }
  const table = SYNCED_TABLES[tableName];
  const isOwn = or(eq(table.created_by_id, memberId), eq(table.updated_by_id, memberId));
  const rows = await reader.select({ id: table.id }).from(table).where(and(isMissing, isOwn));

  const lostInserts: LostChange[] = [];
  for (const { id } of rows) {
    const record = await getRecord(reader, tableName, id);
    if (isWritable(record)) {
      const payload = pickWritableFields(tableName, record);
      lostInserts.push({
        table: tableName,
        record_id: id,
        op: 'insert',
        payload,
        error_code: 'database_restored',
      });
    }
  }
  return lostInserts;
}

async function listQueuedFields(reader: Reader, table: TableName, id: string): Promise<string[]> {
  const changes = await reader
    .select({ payload: pendingChanges.payload })
    .from(pendingChanges)
    .where(and(eq(pendingChanges.table, table), eq(pendingChanges.record_id, id)));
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
