import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PropertyKind, PropertyStatus } from '@/types/records';

import { metadataColumns, timestamp, WHERE_ACTIVE, WHERE_DELETED } from './columns';

export const properties = sqliteTable(
  'properties',
  {
    ...metadataColumns,
    address_line: text().notNull(),
    town: text().notNull(),
    postcode: text().notNull(),
    kind: text().$type<PropertyKind>().notNull(),
    price: integer().notNull(),
    bedrooms: integer().notNull(),
    status: text().$type<PropertyStatus>().notNull(),
    owner_person_id: text(),
    listed_at: timestamp(),
    sort_key: text().notNull(),
    search_text: text().notNull(),
    access_notes: text(),
    description: text(),
    notes: text(),
  },
  (table) => [
    index('properties_list')
      .on(table.sort_key, table.search_text, table.status, table.kind, table.deleted)
      .where(WHERE_ACTIVE),
    index('properties_owner').on(table.owner_person_id),
    index('properties_deleted').on(table.deleted_at).where(WHERE_DELETED),
  ],
);
