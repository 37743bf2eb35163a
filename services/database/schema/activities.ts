import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Activity, CallOutcome } from '@/types/records';

import { metadataColumns, WHERE_DELETED, WHERE_UNCONFIRMED } from './columns';

export const activities = sqliteTable(
  'activities',
  {
    ...metadataColumns,
    type: text().$type<Activity['type']>().notNull(),
    person_id: text(),
    property_id: text(),
    deal_id: text(),
    call_outcome: text().$type<CallOutcome>(),
    from_price: integer(),
    to_price: integer(),
    body: text(),
  },
  (table) => [
    index('activities_person').on(table.person_id),
    index('activities_property').on(table.property_id),
    index('activities_deal').on(table.deal_id),
    index('activities_deleted').on(table.deleted_at).where(WHERE_DELETED),
    index('activities_unconfirmed').on(table.updated_at).where(WHERE_UNCONFIRMED),
  ],
);
