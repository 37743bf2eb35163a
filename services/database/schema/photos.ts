import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { metadataColumns, timestamp, WHERE_DELETED } from './columns';

export const photos = sqliteTable(
  'photos',
  {
    ...metadataColumns,
    property_id: text().notNull(),
    path: text().notNull(),
    position: integer().notNull(),
  },
  (table) => [
    index('photos_property').on(table.property_id, table.position),
    index('photos_deleted').on(table.deleted_at).where(WHERE_DELETED),
  ],
);

/** Photos that the server does not have. `error_code` is set once the server refuses one. */
export const photoUploads = sqliteTable(
  'photo_uploads',
  {
    id: text().primaryKey(),
    property_id: text().notNull(),
    position: integer().notNull(),
    created_at: timestamp().notNull(),
    deleted: integer({ mode: 'boolean' }).notNull().default(false),
    deleted_at: timestamp(),
    error_code: text(),
  },
  (table) => [index('photo_uploads_property').on(table.property_id)],
);

export type PhotoUpload = typeof photoUploads.$inferSelect;
