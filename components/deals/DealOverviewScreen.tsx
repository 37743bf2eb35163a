import { useTranslation } from 'react-i18next';

import { QueryResult } from '@/components/common/QueryResult';
import { RecordScreen } from '@/components/detail/RecordScreen';
import { StackHeader } from '@/components/header/StackHeader';
import { useDealDetailsQuery } from '@/hooks/useDeals';

import { DealDetail } from './DealDetail';

function DealDetailLoader({ dealId }: { dealId: string }) {
  const { t } = useTranslation();
  const query = useDealDetailsQuery(dealId);

  if (query.data) {
    return <DealDetail details={query.data} />;
  }
  return (
    <>
      <StackHeader title={t('records.table.deals')} />
      <QueryResult query={query}>{() => null}</QueryResult>
    </>
  );
}

export function DealOverviewScreen() {
  return <RecordScreen type="deal">{(deal) => <DealDetailLoader dealId={deal.id} />}</RecordScreen>;
}
