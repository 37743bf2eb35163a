import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { AGREED_STAGES } from '@/constants/deals';
import { CLOSED_STAGES } from '@/constants/records';
import { openSheet } from '@/hooks/sheetStore';
import { useChangePropertyStatus } from '@/hooks/useProperties';
import type { DealDetails } from '@/types/deals';
import { formatPropertyStatus } from '@/utils/labels';
import { isOffMarket } from '@/utils/matching';

import { CloseDealSheet } from './CloseDealSheet';

/** Renders nothing unless an open deal's stage contradicts its property's status. */
export function PropertyStatusNotice({ details }: { details: DealDetails }) {
  const { t } = useTranslation();
  const changeStatus = useChangePropertyStatus();
  const { deal, property } = details;
  const isAgreed = AGREED_STAGES.includes(deal.stage);

  if (!property || property.deleted || CLOSED_STAGES.includes(deal.stage)) {
    return null;
  }
  if (isAgreed && property.status === 'available') {
    return (
      <Notice
        hue="blue"
        icon="home-outline"
        message={t('deals.detail.stillAvailable')}
        action={{
          label: t('deals.detail.markUnderOffer'),
          onPress: () => changeStatus(property, 'under_offer'),
        }}
      />
    );
  }
  if (!isAgreed && isOffMarket(property)) {
    return (
      <Notice
        hue="blue"
        icon="home-outline"
        message={t('deals.detail.offMarket', {
          status: formatPropertyStatus(property).toLowerCase(),
        })}
        action={{
          label: t('deals.detail.close'),
          onPress: () => openSheet(<CloseDealSheet details={details} stage="fallen_through" />),
        }}
      />
    );
  }
  return null;
}
