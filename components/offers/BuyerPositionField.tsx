import { useTranslation } from 'react-i18next';

import { useFieldDefault } from '@/components/deals/useFieldDefault';
import { ChipField } from '@/components/form/ChipField';
import { useFormField } from '@/components/form/useFormField';
import { BUYER_POSITIONS } from '@/constants/records';
import { useRecordQuery } from '@/hooks/useLocalQuery';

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

/** Starts as the position already recorded for the form's applicant. */
export function ApplicantPositionField() {
  const applicantId = useFormField<string | null>('applicant_id').value;
  useFieldDefault('buyer_position', useRecordQuery('people', applicantId).data?.buyer_position);
  return <BuyerPositionField />;
}
