import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { RowCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { StageBadge } from '@/components/deals/StageBadge';
import { PropertyStatusBadge } from '@/components/properties/PropertyStatusBadge';
import { TABLE_EMBLEMS } from '@/constants/records';
import type { DealDetails } from '@/types/deals';
import type { Offer } from '@/types/records';
import { formatExactAmount } from '@/utils/dealLabels';
import { canMarkUnderOffer, getStageAtLeast } from '@/utils/deals';
import { describeOfferStatus, listSupersededOffers } from '@/utils/offers';

const ICON_SIZE = 32;

/** Lists what accepting `offer` changes. */
export function AcceptanceSummary({ details, offer }: { details: DealDetails; offer: Offer }) {
  const { t } = useTranslation();
  const { deal, property, offers } = details;
  const stage = getStageAtLeast(deal.stage, 'accepted');

  return (
    <RowCard>
      <ListRow
        title={t(stage === deal.stage ? 'offers.accept.dealStays' : 'offers.accept.dealMoves')}
        leading={<IconTile {...TABLE_EMBLEMS.deals} size={ICON_SIZE} />}
        badge={<StageBadge stage={stage} />}
      />
      {property && canMarkUnderOffer(property) && (
        <ListRow
          title={t('offers.accept.propertyMarked')}
          leading={<IconTile {...TABLE_EMBLEMS.properties} size={ICON_SIZE} />}
          badge={<PropertyStatusBadge property={{ ...property, status: 'under_offer' }} />}
        />
      )}
      {listSupersededOffers(offers, offer).map(({ id, amount }) => (
        <ListRow
          key={id}
          title={t('offers.accept.superseded', { amount: formatExactAmount(amount, deal.kind) })}
          leading={<IconTile {...TABLE_EMBLEMS.offers} size={ICON_SIZE} />}
          badge={<Badge {...describeOfferStatus('withdrawn')} />}
        />
      ))}
    </RowCard>
  );
}
