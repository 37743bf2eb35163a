import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { BuyerPosition, OfferStatus } from '@/types/records';

import { metadataColumns, timestamp, WHERE_DELETED } from './columns';

export const offers = sqliteTable(
  'offers',
  {
    ...metadataColumns,
    deal_id: text().notNull(),
    amount: integer().notNull(),
    buyer_position: text().$type<BuyerPosition>(),
    status: text().$type<OfferStatus>().notNull(),
    decided_at: timestamp(),
    decided_by_id: text(),
    applicant_confirmed_at: timestamp(),
    owner_confirmed_at: timestamp(),
    conditions: text(),
  },
  (table) => [
    index('offers_deal').on(table.deal_id),
    index('offers_deleted').on(table.deleted_at).where(WHERE_DELETED),
  ],
);
