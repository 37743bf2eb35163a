import { count, eq, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { LocalRecord, TableName } from '@/types/records';

import type { Reader } from './database';
import { SYNCED_TABLES } from './syncedTables';

export interface PageRange {
  offset: number;
  limit: number;
}

/** Returns the record even if it is deleted. */
export async function findRecord<Table extends TableName>(
  reader: Reader,
  tableName: Table,
  id: string,
): Promise<LocalRecord<Table> | null> {
  const table: SQLiteTable = SYNCED_TABLES[tableName];
  const row: unknown = await reader
    .select()
    .from(table)
    .where(eq(SYNCED_TABLES[tableName].id, id))
    .get();
  // drizzle cannot infer the row of a generic table. `SYNCED_TABLES` checks this type.
  return (row ?? null) as LocalRecord<Table> | null;
}

export async function getRecord<Table extends TableName>(
  reader: Reader,
  tableName: Table,
  id: string,
): Promise<LocalRecord<Table>> {
  const record = await findRecord(reader, tableName, id);
  if (!record) {
    throw new Error(`id=${id} is not in ${tableName}`);
  }
  return record;
}

export async function countRows(
  reader: Reader,
  table: SQLiteTable,
  condition?: SQL,
): Promise<number> {
  const [{ rowCount }] = await reader.select({ rowCount: count() }).from(table).where(condition);
  return rowCount;
}
