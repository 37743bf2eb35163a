import { and, desc, eq, inArray, ne, sql } from 'drizzle-orm';

import { ACTIVE_OFFER_STATUSES } from '@/constants/deals';
import type { DealDetails, OfferParty } from '@/types/deals';
import type { Deal, DealStage, Offer, OfferStatus, PropertyKind } from '@/types/records';
import { getStageAtLeast } from '@/utils/deals';
import type { PersonName } from '@/utils/labels';
import { getDefaultOfferTerms } from '@/utils/offers';

import { isActive, isOneOf } from './database/conditions';
import type { Reader } from './database/database';
import { findRecord, type PageRange } from './database/queries';
import { deals, offers, people } from './database/schema';
import { type DealPair, findOpenDeal, moveDeal, saveDeal } from './deals.service';
import { NAME_COLUMNS } from './labelColumns';
import type { RecordWriter } from './records/RecordWriter';

export interface PropertyOffer {
  id: string;
  offer: Offer;
  dealStage: DealStage;
  dealKind: PropertyKind;
  applicant: PersonName | null;
}

export type OfferTerms = Pick<Offer, 'amount' | 'conditions' | 'buyer_position'>;

/** The latest offer is first. */
export function listDealOffers(reader: Reader, dealIds: string[]): Promise<Offer[]> {
  return reader
    .select()
    .from(offers)
    .where(and(isActive(offers), isOneOf(offers.deal_id, dealIds)))
    .orderBy(desc(offers.created_at));
}

/** Returns the terms of the latest offer on the open deal of `pair`, which a new bid usually keeps. */
export async function readDefaultOfferTerms(
  reader: Reader,
  pair: DealPair,
): Promise<Omit<OfferTerms, 'amount'>> {
  const applicant = await findRecord(reader, 'people', pair.applicant_id);
  const deal = await findOpenDeal(reader, pair);
  const dealOffers = deal ? await listDealOffers(reader, [deal.id]) : [];
  return getDefaultOfferTerms({ applicant, offers: dealOffers });
}

/** Offers that still stand are first. Each part is ordered from the highest amount. */
export function listPropertyOffers(
  reader: Reader,
  propertyId: string,
  range: PageRange,
): Promise<PropertyOffer[]> {
  const isStanding = and(
    inArray(offers.status, ACTIVE_OFFER_STATUSES),
    ne(deals.stage, 'fallen_through'),
  );
  return reader
    .select({
      id: offers.id,
      offer: offers,
      dealStage: deals.stage,
      dealKind: deals.kind,
      applicant: NAME_COLUMNS,
    })
    .from(deals)
    .innerJoin(offers, eq(offers.deal_id, deals.id))
    .leftJoin(people, eq(people.id, deals.applicant_id))
    .where(and(eq(deals.property_id, propertyId), isActive(deals), isActive(offers)))
    .orderBy(sql`${isStanding} DESC`, desc(offers.amount), desc(offers.created_at))
    .limit(range.limit)
    .offset(range.offset);
}

/** Adds a pending offer, which sets the deal's value and brings it to the offer stage. */
export async function recordOffer(
  writer: RecordWriter,
  deal: Deal,
  terms: OfferTerms,
): Promise<void> {
  await writer.insertRecord('offers', { ...terms, deal_id: deal.id, status: 'pending' });
  await moveDeal(writer, deal, getStageAtLeast(deal.stage, 'offer'), { value: terms.amount });
}

/** Records the offer on the applicant's open deal, which is created if there is none. */
export async function recordApplicantOffer(
  writer: RecordWriter,
  pair: DealPair,
  terms: OfferTerms,
): Promise<void> {
  const deal =
    (await findOpenDeal(writer.transaction, pair)) ??
    (await saveDeal(writer, null, {
      ...pair,
      stage: 'offer',
      value: terms.amount,
      assignee_id: writer.memberId,
    }));
  await recordOffer(writer, deal, terms);
}

export function setOfferStatus(
  writer: RecordWriter,
  offer: Offer,
  status: OfferStatus,
): Promise<void> {
  return writer.updateRecord('offers', offer, { status });
}

/** Replaces the deal's value only if `offer` set it. */
async function revertDealValue(
  writer: RecordWriter,
  deal: Deal,
  offer: Offer,
  value: number | undefined,
): Promise<void> {
  if (deal.value === offer.amount) {
    await writer.updateRecord('deals', deal, { value });
  }
}

/** If the deal has another accepted offer, its value returns to that agreed amount. */
export async function closeOffer(
  writer: RecordWriter,
  details: DealDetails,
  offer: Offer,
  status: 'rejected' | 'withdrawn',
): Promise<void> {
  const acceptedOffer = details.offers.find((other) => other.status === 'accepted');
  await setOfferStatus(writer, offer, status);
  await revertDealValue(writer, details.deal, offer, acceptedOffer?.amount);
}

/** The deal's value returns to its accepted offer, or its latest other one, or the asking price. */
export async function deleteOffer(
  writer: RecordWriter,
  details: DealDetails,
  offer: Offer,
): Promise<void> {
  const otherOffers = details.offers.filter((other) => other.id !== offer.id);
  const fallbackOffer =
    otherOffers.find((other) => other.status === 'accepted') ?? otherOffers.at(0);
  await writer.deleteRecord('offers', offer);
  await revertDealValue(
    writer,
    details.deal,
    offer,
    fallbackOffer?.amount ?? details.property?.price,
  );
}

export function setOfferConfirmed(
  writer: RecordWriter,
  offer: Offer,
  party: OfferParty,
  isConfirmed: boolean,
): Promise<void> {
  return writer.updateRecord('offers', offer, {
    [`${party}_confirmed_at`]: isConfirmed ? new Date().toISOString() : null,
  });
}
