import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { EmailField } from '@/components/form/EmailField';
import { Field } from '@/components/form/Field';
import { PhoneField } from '@/components/form/PhoneField';
import { useFormField } from '@/components/form/useFormField';
import { MAX_CONTACT_METHODS } from '@/constants/limits';
import type { ContactMethodField } from '@/utils/searchText';

import { DuplicateNotice, type DuplicateOptions } from './DuplicateNotice';

const INPUT_COMPONENTS = { phones: PhoneField, emails: EmailField };

interface ContactMethodFieldsProps extends DuplicateOptions {
  field: ContactMethodField;
}

/** One input for each of a person's phone numbers or e-mail addresses. */
export function ContactMethodFields({ field, ...duplicateOptions }: ContactMethodFieldsProps) {
  const { t } = useTranslation();
  const { value: texts, setValue: setTexts, error } = useFormField<string[]>(field);
  const [addedIndex, setAddedIndex] = useState<number | null>(null);
  const InputComponent = INPUT_COMPONENTS[field];
  const label = t(`people.form.${field}.label`);

  function addInput(): void {
    setAddedIndex(texts.length);
    setTexts([...texts, '']);
  }

  function removeInput(removedIndex: number): void {
    setTexts(texts.filter((_text, index) => index !== removedIndex));
  }

  return (
    <Field label={label} error={error}>
      {texts.map((text, index) => {
        const inputLabel = index === 0 ? label : `${label} ${index + 1}`;
        const canAdd =
          text !== '' && index === texts.length - 1 && texts.length < MAX_CONTACT_METHODS;
        const buttons = (
          <>
            {canAdd && (
              <IconButton
                label={t(`people.form.${field}.add`)}
                icon="add-circle"
                color="accentText"
                onPress={addInput}
              />
            )}
            {texts.length > 1 && (
              <IconButton
                label={t('common.remove', { name: inputLabel })}
                icon="remove-circle-outline"
                onPress={() => removeInput(index)}
              />
            )}
          </>
        );
        return (
          <Fragment key={index}>
            <InputComponent
              name={`${field}[${index}]`}
              label={inputLabel}
              isLabelHidden
              autoFocus={index === addedIndex}
              trailing={buttons}
            />
            <DuplicateNotice field={field} text={text} {...duplicateOptions} />
          </Fragment>
        );
      })}
    </Field>
  );
}
