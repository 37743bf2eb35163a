import { t } from '@/locales';
import type { RecordLink, Task } from '@/types/records';

import {
  countDaysBetween,
  formatDayAndTime,
  formatShortDate,
  getMinuteOfDay,
  isSameDay,
  setMinuteOfDay,
} from './dates';
import { getFollowUpDueAt } from './followUps';

export const TASK_TABS = ['today', 'overdue', 'upcoming', 'done'] as const;
export const DUE_SHORTCUTS = ['today', 'tomorrow', 'nextWeek', 'none'] as const;

export type TaskTab = (typeof TASK_TABS)[number];
export type DueShortcut = (typeof DUE_SHORTCUTS)[number];

const END_OF_WORK_MINUTE = 17 * 60;
const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

export function getTaskLink(task: Pick<Task, 'link_type' | 'link_id'>): RecordLink | null {
  return task.link_type && task.link_id ? { type: task.link_type, id: task.link_id } : null;
}

export function getShortcutDueAt(shortcut: DueShortcut, now: Date): string | null {
  if (shortcut !== 'today') {
    return getFollowUpDueAt(shortcut, now);
  }
  const isAfterWork = getMinuteOfDay(now) >= END_OF_WORK_MINUTE;
  return setMinuteOfDay(now, isAfterWork ? LAST_MINUTE_OF_DAY : END_OF_WORK_MINUTE).toISOString();
}

/** Returns the shortcut for the day of `dueAt`, whatever its time. */
export function findDueShortcut(dueAt: string | null, now: Date): DueShortcut | undefined {
  return DUE_SHORTCUTS.find((shortcut) => {
    const shortcutDueAt = getShortcutDueAt(shortcut, now);
    return shortcutDueAt && dueAt ? isSameDay(shortcutDueAt, dueAt) : shortcutDueAt === dueAt;
  });
}

/** A new task is due today, unless `diaryTime` is on a later day. */
export function getDefaultDueAt(diaryTime: Date | undefined, now: Date): string | null {
  return diaryTime && countDaysBetween(now, diaryTime) > 0
    ? diaryTime.toISOString()
    : getShortcutDueAt('today', now);
}

/** True from the due time. A task only becomes overdue at the following midnight. */
export function isPastDueTime(task: Pick<Task, 'done' | 'due_at'>, now: Date): boolean {
  return !task.done && task.due_at !== null && new Date(task.due_at) < now;
}

function formatCompletion(doneAt: string, now: Date): string {
  switch (countDaysBetween(doneAt, now)) {
    case 0:
      return t('tasks.doneToday');
    case 1:
      return t('tasks.doneYesterday');
    default:
      return t('tasks.doneOn', { day: formatShortDate(doneAt, now) });
  }
}

/** "Tomorrow, 09:00" or "Done today". Returns null for an open task without `due_at`. */
export function formatTaskTiming(task: Pick<Task, 'due_at' | 'done_at'>, now: Date): string | null {
  if (task.done_at) {
    return formatCompletion(task.done_at, now);
  }
  return task.due_at && formatDayAndTime(task.due_at, now);
}
