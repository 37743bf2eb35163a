import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { StageBadge } from '@/components/deals/StageBadge';
import { ACTIVE_OFFER_STATUSES, OFFER_STATUS_HUES } from '@/constants/deals';
import type { DealStage, OfferStatus } from '@/types/records';

interface OfferStatusBadgeProps {
  status: OfferStatus;
  /** If the deal fell through, that is shown instead of "Pending" or "Accepted". */
  dealStage?: DealStage;
}

export function OfferStatusBadge({ status, dealStage }: OfferStatusBadgeProps) {
  const { t } = useTranslation();
  if (dealStage === 'fallen_through' && ACTIVE_OFFER_STATUSES.includes(status)) {
    return <StageBadge stage={dealStage} />;
  }
  return <Badge label={t(`offers.status.${status}`)} hue={OFFER_STATUS_HUES[status]} />;
}
