import type { Unsubscribe } from './system';

/** What a tap opens: a record, or without `id` the tab that lists the table. */
export interface NotificationTarget {
  table: 'appointments' | 'deals' | 'tasks';
  id: string | null;
}

export interface NotificationText {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  channel: 'reminders' | 'assignments';
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface NotificationPermission {
  isGranted: boolean;
  /** False if Android may deliver a scheduled notification late. */
  allowsExactTimes: boolean;
}

export interface PushGateway {
  getPermission: () => Promise<NotificationPermission>;
  /** Requests permission. Returns this install's token, or null if permission is denied. */
  registerToken: (deviceId: string) => Promise<string | null>;
  /** Delivers `text` at `at`, or immediately if that time has passed. */
  schedule: (memberId: string, at: Date, text: NotificationText) => Promise<void>;
  listScheduled: () => Promise<{ id: string; at: Date }[]>;
  cancel: (id: string) => Promise<void>;
  /** Removes every scheduled and displayed notification. */
  cancelAll: () => Promise<void>;
  openAlarmSettings: () => Promise<void>;
  /** Also reports, once, the tap that started the app. */
  subscribeToTaps: (listener: (target: NotificationTarget) => void) => Unsubscribe;
}
