import { Icon } from '@/components/common/Icon';

import { TextField, type TextFieldProps } from './TextField';

export function EmailField(props: TextFieldProps) {
  return (
    <TextField
      leading={<Icon name="mail-outline" size={19} isInline />}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
