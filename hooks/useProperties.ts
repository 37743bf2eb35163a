import type { UseQueryResult } from '@tanstack/react-query';

import {
  findPropertySummary,
  listProperties,
  PROPERTY_SUMMARY_TABLES,
  type PropertyFilter,
  type PropertySummary,
} from '@/services/properties.service';

import { type PagedQuery, useLocalQuery, usePagedQuery } from './useLocalQuery';

export function usePropertiesQuery(filter: PropertyFilter): PagedQuery<PropertySummary> {
  return usePagedQuery({
    key: ['properties', 'list', filter],
    tables: PROPERTY_SUMMARY_TABLES,
    keepsPreviousData: true,
    readPage: (reader, range) => listProperties(reader, filter, range),
  });
}

export function usePropertySummaryQuery(id: string | null): UseQueryResult<PropertySummary | null> {
  return useLocalQuery({
    key: ['properties', 'summary', id],
    tables: PROPERTY_SUMMARY_TABLES,
    read: async (reader) => (id === null ? null : findPropertySummary(reader, id)),
  });
}
