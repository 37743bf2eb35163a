import sumBy from 'lodash/sumBy';
import { type PropsWithChildren, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useBottomLayout } from '@/hooks/useBottomLayout';
import { useNow } from '@/hooks/useClock';
import { countMinutesBetween, getMinuteOfDay } from '@/utils/dates';
import type { DiaryColumn } from '@/utils/diaryColumns';
import type { MinuteOffsets } from '@/utils/diaryScale';
import { getInitialScrollOffset, getScrollOffset, getScrollShift } from '@/utils/diaryScroll';

import { useGridMetrics } from './metrics';
import { FloatingButton } from '../FloatingButton';

const TOP_PADDING = 18;
/** The scroll position is rounded to this step, so that few scroll events cause a render. */
const SCROLL_STEP = 20;
/** A shorter time in the background, such as a call, keeps the scroll position. */
const SCROLL_RESET_MINUTES = 15;

interface GridScrollViewProps extends PropsWithChildren {
  days: Date[];
  blocks: DiaryColumn['blocks'];
  minuteOffsets: MinuteOffsets;
  includesToday: boolean;
}

function listStartMinutes(blocks: DiaryColumn['blocks']): number[] {
  return blocks.map((block) => block.startMinute);
}

function countItems(blocks: DiaryColumn['blocks']): number {
  return sumBy(blocks, (block) => block.items.length);
}

/** Opens at the current time or the first appointment, and points to those out of view. */
export function GridScrollView({
  days,
  blocks,
  minuteOffsets,
  includesToday,
  children,
}: GridScrollViewProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const { minuteHeight } = useGridMetrics();
  const { aboveBarOffset, tabContentPadding } = useBottomLayout();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const scrollOffsetRef = useRef(0);
  const [topOffset, setTopOffset] = useState(0);

  const isMeasured = viewportHeight > 0;
  const visibleHeight = viewportHeight - aboveBarOffset - TOP_PADDING;
  const viewport = { minuteOffsets, visibleHeight };
  const earlierBlocks = blocks.filter((block) => minuteOffsets[block.endMinute] <= topOffset);
  const laterBlocks = blocks.filter(
    (block) => minuteOffsets[block.startMinute] >= topOffset + visibleHeight,
  );

  function scrollToOffset(offset: number, isAnimated: boolean): void {
    scrollViewRef.current?.scrollTo({ y: offset, animated: isAnimated });
  }

  function revealMinute(minute: number): void {
    scrollToOffset(getScrollOffset(minute, viewport), !isMotionReduced);
  }

  const scrollToInitialTime = useEffectEvent(() => {
    const currentMinute = includesToday ? getMinuteOfDay(new Date()) : null;
    scrollOffsetRef.current = getInitialScrollOffset(blocks, currentMinute, viewport);
    scrollToOffset(scrollOffsetRef.current, false);
  });

  // The same times stay in view when the minutes above them stretch or shrink.
  const previousOffsetsRef = useRef(minuteOffsets);
  useEffect(() => {
    const shift = getScrollShift(
      scrollOffsetRef.current,
      previousOffsetsRef.current,
      minuteOffsets,
    );
    previousOffsetsRef.current = minuteOffsets;
    if (shift !== 0) {
      scrollOffsetRef.current += shift;
      scrollToOffset(scrollOffsetRef.current, false);
    }
  }, [minuteOffsets]);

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
          scrollOffsetRef.current = nativeEvent.contentOffset.y;
          setTopOffset(Math.round(nativeEvent.contentOffset.y / SCROLL_STEP) * SCROLL_STEP);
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
