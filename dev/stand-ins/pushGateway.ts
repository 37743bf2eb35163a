import type {
  NotificationTarget,
  NotificationText,
  PushGateway,
} from '@/types/device/notifications';
import { createEmitter } from '@/utils/emitter';

import { hideSystemBanner, showSystemBanner } from './SystemBanner';

/** Set it to "undetermined" or "denied" to preview those states. */
const PERMISSION_STORAGE_KEY = 'fanlight.notificationPermission';
const DELIVERY_POLL_INTERVAL_MS = 1_000;

/** Logs each call, then passes it to `gateway`. */
export function createLoggingPushGateway(gateway: PushGateway): PushGateway {
  return {
    ...gateway,
    registerToken(deviceId) {
      console.debug(`PushGateway.registerToken deviceId=${deviceId}`);
      return gateway.registerToken(deviceId);
    },
    schedule(memberId, at, text) {
      console.debug(`PushGateway.schedule at=${at.toISOString()} title=${text.title}`);
      return gateway.schedule(memberId, at, text);
    },
    cancel(id) {
      console.debug(`PushGateway.cancel id=${id}`);
      return gateway.cancel(id);
    },
  };
}

/** Shows each notification as a banner while the preview is open. */
export function createBrowserPushGateway(): PushGateway {
  const scheduled = new Map<string, { at: Date; text: NotificationText }>();
  const taps = createEmitter<NotificationTarget>();

  function deliverDueNotifications(): void {
    for (const { at, text } of scheduled.values()) {
      if (at.getTime() <= Date.now()) {
        scheduled.delete(text.id);
        showSystemBanner({
          title: text.title,
          body: text.body,
          onPress: () => taps.emit(text.target),
        });
      }
    }
  }
  setInterval(deliverDueNotifications, DELIVERY_POLL_INTERVAL_MS);

  return createLoggingPushGateway({
    getPermission: async () => ({
      isGranted: localStorage.getItem(PERMISSION_STORAGE_KEY) === null,
      allowsExactTimes: true,
    }),
    async registerToken(deviceId) {
      if (localStorage.getItem(PERMISSION_STORAGE_KEY) === 'denied') {
        return null;
      }
      localStorage.removeItem(PERMISSION_STORAGE_KEY);
      return deviceId;
    },
    schedule: async (_memberId, at, text) => void scheduled.set(text.id, { at, text }),
    listScheduled: async () => Array.from(scheduled, ([id, { at }]) => ({ id, at })),
    cancel: async (id) => void scheduled.delete(id),
    async cancelAll() {
      scheduled.clear();
      hideSystemBanner();
    },
    openAlarmSettings: async () =>
      showSystemBanner({ title: 'A phone would open', body: 'Alarms and reminders' }),
    subscribeToTaps: taps.subscribe,
  });
}
