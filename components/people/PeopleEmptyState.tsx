import { useTranslation } from 'react-i18next';

import { EmptyState, NoResultsState } from '@/components/common/EmptyState';
import { openSheet } from '@/hooks/sheetStore';
import type { Search } from '@/hooks/useSearch';
import type { PersonRole } from '@/types/records';

import { PersonFormSheet } from './PersonFormSheet';

interface PeopleEmptyStateProps {
  search: Search;
  role: PersonRole | null;
  onClearRole: () => void;
}

export function PeopleEmptyState({ search, role, onClearRole }: PeopleEmptyStateProps) {
  const { t } = useTranslation();
  const roleName = role && t(`records.personRole.${role}`);

  if (search.text && roleName) {
    return (
      <EmptyState
        icon="search-outline"
        hue="slate"
        title={t('common.noResultsTitle')}
        message={t('people.noResultsInRole', { role: roleName })}
        action={{ label: t('people.searchEveryone'), onPress: onClearRole }}
      />
    );
  }
  if (search.text) {
    return <NoResultsState onClear={search.clearText} />;
  }
  return (
    <EmptyState
      icon="people-outline"
      title={roleName ? t('people.emptyRoleTitle') : t('people.emptyTitle')}
      message={
        roleName ? t('people.emptyRoleMessage', { role: roleName }) : t('people.emptyMessage')
      }
      action={{
        label: t('people.add'),
        onPress: () => openSheet(<PersonFormSheet defaultRole={role ?? undefined} />),
      }}
    />
  );
}
