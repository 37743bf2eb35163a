import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';

export function OfflineState({ message }: { message: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      hue="amber"
      title={t('settings.signalRequired')}
      message={message}
    />
  );
}
