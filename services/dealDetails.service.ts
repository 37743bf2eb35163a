import { and, desc, eq, inArray, ne } from 'drizzle-orm';

import { OPEN_STAGES } from '@/constants/records';
import type { DealDetails, RivalDeal } from '@/types/deals';
import type { Deal, StageChange } from '@/types/records';

import { isActive } from './database/conditions';
import type { LocalTableName, Reader } from './database/database';
import { findRecord } from './database/queries';
import { deals, people, stageChanges } from './database/schema';
import { NAME_COLUMNS } from './labelColumns';
import { listDealOffers } from './offers.service';

export const DEAL_DETAILS_TABLES: LocalTableName[] = ['deals', 'properties', 'people', 'offers'];

async function listRivalDeals(reader: Reader, deal: Deal): Promise<RivalDeal[]> {
  const rivals = await reader
    .select({
      deal: {
        id: deals.id,
        updated_at: deals.updated_at,
        stage: deals.stage,
        fall_through_reason: deals.fall_through_reason,
      },
      applicant: NAME_COLUMNS,
    })
    .from(deals)
    .leftJoin(people, eq(people.id, deals.applicant_id))
    .where(
      and(
        isActive(deals),
        eq(deals.property_id, deal.property_id),
        ne(deals.id, deal.id),
        inArray(deals.stage, OPEN_STAGES),
      ),
    )
    .orderBy(desc(deals.value));
  const rivalIds = rivals.map((rival) => rival.deal.id);
  const offers = await listDealOffers(reader, rivalIds);

  return rivals.map((rival) => ({
    ...rival,
    pendingOffers: offers.filter(
      (offer) => offer.deal_id === rival.deal.id && offer.status === 'pending',
    ),
  }));
}

export async function findDealDetails(reader: Reader, dealId: string): Promise<DealDetails | null> {
  const deal = await findRecord(reader, 'deals', dealId);
  if (!deal) {
    return null;
  }
  const [property, applicant, offers, rivals] = await Promise.all([
    findRecord(reader, 'properties', deal.property_id),
    findRecord(reader, 'people', deal.applicant_id),
    listDealOffers(reader, [dealId]),
    listRivalDeals(reader, deal),
  ]);
  const ownerId = property?.owner_person_id;
  const owner = ownerId ? await findRecord(reader, 'people', ownerId) : null;
  return { deal, property, applicant, owner, offers, rivals };
}

/** The latest move is first. */
export function listStageChanges(reader: Reader, dealId: string): Promise<StageChange[]> {
  return reader
    .select()
    .from(stageChanges)
    .where(eq(stageChanges.deal_id, dealId))
    .orderBy(desc(stageChanges.at));
}
