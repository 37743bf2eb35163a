// The only module that uses moment. Dates are in the phone's time zone, and weeks start on Monday.
import moment from 'moment';

import { t } from '@/locales';

export type DateInput = Date | string | number;

const MINUTE_MS = 60_000;

export function getStartOfDay(date: DateInput): Date {
  return moment(new Date(date)).startOf('day').toDate();
}

export function getStartOfWeek(date: DateInput): Date {
  return moment(new Date(date)).startOf('isoWeek').toDate();
}

/** Keeps the time of day across a clock change. */
export function addDays(date: DateInput, dayCount: number): Date {
  return moment(new Date(date)).add(dayCount, 'days').toDate();
}

/** Adds elapsed time, so the clock time jumps across a clock change. */
export function addMinutes(date: DateInput, minuteCount: number): Date {
  return new Date(new Date(date).getTime() + minuteCount * MINUTE_MS);
}

export function countMinutesBetween(start: DateInput, end: DateInput): number {
  return (new Date(end).getTime() - new Date(start).getTime()) / MINUTE_MS;
}

/** Counts the midnights from `start` to `end`. It is negative if `end` is on an earlier day. */
export function countDaysBetween(start: DateInput, end: DateInput): number {
  return moment(getStartOfDay(end)).diff(getStartOfDay(start), 'days');
}

export function isSameDay(first: DateInput, second: DateInput): boolean {
  return new Date(first).toDateString() === new Date(second).toDateString();
}

/** Returns the clock time as minutes after 00:00. */
export function getMinuteOfDay(date: DateInput): number {
  const localDate = new Date(date);
  return localDate.getHours() * 60 + localDate.getMinutes();
}

export function setMinuteOfDay(date: DateInput, minuteOfDay: number): Date {
  return new Date(new Date(date).setHours(0, minuteOfDay, 0, 0));
}

/** `pattern` uses moment's tokens. */
export function formatDate(date: DateInput, pattern: string): string {
  return moment(new Date(date)).format(pattern);
}

/** "14:30" */
export function formatTime(date: DateInput): string {
  return formatDate(date, 'HH:mm');
}

/** "10:00–10:30" */
export function formatTimeRange(start: DateInput, end: DateInput): string {
  return `${formatTime(start)}–${formatTime(end)}`;
}

/** "Thu 14 Jan", with the year unless it is the year of `now`. */
export function formatShortDate(date: DateInput, now: Date): string {
  const isThisYear = new Date(date).getFullYear() === now.getFullYear();
  return formatDate(date, isThisYear ? 'ddd D MMM' : 'ddd D MMM YYYY');
}

/** "Yesterday", "Today", "Tomorrow" or "Thu 14 Jan". */
export function formatRelativeDay(date: DateInput, now: Date): string {
  switch (countDaysBetween(now, date)) {
    case -1:
      return t('common.yesterday');
    case 0:
      return t('common.today');
    case 1:
      return t('common.tomorrow');
    default:
      return formatShortDate(date, now);
  }
}

/** "Today, 14:30" or "Thu 14 Jan, 14:30". */
export function formatDayAndTime(date: DateInput, now: Date): string {
  return `${formatRelativeDay(date, now)}, ${formatTime(date)}`;
}

/** "today at 14:30" or "Thu 14 Jan at 14:30", for the middle of a sentence. */
export function formatDayAtTime(date: DateInput, now: Date): string {
  const day = formatRelativeDay(date, now);
  const isDayWord = Math.abs(countDaysBetween(now, date)) <= 1;
  return t('common.dayAtTime', {
    day: isDayWord ? day.toLowerCase() : day,
    time: formatTime(date),
  });
}

/** "14:30" today, and "Thu 14 Jan, 14:30" on another day. */
export function formatRecentTime(date: DateInput, now: Date): string {
  return isSameDay(date, now) ? formatTime(date) : formatDayAndTime(date, now);
}
