import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/common/IconTile';
import { OptionSheet } from '@/components/sheet/OptionSheet';
import { STAGE_ICONS } from '@/constants/deals';
import { DEAL_STAGES, STAGE_HUES } from '@/constants/records';
import { useDealDetailsQuery } from '@/hooks/useDeals';
import type { DealDetails } from '@/types/deals';
import { formatDealName } from '@/utils/dealLabels';

import { useRequestStage } from './useRequestStage';

/** The checked stage follows colleagues' changes. */
export function StagePickerSheet({ initialDetails }: { initialDetails: DealDetails }) {
  const { t } = useTranslation();
  const details = useDealDetailsQuery(initialDetails.deal.id).data ?? initialDetails;
  const requestStage = useRequestStage(details.deal.id);

  return (
    <OptionSheet
      title={t('deals.stage.change')}
      subtitle={formatDealName(details)}
      options={DEAL_STAGES.map((stage) => ({
        value: stage,
        label: t(`records.stage.${stage}`),
        leading: <IconTile icon={STAGE_ICONS[stage]} hue={STAGE_HUES[stage]} size={32} />,
      }))}
      value={details.deal.stage}
      onSelect={requestStage}
    />
  );
}
