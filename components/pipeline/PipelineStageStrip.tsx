import { useTranslation } from 'react-i18next';

import { Text } from '@/components/common/Text';
import type { StageStep } from '@/components/deals/StageArrow';
import { StageStrip } from '@/components/deals/StageStrip';
import { usePipelineStore } from '@/hooks/pipelineStore';
import { playSelectionHaptic } from '@/services/device/haptics';
import type { StageTotal } from '@/types/deals';
import type { DealStage } from '@/types/records';
import { formatStageSummary, formatTotal } from '@/utils/dealLabels';
import { joinDetails } from '@/utils/labels';
import { formatCount } from '@/utils/money';

function scrollToStage(stage: DealStage): void {
  playSelectionHaptic();
  usePipelineStore.setState({ scrollTarget: stage });
}

export function PipelineStageStrip({ groups }: { groups: StageTotal[] }) {
  const { t } = useTranslation();
  const activeStage = usePipelineStore((state) => state.activeStage);

  function buildStep(group: StageTotal): StageStep {
    const { stage, dealCount, totalValue, kind } = group;
    const isActive = stage === activeStage;
    return {
      stage,
      accessibleLabel: formatStageSummary(group),
      fill: isActive ? 'accent' : 'headerControl',
      content: (
        <>
          <Text variant="caption" color={isActive ? 'onAccent' : 'headerControlText'} isCompact>
            {joinDetails(t(`records.stage.${stage}`), formatCount(dealCount))}
          </Text>
          <Text variant="section" color="headerText" isCompact>
            {formatTotal(totalValue, kind)}
          </Text>
        </>
      ),
    };
  }

  return (
    <StageStrip steps={groups.map(buildStep)} activeStage={activeStage} onSelect={scrollToStage} />
  );
}
