import { requestConfirmation } from '@/hooks/dialogStore';
import { t } from '@/locales';
import type { Property } from '@/types/records';
import { getRentBiddingWarning } from '@/utils/dealLabels';

/** Resolves to true at once unless `amount` is above the property's advertised rent. */
export async function confirmAcceptedAmount(
  amount: number,
  property: Property | null,
): Promise<boolean> {
  const message = getRentBiddingWarning(amount, property);
  return (
    message === null ||
    requestConfirmation({
      title: t('offers.rentBidding.title'),
      message,
      confirmLabel: t('offers.rentBidding.confirm'),
      isDestructive: true,
    })
  );
}
