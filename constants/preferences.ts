import type { PropertyKind, RecordLink } from '@/types/records';

export type Appearance = 'system' | 'light' | 'dark';
export type DiaryMode = 'day' | 'threeDay' | 'week';
export type AssigneeScope = 'mine' | 'branch';

/** Choices that stay on this device. */
export interface Preferences {
  appearance: Appearance;
  diaryMode: DiaryMode;
  diaryScope: AssigneeScope;
  taskScope: AssigneeScope;
  pipelineKind: PropertyKind;
  isAppLockEnabled: boolean;
  /** How far asking for permission has gone: our explanation, then the system's prompt. */
  notificationPrompt: 'pending' | 'explained' | 'requested';
  /** The most recently opened record is first. */
  recentRecords: RecordLink[];
}

export const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  diaryMode: 'day',
  diaryScope: 'mine',
  taskScope: 'mine',
  pipelineKind: 'sale',
  isAppLockEnabled: false,
  notificationPrompt: 'pending',
  recentRecords: [],
};
