import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { BuyerPosition, MarketingConsent, PersonRole, PropertyKind } from '@/types/records';

import { metadataColumns, timestamp, WHERE_ACTIVE, WHERE_DELETED } from './columns';

export const people = sqliteTable(
  'people',
  {
    ...metadataColumns,
    first_name: text().notNull(),
    last_name: text().notNull(),
    roles: text({ mode: 'json' }).$type<PersonRole[]>().notNull(),
    phones: text({ mode: 'json' }).$type<string[]>().notNull(),
    emails: text({ mode: 'json' }).$type<string[]>().notNull(),
    address: text(),
    postcode: text(),
    owner_id: text().notNull(),
    requirement_kind: text().$type<PropertyKind>(),
    min_price: integer(),
    max_price: integer(),
    min_bedrooms: integer(),
    postcode_districts: text({ mode: 'json' }).$type<string[]>().notNull(),
    buyer_position: text().$type<BuyerPosition>(),
    marketing_consent: text().$type<MarketingConsent>().notNull(),
    marketing_consent_at: timestamp(),
    erased_at: timestamp(),
    sort_key: text().notNull(),
    search_text: text().notNull(),
    notes: text(),
  },
  (table) => [
    // Covers search and the role filter, so a scan reads only the rows that it returns.
    index('people_list')
      .on(table.sort_key, table.search_text, table.roles, table.erased_at, table.deleted)
      .where(WHERE_ACTIVE),
    // Covers matching applicants to a property.
    index('people_requirements')
      .on(
        table.requirement_kind,
        table.max_price,
        table.min_price,
        table.min_bedrooms,
        table.postcode_districts,
        table.marketing_consent,
        table.buyer_position,
        table.sort_key,
        table.id,
        table.erased_at,
        table.deleted,
      )
      .where(sql`deleted = 0 AND requirement_kind IS NOT NULL`),
    index('people_deleted').on(table.deleted_at).where(WHERE_DELETED),
  ],
);
