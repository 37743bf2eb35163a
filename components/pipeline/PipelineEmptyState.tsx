import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { DealFormSheet } from '@/components/deals/DealFormSheet';
import { SIZES } from '@/constants/theme';
import { usePipelineStore } from '@/hooks/pipelineStore';
import { openSheet } from '@/hooks/sheetStore';
import { useBottomLayout } from '@/hooks/useBottomLayout';

interface PipelineEmptyStateProps {
  /** True if the agency has deals that the filters hide. */
  isFiltered: boolean;
  header: ReactElement;
}

export function PipelineEmptyState({ isFiltered, header }: PipelineEmptyStateProps) {
  const { t } = useTranslation();
  const { tabContentPadding } = useBottomLayout();

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: tabContentPadding }]}>
      {header}
      {isFiltered ? (
        <EmptyState
          icon="options-outline"
          hue="slate"
          title={t('deals.pipeline.filteredTitle')}
          message={t('deals.pipeline.filteredMessage')}
          action={{
            label: t('deals.pipeline.showAll'),
            onPress: () => usePipelineStore.setState({ assigneeId: null, showsClosed: true }),
          }}
        />
      ) : (
        <EmptyState
          icon="funnel-outline"
          title={t('deals.pipeline.emptyTitle')}
          message={t('deals.pipeline.emptyMessage')}
          action={{
            label: t('deals.pipeline.addDeal'),
            onPress: () => openSheet(<DealFormSheet />),
          }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SIZES.gutter },
});
