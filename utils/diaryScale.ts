import { type DiaryBlock, MINUTES_PER_DAY } from './diaryLayout';

/** A block needs the height of this many unstretched minutes for its three lines. */
const MIN_BLOCK_MINUTES = 30;

/** The distance in points from the top of the grid to each minute. The last is the grid's height. */
export type MinuteOffsets = number[];

/**
 * Stretches the minutes of short blocks, so that each is readable and still ends on its own time.
 * Every other minute has `minuteHeight`.
 */
export function buildMinuteOffsets(
  blocks: DiaryBlock<unknown>[],
  minuteHeight: number,
): MinuteOffsets {
  const minuteCount = Math.max(MINUTES_PER_DAY, ...blocks.map((block) => block.endMinute));
  const scaleFactors = new Array<number>(minuteCount).fill(1);
  for (const { startMinute, endMinute } of blocks) {
    const scaleFactor = MIN_BLOCK_MINUTES / (endMinute - startMinute);
    for (let minute = startMinute; minute < endMinute; minute++) {
      scaleFactors[minute] = Math.max(scaleFactors[minute], scaleFactor);
    }
  }

  const offsets = [0];
  let offset = 0;
  for (const scaleFactor of scaleFactors) {
    offset += scaleFactor * minuteHeight;
    offsets.push(Math.round(offset));
  }
  return offsets;
}
