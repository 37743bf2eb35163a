import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { LinkedSection } from '@/components/detail/LinkedSection';
import { APPOINTMENT_EMBLEMS } from '@/constants/records';
import { usePastValuationsQuery, useValuationFormatter } from '@/hooks/useValuations';
import type { Property } from '@/types/records';
import { joinDetails } from '@/utils/labels';
import { formatPriceOrRent } from '@/utils/money';
import { getRecordPath } from '@/utils/routes';

import { ValuationOutcomeBadge } from './ValuationOutcomeBadge';

interface PastValuationsSectionProps {
  property: Property;
}

export function PastValuationsSection({ property }: PastValuationsSectionProps) {
  const { t } = useTranslation();
  const query = usePastValuationsQuery(property.id);
  const formatValuation = useValuationFormatter();

  return (
    <LinkedSection
      title={t('valuations.pastTitle')}
      query={query}
      renderRow={(valuation) => (
        <ListRow
          title={formatPriceOrRent(valuation.suggested_price ?? 0, property.kind)}
          subtitle={joinDetails(formatValuation(valuation), valuation.lost_reason)}
          leading={<IconTile {...APPOINTMENT_EMBLEMS.valuation} />}
          badge={<ValuationOutcomeBadge outcome={valuation.valuation_outcome} />}
          onPress={() => router.push(getRecordPath({ type: 'appointment', id: valuation.id }))}
        />
      )}
    />
  );
}
