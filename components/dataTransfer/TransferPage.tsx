import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen, ScreenContent } from '@/components/common/Screen';
import { goBack } from '@/components/header/NavigationBar';
import { StackHeader } from '@/components/header/StackHeader';
import { useCurrentMember } from '@/hooks/useMembers';
import { useSyncStatus } from '@/hooks/useSync';

type Direction = 'import' | 'export';

interface TransferPageProps extends PropsWithChildren {
  direction: Direction;
  /** Keeps the content while offline, so that a transfer in progress can still be cancelled. */
  isBusy?: boolean;
}

export function OfflineState({ direction }: { direction: Direction }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      hue="amber"
      title={t('dataTransfer.offline')}
      message={t(`dataTransfer.${direction}.offlineMessage`)}
    />
  );
}

function TransferGuard({ direction, isBusy, children }: TransferPageProps) {
  const { t } = useTranslation();
  const isAdmin = useCurrentMember().role === 'admin';
  const isOffline = useSyncStatus((status) => status.isOffline);

  if (!isAdmin) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        hue="slate"
        title={t(`dataTransfer.${direction}.noPermissionTitle`)}
        message={t('dataTransfer.noPermissionMessage')}
        action={{ label: t('common.goBack'), onPress: goBack }}
      />
    );
  }
  return isOffline && !isBusy ? <OfflineState direction={direction} /> : children;
}

/** A screen whose content needs the admin role and a connection. */
export function TransferPage(props: TransferPageProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t(`dataTransfer.${props.direction}.title`)} />
      <ScreenContent>
        <TransferGuard {...props} />
      </ScreenContent>
    </Screen>
  );
}
