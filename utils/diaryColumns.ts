import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import type { DiaryAppointment, DiaryPeriod } from '@/types/diary';

import { type DiaryBlock, layOutDay } from './diaryLayout';

/** The narrowest block that shows a useful part of an address. */
const MIN_READABLE_WIDTH = 80;
const SCROLLING_COLUMN_WIDTH = 120;
/** The narrowest block that shows a time and is large enough to tap. */
const MIN_LANE_WIDTH = 48;

export interface DiaryColumn {
  day: Date;
  /** Null if the column mixes the whole branch. */
  assigneeId: string | null;
  blocks: DiaryBlock<DiaryAppointment>[];
}

export interface GridLayout {
  columns: DiaryColumn[];
  columnWidth: number;
  hasColleagueColumns: boolean;
  /** True if the columns are wider than the screen. */
  isScrollable: boolean;
}

/**
 * A branch day has one column for each colleague with an appointment, in the order of `memberIds`.
 * Any other period has one column for each day.
 */
export function buildGridLayout(
  { days, assigneeId, appointments }: DiaryPeriod,
  memberIds: string[],
  availableWidth: number,
  textScale = 1,
): GridLayout {
  const hasColleagueColumns = assigneeId === null && days.length === 1 && appointments.length > 0;
  const appointmentsByAssignee = groupBy(appointments, (appointment) => appointment.assignee_id);
  const columnKeys = hasColleagueColumns
    ? sortBy(Object.keys(appointmentsByAssignee), (id) => memberIds.indexOf(id)).map((id) => ({
        day: days[0],
        assigneeId: id,
      }))
    : days.map((day) => ({ day, assigneeId }));

  const evenWidth = availableWidth / columnKeys.length;
  const isScrollable = hasColleagueColumns && evenWidth < MIN_READABLE_WIDTH;
  const columnWidth = isScrollable ? SCROLLING_COLUMN_WIDTH : evenWidth;
  const readableLaneCount = Math.max(Math.floor(columnWidth / MIN_READABLE_WIDTH), 1);
  // One member's double booking is side by side, even if that truncates its addresses.
  const hasRoomForTwoLanes = columnWidth >= 2 * MIN_LANE_WIDTH * textScale;
  const personalLaneCount = hasRoomForTwoLanes ? Math.max(readableLaneCount, 2) : 1;

  const columns = columnKeys.map((key) => ({
    ...key,
    blocks:
      key.assigneeId === null
        ? layOutDay(appointments, key.day, readableLaneCount)
        : layOutDay(appointmentsByAssignee[key.assigneeId] ?? [], key.day, personalLaneCount),
  }));
  return { columns, columnWidth, hasColleagueColumns, isScrollable };
}
