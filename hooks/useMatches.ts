import {
  countMatchingApplicants,
  countMatchingProperties,
  listMatchingApplicants,
  listMatchingProperties,
  MATCHING_APPLICANT_TABLES,
  MATCHING_PROPERTY_TABLES,
  type MatchingApplicant,
  type MatchingProperty,
} from '@/services/matches.service';
import type { Person, Property } from '@/types/records';

import { type PagedQuery, useLocalQuery, usePagedQuery } from './useLocalQuery';

const MATCH_PAGE_SIZE = 20;

export function usePersonMatchesQuery(person: Person): PagedQuery<MatchingProperty> {
  return usePagedQuery({
    key: ['matches', 'properties', person],
    tables: MATCHING_PROPERTY_TABLES,
    pageSize: MATCH_PAGE_SIZE,
    keepsPreviousData: true,
    readPage: (reader, range) => listMatchingProperties(reader, person, range),
  });
}

export function usePropertyMatchesQuery(property: Property): PagedQuery<MatchingApplicant> {
  return usePagedQuery({
    key: ['matches', 'applicants', property],
    tables: MATCHING_APPLICANT_TABLES,
    pageSize: MATCH_PAGE_SIZE,
    keepsPreviousData: true,
    readPage: (reader, range) => listMatchingApplicants(reader, property, range),
  });
}

export function usePersonMatchCount(person: Person): number {
  const query = useLocalQuery({
    key: ['matches', 'propertyCount', person],
    tables: ['properties'],
    keepsPreviousData: true,
    read: (reader) => countMatchingProperties(reader, person),
  });
  return query.data ?? 0;
}

export function usePropertyMatchCount(property: Property): number {
  const query = useLocalQuery({
    key: ['matches', 'applicantCount', property],
    tables: ['people'],
    keepsPreviousData: true,
    read: (reader) => countMatchingApplicants(reader, property),
  });
  return query.data ?? 0;
}
