import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenContent } from '@/components/common/Screen';
import { StackHeader } from '@/components/header/StackHeader';
import { AdminGuard } from '@/components/settings/AdminGuard';
import { OfflineState } from '@/components/settings/OfflineState';
import { useSyncStatus } from '@/hooks/useSync';

interface TransferPageProps extends PropsWithChildren {
  direction: 'import' | 'export';
  /** Keeps the content while offline, so that a transfer in progress can still be cancelled. */
  isBusy?: boolean;
}

/** A screen whose content needs the admin role and a connection. */
export function TransferPage({ direction, isBusy, children }: TransferPageProps) {
  const { t } = useTranslation();
  const isOffline = useSyncStatus((status) => status.isOffline);

  return (
    <Screen>
      <StackHeader title={t(`dataTransfer.${direction}.title`)} />
      <ScreenContent>
        <AdminGuard refusalTitle={t(`dataTransfer.${direction}.noPermissionTitle`)}>
          {isOffline && !isBusy ? (
            <OfflineState message={t(`dataTransfer.${direction}.offlineMessage`)} />
          ) : (
            children
          )}
        </AdminGuard>
      </ScreenContent>
    </Screen>
  );
}
