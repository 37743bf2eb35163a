import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';

import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(
  props: TextFieldProps & { autoComplete: 'current-password' | 'new-password' },
) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      icon="lock-closed-outline"
      trailing={
        <IconButton
          label={isVisible ? t('form.hidePassword') : t('form.showPassword')}
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
