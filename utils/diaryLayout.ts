// Positions are clock minutes, not elapsed minutes, so 10:00 stays on its line when the clocks change.
import partition from 'lodash/partition';
import range from 'lodash/range';

import { addDays, type DateInput, getMinuteOfDay, setMinuteOfDay } from './dates';

export const MINUTES_PER_DAY = 24 * 60;
export const SLOT_MINUTES = 30;

/** Splits a long run of overlaps, so that a group's heading stays near the times that it lists. */
const GROUP_SPAN_MINUTES = 60;

interface TimeInterval {
  starts_at: DateInput;
  ends_at: DateInput;
}

interface Extent<Item> {
  /** Several items share a block when there are too few lanes for them. */
  items: Item[];
  startMinute: number;
  endMinute: number;
}

export interface DiaryBlock<Item> extends Extent<Item> {
  laneIndex: number;
  laneCount: number;
}

/** An item that ends at midnight belongs only to the day before. */
export function filterByDay<Item extends TimeInterval>(items: Item[], day: Date): Item[] {
  const dayStartMs = day.getTime();
  const dayEndMs = addDays(day, 1).getTime();
  return items.filter(
    (item) =>
      new Date(item.starts_at).getTime() < dayEndMs &&
      new Date(item.ends_at).getTime() > dayStartMs,
  );
}

function measureExtents<Item extends TimeInterval>(items: Item[], day: Date): Extent<Item>[] {
  const nextDay = addDays(day, 1);
  return filterByDay(items, day)
    .map((item) => {
      const startMinute = new Date(item.starts_at) < day ? 0 : getMinuteOfDay(item.starts_at);
      const clockEndMinute =
        new Date(item.ends_at) >= nextDay ? MINUTES_PER_DAY : getMinuteOfDay(item.ends_at);
      // When the clocks go back, an item can end at an earlier clock time than it starts.
      const endMinute = clockEndMinute > startMinute ? clockEndMinute : startMinute + SLOT_MINUTES;
      return { items: [item], startMinute, endMinute };
    })
    .sort(
      (first, second) =>
        first.startMinute - second.startMinute || second.endMinute - first.endMinute,
    );
}

/** Splits sorted `extents` wherever none of them is in progress. */
function splitIntoClusters<Item>(extents: Extent<Item>[]): Extent<Item>[][] {
  const clusters: Extent<Item>[][] = [];
  let clusterEndMinute = 0;
  for (const extent of extents) {
    if (extent.startMinute >= clusterEndMinute) {
      clusters.push([]);
    }
    clusters[clusters.length - 1].push(extent);
    clusterEndMinute = Math.max(clusterEndMinute, extent.endMinute);
  }
  return clusters;
}

function assignLanes<Item>(cluster: Extent<Item>[]): DiaryBlock<Item>[] {
  const laneEndMinutes: number[] = [];
  const laneIndexes = cluster.map((extent) => {
    const freeIndex = laneEndMinutes.findIndex((endMinute) => endMinute <= extent.startMinute);
    const laneIndex = freeIndex === -1 ? laneEndMinutes.length : freeIndex;
    laneEndMinutes[laneIndex] = extent.endMinute;
    return laneIndex;
  });
  const laneCount = laneEndMinutes.length;
  return cluster.map((extent, index) => ({ ...extent, laneIndex: laneIndexes[index], laneCount }));
}

/** Merges sorted `extents` into groups that fit one lane. */
function mergeOverlaps<Item>(extents: Extent<Item>[]): Extent<Item>[] {
  const groups: Extent<Item>[] = [];
  for (const extent of extents) {
    const group = groups.at(-1);
    if (!group || group.endMinute <= extent.startMinute) {
      groups.push({ ...extent });
    } else if (
      group.items.length > 1 &&
      extent.startMinute >= group.startMinute + GROUP_SPAN_MINUTES
    ) {
      group.endMinute = extent.startMinute;
      groups.push({ ...extent });
    } else {
      group.items = [...group.items, ...extent.items];
      group.endMinute = Math.max(group.endMinute, extent.endMinute);
    }
  }
  return groups;
}

function limitLanes<Item>(blocks: DiaryBlock<Item>[], maxLaneCount: number): DiaryBlock<Item>[] {
  if (blocks[0].laneCount <= maxLaneCount) {
    return blocks;
  }
  const lastLaneIndex = maxLaneCount - 1;
  const [keptBlocks, excessBlocks] = partition(blocks, (block) => block.laneIndex < lastLaneIndex);
  const groups = mergeOverlaps(excessBlocks).map((group) => ({
    ...group,
    laneIndex: lastLaneIndex,
  }));
  return [...keptBlocks, ...groups].map((block) => ({ ...block, laneCount: maxLaneCount }));
}

/** Positions the items of `day` so that no block covers another. */
export function layOutDay<Item extends TimeInterval>(
  items: Item[],
  day: Date,
  maxLaneCount: number,
): DiaryBlock<Item>[] {
  return splitIntoClusters(measureExtents(items, day)).flatMap((cluster) =>
    limitLanes(assignLanes(cluster), maxLaneCount),
  );
}

interface FreeSlot {
  slotMinute: number;
  /** Later than `slotMinute` if a block ends within the slot. */
  startsAt: Date;
}

/** Omits the slots under a full-width block, and the hour that the clocks skip in spring. */
export function listFreeSlots(blocks: DiaryBlock<unknown>[], day: Date): FreeSlot[] {
  const fullWidthBlocks = blocks.filter((block) => block.laneCount === 1);
  return range(0, MINUTES_PER_DAY, SLOT_MINUTES).flatMap((slotMinute) => {
    const freeMinute = fullWidthBlocks.reduce(
      (minute, { startMinute, endMinute }) =>
        startMinute <= minute && minute < endMinute ? endMinute : minute,
      slotMinute,
    );
    const startsAt = setMinuteOfDay(day, freeMinute);
    const isFree =
      freeMinute < slotMinute + SLOT_MINUTES && getMinuteOfDay(startsAt) === freeMinute;
    return isFree ? [{ slotMinute, startsAt }] : [];
  });
}
