import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLinks } from '@/components/auth/AuthLinks';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { Button } from '@/components/common/Button';
import { ErrorState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { useAgencySession } from '@/context/SessionContext';
import { useSignOut } from '@/hooks/useSignOut';
import { type FirstSyncProgress, useFirstSyncQuery, useSyncStatus } from '@/hooks/useSync';
import { getErrorMessage } from '@/utils/errorMessages';
import { formatCount } from '@/utils/money';

function FirstSyncScreen({ storedCount, totalCount }: FirstSyncProgress) {
  const { t } = useTranslation();
  const { agency, syncEngine } = useAgencySession();
  const { isOffline, isSyncing, error } = useSyncStatus((status) => status);
  const requestSignOut = useSignOut();

  return (
    <AuthScreen
      title={t('sync.firstSync.title')}
      subtitle={t('sync.firstSync.message', { agency: agency.name })}
    >
      <ProgressBar
        label={t('sync.firstSync.title')}
        fraction={totalCount ? storedCount / totalCount : 0}
      />
      {totalCount !== null && (
        <Text variant="secondary">
          {t('sync.firstSync.progress', {
            stored: formatCount(Math.min(storedCount, totalCount)),
            total: formatCount(totalCount),
          })}
        </Text>
      )}
      {(isOffline || error !== null) && (
        <>
          <Notice
            icon="cloud-offline-outline"
            message={isOffline ? t('sync.firstSync.paused') : getErrorMessage(error)}
          />
          <Button
            label={t('common.retry')}
            isBusy={isSyncing}
            onPress={() => syncEngine.requestSync()}
          />
        </>
      )}
      <AuthLinks actions={[{ label: t('auth.signOut'), onPress: requestSignOut }]} />
    </AuthScreen>
  );
}

/** Shows progress instead of `children` until the device has the whole agency. */
export function FirstSyncGate({ children }: PropsWithChildren) {
  const { data: progress, error, refetch } = useFirstSyncQuery();

  if (!progress) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : null;
  }
  return progress.isComplete ? children : <FirstSyncScreen {...progress} />;
}
