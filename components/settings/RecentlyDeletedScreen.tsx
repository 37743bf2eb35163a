import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { StackHeader } from '@/components/header/StackHeader';
import { useDeletedRecordsQuery } from '@/hooks/useSettings';
import { RESTORE_PERIOD_DAYS } from '@/utils/recentlyDeleted';

import { DeletedRecordRow } from './DeletedRecordRow';

export function RecentlyDeletedScreen() {
  const { t } = useTranslation();
  const query = useDeletedRecordsQuery();
  const explanation = t('settings.deleted.explanation', { days: RESTORE_PERIOD_DAYS });

  return (
    <Screen>
      <StackHeader title={t('settings.deleted.title')} />
      <PagedList
        query={query}
        renderItem={({ item }) => <DeletedRecordRow record={item} />}
        ListHeaderComponent={
          <Text variant="secondary" style={styles.explanation}>
            {explanation}
          </Text>
        }
        emptyState={
          <EmptyState
            icon="trash-outline"
            hue="slate"
            title={t('settings.deleted.emptyTitle')}
            message={explanation}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: 2, paddingVertical: 12 },
});
