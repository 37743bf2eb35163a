import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { TABLE_EMBLEMS } from '@/constants/records';
import { useVendorUpdateCount } from '@/hooks/useFeedback';

/** A card that leads to the feedback that vendors have not heard. It renders nothing without any. */
export function VendorFeedbackLink() {
  const { t } = useTranslation();
  const count = useVendorUpdateCount();

  if (count === 0) {
    return null;
  }
  return (
    <Card>
      <ListRow
        title={t('feedback.vendors.title')}
        subtitle={t('feedback.vendors.waiting', { count })}
        leading={<IconTile {...TABLE_EMBLEMS.viewing_feedback} />}
        onPress={() => router.navigate('/vendor-feedback')}
      />
    </Card>
  );
}
