import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '@/constants/theme';
import { useBottomLayout } from '@/hooks/useBottomLayout';
import type { DealHighlights } from '@/hooks/useDealHighlights';
import type { StageTotal } from '@/types/deals';
import { listPipelineItems, type PipelineItem } from '@/utils/pipeline';

import { PipelineDealItem } from './PipelineDealItem';
import { StageHeading } from './StageHeading';
import { useStageScrolling } from './useStageScrolling';

interface PipelineListProps {
  groups: StageTotal[];
  areGroupsStale: boolean;
  assigneeId: string | null;
  highlights: DealHighlights;
  header: ReactElement;
}

export function PipelineList({
  groups,
  areGroupsStale,
  assigneeId,
  highlights,
  header,
}: PipelineListProps) {
  const { tabContentPadding } = useBottomLayout();
  const items = useMemo(() => listPipelineItems(groups), [groups]);
  const scrollingProps = useStageScrolling(items, areGroupsStale);

  function renderItem({ item: { group, dealIndex } }: { item: PipelineItem }): ReactElement {
    if (dealIndex === null) {
      return <StageHeading group={group} />;
    }
    return (
      <View style={styles.deal}>
        <PipelineDealItem
          filter={{ kind: group.kind, stage: group.stage, assigneeId }}
          dealIndex={dealIndex}
          highlights={highlights}
        />
      </View>
    );
  }

  return (
    <FlashList
      {...scrollingProps}
      data={items}
      renderItem={renderItem}
      keyExtractor={({ group, dealIndex }) => `${group.stage}:${dealIndex}`}
      getItemType={({ dealIndex }) => (dealIndex === null ? 'heading' : 'deal')}
      ListHeaderComponent={header}
      contentContainerStyle={{ paddingHorizontal: SIZES.gutter, paddingBottom: tabContentPadding }}
      // The default would scroll past `header` when it loads after the rows.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  deal: { paddingBottom: SIZES.cardGap },
});
