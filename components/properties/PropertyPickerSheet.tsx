import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { PickerSheet } from '@/components/sheet/PickerSheet';
import { openSheet, useCloseSheet } from '@/hooks/sheetStore';
import { usePropertiesQuery } from '@/hooks/useProperties';
import { useSearch } from '@/hooks/useSearch';
import type { PropertyDefaults } from '@/types/quickAdd';

import { PropertyFormSheet } from './PropertyFormSheet';
import { PropertyRow } from './PropertyRow';

interface PropertyPickerSheetProps {
  title: string;
  /** The fields that a property created from this picker starts with. */
  propertyDefaults?: PropertyDefaults;
  onSelect: (propertyId: string) => void;
}

export function PropertyPickerSheet({
  title,
  propertyDefaults,
  onSelect,
}: PropertyPickerSheetProps) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const search = useSearch();
  const query = usePropertiesQuery({ searchText: search.text });

  function selectProperty(propertyId: string): void {
    closeSheet();
    onSelect(propertyId);
  }

  return (
    <PickerSheet
      title={title}
      searchLabel={t('properties.search')}
      search={search}
      query={query}
      renderRow={(property) => (
        <PropertyRow property={property} onPress={() => selectProperty(property.id)} />
      )}
      emptyState={
        <EmptyState
          icon="home-outline"
          title={t('properties.emptyTitle')}
          message={t('properties.emptyMessage')}
        />
      }
      createAction={{
        label: t('properties.form.newTitle'),
        onPress: () =>
          openSheet(
            <PropertyFormSheet
              prefill={{ propertyDefaults }}
              searchText={search.text}
              onSaved={selectProperty}
            />,
          ),
      }}
    />
  );
}
