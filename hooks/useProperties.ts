import type { UseQueryResult } from '@tanstack/react-query';

import {
  countPropertiesByStatus,
  findPropertySummary,
  listProperties,
  PROPERTY_SUMMARY_TABLES,
  type PropertyFilter,
  type PropertySummary,
  type StatusCounts,
} from '@/services/properties.service';
import { type PropertyFigures, readPropertyFigures } from '@/services/propertyFigures.service';
import type { PropertyKind } from '@/types/records';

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

export function usePropertyStatusCounts(kind: PropertyKind | null): StatusCounts {
  const query = useLocalQuery({
    key: ['properties', 'statusCounts', kind],
    tables: ['properties'],
    keepsPreviousData: true,
    read: (reader) => countPropertiesByStatus(reader, kind),
  });
  return query.data ?? {};
}

export function usePropertyFiguresQuery(propertyId: string): UseQueryResult<PropertyFigures> {
  return useLocalQuery({
    key: ['properties', 'figures', propertyId],
    tables: ['appointments', 'deals', 'offers'],
    read: (reader) => readPropertyFigures(reader, propertyId),
  });
}
