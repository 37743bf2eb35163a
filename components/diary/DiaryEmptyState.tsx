import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { Text } from '@/components/common/Text';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

/** On a small screen, only the title fits clear of the floating buttons. */
export function DiaryEmptyState() {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const title = t('diary.emptyTitle');

  return isNarrow ? (
    <Text role="heading" variant="bodyStrong" isCompact style={styles.title}>
      {title}
    </Text>
  ) : (
    <EmptyState icon="calendar-clear-outline" title={title} message={t('diary.emptyMessage')} />
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 8, textAlign: 'center' },
});
