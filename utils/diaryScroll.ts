import min from 'lodash/min';

import type { DiaryBlock } from './diaryLayout';
import { CLOSING_MINUTE, OPENING_MINUTE } from './diaryPeriods';

/** The share of the viewport that is above a revealed minute. */
const ELAPSED_VIEWPORT_RATIO = 0.4;

type BlockExtent = Pick<DiaryBlock<unknown>, 'startMinute' | 'endMinute'>;

/** Returns the minute at the top of a viewport that shows `minute` just above its centre. */
export function getTopMinute(minute: number, visibleMinutes: number): number {
  return minute - visibleMinutes * ELAPSED_VIEWPORT_RATIO;
}

/**
 * A grid opens at `currentMinute` during opening hours, or if that shows a block. Otherwise it opens
 * at its first block. `currentMinute` is null unless the grid includes today.
 */
export function getInitialTopMinute(
  blocks: BlockExtent[],
  currentMinute: number | null,
  visibleMinutes: number,
): number {
  const firstMinute = min(blocks.map((block) => block.startMinute)) ?? OPENING_MINUTE;
  if (currentMinute === null) {
    return firstMinute;
  }
  const topMinute = getTopMinute(currentMinute, visibleMinutes);
  const isOpen = currentMinute >= OPENING_MINUTE && currentMinute < CLOSING_MINUTE;
  const hasVisibleBlock = blocks.some(
    (block) => block.endMinute > topMinute && block.startMinute < topMinute + visibleMinutes,
  );
  return isOpen || hasVisibleBlock ? topMinute : firstMinute;
}
