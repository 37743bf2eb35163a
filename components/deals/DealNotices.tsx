import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { ConfirmationNotice } from '@/components/offers/ConfirmationNotice';
import { AGREED_STAGES } from '@/constants/deals';
import type { DealDetails } from '@/types/deals';

import { AgreedRivalsNotice } from './AgreedRivalsNotice';
import { PropertyStatusNotice } from './PropertyStatusNotice';

/** What needs the agent's attention on a deal. */
export function DealNotices({ details }: { details: DealDetails }) {
  const { t } = useTranslation();
  const { deal, rivals } = details;

  return (
    <>
      {deal.stage === 'fallen_through' && deal.fall_through_reason ? (
        <Notice
          hue="red"
          icon="close-circle-outline"
          message={t('deals.detail.fellThrough', { reason: deal.fall_through_reason })}
        />
      ) : null}
      {AGREED_STAGES.includes(deal.stage) && <AgreedRivalsNotice rivals={rivals} />}
      <ConfirmationNotice details={details} />
      <PropertyStatusNotice details={details} />
    </>
  );
}
