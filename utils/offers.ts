import {
  ACTIVE_OFFER_STATUSES,
  AGREED_STAGES,
  OFFER_CONFIRMATION_WORKING_DAYS,
  OFFER_STATUS_HUES,
} from '@/constants/deals';
import { STAGE_HUES } from '@/constants/records';
import type { Hue } from '@/constants/theme';
import { t } from '@/locales';
import type { DealDetails } from '@/types/deals';
import type { DealStage, Offer, OfferStatus } from '@/types/records';

import { addDays, type DateInput, getStartOfDay } from './dates';

const SUNDAY = 0;
const SATURDAY = 6;

export interface ConfirmationDeadline {
  /** The start of the last day on which the confirmation is on time. */
  dueDate: Date;
  isOverdue: boolean;
}

/** Counts Monday to Friday, bank holidays included. */
function addWorkingDays(date: DateInput, dayCount: number): Date {
  let day = getStartOfDay(date);
  let remainingCount = dayCount;
  while (remainingCount > 0) {
    day = addDays(day, 1);
    if (day.getDay() !== SATURDAY && day.getDay() !== SUNDAY) {
      remainingCount -= 1;
    }
  }
  return day;
}

/** Returns null once both parties have been sent written confirmation. */
export function getConfirmationDeadline(offer: Offer, today: Date): ConfirmationDeadline | null {
  if (offer.applicant_confirmed_at && offer.owner_confirmed_at) {
    return null;
  }
  const dueDate = addWorkingDays(offer.created_at, OFFER_CONFIRMATION_WORKING_DAYS);
  return { dueDate, isOverdue: dueDate < getStartOfDay(today) };
}

/** Returns the offers of one deal that accepting `acceptedOffer` replaces. */
export function listSupersededOffers(offers: Offer[], acceptedOffer: Offer): Offer[] {
  return offers.filter(
    (offer) => offer.id !== acceptedOffer.id && ACTIVE_OFFER_STATUSES.includes(offer.status),
  );
}

/** Returns the terms that a new bid starts with. The latest of `offers` is first. */
export function getDefaultOfferTerms({
  applicant,
  offers,
}: Pick<DealDetails, 'applicant' | 'offers'>): Pick<Offer, 'buyer_position' | 'conditions'> {
  const latestOffer = offers.at(0);
  return {
    buyer_position: applicant?.buyer_position ?? latestOffer?.buyer_position ?? null,
    conditions: latestOffer?.conditions ?? null,
  };
}

/** True if `offer` is accepted on an agreed deal that has no other standing offer. */
export function isOnlyAgreedOffer(
  { deal, offers }: Pick<DealDetails, 'deal' | 'offers'>,
  offer: Offer,
): boolean {
  return (
    offer.status === 'accepted' &&
    AGREED_STAGES.includes(deal.stage) &&
    listSupersededOffers(offers, offer).length === 0
  );
}

/** If the deal fell through, that is shown instead of "Pending" or "Accepted". */
export function describeOfferStatus(
  status: OfferStatus,
  dealStage?: DealStage,
): { label: string; hue: Hue } {
  return dealStage === 'fallen_through' && ACTIVE_OFFER_STATUSES.includes(status)
    ? { label: t(`records.stage.${dealStage}`), hue: STAGE_HUES[dealStage] }
    : { label: t(`offers.status.${status}`), hue: OFFER_STATUS_HUES[status] };
}
