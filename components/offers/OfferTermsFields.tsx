import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/form/TextField';
import { useFieldDefaults } from '@/components/form/useFieldDefaults';
import { useFormField } from '@/components/form/useFormField';
import { useDefaultOfferTerms } from '@/hooks/useOffers';
import type { PropertyKind } from '@/types/records';

import { BuyerPositionField } from './BuyerPositionField';

/** The position and conditions start as those already recorded for the form's applicant. */
export function OfferTermsFields({ propertyId, kind }: { propertyId: string; kind: PropertyKind }) {
  const { t } = useTranslation();
  const terms = useDefaultOfferTerms(propertyId, useFormField<string | null>('applicant_id').value);
  useFieldDefaults({
    buyer_position: kind === 'sale' ? terms?.buyer_position : undefined,
    conditions: terms?.conditions ?? '',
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
