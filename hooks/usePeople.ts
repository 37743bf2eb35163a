import { listPeople, type PeopleFilter, type PersonSummary } from '@/services/people.service';

import { type PagedQuery, usePagedQuery } from './useLocalQuery';

export function usePeopleQuery(filter: PeopleFilter): PagedQuery<PersonSummary> {
  return usePagedQuery({
    key: ['people', 'list', filter],
    tables: ['people'],
    keepsPreviousData: true,
    readPage: (reader, range) => listPeople(reader, filter, range),
  });
}
