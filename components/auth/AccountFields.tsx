import { useTranslation } from 'react-i18next';

import { NEXT_FIELD_PROPS } from '@/components/form/nextFieldProps';
import { PasswordField } from '@/components/form/PasswordField';
import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { MIN_PASSWORD_LENGTH } from '@/constants/limits';

export function DisplayNameField() {
  const { t } = useTranslation();

  return (
    <TextField
      name="display_name"
      label={t('auth.name')}
      icon="person-outline"
      autoCapitalize="words"
      autoComplete="name"
      {...NEXT_FIELD_PROPS}
    />
  );
}

export function NewPasswordField(props: TextFieldProps) {
  const { t } = useTranslation();

  return (
    <PasswordField
      hint={t('auth.passwordHint', { min: MIN_PASSWORD_LENGTH })}
      {...props}
      autoComplete="new-password"
    />
  );
}
