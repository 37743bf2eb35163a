import type { UseQueryResult } from '@tanstack/react-query';

import { t } from '@/locales';
import { setPropertyStatus } from '@/services/dealStages.service';
import {
  countPropertiesByStatus,
  findPropertySummary,
  hasOnlyLets,
  listProperties,
  PROPERTY_SUMMARY_TABLES,
  type PropertyFilter,
  type PropertySummary,
  type StatusCounts,
} from '@/services/properties.service';
import { type PropertyFigures, readPropertyFigures } from '@/services/propertyFigures.service';
import type { Property, PropertyKind, PropertyStatus } from '@/types/records';
import { formatStatusOption } from '@/utils/properties';

import { type PagedQuery, useLocalQuery, usePagedQuery } from './useLocalQuery';
import { useWrite } from './useWrite';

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

export function useHasOnlyLets(): boolean {
  const query = useLocalQuery({
    key: ['properties', 'hasOnlyLets'],
    tables: ['properties'],
    read: hasOnlyLets,
  });
  return query.data ?? false;
}

export function usePropertyFiguresQuery(propertyId: string): UseQueryResult<PropertyFigures> {
  return useLocalQuery({
    key: ['properties', 'figures', propertyId],
    tables: ['appointments', 'deals', 'offers'],
    read: (reader) => readPropertyFigures(reader, propertyId),
  });
}

export function useChangePropertyStatus(): (property: Property, status: PropertyStatus) => void {
  const runWrite = useWrite();

  return (property, status) => {
    if (status === property.status) {
      return;
    }
    void runWrite((writer) => setPropertyStatus(writer, property, status), {
      message: t('properties.detail.statusChanged', {
        status: formatStatusOption(status, property.kind).toLowerCase(),
      }),
      canUndo: true,
    });
  };
}
