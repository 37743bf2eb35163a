import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskFormSheet } from '@/components/tasks/TaskFormSheet';
import { useAgencySession } from '@/context/SessionContext';
import { requestConfirmation } from '@/hooks/dialogStore';
import { openSheet, useTopSheetId } from '@/hooks/sheetStore';
import { showErrorToast } from '@/hooks/toast';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { usePreference } from '@/hooks/usePreference';
import type { Reader } from '@/services/database/database';
import { findRecord } from '@/services/database/queries';
import { getNotifier } from '@/services/notifications/Notifier';
import type { NotificationTarget } from '@/types/device/notifications';
import { getRecordPath } from '@/utils/routes';

const TAB_PATHS = { appointments: '/', deals: '/pipeline', tasks: '/tasks' };
const LINK_TYPES = { appointments: 'appointment', deals: 'deal' } as const;

async function openTarget(reader: Reader, { table, id }: NotificationTarget): Promise<void> {
  if (id !== null && table !== 'tasks') {
    router.navigate(getRecordPath({ type: LINK_TYPES[table], id }));
    return;
  }
  // From a pushed screen, `navigate` alone would push a second set of tabs.
  if (router.canDismiss()) {
    router.dismissAll();
  }
  router.navigate(TAB_PATHS[table]);
  // A task has no detail screen, so its form opens over the Tasks tab.
  const task = id === null ? null : await findRecord(reader, 'tasks', id);
  if (task && !task.deleted) {
    openSheet(<TaskFormSheet task={task} />);
  }
}

/** Gives the reason for the system's prompt, once, when there is first something to notify. */
function usePermissionPrompt(): void {
  const { t } = useTranslation();
  const { needsPermission, requestPermission } = useNotificationPermission();
  const [prompt, setPrompt] = usePreference('notificationPrompt');
  const isPromptDue = useTopSheetId() === undefined && needsPermission && prompt === 'pending';

  const showPrompt = useEffectEvent(async () => {
    setPrompt('explained');
    const isAccepted = await requestConfirmation({
      title: t('notifications.promptTitle'),
      message: t('notifications.promptMessage'),
      confirmLabel: t('notifications.turnOn'),
      cancelLabel: t('notifications.notNow'),
    });
    if (isAccepted) {
      await requestPermission();
    }
  });

  useEffect(() => {
    if (isPromptDue) {
      void showPrompt();
    }
  }, [isPromptDue]);
}

export function NotificationCoordinator() {
  const session = useAgencySession();
  usePermissionPrompt();

  useEffect(() => {
    void getNotifier(session).updateNotifications();
    return session.dependencies.pushGateway.subscribeToTaps((target) =>
      openTarget(session.database.reader, target).catch(showErrorToast),
    );
  }, [session]);

  return null;
}
