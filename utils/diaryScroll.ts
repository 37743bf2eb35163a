import min from 'lodash/min';
import sortedIndex from 'lodash/sortedIndex';

import { type DiaryBlock, MINUTES_PER_DAY } from './diaryLayout';
import { CLOSING_MINUTE, OPENING_MINUTE } from './diaryPeriods';
import type { MinuteOffsets } from './diaryScale';

/** The share of the viewport that is above a revealed minute. */
const ELAPSED_VIEWPORT_RATIO = 0.4;

type BlockExtent = Pick<DiaryBlock<unknown>, 'startMinute' | 'endMinute'>;

interface Viewport {
  minuteOffsets: MinuteOffsets;
  visibleHeight: number;
}

/** Returns the scroll offset that shows `minute` just above the viewport's centre. */
export function getScrollOffset(
  minute: number,
  { minuteOffsets, visibleHeight }: Viewport,
): number {
  return Math.max(minuteOffsets[minute] - visibleHeight * ELAPSED_VIEWPORT_RATIO, 0);
}

/**
 * A grid opens at `currentMinute` during opening hours, or if that shows a block. Otherwise it opens
 * at its first block. `currentMinute` is null unless the grid includes today.
 */
export function getInitialScrollOffset(
  blocks: BlockExtent[],
  currentMinute: number | null,
  viewport: Viewport,
): number {
  const { minuteOffsets, visibleHeight } = viewport;
  const firstMinute = min(blocks.map((block) => block.startMinute)) ?? OPENING_MINUTE;
  if (currentMinute === null) {
    return minuteOffsets[firstMinute];
  }
  const scrollOffset = getScrollOffset(currentMinute, viewport);
  const isOpen = currentMinute >= OPENING_MINUTE && currentMinute < CLOSING_MINUTE;
  const hasVisibleBlock = blocks.some(
    ({ startMinute, endMinute }) =>
      minuteOffsets[endMinute] > scrollOffset &&
      minuteOffsets[startMinute] < scrollOffset + visibleHeight,
  );
  return isOpen || hasVisibleBlock ? scrollOffset : minuteOffsets[firstMinute];
}

/** Returns how far the minute at `scrollOffset` moves between two scales, in points. */
export function getScrollShift(
  scrollOffset: number,
  previousOffsets: MinuteOffsets,
  nextOffsets: MinuteOffsets,
): number {
  const topMinute = Math.min(sortedIndex(previousOffsets, scrollOffset), MINUTES_PER_DAY);
  return nextOffsets[topMinute] - previousOffsets[topMinute];
}
