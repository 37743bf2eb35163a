import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { QueryResult } from '@/components/common/QueryResult';
import { StatRow } from '@/components/common/StatRow';
import { useToday } from '@/hooks/useClock';
import { usePropertyFiguresQuery } from '@/hooks/useProperties';
import type { Property } from '@/types/records';
import { formatCount } from '@/utils/money';
import { countDaysListed } from '@/utils/properties';

export function PropertyFigures({ property }: { property: Property }) {
  const { t } = useTranslation();
  const dayCount = countDaysListed(property, useToday());
  const query = usePropertyFiguresQuery(property.id);

  function buildStat(name: 'daysListed' | 'viewings' | 'offers', count: number) {
    return { value: formatCount(count), label: t(`properties.detail.${name}`, { count }) };
  }

  return (
    <QueryResult query={query} skeletonRowCount={1}>
      {({ viewingCount, offerCount }) => (
        <Card>
          <StatRow
            stats={[
              ...(dayCount === null ? [] : [buildStat('daysListed', dayCount)]),
              buildStat('viewings', viewingCount),
              buildStat('offers', offerCount),
            ]}
          />
        </Card>
      )}
    </QueryResult>
  );
}
