import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { DEAL_ROW_HEIGHT } from '@/components/deals/DealRow';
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
  const { deal, error, refetch } = useStageDeal(filter, dealIndex);

  if (error) {
    const retryAction = { label: t('common.retry'), onPress: refetch };
    return <Notice hue="red" message={getErrorMessage(error)} action={retryAction} />;
  }
  if (!deal) {
    return (
      <Card>
        <View style={styles.placeholder} />
      </Card>
    );
  }
  return <PipelineDealCard deal={deal} highlight={highlights[deal.id]} />;
}

const styles = StyleSheet.create({
  placeholder: { height: DEAL_ROW_HEIGHT },
});
