import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/form/TextField';
import { useFieldDefaults } from '@/components/form/useFieldDefaults';
import { useFormField } from '@/components/form/useFormField';
import { useDefaultOfferTerms } from '@/hooks/useOffers';
import type { PropertyKind } from '@/types/records';

import { BuyerPositionField } from './BuyerPositionField';

interface OfferTermsFieldsProps {
  propertyId: string;
  kind: PropertyKind;
  /** If true, choosing an applicant fills in the terms that are already recorded for them. */
  isApplicantEditable: boolean;
}

export function OfferTermsFields({ propertyId, kind, isApplicantEditable }: OfferTermsFieldsProps) {
  const { t } = useTranslation();
  const applicantId = useFormField<string | null>('applicant_id').value;
  const terms = useDefaultOfferTerms(propertyId, isApplicantEditable ? applicantId : null);
  useFieldDefaults({
    buyer_position: kind === 'sale' ? terms?.buyer_position : undefined,
    conditions: terms ? (terms.conditions ?? '') : undefined,
  });

  return (
    <>
      {kind === 'sale' && <BuyerPositionField />}
      <TextField
        name="conditions"
        label={t('offers.fields.conditions')}
        placeholder={t(`offers.form.conditionsPlaceholder.${kind}`)}
        multiline
      />
    </>
  );
}
