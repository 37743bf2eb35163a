import { Mutex } from 'async-mutex';
import debounce from 'lodash/debounce';
import isEqual from 'lodash/isEqual';
import { createStore } from 'zustand/vanilla';

import type { NotificationPermission } from '@/types/device/notifications';

import { buildAssignmentNotice, isNewAssignment } from './assignmentNotices';
import { listReminders, reconcileReminders, type Reminder } from './reminders';
import { findRecord } from '../database/queries';
import type { AgencySession } from '../session/types';
import type { ColleagueChange } from '../sync/colleagueChanges';

/** Records that arrive within this time of each other share one notice. */
const UPDATE_DEBOUNCE_MS = 400;
const MAX_UPDATE_DELAY_MS = 5_000;

export interface NotifierStatus {
  /** Null until the system has been asked. */
  permission: NotificationPermission | null;
  /** True once a reminder or a notice could not be given for lack of permission. */
  needsPermission: boolean;
}

/** Keeps one session's reminders, assignment notices and push token current. */
export class Notifier {
  readonly status = createStore<NotifierStatus>(() => ({
    permission: null,
    needsPermission: false,
  }));
  private readonly mutex = new Mutex();
  private readonly pendingAssignments = new Map<string, ColleagueChange>();
  private reconciledReminders: Reminder[] | null = null;
  private isTokenGranted: boolean | null = null;

  constructor(private readonly session: AgencySession) {
    const requestUpdate = debounce(() => this.updateNotifications(), UPDATE_DEBOUNCE_MS, {
      maxWait: MAX_UPDATE_DELAY_MS,
    });
    const cleanups = [
      requestUpdate.cancel,
      session.database.subscribeToChanges(requestUpdate),
      session.syncEngine.status.subscribe(requestUpdate),
      session.events.colleagueChanges.subscribe((changes) => this.collectAssignments(changes)),
      // The user may leave the app straight after an edit, and timers stop in the background.
      session.events.changesQueued.subscribe(() => this.updateNotifications()),
      session.dependencies.systemEvents.subscribeToForeground(() => {
        // The system can drop an alarm that it still lists, so every reminder is scheduled again.
        this.reconciledReminders = null;
        void this.updateNotifications();
      }),
    ];
    session.signal.addEventListener('abort', () => cleanups.forEach((cleanUp) => cleanUp()));
  }

  /** Never rejects. */
  updateNotifications(): Promise<void> {
    return this.mutex
      .runExclusive(() => this.runUpdate())
      .catch(this.session.dependencies.reportError);
  }

  /** Shows the system's permission prompt. */
  async requestPermission(): Promise<void> {
    await this.session.dependencies.pushGateway.registerToken(this.session.deviceId);
    await this.updateNotifications();
  }

  private collectAssignments(changes: ColleagueChange[]): void {
    for (const change of changes) {
      if (isNewAssignment(change, this.session.memberId)) {
        this.pendingAssignments.set(change.record.id, change);
      }
    }
  }

  /** A sync can bring further pages, whose assignments belong in the same summary. */
  private takeAssignments(): ColleagueChange[] {
    if (this.session.syncEngine.status.getState().isSyncing) {
      return [];
    }
    const assignments = [...this.pendingAssignments.values()];
    this.pendingAssignments.clear();
    return assignments;
  }

  private async runUpdate(): Promise<void> {
    const { database, dependencies, memberId, signal } = this.session;
    const permission = await dependencies.pushGateway.getPermission();
    const member = await findRecord(database.reader, 'members', memberId);
    const assignments = this.takeAssignments();

    const reminders = member?.notify_appointments
      ? await listReminders(database.reader, memberId, new Date())
      : [];
    const notice =
      member?.notify_assignments && assignments.length > 0
        ? await buildAssignmentNotice(database.reader, assignments)
        : null;
    if (signal.aborted) {
      return;
    }

    if (notice && permission.isGranted) {
      await dependencies.pushGateway.schedule(memberId, new Date(), notice);
    }
    await this.updateReminders(permission.isGranted ? reminders : []);
    this.status.setState(({ needsPermission }) => ({
      permission,
      needsPermission:
        !permission.isGranted && (needsPermission || notice !== null || reminders.length > 0),
    }));
    // Reminders work offline, so the next update does not wait for this request.
    void this.updatePushToken(permission.isGranted);
  }

  private async updateReminders(reminders: Reminder[]): Promise<void> {
    if (!isEqual(reminders, this.reconciledReminders)) {
      this.reconciledReminders = null;
      await reconcileReminders(this.session, reminders);
      this.reconciledReminders = reminders;
    }
  }

  private async updatePushToken(isGranted: boolean): Promise<void> {
    if (isGranted === this.isTokenGranted) {
      return;
    }
    const { api, dependencies, deviceId } = this.session;
    this.isTokenGranted = isGranted;
    try {
      const token = isGranted ? await dependencies.pushGateway.registerToken(deviceId) : null;
      await api.put('/me/push-token', { push_token: token });
    } catch {
      // The update that follows the next sync tries again.
      this.isTokenGranted = null;
    }
  }
}

const notifiers = new WeakMap<AgencySession, Notifier>();

/** The screens and the background task share one notifier, so that no notice is given twice. */
export function getNotifier(session: AgencySession): Notifier {
  const notifier = notifiers.get(session) ?? new Notifier(session);
  notifiers.set(session, notifier);
  return notifier;
}
