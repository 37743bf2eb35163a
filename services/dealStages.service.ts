import { t } from '@/locales';
import type { DealDetails, RivalDeal, RivalDecision } from '@/types/deals';
import type { DealStage, Offer, Property, PropertyStatus } from '@/types/records';
import {
  buildTenantFields,
  canMarkUnderOffer,
  getStageAtLeast,
  isAcceptingMove,
  isTenancyStart,
} from '@/utils/deals';
import { listSupersededOffers } from '@/utils/offers';

import { getRecord } from './database/queries';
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

interface StageMove {
  stage: DealStage;
  fallThroughReason?: string | null;
  /** Without one, the property is unchanged. */
  propertyStatus?: PropertyStatus | null;
}

/** Also withdraws the other standing offers among the deal's `offers`. */
async function markOfferAccepted(
  writer: RecordWriter,
  offers: Offer[],
  offer: Offer,
): Promise<void> {
  await setOfferStatus(writer, offer, 'accepted');
  for (const supersededOffer of listSupersededOffers(offers, offer)) {
    await setOfferStatus(writer, supersededOffer, 'withdrawn');
  }
}

/**
 * Moves the deal with what follows from the move: skipping Accepted accepts the pending offer at the
 * deal's value, and completing a let makes the applicant a tenant.
 */
export async function applyStageMove(
  writer: RecordWriter,
  details: DealDetails,
  { stage, fallThroughReason = null, propertyStatus }: StageMove,
): Promise<void> {
  const { deal, property, offers } = details;
  const agreedOffer = offers.find(
    ({ status, amount }) => status === 'pending' && amount === deal.value,
  );

  if (agreedOffer && isAcceptingMove(deal.stage, stage)) {
    await markOfferAccepted(writer, offers, agreedOffer);
  }
  await moveDeal(writer, deal, stage, { fall_through_reason: fallThroughReason });
  if (property && propertyStatus) {
    await setPropertyStatus(writer, property, propertyStatus);
  }
  if (isTenancyStart(details, stage)) {
    // `details` dates from when the sheet opened, and a change based on an old version conflicts.
    const applicant = await getRecord(writer.transaction, 'people', deal.applicant_id);
    await writer.updateRecord('people', applicant, buildTenantFields(applicant));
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
  await markOfferAccepted(writer, offers, offer);
  await moveDeal(writer, deal, getStageAtLeast(deal.stage, 'accepted'), { value: offer.amount });
  if (property && canMarkUnderOffer(property)) {
    await setPropertyStatus(writer, property, 'under_offer');
  }
  for (const rival of rivals) {
    await applyRivalDecision(writer, rival, rivalDecisions[rival.deal.id] ?? 'keep');
  }
}
