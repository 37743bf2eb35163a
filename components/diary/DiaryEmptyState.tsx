import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';

export function DiaryEmptyState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="calendar-clear-outline"
      title={t('diary.emptyTitle')}
      message={t('diary.emptyMessage')}
    />
  );
}
