import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Hue } from '@/constants/theme';
import { useFailedCount, useSyncStatus, useWaitingCount } from '@/hooks/useSync';

import { SettingsRow } from './SettingsRow';

function useSyncSummary(): { subtitle: string; hue: Hue } {
  const { t } = useTranslation();
  const { isOffline, error } = useSyncStatus((status) => status);
  const waitingCount = useWaitingCount();
  const failedCount = useFailedCount();

  if (failedCount > 0 || error !== null) {
    return { subtitle: t('settings.sync.needsAttention'), hue: 'red' };
  }
  if (waitingCount > 0) {
    return { subtitle: t('settings.sync.waiting', { count: waitingCount }), hue: 'amber' };
  }
  return isOffline
    ? { subtitle: t('settings.sync.offline'), hue: 'amber' }
    : { subtitle: t('settings.sync.upToDate'), hue: 'green' };
}

export function SyncRow() {
  const { t } = useTranslation();
  return (
    <SettingsRow
      {...useSyncSummary()}
      icon="sync"
      title={t('settings.sync.title')}
      onPress={() => router.navigate('/sync')}
    />
  );
}
