import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { STATUS_EMBLEMS, useSyncSummary } from '@/components/sync/syncSummary';
import { useWaitingCount } from '@/hooks/useSync';
import { joinDetails } from '@/utils/labels';

import { SettingsRow } from './SettingsRow';

export function SyncRow() {
  const { t } = useTranslation();
  const summary = useSyncSummary();
  const waitingCount = useWaitingCount();

  return (
    <SettingsRow
      icon="sync"
      hue={STATUS_EMBLEMS[summary].hue}
      title={t('sync.title')}
      subtitle={joinDetails(
        t(`sync.status.${summary}`),
        waitingCount > 0 && t('sync.waitingCount', { count: waitingCount }),
      )}
      onPress={() => router.navigate('/sync')}
    />
  );
}
