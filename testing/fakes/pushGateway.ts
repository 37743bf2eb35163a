import type { NotificationTarget, NotificationText } from '@/types/device/notifications';
import { createEmitter } from '@/utils/emitter';

const ANDROID_TRIGGER_LIMIT = 50;

export function createFakePushGateway() {
  const scheduled = new Map<string, { at: Date; text: NotificationText }>();
  const displayed: NotificationText[] = [];
  const permission = { isGranted: true, allowsExactTimes: true, isGrantedOnRequest: true };
  const taps = createEmitter<NotificationTarget>();
  const openedSettings: string[] = [];

  return {
    scheduled,
    displayed,
    permission,
    openedSettings,
    emitTap: taps.emit,

    getPermission: async () => ({ ...permission }),
    async registerToken(deviceId: string) {
      permission.isGranted ||= permission.isGrantedOnRequest;
      return permission.isGranted ? deviceId : null;
    },
    async schedule(_memberId: string, at: Date, text: NotificationText) {
      if (at.getTime() <= Date.now()) {
        displayed.push(text);
      } else if (scheduled.set(text.id, { at, text }).size > ANDROID_TRIGGER_LIMIT) {
        throw new Error(`More than ${ANDROID_TRIGGER_LIMIT} notifications are scheduled`);
      }
    },
    listScheduled: async () => Array.from(scheduled, ([id, { at }]) => ({ id, at })),
    cancel: async (id: string) => void scheduled.delete(id),
    async cancelAll() {
      scheduled.clear();
      displayed.length = 0;
    },
    openAlarmSettings: async () => void openedSettings.push('alarms'),
    subscribeToTaps: taps.subscribe,
  };
}
