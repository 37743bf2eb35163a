// The only module that imports Notifee, which is no longer maintained.
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import escape from 'lodash/escape';
import once from 'lodash/once';
import { Platform } from 'react-native';

import { FIXED_COLORS } from '@/constants/theme';
import { t } from '@/locales';
import type {
  NotificationPermission,
  NotificationTarget,
  NotificationText,
  PushGateway,
} from '@/types/device/notifications';

const CHANNELS: NotificationText['channel'][] = ['reminders', 'assignments'];
/** Notifee throws for a trigger time that passes before it validates the trigger. */
const MIN_TRIGGER_DELAY_MS = 1_000;

function convertSettings(settings: NotificationSettings): NotificationPermission {
  return {
    isGranted: settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    allowsExactTimes: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

function buildNotification(
  at: Date,
  { id, channel, title, body, target }: NotificationText,
): Notification {
  // Android renders a notification's text as HTML.
  const encodeText = Platform.OS === 'android' ? escape : String;
  return {
    id,
    title: encodeText(title),
    body: encodeText(body),
    data: { at: at.toISOString(), target: JSON.stringify(target) },
    android: {
      channelId: channel,
      smallIcon: 'notification_icon',
      color: FIXED_COLORS.accent,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

/** A tap can arrive before any screen is ready, so it is held until a listener subscribes. */
function createTapSubscriber(): PushGateway['subscribeToTaps'] {
  let activeListener: ((target: NotificationTarget) => void) | null = null;
  let pendingTarget: NotificationTarget | null = null;

  function deliverPendingTarget(): void {
    if (activeListener && pendingTarget) {
      activeListener(pendingTarget);
      pendingTarget = null;
    }
  }

  function handleTap(notification: Notification | undefined): void {
    if (typeof notification?.data?.target === 'string') {
      pendingTarget = JSON.parse(notification.data.target);
      deliverPendingTarget();
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the tap of a cold start as an event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then((initial) => handleTap(initial?.notification));
  }

  return (listener) => {
    activeListener = listener;
    deliverPendingTarget();
    return () => {
      activeListener = null;
    };
  };
}

/** Uses local notifications, so it reaches only the member who is signed in on this phone. */
export function createPushGateway(): PushGateway {
  const createChannels = once(() =>
    notifee.createChannels(
      CHANNELS.map((id) => ({
        id,
        name: t(`notifications.${id}.title`),
        importance: AndroidImportance.HIGH,
        sound: 'default',
      })),
    ),
  );

  async function getPermission(): Promise<NotificationPermission> {
    return convertSettings(await notifee.getNotificationSettings());
  }

  return {
    getPermission,

    async registerToken(deviceId) {
      await createChannels();
      // On Android, a request pauses the app even if it is granted, and each resume registers again.
      if ((await getPermission()).isGranted) {
        return deviceId;
      }
      return convertSettings(await notifee.requestPermission()).isGranted ? deviceId : null;
    },

    async schedule(_memberId, at, text) {
      await createChannels();
      const { allowsExactTimes } = await getPermission();
      const notification = buildNotification(at, text);

      if (at.getTime() - Date.now() < MIN_TRIGGER_DELAY_MS) {
        await notifee.displayNotification(notification);
        return;
      }
      await notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp: at.getTime(),
        alarmManager: {
          type: allowsExactTimes
            ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
            : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
        },
      });
    },

    async listScheduled() {
      const triggers = await notifee.getTriggerNotifications();
      return triggers.map(({ notification }) => ({
        id: String(notification.id),
        at: new Date(String(notification.data?.at)),
      }));
    },

    cancel: (id) => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    subscribeToTaps: createTapSubscriber(),
  };
}
