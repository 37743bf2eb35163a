import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { QueryResult } from '@/components/common/QueryResult';
import { Screen, ScreenContent } from '@/components/common/Screen';
import { StackHeader } from '@/components/header/StackHeader';
import { useDevicesQuery } from '@/hooks/useSettings';
import { useSyncStatus } from '@/hooks/useSync';

import { DeviceRow } from './DeviceRow';
import { OfflineState } from './OfflineState';

export function DevicesScreen() {
  const { t } = useTranslation();
  const query = useDevicesQuery();
  const isOffline = useSyncStatus((status) => status.isOffline);

  return (
    <Screen>
      <StackHeader title={t('settings.devices.title')} />
      {isOffline && !query.data ? (
        <ScreenContent>
          <OfflineState message={t('settings.devices.offlineMessage')} />
        </ScreenContent>
      ) : (
        <QueryResult query={query} skeletonRowCount={2}>
          {(devices) => (
            <ScreenContent>
              <Notice
                hue="blue"
                icon="shield-checkmark-outline"
                message={t('settings.devices.hint')}
              />
              <RowCard>
                {devices.map((device) => (
                  <DeviceRow key={device.id} device={device} onSettled={() => query.refetch()} />
                ))}
              </RowCard>
            </ScreenContent>
          )}
        </QueryResult>
      )}
    </Screen>
  );
}
