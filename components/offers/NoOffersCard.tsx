import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';

export function NoOffersCard() {
  const { t } = useTranslation();
  return (
    <Card isPadded>
      <Text color="secondaryText">{t('offers.empty')}</Text>
    </Card>
  );
}
