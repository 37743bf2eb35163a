import { CLOSED_STAGES } from '@/constants/records';
import { t } from '@/locales';
import type { DealDetails, StageTotal } from '@/types/deals';
import type { Deal, DealStage, Property, PropertyKind } from '@/types/records';

import { formatRelativeDay } from './dates';
import { isTenancyStart, countDaysInStage, isAboveAdvertisedRent } from './deals';
import { formatAddressLine, formatPersonName, joinDetails, type PersonName } from './labels';
import { formatPounds, formatPoundsInput, formatPriceOrRent } from './money';

export function formatDealAddress(
  property: Pick<Property, 'address_line' | 'deleted'> | null,
): string {
  return property ? formatAddressLine(property) : t('deals.missingProperty');
}

export function formatApplicantName(applicant: PersonName | null): string {
  return applicant ? formatPersonName(applicant) : t('deals.missingApplicant');
}

/** "Asking £625,000", or undefined without a price. */
export function formatAskingPrice(
  property: Pick<Property, 'price' | 'kind'> | null,
): string | undefined {
  if (!property?.price) {
    return undefined;
  }
  const { price, kind } = property;
  return t(`deals.form.askingPrice.${kind}`, { price: formatPriceOrRent(price, kind) });
}

/** "Ann Reed · 14 Alder Crescent" */
export function formatDealName({ applicant, property }: DealDetails): string {
  return joinDetails(formatApplicantName(applicant), formatDealAddress(property));
}

/** "£1,337,000", "£2,500 pcm" or "£0". */
export function formatTotal(pence: number, kind: PropertyKind): string {
  return pence === 0 ? formatPounds(0) : formatPriceOrRent(pence, kind);
}

/** "£1,250.50 pcm". An offer is confirmed in writing, so its amount is never rounded. */
export function formatExactAmount(pence: number, kind: PropertyKind): string {
  const amount = `£${formatPoundsInput(pence) || 0}`;
  return kind === 'let' ? `${amount} ${t('records.monthlySuffix')}` : amount;
}

/** "Offer: 3 deals, £1,337,000" */
export function formatStageSummary({ stage, dealCount, totalValue, kind }: StageTotal): string {
  return t('deals.pipeline.stageSummary', {
    stage: t(`records.stage.${stage}`),
    count: dealCount,
    total: formatTotal(totalValue, kind),
  });
}

/** The toast for a move to `stage`, such as "Moved to Accepted". */
export function describeStageMove(
  details: DealDetails,
  stage: DealStage,
): { message: string; detail?: string } {
  const message = t('deals.stage.moved', { stage: t(`records.stage.${stage}`) });
  const name = formatApplicantName(details.applicant);
  return isTenancyStart(details, stage)
    ? { message, detail: t('deals.stage.nowTenant', { name }) }
    : { message };
}

/** "Today" or "16 days" for an open deal, and the closing date for a closed one. */
export function formatStageAge(
  deal: Pick<Deal, 'stage' | 'stage_entered_at'>,
  today: Date,
): string {
  if (CLOSED_STAGES.includes(deal.stage)) {
    return formatRelativeDay(deal.stage_entered_at, today);
  }
  const dayCount = countDaysInStage(deal, today);
  return dayCount === 0 ? t('common.today') : t('deals.days', { count: dayCount });
}

/** Returns null unless `amount` is above the property's advertised rent. */
export function getRentBiddingWarning(
  amount: number,
  property: Pick<Property, 'price' | 'kind'> | null,
): string | null {
  if (!property || !isAboveAdvertisedRent(amount, property)) {
    return null;
  }
  return t('offers.rentBidding.message', {
    advertised: formatExactAmount(property.price, 'let'),
    amount: formatExactAmount(amount, 'let'),
  });
}
