import { useTranslation } from 'react-i18next';

import { NoResultsState } from '@/components/common/EmptyState';
import { Skeleton } from '@/components/common/Skeleton';
import { DealRow } from '@/components/deals/DealRow';
import { LinkedSection } from '@/components/detail/LinkedSection';
import { PersonRow } from '@/components/people/PersonRow';
import { PropertyRow } from '@/components/properties/PropertyRow';
import { TaskRow } from '@/components/tasks/TaskRow';
import { useSearchQueries } from '@/hooks/useGlobalSearch';
import type { Search } from '@/hooks/useSearch';
import { formatRolesAndPhone } from '@/utils/personLabels';

export function SearchResults({ search }: { search: Search }) {
  const { t } = useTranslation();
  const { people, properties, deals, tasks } = useSearchQueries(search.text);
  const queries = [people, properties, deals, tasks];

  if (queries.every((query) => !query.error && !query.data?.length)) {
    const isLoading = queries.some((query) => query.isPending);
    return isLoading ? <Skeleton /> : <NoResultsState onClear={search.clearText} />;
  }
  return (
    <>
      <LinkedSection
        title={t('common.tabs.people')}
        query={people}
        renderRow={(person) => <PersonRow person={person} subtitle={formatRolesAndPhone(person)} />}
      />
      <LinkedSection
        title={t('common.tabs.properties')}
        query={properties}
        renderRow={(property) => <PropertyRow property={property} />}
      />
      <LinkedSection
        title={t('search.deals')}
        query={deals}
        renderRow={(deal) => <DealRow deal={deal} />}
      />
      <LinkedSection
        title={t('common.tabs.tasks')}
        query={tasks}
        renderRow={(task) => <TaskRow task={task} />}
      />
    </>
  );
}
