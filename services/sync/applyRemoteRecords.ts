import type { RemoteRecord, RemoteTables, TableName } from '@/types/records';

import { type ColleagueChange, findColleagueChanges } from './colleagueChanges';
import { noteErasedPeople } from './erasure';
import type { Reader, Transaction } from '../database/database';
import { pendingChanges } from '../database/schema';
import { SYNCED_TABLE_NAMES } from '../database/syncedTables';
import { upsertConfirmedRecords, upsertRecords } from '../database/upsertRecords';

interface ApplyOptions {
  /** The member whose colleagues' changes to return, or null to skip that comparison. */
  reportChangesFor: string | null;
  /** Whether the copies answer this device's changes, so that most differ only in their version. */
  isPushResult?: boolean;
}

/** The only way in which server copies enter the database. Unknown tables and fields are ignored. */
export async function applyRemoteRecords(
  transaction: Transaction,
  incomingTables: RemoteTables,
  { reportChangesFor, isPushResult }: ApplyOptions,
): Promise<ColleagueChange[]> {
  await noteErasedPeople(transaction, incomingTables.people ?? []);
  const tables = await omitQueuedRecords(transaction, incomingTables);
  const colleagueChanges = reportChangesFor
    ? await findColleagueChanges(transaction, tables, reportChangesFor)
    : [];

  const storeRecords = isPushResult ? upsertConfirmedRecords : upsertRecords;
  for (const tableName of SYNCED_TABLE_NAMES) {
    const records: RemoteRecord[] = tables[tableName] ?? [];
    if (records.length > 0) {
      await storeRecords<TableName>(transaction, tableName, records);
    }
  }
  return colleagueChanges;
}

/** A record with queued changes keeps its local values; their result brings the current copy. */
async function omitQueuedRecords(reader: Reader, tables: RemoteTables): Promise<RemoteTables> {
  const queuedRecords = await reader
    .selectDistinct({ table: pendingChanges.table, id: pendingChanges.record_id })
    .from(pendingChanges);
  if (queuedRecords.length === 0) {
    return tables;
  }
  const queuedKeys = new Set(queuedRecords.map(({ table, id }) => `${table}/${id}`));
  return Object.fromEntries(
    Object.entries(tables).map(([table, records]) => [
      table,
      records.filter(({ id }) => !queuedKeys.has(`${table}/${id}`)),
    ]),
  );
}
