import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { type RefObject, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { usePipelineStore } from '@/hooks/pipelineStore';
import type { DealStage } from '@/types/records';
import type { PipelineItem } from '@/utils/pipeline';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 80 };

type StageScrollingProps = Partial<FlashListProps<PipelineItem>> & {
  ref: RefObject<FlashListRef<PipelineItem> | null>;
};

/**
 * Returns list props that scroll to the store's `scrollTarget` and keep its `activeStage` current.
 * Scrolling waits while `areItemsStale`, because the target's index may change.
 */
export function useStageScrolling(
  items: PipelineItem[],
  areItemsStale: boolean,
): StageScrollingProps {
  const listRef = useRef<FlashListRef<PipelineItem>>(null);
  const requestedStageRef = useRef<DealStage | null>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const isMotionReduced = useReducedMotion();
  const canScroll = useIsFocused() && isLoaded && !areItemsStale;
  const scrollTarget = usePipelineStore((state) => state.scrollTarget);

  useEffect(() => {
    if (!scrollTarget || !canScroll) {
      return;
    }
    requestedStageRef.current = scrollTarget;
    usePipelineStore.setState({ scrollTarget: null, activeStage: scrollTarget });
    const index = items.findIndex((item) => item.group.stage === scrollTarget);
    const animated = !isMotionReduced;
    void listRef.current?.scrollToIndex({ index, animated }).then(() => {
      // `scrollToIndex` ignores the bottom padding, which leaves the last rows behind the tab bar,
      // and rows above the target can grow as their page loads.
      const offset = listRef.current?.getLayout(index)?.y;
      if (offset !== undefined && requestedStageRef.current === scrollTarget) {
        listRef.current?.scrollToOffset({ offset, animated, skipFirstItemOffset: false });
      }
    });
  }, [scrollTarget, canScroll, items, isMotionReduced]);

  return {
    ref: listRef,
    viewabilityConfig: VIEWABILITY_CONFIG,
    onLoad: () => setIsLoaded(true),
    onScrollBeginDrag() {
      requestedStageRef.current = null;
    },
    onViewableItemsChanged({ viewableItems }) {
      const stages = viewableItems.flatMap(({ item }) => (item ? [item.group.stage] : []));
      // The last stages cannot scroll to the top, so a requested stage is active while visible.
      const activeStage = stages.find((stage) => stage === requestedStageRef.current) ?? stages[0];
      if (activeStage) {
        usePipelineStore.setState({ activeStage });
      }
    },
  };
}
