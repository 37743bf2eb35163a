import { sql } from 'drizzle-orm';
import { customType, integer, text } from 'drizzle-orm/sqlite-core';

/** An ISO string in records and epoch milliseconds in SQLite, so that SQL compares instants. */
export const timestamp = customType<{ data: string; driverData: number }>({
  dataType: () => 'integer',
  toDriver: (value) => Date.parse(value),
  fromDriver: (value) => new Date(value).toISOString(),
});

export const metadataColumns = {
  id: text().primaryKey(),
  deleted: integer({ mode: 'boolean' }).notNull(),
  created_at: timestamp().notNull(),
  created_by_id: text().notNull(),
  updated_at: timestamp(),
  updated_by_id: text().notNull(),
  deleted_at: timestamp(),
};

export const WHERE_ACTIVE = sql`deleted = 0`;
export const WHERE_DELETED = sql`deleted_at IS NOT NULL`;
export const WHERE_UNCONFIRMED = sql`updated_at IS NULL`;
