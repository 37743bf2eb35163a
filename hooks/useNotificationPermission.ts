import { useStore } from 'zustand';

import { useAgencySession } from '@/context/SessionContext';
import { getNotifier, type NotifierStatus } from '@/services/notifications/Notifier';

import { showErrorToast } from './toast';
import { usePreference } from './usePreference';

interface NotificationPermissionState extends NotifierStatus {
  isDenied: boolean;
  requestPermission: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermissionState {
  const notifier = getNotifier(useAgencySession());
  const status = useStore(notifier.status);
  const [prompt, setPrompt] = usePreference('notificationPrompt');

  return {
    ...status,
    // Android reports a permission that it has never requested as denied.
    isDenied: status.permission?.isGranted === false && prompt === 'requested',
    requestPermission: () =>
      notifier.requestPermission().then(() => setPrompt('requested'), showErrorToast),
  };
}
