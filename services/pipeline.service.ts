import { and, count, desc, eq, gt, inArray, type SQL, sql } from 'drizzle-orm';

import { AGREED_STAGES } from '@/constants/deals';
import { PROPERTY_KINDS } from '@/constants/records';
import type { StageTotal } from '@/types/deals';
import type { DealStage, PropertyKind } from '@/types/records';

import { isActive } from './database/conditions';
import type { Reader } from './database/database';
import type { PageRange } from './database/queries';
import { deals } from './database/schema';
import { type DealSummary, selectDealSummaries } from './deals.service';

export interface StageFilter {
  kind: PropertyKind;
  stage: DealStage;
  /** Null matches every assignee. */
  assigneeId: string | null;
}

function isAssignedTo(assigneeId: string | null): SQL {
  return assigneeId === null ? sql`TRUE` : eq(deals.assignee_id, assigneeId);
}

/** Has a row for each kind and stage that the agency has deals in, even if `assigneeId` has none. */
export function listStageTotals(reader: Reader, assigneeId: string | null): Promise<StageTotal[]> {
  const isIncluded = isAssignedTo(assigneeId);
  return reader
    .select({
      kind: deals.kind,
      stage: deals.stage,
      dealCount: sql<number>`count(*) FILTER (WHERE ${isIncluded})`,
      totalValue: sql<number>`total(${deals.value}) FILTER (WHERE ${isIncluded})`,
    })
    .from(deals)
    .where(isActive(deals))
    .groupBy(deals.kind, deals.stage);
}

/** The deal that entered the stage last is first. */
export function listStageDeals(
  reader: Reader,
  { kind, stage, assigneeId }: StageFilter,
  range: PageRange,
): Promise<DealSummary[]> {
  return selectDealSummaries(
    reader,
    and(isActive(deals), eq(deals.kind, kind), eq(deals.stage, stage), isAssignedTo(assigneeId)),
  )
    .orderBy(desc(deals.stage_entered_at))
    .limit(range.limit)
    .offset(range.offset);
}

export async function listPropertyIdsWithMultipleAgreedDeals(reader: Reader): Promise<string[]> {
  const rows = await reader
    .select({ propertyId: deals.property_id })
    .from(deals)
    // Naming every kind lets SQLite seek in the `deals_pipeline` index.
    .where(
      and(
        isActive(deals),
        inArray(deals.kind, PROPERTY_KINDS),
        inArray(deals.stage, AGREED_STAGES),
      ),
    )
    .groupBy(deals.property_id)
    .having(gt(count(), 1));
  return rows.map((row) => row.propertyId);
}
