import sumBy from 'lodash/sumBy';
import { type PropsWithChildren, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useBottomLayout } from '@/hooks/useBottomLayout';
import { useNow } from '@/hooks/useClock';
import { countMinutesBetween, getMinuteOfDay } from '@/utils/dates';
import type { DiaryColumn } from '@/utils/diaryColumns';
import { getInitialTopMinute, getTopMinute } from '@/utils/diaryScroll';

import { useGridMetrics } from './metrics';
import { FloatingButton } from '../FloatingButton';

const TOP_PADDING = 18;
/** The scroll position is rounded to this step, so that few scroll events cause a render. */
const SCROLL_STEP_MINUTES = 10;
/** A shorter time in the background, such as a call, keeps the scroll position. */
const SCROLL_RESET_MINUTES = 15;

interface GridScrollViewProps extends PropsWithChildren {
  days: Date[];
  columns: DiaryColumn[];
  includesToday: boolean;
}

function listStartMinutes(blocks: DiaryColumn['blocks']): number[] {
  return blocks.map((block) => block.startMinute);
}

function countItems(blocks: DiaryColumn['blocks']): number {
  return sumBy(blocks, (block) => block.items.length);
}

/** Opens at the current time or the first appointment, and points to those out of view. */
export function GridScrollView({ days, columns, includesToday, children }: GridScrollViewProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const { minuteHeight } = useGridMetrics();
  const { aboveBarOffset, tabContentPadding } = useBottomLayout();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [topMinute, setTopMinute] = useState(0);

  const isMeasured = viewportHeight > 0;
  const visibleMinutes = (viewportHeight - aboveBarOffset - TOP_PADDING) / minuteHeight;
  const blocks = columns.flatMap((column) => column.blocks);
  const earlierBlocks = blocks.filter((block) => block.endMinute <= topMinute);
  const laterBlocks = blocks.filter((block) => block.startMinute >= topMinute + visibleMinutes);

  function scrollToMinute(minute: number, isAnimated: boolean): void {
    scrollViewRef.current?.scrollTo({
      y: Math.max(minute, 0) * minuteHeight,
      animated: isAnimated,
    });
  }

  function revealMinute(minute: number): void {
    scrollToMinute(getTopMinute(minute, visibleMinutes), !isMotionReduced);
  }

  const scrollToInitialTime = useEffectEvent(() => {
    const currentMinute = includesToday ? getMinuteOfDay(new Date()) : null;
    scrollToMinute(getInitialTopMinute(blocks, currentMinute, visibleMinutes), false);
  });

  const firstDayMs = days[0].getTime();
  useEffect(() => {
    if (isMeasured) {
      scrollToInitialTime();
    }
  }, [isMeasured, firstDayMs, minuteHeight]);

  // `now` does not advance in the background, so it jumps when the app resumes.
  const now = useNow();
  const previousNowRef = useRef(now);
  useEffect(() => {
    if (includesToday && countMinutesBetween(previousNowRef.current, now) >= SCROLL_RESET_MINUTES) {
      scrollToInitialTime();
    }
    previousNowRef.current = now;
  }, [includesToday, now]);

  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={{ paddingTop: TOP_PADDING, paddingBottom: tabContentPadding }}
        scrollEventThrottle={32}
        // A hidden tab can report a height of 0, which must not reset the scroll position.
        onLayout={({ nativeEvent }) =>
          setViewportHeight(nativeEvent.layout.height || viewportHeight)
        }
        onScroll={({ nativeEvent }) => {
          const stepCount = nativeEvent.contentOffset.y / minuteHeight / SCROLL_STEP_MINUTES;
          setTopMinute(Math.round(stepCount) * SCROLL_STEP_MINUTES);
        }}
      >
        <View>{children}</View>
      </ScrollView>
      {earlierBlocks.length > 0 && (
        <FloatingButton
          label={String(countItems(earlierBlocks))}
          size="small"
          aria-label={t('diary.earlierCount', { count: countItems(earlierBlocks) })}
          icon="arrow-up"
          onPress={() => revealMinute(Math.max(...listStartMinutes(earlierBlocks)))}
          style={styles.earlierButton}
        />
      )}
      {isMeasured && laterBlocks.length > 0 && (
        <FloatingButton
          label={String(countItems(laterBlocks))}
          size="small"
          aria-label={t('diary.laterCount', { count: countItems(laterBlocks) })}
          icon="arrow-down"
          onPress={() => revealMinute(Math.min(...listStartMinutes(laterBlocks)))}
          style={[styles.laterButton, { bottom: aboveBarOffset }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  earlierButton: { top: 0, left: 4 },
  laterButton: { left: 4, marginBottom: -12 },
});
