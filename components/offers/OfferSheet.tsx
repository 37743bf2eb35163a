import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { QueryResult } from '@/components/common/QueryResult';
import { Sheet } from '@/components/sheet/Sheet';
import { useDealDetailsQuery } from '@/hooks/useDeals';
import { formatDealName, formatExactAmount } from '@/utils/dealLabels';

import { OfferDecisionButtons } from './OfferDecisionButtons';
import { OfferSheetContent } from './OfferSheetContent';

/** One offer's terms, its written confirmation and its decision. It follows colleagues' changes. */
export function OfferSheet({ dealId, offerId }: { dealId: string; offerId: string }) {
  const { t } = useTranslation();
  const query = useDealDetailsQuery(dealId);
  const details = query.data;
  const offer = details?.offers.find(({ id }) => id === offerId);

  if (!details || !offer) {
    return (
      <Sheet title={t('records.table.offers')}>
        <QueryResult query={query} skeletonRowCount={4}>
          {() => <Notice hue="red" icon="trash-outline" message={t('common.deletedNotice')} />}
        </QueryResult>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('offers.offerOf', { amount: formatExactAmount(offer.amount, details.deal.kind) })}
      subtitle={formatDealName(details)}
      footer={!details.deal.deleted && <OfferDecisionButtons details={details} offer={offer} />}
    >
      <OfferSheetContent details={details} offer={offer} />
    </Sheet>
  );
}
