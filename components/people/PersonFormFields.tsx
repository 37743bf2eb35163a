import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextLink } from '@/components/common/TextLink';
import { MultiChipField } from '@/components/form/ChipField';
import { FieldRow } from '@/components/form/Field';
import { MemberField } from '@/components/form/MemberField';
import { NEXT_FIELD_PROPS } from '@/components/form/nextFieldProps';
import { PostcodeField } from '@/components/form/PostcodeField';
import { TextField } from '@/components/form/TextField';
import { PERSON_ROLES } from '@/constants/records';

import { ContactMethodFields } from './ContactMethodFields';
import type { DuplicateOptions } from './DuplicateNotice';
import { FillFromContactsButton } from './FillFromContactsButton';

interface PersonFormFieldsProps extends DuplicateOptions {
  linkField: ReactNode;
}

const NAME_INPUT_PROPS = {
  ...NEXT_FIELD_PROPS,
  autoCapitalize: 'words',
  autoCorrect: false,
  flex: 1,
} as const;

export function PersonFormFields({ linkField, ...duplicateOptions }: PersonFormFieldsProps) {
  const { t } = useTranslation();
  const isNew = duplicateOptions.personId === undefined;
  const [isExpanded, setIsExpanded] = useState(!isNew);

  return (
    <>
      {isNew && <FillFromContactsButton onFilled={() => setIsExpanded(true)} />}
      <FieldRow>
        <TextField name="first_name" label={t('people.form.firstName')} {...NAME_INPUT_PROPS} />
        <TextField name="last_name" label={t('people.form.lastName')} {...NAME_INPUT_PROPS} />
      </FieldRow>
      <ContactMethodFields field="phones" {...duplicateOptions} />
      <ContactMethodFields field="emails" {...duplicateOptions} />
      <MultiChipField
        name="roles"
        label={t('people.form.roles')}
        options={PERSON_ROLES.map((value) => ({ value, label: t(`records.personRole.${value}`) }))}
      />
      {linkField}
      {isExpanded ? (
        <>
          <TextField name="address" label={t('people.address')} autoCapitalize="words" />
          <PostcodeField name="postcode" label={t('people.form.postcode')} />
          <TextField name="notes" label={t('people.notes')} multiline />
          <MemberField name="owner_id" label={t('people.form.owner')} />
        </>
      ) : (
        <TextLink
          label={t('people.form.moreDetails')}
          onPress={() => setIsExpanded(true)}
          style={styles.moreDetails}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  moreDetails: { marginVertical: -6, alignItems: 'flex-start' },
});
