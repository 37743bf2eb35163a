import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { openSheet } from '@/hooks/sheetStore';
import { useToday } from '@/hooks/useClock';
import type { DealDetails } from '@/types/deals';
import { formatShortDate } from '@/utils/dates';
import { formatExactAmount } from '@/utils/dealLabels';
import { getConfirmationDeadline } from '@/utils/offers';

import { OfferSheet } from './OfferSheet';

/** Shows the due date of the deal's oldest offer that still needs written confirmation. */
export function ConfirmationNotice({ details: { deal, offers } }: { details: DealDetails }) {
  const { t } = useTranslation();
  const today = useToday();
  const offer = offers.findLast((candidate) => getConfirmationDeadline(candidate, today));
  const deadline = offer && getConfirmationDeadline(offer, today);

  if (!deadline) {
    return null;
  }
  return (
    <Notice
      hue={deadline.isOverdue ? 'red' : 'amber'}
      icon="mail-unread-outline"
      message={t(`offers.confirmation.${deadline.isOverdue ? 'overdue' : 'due'}`, {
        amount: formatExactAmount(offer.amount, deal.kind),
        date: formatShortDate(deadline.dueDate, today),
      })}
      action={{
        label: t('offers.confirmation.open'),
        onPress: () => openSheet(<OfferSheet dealId={deal.id} offerId={offer.id} />),
      }}
    />
  );
}
