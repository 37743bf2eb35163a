import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { DealStage, PropertyKind } from '@/types/records';

import {
  metadataColumns,
  timestamp,
  WHERE_ACTIVE,
  WHERE_DELETED,
  WHERE_UNCONFIRMED,
} from './columns';
import { IS_DEAL_OPEN } from './dealExpressions';

export const deals = sqliteTable(
  'deals',
  {
    ...metadataColumns,
    property_id: text().notNull(),
    applicant_id: text().notNull(),
    kind: text().$type<PropertyKind>().notNull(),
    stage: text().$type<DealStage>().notNull(),
    stage_entered_at: timestamp().notNull(),
    value: integer().notNull(),
    assignee_id: text().notNull(),
    fall_through_reason: text(),
    /** That of the property and the applicant, which `refreshDealSearchText` copies. */
    search_text: text().notNull().default(''),
  },
  (table) => [
    index('deals_pipeline')
      .on(
        table.kind,
        table.stage,
        table.stage_entered_at,
        table.assignee_id,
        table.value,
        table.deleted,
      )
      .where(WHERE_ACTIVE),
    // Has the order of search results, so a search stops at its first page of matches.
    index('deals_search')
      .on(IS_DEAL_OPEN, table.stage_entered_at, table.search_text, table.deleted)
      .where(WHERE_ACTIVE),
    index('deals_property').on(table.property_id),
    index('deals_applicant').on(table.applicant_id),
    index('deals_deleted').on(table.deleted_at).where(WHERE_DELETED),
  ],
);

export const stageChanges = sqliteTable(
  'stage_changes',
  {
    ...metadataColumns,
    deal_id: text().notNull(),
    from_stage: text().$type<DealStage>().notNull(),
    to_stage: text().$type<DealStage>().notNull(),
    by_id: text().notNull(),
    at: timestamp().notNull(),
  },
  (table) => [
    index('stage_changes_deal').on(table.deal_id),
    index('stage_changes_unconfirmed').on(table.updated_at).where(WHERE_UNCONFIRMED),
  ],
);
