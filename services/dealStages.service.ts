import { t } from '@/locales';
import type { ClosedStage, DealDetails, RivalDeal, RivalDecision } from '@/types/deals';
import type { Offer, Property, PropertyStatus } from '@/types/records';
import { canMarkUnderOffer, getStageAtLeast } from '@/utils/deals';
import { listSupersededOffers } from '@/utils/offers';

import { moveDeal } from './deals.service';
import { setOfferStatus } from './offers.service';
import type { RecordWriter } from './records/RecordWriter';

export function setPropertyStatus(
  writer: RecordWriter,
  property: Property,
  status: PropertyStatus,
): Promise<void> {
  return writer.updateRecord('properties', property, { status });
}

interface DealOutcome {
  stage: ClosedStage;
  fallThroughReason: string | null;
  /** Null leaves the property as it is. */
  propertyStatus: PropertyStatus | null;
}

export async function moveDealToClosedStage(
  writer: RecordWriter,
  { deal, property }: DealDetails,
  outcome: DealOutcome,
): Promise<void> {
  await moveDeal(writer, deal, outcome.stage, { fall_through_reason: outcome.fallThroughReason });
  if (property && outcome.propertyStatus) {
    await setPropertyStatus(writer, property, outcome.propertyStatus);
  }
}

async function applyRivalDecision(
  writer: RecordWriter,
  rival: RivalDeal,
  decision: RivalDecision,
): Promise<void> {
  if (decision === 'keep') {
    return;
  }
  for (const offer of rival.pendingOffers) {
    await setOfferStatus(writer, offer, 'rejected');
  }
  if (decision === 'rejectAndClose') {
    await moveDeal(writer, rival.deal, 'fallen_through', {
      fall_through_reason: t('deals.close.reasons.outbid'),
    });
  }
}

/** `rivalDecisions` is keyed by deal id. A rival without a decision keeps its offers. */
export async function acceptOffer(
  writer: RecordWriter,
  { deal, property, offers, rivals }: DealDetails,
  offer: Offer,
  rivalDecisions: Record<string, RivalDecision>,
): Promise<void> {
  await setOfferStatus(writer, offer, 'accepted');
  await moveDeal(writer, deal, getStageAtLeast(deal.stage, 'accepted'), { value: offer.amount });
  if (property && canMarkUnderOffer(property)) {
    await setPropertyStatus(writer, property, 'under_offer');
  }
  for (const supersededOffer of listSupersededOffers(offers, offer)) {
    await setOfferStatus(writer, supersededOffer, 'withdrawn');
  }
  for (const rival of rivals) {
    await applyRivalDecision(writer, rival, rivalDecisions[rival.deal.id] ?? 'keep');
  }
}
