import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Preferences } from '@/constants/preferences';
import type { Identity } from '@/types/records';

import { timestamp } from './columns';

/** A single row. */
export const deviceState = sqliteTable('device_state', {
  device_id: text().primaryKey(),
  /** The account and agency that the queue belongs to. They outlast an expired token. */
  queue_account_id: text(),
  queue_agency_id: text(),
  identity: text({ mode: 'json' }).$type<Identity>(),
  preferences: text({ mode: 'json' }).$type<Partial<Preferences>>(),
  cursor: text(),
  database_epoch: text(),
  /** The epoch of a restored server. It becomes `database_epoch` once it is fully pulled. */
  restore_epoch: text(),
  /** During that pull, the newest `updated_at` found on both sides, in epoch milliseconds. */
  backup_version: integer().notNull().default(0),
  /** Erased people whose queued and failed changes are still to be discarded. */
  erased_person_ids: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
  /** Whether the database file can still hold the remains of erased data. */
  needs_purge: integer({ mode: 'boolean' }).notNull().default(false),
  /** Null until the first sync completes. */
  last_synced_at: timestamp(),
  first_sync_stored_count: integer().notNull().default(0),
  first_sync_total_count: integer(),
});

export type DeviceState = typeof deviceState.$inferSelect;
