import sum from 'lodash/sum';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, NoResultsState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { TabHeader } from '@/components/header/TabHeader';
import { QuickAddButton } from '@/components/quickAdd/QuickAddButton';
import { openSheet } from '@/hooks/sheetStore';
import { usePropertiesQuery, usePropertyStatusCounts } from '@/hooks/useProperties';
import { useSearch } from '@/hooks/useSearch';
import type { PropertyKind, PropertyStatus } from '@/types/records';
import { formatCount } from '@/utils/money';

import { PropertyCard } from './PropertyCard';
import { PropertyFilters } from './PropertyFilters';
import { PropertyFormSheet } from './PropertyFormSheet';

export function PropertiesScreen() {
  const { t } = useTranslation();
  const search = useSearch();
  const [kind, setKind] = useState<PropertyKind | null>(null);
  const [status, setStatus] = useState<PropertyStatus | null>(null);
  const filter = { searchText: search.text, kind, status };
  const query = usePropertiesQuery(filter);
  const counts = usePropertyStatusCounts(kind);
  const totalCount = sum(Object.values(counts));
  const isAgencyEmpty = !kind && !status && totalCount === 0 && query.data?.length === 0;
  const countsText = t('properties.list.counts', {
    available: formatCount(counts.available ?? 0),
    underOffer: formatCount(counts.under_offer ?? 0),
  });

  function clearFilters(): void {
    setKind(null);
    setStatus(null);
  }

  function renderEmptyState(): ReactElement {
    if (kind || status) {
      return (
        <EmptyState
          icon="options-outline"
          hue="slate"
          title={t('properties.list.noMatchesTitle')}
          message={t('properties.list.noMatchesMessage')}
          action={{ label: t('properties.list.clearFilters'), onPress: clearFilters }}
        />
      );
    }
    if (search.text) {
      return <NoResultsState onClear={search.clearText} />;
    }
    return (
      <EmptyState
        icon="home-outline"
        title={t('properties.emptyTitle')}
        message={t('properties.emptyMessage')}
        action={{
          label: t('properties.list.add'),
          onPress: () => openSheet(<PropertyFormSheet />),
        }}
      />
    );
  }

  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.properties')}
        count={totalCount}
        subtitle={totalCount > 0 ? countsText : t('properties.list.subtitle')}
      >
        <SearchField label={t('properties.search')} search={search} />
      </TabHeader>
      {!isAgencyEmpty && (
        <PropertyFilters
          kind={kind}
          status={status}
          onKindChange={setKind}
          onStatusChange={setStatus}
        />
      )}
      <PagedList
        // Each filter's results start from the top.
        key={JSON.stringify(filter)}
        query={query}
        renderItem={({ item }) => <PropertyCard property={item} />}
        emptyState={renderEmptyState()}
      />
      <QuickAddButton prefill={kind ? { propertyDefaults: { kind } } : undefined} />
    </Screen>
  );
}
