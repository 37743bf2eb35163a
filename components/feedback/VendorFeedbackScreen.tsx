import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { StackHeader } from '@/components/header/StackHeader';
import { useVendorUpdateCount, useVendorUpdatesQuery } from '@/hooks/useFeedback';

import { VendorUpdateCard } from './VendorUpdateCard';

export function VendorFeedbackScreen() {
  const { t } = useTranslation();
  const query = useVendorUpdatesQuery();
  const count = useVendorUpdateCount();

  return (
    <Screen>
      <StackHeader title={t('feedback.vendors.title')} />
      <PagedList
        query={query}
        ListHeaderComponent={<Section title={t('feedback.vendors.waiting', { count })} />}
        renderItem={({ item }) => <VendorUpdateCard update={item} />}
        emptyState={
          <EmptyState
            icon="checkmark-done-outline"
            hue="green"
            title={t('feedback.vendors.emptyTitle')}
            message={t('feedback.vendors.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
