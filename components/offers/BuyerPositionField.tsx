import { useTranslation } from 'react-i18next';

import { ChipField } from '@/components/form/ChipField';
import { BUYER_POSITIONS } from '@/constants/records';

export function BuyerPositionField() {
  const { t } = useTranslation();

  return (
    <ChipField
      name="buyer_position"
      label={t('offers.fields.position')}
      options={BUYER_POSITIONS.map((value) => ({
        value,
        label: t(`records.buyerPosition.${value}`),
      }))}
      isOptional
    />
  );
}
