import type { ReactNode } from 'react';
import { StyleSheet, type TextInputProps, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Input } from '@/components/common/Input';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { IconName } from '@/types/icons';

import { Field, FieldBox, type FieldProps } from './Field';
import { useFieldFocus } from './useFieldFocus';
import { useFormField } from './useFormField';

export interface TextFieldProps
  extends Omit<FieldProps, 'error'>, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  name: string;
  /** Decorative, and omitted with large text. */
  icon?: IconName;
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
  icon,
  leading,
  trailing,
  formatOnBlur,
  ...inputProps
}: TextFieldProps) {
  const { value, setValue, error } = useFormField<string>(name);
  const { fieldRef, isFocused, setIsFocused } = useFieldFocus(value);
  const hasLargeText = useHasLargeText();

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
        {icon && !hasLargeText && (
          <View style={styles.leading}>
            <Icon name={icon} size={19} isInline />
          </View>
        )}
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
