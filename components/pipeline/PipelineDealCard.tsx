import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { DealRow } from '@/components/deals/DealRow';
import { AGREED_STAGES } from '@/constants/deals';
import { useTheme } from '@/context/ThemeContext';
import type { DealHighlight } from '@/hooks/useDealHighlights';
import { useMemberNames } from '@/hooks/useMembers';
import { useHasMultipleAgreedDeals } from '@/hooks/usePipeline';
import type { DealSummary } from '@/services/deals.service';
import { getFirstName } from '@/utils/labels';

import { DaysInStage } from './DaysInStage';

interface PipelineDealCardProps {
  deal: DealSummary;
  highlight: DealHighlight | undefined;
}

export function PipelineDealCard({ deal, highlight }: PipelineDealCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getMemberName = useMemberNames();
  const hasAgreedRival =
    useHasMultipleAgreedDeals(deal.property_id) && AGREED_STAGES.includes(deal.stage);
  const highlightText =
    highlight &&
    t(`deals.pipeline.highlight.${highlight.action}`, {
      name: getFirstName(getMemberName(highlight.memberId)),
    });

  return (
    <Card
      style={highlight && { backgroundColor: colors.accentTint, borderColor: colors.accentText }}
    >
      <DealRow
        deal={deal}
        highlightText={highlightText}
        warning={hasAgreedRival ? t('deals.rivalAccepted') : undefined}
        status={<DaysInStage deal={deal} />}
      />
    </Card>
  );
}
