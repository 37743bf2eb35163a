import { useTranslation } from 'react-i18next';

import { Text } from '@/components/common/Text';
import { OPEN_STAGES } from '@/constants/records';
import { useToday } from '@/hooks/useClock';
import { useStageChangesQuery } from '@/hooks/useDeals';
import type { DealDetails } from '@/types/deals';
import type { DealStage } from '@/types/records';
import { formatStageAge } from '@/utils/dealLabels';
import { sumDaysByPastStage } from '@/utils/deals';

import type { StageStep } from './StageArrow';
import { StageStrip } from './StageStrip';
import { useRequestStage } from './useRequestStage';

/** The deal's progress, with the days spent in each stage. Pressing a stage moves the deal. */
export function DealStageStrip({ details }: { details: DealDetails }) {
  const { t } = useTranslation();
  const today = useToday();
  const { deal } = details;
  const requestStage = useRequestStage(deal.id);
  const daysByStage = sumDaysByPastStage(deal, useStageChangesQuery(deal.id).data ?? []);
  const hasFallenThrough = deal.stage === 'fallen_through';
  const stages: DealStage[] = [...OPEN_STAGES, hasFallenThrough ? 'fallen_through' : 'completed'];
  const currentIndex = stages.indexOf(deal.stage);

  function getAppearance(stage: DealStage): { fill: StageStep['fill']; caption?: string } {
    const index = stages.indexOf(stage);
    const dayCount = daysByStage[stage];
    if (index === currentIndex) {
      const fill = hasFallenThrough ? 'dangerFill' : 'accent';
      return { fill, caption: formatStageAge(deal, today) };
    }
    if (index < currentIndex && dayCount !== undefined) {
      return { fill: 'headerSuccessFill', caption: t('deals.days', { count: dayCount }) };
    }
    const isNext = index === currentIndex + 1;
    return { fill: 'headerControl', caption: isNext ? t('deals.stage.next') : undefined };
  }

  function buildStep(stage: DealStage): StageStep {
    const { fill, caption } = getAppearance(stage);
    const label = t(`records.stage.${stage}`);
    return {
      stage,
      fill,
      accessibleLabel: t(stage === deal.stage ? 'deals.stage.current' : 'deals.stage.moveTo', {
        stage: label,
      }),
      content: (
        <>
          <Text variant="label" color="headerText" isCompact>
            {label}
          </Text>
          {caption && (
            <Text variant="caption" color="headerText" isCompact>
              {caption}
            </Text>
          )}
        </>
      ),
    };
  }

  return (
    <StageStrip steps={stages.map(buildStep)} activeStage={deal.stage} onSelect={requestStage} />
  );
}
