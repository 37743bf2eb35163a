import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState } from '@/components/common/EmptyState';
import { Skeleton } from '@/components/common/Skeleton';
import { OfflineState } from '@/components/settings/OfflineState';
import { useSyncStatus } from '@/hooks/useSync';

import { getFileErrorMessage } from './importErrors';

interface ReviewFallbackProps {
  error: Error | null;
  onRetry: () => void;
  onClose: () => void;
}

/** What the review shows while it has no report. */
export function ReviewFallback({ error, onRetry, onClose }: ReviewFallbackProps) {
  const { t } = useTranslation();
  const isOffline = useSyncStatus((status) => status.isOffline);
  const fileErrorMessage = getFileErrorMessage(error);

  if (fileErrorMessage) {
    return (
      <EmptyState
        icon="document-outline"
        hue="red"
        title={t('dataTransfer.review.refusedTitle')}
        message={fileErrorMessage}
        action={{ label: t('dataTransfer.review.chooseAnother'), onPress: onClose }}
      />
    );
  }
  if (isOffline) {
    return <OfflineState message={t('dataTransfer.import.offlineMessage')} />;
  }
  return error ? <ErrorState error={error} onRetry={onRetry} /> : <Skeleton />;
}
