import clamp from 'lodash/clamp';
import times from 'lodash/times';

import type { DiaryMode } from '@/constants/preferences';

import {
  addDays,
  formatDate,
  formatRelativeDay,
  getMinuteOfDay,
  getStartOfWeek,
  isSameDay,
  setMinuteOfDay,
} from './dates';
import { MINUTES_PER_DAY, SLOT_MINUTES } from './diaryLayout';

export type PeriodDirection = -1 | 1;

export const OPENING_MINUTE = 9 * 60;
export const CLOSING_MINUTE = 18 * 60;

const DAY_COUNTS: Record<DiaryMode, number> = { day: 1, threeDay: 3, week: 7 };

/** Returns the start of each day that `mode` shows. `selectedDay` must be the start of a day. */
export function getPeriodDays(mode: DiaryMode, selectedDay: Date): Date[] {
  const firstDay = mode === 'week' ? getStartOfWeek(selectedDay) : selectedDay;
  return times(DAY_COUNTS[mode], (dayIndex) => addDays(firstDay, dayIndex));
}

/** Returns the day to select in the next or previous period. The current week opens at `today`. */
export function getAdjacentPeriodDay(
  mode: DiaryMode,
  selectedDay: Date,
  direction: PeriodDirection,
  today: Date,
): Date {
  const [firstDay] = getPeriodDays(mode, selectedDay);
  const adjacentDay = addDays(firstDay, direction * DAY_COUNTS[mode]);
  return mode === 'week' && isSameDay(adjacentDay, getStartOfWeek(today)) ? today : adjacentDay;
}

/** Returns the opening time of `day`, or the next half hour once today's has passed. */
export function getDefaultStartTime(day: Date, now: Date): Date {
  if (!isSameDay(day, now)) {
    return setMinuteOfDay(day, OPENING_MINUTE);
  }
  const nextSlotMinute = (Math.floor(getMinuteOfDay(now) / SLOT_MINUTES) + 1) * SLOT_MINUTES;
  return setMinuteOfDay(day, clamp(nextSlotMinute, OPENING_MINUTE, MINUTES_PER_DAY - SLOT_MINUTES));
}

/** "Today", "14–16 Jan" or "30 Jan – 1 Feb". */
export function formatPeriod(days: Date[], today: Date): string {
  const [firstDay] = days;
  const lastDay = days[days.length - 1];
  if (days.length === 1) {
    return formatRelativeDay(firstDay, today);
  }
  return firstDay.getMonth() === lastDay.getMonth()
    ? `${formatDate(firstDay, 'D')}–${formatDate(lastDay, 'D MMM')}`
    : `${formatDate(firstDay, 'D MMM')} – ${formatDate(lastDay, 'D MMM')}`;
}
