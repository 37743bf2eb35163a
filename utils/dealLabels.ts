import { t } from '@/locales';
import type { Property } from '@/types/records';

import { formatAddressLine, formatPersonName, type PersonName } from './labels';
import { formatPrice } from './money';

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
  property: Pick<Property, 'price' | 'kind'> | null | undefined,
): string | undefined {
  if (!property?.price) {
    return undefined;
  }
  const { price, kind } = property;
  return t(`deals.form.askingPrice.${kind}`, { price: formatPrice(price, kind) });
}
