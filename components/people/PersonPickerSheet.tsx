import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { PickerSheet } from '@/components/sheet/PickerSheet';
import { openSheet, useCloseSheet } from '@/hooks/sheetStore';
import { usePeopleQuery } from '@/hooks/usePeople';
import { useSearch } from '@/hooks/useSearch';
import type { PersonRole } from '@/types/records';
import { formatRolesAndPhone } from '@/utils/personLabels';

import { PersonFormSheet } from './PersonFormSheet';
import { PersonRow } from './PersonRow';

interface PersonPickerSheetProps {
  title: string;
  /** The role that a person created from this picker starts with. */
  defaultRole?: PersonRole;
  onSelect: (personId: string) => void;
}

export function PersonPickerSheet({ title, defaultRole, onSelect }: PersonPickerSheetProps) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const search = useSearch();
  const query = usePeopleQuery({ searchText: search.text });

  function selectPerson(personId: string): void {
    closeSheet();
    onSelect(personId);
  }

  return (
    <PickerSheet
      title={title}
      searchLabel={t('people.search')}
      search={search}
      query={query}
      renderRow={(person) => (
        <PersonRow
          person={person}
          subtitle={formatRolesAndPhone(person)}
          control={null}
          trailing={null}
          onPress={() => selectPerson(person.id)}
        />
      )}
      emptyState={
        <EmptyState
          icon="people-outline"
          title={t('people.emptyTitle')}
          message={t('people.emptyMessage')}
        />
      }
      createAction={{
        label: t('people.form.newTitle'),
        onPress: () =>
          openSheet(
            <PersonFormSheet
              defaultRole={defaultRole}
              searchText={search.text}
              onSaved={selectPerson}
            />,
          ),
      }}
    />
  );
}
