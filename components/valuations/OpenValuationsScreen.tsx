import { router } from 'expo-router';
import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { StackHeader } from '@/components/header/StackHeader';
import { APPOINTMENT_EMBLEMS } from '@/constants/records';
import {
  useOpenValuationCount,
  useOpenValuationsQuery,
  useValuationFormatter,
} from '@/hooks/useValuations';
import type { AppointmentSummary } from '@/services/appointmentSummaries.service';
import { formatAppointmentTitle } from '@/utils/appointments';
import { formatPersonName, joinDetails } from '@/utils/labels';
import { formatPriceOrRent } from '@/utils/money';
import { getRecordPath } from '@/utils/routes';

function OpenValuationCard({ valuation }: { valuation: AppointmentSummary }) {
  const formatValuation = useValuationFormatter();
  const { id, type, property, person, suggested_price: suggestedPrice } = valuation;
  // Without a property, the title is the person's name.
  const contactName = property && person && formatPersonName(person);
  const priceText = suggestedPrice
    ? formatPriceOrRent(suggestedPrice, property?.kind ?? 'sale')
    : null;
  const detailLines = [joinDetails(priceText, contactName), formatValuation(valuation)];

  return (
    <Card>
      <ListRow
        title={formatAppointmentTitle(type, property, person)}
        subtitle={compact(detailLines).join('\n')}
        leading={<IconTile {...APPOINTMENT_EMBLEMS.valuation} />}
        onPress={() => router.push(getRecordPath({ type: 'appointment', id }))}
      />
    </Card>
  );
}

export function OpenValuationsScreen() {
  const { t } = useTranslation();
  const query = useOpenValuationsQuery();
  const count = useOpenValuationCount();

  return (
    <Screen>
      <StackHeader title={t('valuations.open.title')} />
      <PagedList
        query={query}
        ListHeaderComponent={<Section title={t('valuations.open.waiting', { count })} />}
        renderItem={({ item }) => <OpenValuationCard valuation={item} />}
        emptyState={
          <EmptyState
            icon="pricetag-outline"
            hue="violet"
            title={t('valuations.open.emptyTitle')}
            message={t('valuations.open.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
