import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { APPOINTMENT_EMBLEMS } from '@/constants/records';
import { useOpenValuationCount } from '@/hooks/useValuations';

/** A card that leads to the open valuations. It renders nothing without any. */
export function OpenValuationsLink() {
  const { t } = useTranslation();
  const count = useOpenValuationCount();

  if (count === 0) {
    return null;
  }
  return (
    <Card>
      <ListRow
        title={t('valuations.open.title')}
        subtitle={t('valuations.open.waiting', { count })}
        leading={<IconTile {...APPOINTMENT_EMBLEMS.valuation} />}
        onPress={() => router.navigate('/open-valuations')}
      />
    </Card>
  );
}
