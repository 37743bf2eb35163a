import type { ReactNode } from 'react';
import { StyleSheet, type TextInputProps, View } from 'react-native';

import { Input } from '@/components/common/Input';

import { Field, FieldBox, type FieldProps } from './Field';
import { useFieldFocus } from './useFieldFocus';
import { useFormField } from './useFormField';

export interface TextFieldProps
  extends Omit<FieldProps, 'error'>, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  name: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Rewrites the text when the user leaves the field. */
  formatOnBlur?: (text: string) => string;
}

export function TextField({
  name,
  label,
  isLabelHidden,
  hint,
  flex,
  leading,
  trailing,
  formatOnBlur,
  ...inputProps
}: TextFieldProps) {
  const { value, setValue, error } = useFormField<string>(name);
  const { fieldRef, isFocused, setIsFocused } = useFieldFocus(value);

  function handleBlur(): void {
    setIsFocused(false);
    if (formatOnBlur) {
      setValue(formatOnBlur(value));
    }
  }

  return (
    <Field
      ref={fieldRef}
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      flex={flex}
    >
      <FieldBox hasError={Boolean(error)} isFocused={isFocused}>
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={value}
          onChangeText={setValue}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  leading: { marginLeft: 13, marginRight: -4 },
  input: { paddingHorizontal: 13, paddingVertical: 12 },
  multiline: { minHeight: 76, maxHeight: 180, textAlignVertical: 'top' },
});
