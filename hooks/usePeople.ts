import {
  countPeople,
  type DuplicateCriteria,
  findDuplicatePerson,
  listPeople,
  type PeopleFilter,
  type PersonSummary,
} from '@/services/people.service';
import { listOwnedProperties } from '@/services/personLinks.service';
import { PROPERTY_SUMMARY_TABLES, type PropertySummary } from '@/services/properties.service';

import { type PagedQuery, useLocalQuery, usePagedQuery } from './useLocalQuery';

export function usePeopleQuery(filter: PeopleFilter): PagedQuery<PersonSummary> {
  return usePagedQuery({
    key: ['people', 'list', filter],
    tables: ['people'],
    keepsPreviousData: true,
    readPage: (reader, range) => listPeople(reader, filter, range),
  });
}

export function usePeopleCount(filter: PeopleFilter): number {
  const query = useLocalQuery({
    key: ['people', 'count', filter],
    tables: ['people'],
    keepsPreviousData: true,
    read: (reader) => countPeople(reader, filter),
  });
  return query.data ?? 0;
}

export function useDuplicatePerson(
  criteria: DuplicateCriteria,
  isEnabled: boolean,
): PersonSummary | null {
  const query = useLocalQuery({
    key: ['people', 'duplicate', criteria],
    tables: ['people'],
    enabled: isEnabled,
    read: (reader) => findDuplicatePerson(reader, criteria),
  });
  return query.data ?? null;
}

export function useOwnedPropertiesQuery(personId: string): PagedQuery<PropertySummary> {
  return usePagedQuery({
    key: ['properties', 'ownedBy', personId],
    tables: PROPERTY_SUMMARY_TABLES,
    readPage: (reader, range) => listOwnedProperties(reader, personId, range),
  });
}
