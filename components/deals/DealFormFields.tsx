import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { ChipField } from '@/components/form/ChipField';
import { MemberField } from '@/components/form/MemberField';
import { TextField } from '@/components/form/TextField';
import { useFieldDefaults } from '@/components/form/useFieldDefaults';
import { useFormField } from '@/components/form/useFormField';
import { PersonField } from '@/components/people/PersonField';
import { PropertyField } from '@/components/properties/PropertyField';
import { OPEN_STAGES } from '@/constants/records';
import { useSheetEntry } from '@/hooks/sheetStore';
import { useOpenDeal } from '@/hooks/useDeals';
import { usePropertySummaryQuery } from '@/hooks/useProperties';
import type { Deal } from '@/types/records';
import { formatPoundsInput } from '@/utils/money';

import { DealAmountField } from './DealAmountField';

/** `deal` is undefined for a new deal. An existing deal's stage changes in its stage picker. */
export function DealFormFields({ deal }: { deal?: Deal }) {
  const { t } = useTranslation();
  const { isClosing } = useSheetEntry();
  const propertyId = useFormField<string | null>('property_id').value;
  const applicantId = useFormField<string | null>('applicant_id').value;
  const property = usePropertySummaryQuery(propertyId).data;
  const openDeal = useOpenDeal(propertyId, applicantId);
  useFieldDefaults({ value: property && !deal ? formatPoundsInput(property.price) : undefined });

  return (
    <>
      <PropertyField
        name="property_id"
        label={t('deals.form.property')}
        propertyDefaults={{ status: 'available' }}
      />
      <PersonField name="applicant_id" label={t('deals.form.applicant')} defaultRole="applicant" />
      {openDeal && openDeal.id !== deal?.id && !isClosing && (
        <Notice
          message={t('deals.form.duplicate', { stage: t(`records.stage.${openDeal.stage}`) })}
        />
      )}
      <DealAmountField
        name="value"
        label={t(`deals.form.value.${property?.kind ?? 'sale'}`)}
        property={property ?? null}
      />
      {!deal && (
        <ChipField
          name="stage"
          label={t('deals.form.stage')}
          options={OPEN_STAGES.map((value) => ({ value, label: t(`records.stage.${value}`) }))}
        />
      )}
      {deal?.stage === 'fallen_through' && (
        <TextField name="fall_through_reason" label={t('deals.close.reason')} />
      )}
      <MemberField name="assignee_id" label={t('form.assignedTo')} />
    </>
  );
}
