import type { UseQueryResult } from '@tanstack/react-query';

import { DEAL_SUMMARY_TABLES, type DealSummary } from '@/services/deals.service';
import {
  listPropertyIdsWithMultipleAgreedDeals,
  listStageDeals,
  listStageTotals,
  type StageFilter,
} from '@/services/pipeline.service';
import type { StageTotal } from '@/types/deals';

import { useLocalQuery } from './useLocalQuery';

const PAGE_SIZE = 30;

export function useStageTotalsQuery(assigneeId: string | null): UseQueryResult<StageTotal[]> {
  return useLocalQuery({
    key: ['deals', 'stageTotals', assigneeId],
    tables: ['deals'],
    keepsPreviousData: true,
    read: (reader) => listStageTotals(reader, assigneeId),
  });
}

/** Rows of one page share a query, so only the pages on screen are loaded and kept current. */
export function useStageDeal(
  filter: StageFilter,
  dealIndex: number,
): { deal: DealSummary | undefined; error: Error | null; refetch: () => void } {
  const offset = dealIndex - (dealIndex % PAGE_SIZE);
  const { data, error, refetch } = useLocalQuery({
    key: ['deals', 'stagePage', filter, offset],
    tables: DEAL_SUMMARY_TABLES,
    read: (reader) => listStageDeals(reader, filter, { offset, limit: PAGE_SIZE }),
  });
  return { deal: data?.[dealIndex - offset], error, refetch };
}

export function useHasMultipleAgreedDeals(propertyId: string): boolean {
  const { data: propertyIds = [] } = useLocalQuery({
    key: ['deals', 'multipleAgreed'],
    tables: ['deals'],
    read: listPropertyIdsWithMultipleAgreedDeals,
  });
  return propertyIds.includes(propertyId);
}
