import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextLink } from '@/components/common/TextLink';
import { ChipField } from '@/components/form/ChipField';
import { FieldRow } from '@/components/form/Field';
import { MoneyField } from '@/components/form/MoneyField';
import { NEXT_FIELD_PROPS } from '@/components/form/nextFieldProps';
import { PostcodeField } from '@/components/form/PostcodeField';
import { StepperField } from '@/components/form/StepperField';
import { TextField } from '@/components/form/TextField';
import { useFieldDefaults } from '@/components/form/useFieldDefaults';
import { useFormField } from '@/components/form/useFormField';
import { PersonField } from '@/components/people/PersonField';
import { MAX_BEDROOMS } from '@/constants/limits';
import { PROPERTY_KINDS } from '@/constants/records';
import { useRecordQuery } from '@/hooks/useLocalQuery';
import { useHasOnlyLets } from '@/hooks/useProperties';
import type { PropertyKind } from '@/types/records';
import { getOwnerRole, listStatusOptions } from '@/utils/properties';

interface PropertyFormFieldsProps {
  isNew: boolean;
  isKindPrefilled: boolean;
  /** If this person is a landlord, the property starts as a let. */
  prefilledOwnerId: string | null;
}

/** A new property's form starts short, with its long text fields collapsed. */
export function PropertyFormFields({
  isNew,
  isKindPrefilled,
  prefilledOwnerId,
}: PropertyFormFieldsProps) {
  const { t } = useTranslation();
  const { value: kind } = useFormField<PropertyKind>('kind');
  const [isExpanded, setIsExpanded] = useState(!isNew);
  const ownerRole = getOwnerRole(kind);
  const prefilledOwner = useRecordQuery('people', prefilledOwnerId).data;
  const hasOnlyLets = useHasOnlyLets();
  const isLikelyLet = prefilledOwnerId ? prefilledOwner?.roles.includes('landlord') : hasOnlyLets;
  useFieldDefaults({ kind: isNew && !isKindPrefilled && isLikelyLet ? 'let' : undefined });

  return (
    <>
      <ChipField
        name="kind"
        label={t('properties.kind')}
        isLabelHidden
        options={PROPERTY_KINDS.map((value) => ({
          value,
          label: t(`records.propertyKind.${value}`),
        }))}
      />
      <TextField
        name="address_line"
        label={t('properties.form.address')}
        autoCapitalize="words"
        autoCorrect={false}
        {...NEXT_FIELD_PROPS}
      />
      <FieldRow>
        <TextField
          name="town"
          label={t('properties.form.town')}
          autoCapitalize="words"
          flex={6}
          {...NEXT_FIELD_PROPS}
        />
        <PostcodeField name="postcode" label={t('properties.form.postcode')} flex={5} />
      </FieldRow>
      <FieldRow>
        <MoneyField name="price" label={t(`properties.form.price.${kind}`)} flex={6} />
        <StepperField
          name="bedrooms"
          label={t('properties.form.bedrooms')}
          max={MAX_BEDROOMS}
          flex={5}
        />
      </FieldRow>
      <ChipField name="status" label={t('properties.status')} options={listStatusOptions(kind)} />
      <PersonField
        name="owner_person_id"
        label={t(`records.personRole.${ownerRole}`)}
        defaultRole={ownerRole}
        isOptional
      />
      {isExpanded ? (
        <>
          <TextField
            name="description"
            label={t('properties.description')}
            hint={t('properties.form.descriptionHint')}
            multiline
          />
          <TextField
            name="access_notes"
            label={t('properties.accessNotes')}
            hint={t('properties.form.accessNotesHint')}
            multiline
          />
          <TextField
            name="notes"
            label={t('properties.notes')}
            hint={t('properties.form.notesHint')}
            multiline
          />
        </>
      ) : (
        <TextLink
          label={t('properties.form.expand')}
          onPress={() => setIsExpanded(true)}
          style={styles.expandLink}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  expandLink: { alignSelf: 'flex-start', marginVertical: -6 },
});
