import type {
  Appointment,
  Deal,
  DealStage,
  PropertyStatus,
  ViewingFeedback,
} from '@/types/records';
import { getSuggestedStage } from '@/utils/feedback';

import type { Reader } from './database/database';
import { findRecord } from './database/queries';
import { type DealPair, findDealMovedSince, findOpenDeal, saveDeal } from './deals.service';
import type { RecordWriter } from './records/RecordWriter';

const VENDOR_FIELDS = ['interest', 'price_opinion', 'vendor_comment'] as const;
const OFF_MARKET_STATUSES: PropertyStatus[] = ['sold_let', 'withdrawn'];

type FeedbackFields = Pick<
  ViewingFeedback,
  (typeof VENDOR_FIELDS)[number] | 'person_id' | 'private_note'
>;
export interface DealSuggestion {
  pair: DealPair;
  askingPrice: number;
  deal: Deal | null;
  /** The stage to create the deal at or move it to, or null to leave the pipeline unchanged. */
  stage: DealStage | null;
}

/** Creates feedback if `loaded` is null. Changing what the vendor heard clears `vendor_told_at`. */
export async function saveFeedback(
  writer: RecordWriter,
  viewing: Pick<Appointment, 'id' | 'property_id'>,
  loaded: ViewingFeedback | null,
  fields: FeedbackFields,
): Promise<void> {
  if (!loaded) {
    const links = { appointment_id: viewing.id, property_id: viewing.property_id };
    await writer.insertRecord('viewing_feedback', { ...fields, ...links });
    return;
  }
  const hasVendorChanges = VENDOR_FIELDS.some((field) => fields[field] !== loaded[field]);
  await writer.updateRecord('viewing_feedback', loaded, {
    ...fields,
    vendor_told_at: hasVendorChanges ? null : loaded.vendor_told_at,
  });
}

/** Returns null unless the device has both the person and the property of `feedback`. */
export async function findDealSuggestion(
  reader: Reader,
  feedback: Pick<ViewingFeedback, 'property_id' | 'person_id' | 'interest' | 'created_at'>,
): Promise<DealSuggestion | null> {
  const { property_id: propertyId, person_id: personId } = feedback;
  const property = propertyId && (await findRecord(reader, 'properties', propertyId));
  const person = personId && (await findRecord(reader, 'people', personId));
  if (!property || !person) {
    return null;
  }

  const pair = { property_id: property.id, applicant_id: person.id };
  // A deal that closed after the feedback is its result. One that closed earlier is unrelated.
  const deal =
    (await findOpenDeal(reader, pair)) ??
    (await findDealMovedSince(reader, pair, feedback.created_at));
  const isPropertyAvailable = !property.deleted && !OFF_MARKET_STATUSES.includes(property.status);
  const canProceed = isPropertyAvailable && !person.deleted && person.erased_at === null;
  return {
    pair,
    askingPrice: property.price,
    deal,
    stage: canProceed ? getSuggestedStage(feedback.interest, deal?.stage ?? null) : null,
  };
}

/**
 * Returns the created or advanced deal, or null if nothing is suggested. It reads inside the
 * transaction, so a double tap or a colleague's change cannot duplicate the deal or move it back.
 */
export async function applyDealSuggestion(
  writer: RecordWriter,
  feedback: ViewingFeedback,
): Promise<Deal | null> {
  const suggestion = await findDealSuggestion(writer.transaction, feedback);
  if (!suggestion?.stage) {
    return null;
  }
  const { pair, askingPrice, deal, stage } = suggestion;
  return saveDeal(writer, deal, {
    ...pair,
    stage,
    value: deal?.value ?? askingPrice,
    assignee_id: deal?.assignee_id ?? writer.memberId,
  });
}
