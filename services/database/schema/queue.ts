import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { TableName } from '@/types/records';
import type { ChangePayload, Operation } from '@/types/sync';

import { timestamp } from './columns';

const changeColumns = {
  sequence: integer().primaryKey({ autoIncrement: true }),
  id: text().notNull(),
  table: text().$type<TableName>().notNull(),
  record_id: text().notNull(),
  op: text().$type<Operation>().notNull(),
  /** Changes that share a `group_id` apply whole or not at all. */
  group_id: text().notNull(),
  created_at: timestamp().notNull(),
  payload: text({ mode: 'json' }).$type<ChangePayload>().notNull(),
};

export const pendingChanges = sqliteTable(
  'pending_changes',
  {
    ...changeColumns,
    base_updated_at: timestamp(),
    server_error_count: integer().notNull().default(0),
  },
  (table) => [index('pending_changes_record').on(table.table, table.record_id)],
);

export const failedChanges = sqliteTable(
  'failed_changes',
  { ...changeColumns, error_code: text().notNull() },
  (table) => [index('failed_changes_group').on(table.group_id)],
);

/** After a server restore, the local records that the pull has not yet found on the server. */
export const unverifiedRecords = sqliteTable(
  'unverified_records',
  { table: text().$type<TableName>().notNull(), record_id: text().notNull() },
  (table) => [primaryKey({ columns: [table.table, table.record_id] })],
);

export type PendingChange = typeof pendingChanges.$inferSelect;
export type FailedChange = Omit<typeof failedChanges.$inferSelect, 'sequence'>;
