import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { ConfirmationNotice } from '@/components/offers/ConfirmationNotice';
import { AGREED_STAGES } from '@/constants/deals';
import { useWrite } from '@/hooks/useWrite';
import { setPropertyStatus } from '@/services/dealStages.service';
import type { DealDetails } from '@/types/deals';

import { AgreedRivalsNotice } from './AgreedRivalsNotice';

/** What needs the agent's attention on a deal. */
export function DealNotices({ details }: { details: DealDetails }) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const { deal, property, rivals } = details;
  const isAgreed = AGREED_STAGES.includes(deal.stage);

  return (
    <>
      {deal.stage === 'fallen_through' && deal.fall_through_reason ? (
        <Notice
          hue="red"
          icon="close-circle-outline"
          message={t('deals.detail.fellThrough', { reason: deal.fall_through_reason })}
        />
      ) : null}
      {isAgreed && <AgreedRivalsNotice rivals={rivals} />}
      <ConfirmationNotice details={details} />
      {isAgreed && property?.status === 'available' && !property.deleted && (
        <Notice
          hue="blue"
          icon="home-outline"
          message={t('deals.detail.stillAvailable')}
          action={{
            label: t('deals.detail.markUnderOffer'),
            onPress: () =>
              runWrite((writer) => setPropertyStatus(writer, property, 'under_offer'), {
                message: t('deals.detail.markedUnderOffer'),
                canUndo: true,
              }),
          }}
        />
      )}
    </>
  );
}
