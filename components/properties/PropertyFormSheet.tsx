import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordFormSheet } from '@/components/form/RecordFormSheet';
import { linkMissingProperty } from '@/services/appointments.service';
import { saveProperty } from '@/services/properties.service';
import type { RecordWriter } from '@/services/records/RecordWriter';
import type { FormPrefill } from '@/types/quickAdd';
import type { Property } from '@/types/records';
import { getRecordPath } from '@/utils/routes';
import {
  buildPropertyValues,
  parsePropertySearch,
  type PropertyFormValues,
  propertySchema,
} from '@/utils/validation/property';

import { PropertyFormFields } from './PropertyFormFields';

interface PropertyFormSheetProps {
  property?: Property;
  prefill?: FormPrefill;
  /** The text of a search that did not find this property, which starts the form. */
  searchText?: string;
  onSaved?: (propertyId: string) => void;
}

export function PropertyFormSheet({
  property,
  prefill,
  searchText = '',
  onSaved,
}: PropertyFormSheetProps) {
  const { t } = useTranslation();
  const savedIdRef = useRef('');
  const defaults = {
    ...parsePropertySearch(searchText),
    owner_person_id: prefill?.personId ?? null,
    ...prefill?.propertyDefaults,
  };

  async function saveValues(
    writer: RecordWriter,
    values: PropertyFormValues,
    loaded: Property | null,
  ): Promise<string> {
    const propertyId = await saveProperty(writer, loaded, values);
    if (prefill?.source?.type === 'appointment') {
      await linkMissingProperty(writer, prefill.source.id, propertyId);
    }
    return propertyId;
  }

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
      buildValues={(record) => buildPropertyValues(record ?? defaults)}
      saveValues={saveValues}
      feedback={{ message: t('properties.form.saved'), action: canOpen ? openAction : undefined }}
      onSaved={handleSaved}
    >
      <PropertyFormFields
        isNew={!property}
        isKindPrefilled={defaults.kind !== undefined}
        prefilledOwnerId={defaults.owner_person_id}
      />
    </RecordFormSheet>
  );
}
