import { sql } from 'drizzle-orm';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { InterestLevel, PriceOpinion } from '@/types/records';

import { metadataColumns, timestamp, WHERE_DELETED } from './columns';

export const viewingFeedback = sqliteTable(
  'viewing_feedback',
  {
    ...metadataColumns,
    appointment_id: text().notNull(),
    property_id: text(),
    person_id: text(),
    interest: text().$type<InterestLevel>().notNull(),
    price_opinion: text().$type<PriceOpinion>(),
    vendor_told_at: timestamp(),
    vendor_comment: text(),
    private_note: text(),
  },
  (table) => [
    index('viewing_feedback_appointment').on(table.appointment_id),
    index('viewing_feedback_property').on(table.property_id),
    index('viewing_feedback_person').on(table.person_id),
    index('viewing_feedback_untold')
      .on(table.vendor_told_at, table.property_id, table.created_at, table.deleted)
      .where(sql`deleted = 0 AND vendor_told_at IS NULL`),
    index('viewing_feedback_deleted').on(table.deleted_at).where(WHERE_DELETED),
  ],
);
