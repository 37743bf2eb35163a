import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { DEAL_ROW_PADDING, DEAL_THUMBNAIL_SIZE } from '@/components/deals/DealRow';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { DealHighlights } from '@/hooks/useDealHighlights';
import { useStageDeal } from '@/hooks/usePipeline';
import type { StageFilter } from '@/services/pipeline.service';
import { getErrorMessage } from '@/utils/errorMessages';

import { PipelineDealCard } from './PipelineDealCard';

interface PipelineDealItemProps {
  filter: StageFilter;
  dealIndex: number;
  highlights: DealHighlights;
}

/** Loads and shows the deal at `dealIndex` of a stage. */
export function PipelineDealItem({ filter, dealIndex, highlights }: PipelineDealItemProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { deal, error, refetch } = useStageDeal(filter, dealIndex);

  if (error) {
    const retryAction = { label: t('common.retry'), onPress: refetch };
    return <Notice hue="red" message={getErrorMessage(error)} action={retryAction} />;
  }
  if (!deal) {
    return (
      <Card>
        <View style={[styles.thumbnailPlaceholder, { backgroundColor: colors.border }]} />
      </Card>
    );
  }
  return <PipelineDealCard deal={deal} highlight={highlights[deal.id]} />;
}

const styles = StyleSheet.create({
  thumbnailPlaceholder: {
    width: DEAL_THUMBNAIL_SIZE,
    height: DEAL_THUMBNAIL_SIZE,
    margin: DEAL_ROW_PADDING,
    borderRadius: RADII.input,
  },
});
