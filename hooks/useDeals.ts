import type { UseQueryResult } from '@tanstack/react-query';

import {
  DEAL_DETAILS_TABLES,
  findDealDetails,
  listStageChanges,
} from '@/services/dealDetails.service';
import {
  DEAL_SUMMARY_TABLES,
  type DealSummary,
  findOpenDeal,
  findTenantId,
  listLinkedDeals,
} from '@/services/deals.service';
import type { DealDetails } from '@/types/deals';
import type { Deal, RecordLink, StageChange } from '@/types/records';

import { type PagedQuery, useLocalQuery, usePagedQuery } from './useLocalQuery';

export function useLinkedDealsQuery(link: RecordLink): PagedQuery<DealSummary> {
  return usePagedQuery({
    key: ['deals', 'linked', link],
    tables: DEAL_SUMMARY_TABLES,
    readPage: (reader, range) => listLinkedDeals(reader, link, range),
  });
}

export function useOpenDeal(propertyId: string | null, applicantId: string | null): Deal | null {
  const query = useLocalQuery({
    key: ['deals', 'open', propertyId, applicantId],
    tables: ['deals'],
    read: async (reader) =>
      propertyId && applicantId
        ? findOpenDeal(reader, { property_id: propertyId, applicant_id: applicantId })
        : null,
  });
  return query.data ?? null;
}

export function useTenantId(propertyId: string | null): string | null {
  const query = useLocalQuery({
    key: ['deals', 'tenantId', propertyId],
    tables: ['deals', 'people'],
    read: async (reader) => (propertyId === null ? null : findTenantId(reader, propertyId)),
  });
  return query.data ?? null;
}

export function useDealDetailsQuery(dealId: string): UseQueryResult<DealDetails | null> {
  return useLocalQuery({
    key: ['deals', 'details', dealId],
    tables: DEAL_DETAILS_TABLES,
    read: (reader) => findDealDetails(reader, dealId),
  });
}

export function useStageChangesQuery(dealId: string): UseQueryResult<StageChange[]> {
  return useLocalQuery({
    key: ['stage_changes', 'deal', dealId],
    tables: ['stage_changes'],
    read: (reader) => listStageChanges(reader, dealId),
  });
}
