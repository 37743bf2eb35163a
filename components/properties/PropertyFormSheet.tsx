import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordFormSheet } from '@/components/form/RecordFormSheet';
import { saveProperty } from '@/services/properties.service';
import type { FormPrefill } from '@/types/quickAdd';
import type { Property } from '@/types/records';
import { formatPoundsInput } from '@/utils/money';
import { getRecordPath } from '@/utils/routes';
import { type PropertyFormValues, propertySchema } from '@/utils/validation/property';

import { PropertyFormFields } from './PropertyFormFields';

const DEFAULT_BEDROOM_COUNT = 2;

interface PropertyFormSheetProps {
  property?: Property;
  prefill?: FormPrefill;
  onSaved?: (propertyId: string) => void;
}

function buildFormValues(property: Property | null, prefill?: FormPrefill): PropertyFormValues {
  return {
    kind: property?.kind ?? 'sale',
    address_line: property?.address_line ?? '',
    town: property?.town ?? '',
    postcode: property?.postcode ?? '',
    price: formatPoundsInput(property?.price ?? null),
    bedrooms: String(property?.bedrooms ?? DEFAULT_BEDROOM_COUNT),
    status: property?.status ?? 'draft',
    owner_person_id: property ? property.owner_person_id : (prefill?.personId ?? null),
    description: property?.description ?? '',
    access_notes: property?.access_notes ?? '',
    notes: property?.notes ?? '',
  };
}

export function PropertyFormSheet({ property, prefill, onSaved }: PropertyFormSheetProps) {
  const { t } = useTranslation();
  const savedIdRef = useRef('');

  function handleSaved(propertyId: string): void {
    savedIdRef.current = propertyId;
    onSaved?.(propertyId);
  }

  // With `onSaved`, another form is still open and would cover the property's screen.
  const canOpen = !property && !onSaved;
  const openAction = {
    label: t('properties.form.open'),
    onPress: () => router.navigate(getRecordPath({ type: 'property', id: savedIdRef.current })),
  };

  return (
    <RecordFormSheet
      table="properties"
      record={property ?? null}
      title={property ? t('properties.form.editTitle') : t('properties.form.newTitle')}
      submitLabel={t('properties.form.save')}
      schema={propertySchema}
      buildValues={(record) => buildFormValues(record, prefill)}
      saveValues={(writer, values, loaded) => saveProperty(writer, loaded, values)}
      feedback={{ message: t('properties.form.saved'), action: canOpen ? openAction : undefined }}
      onSaved={handleSaved}
    >
      <PropertyFormFields isNew={!property} />
    </RecordFormSheet>
  );
}
