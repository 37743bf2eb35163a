import {
  DEAL_SUMMARY_TABLES,
  type DealSummary,
  findOpenDeal,
  listLinkedDeals,
} from '@/services/deals.service';
import type { Deal, RecordLink } from '@/types/records';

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
