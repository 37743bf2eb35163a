import clamp from 'lodash/clamp';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Input } from '@/components/common/Input';
import { playSelectionHaptic } from '@/services/device/haptics';

import { Field, FieldBox, type FieldProps } from './Field';
import { useFieldFocus } from './useFieldFocus';
import { useFormField } from './useFormField';

interface StepperFieldProps extends Omit<FieldProps, 'error'> {
  name: string;
  max: number;
}

/** Holds the text of a count from 0 to `max`, which the user steps or types. */
export function StepperField({ name, max, ...fieldProps }: StepperFieldProps) {
  const { t } = useTranslation();
  const { value, setValue, error } = useFormField<string>(name);
  const { fieldRef, isFocused, setIsFocused } = useFieldFocus(value);
  const count = Number.parseInt(value, 10) || 0;

  function changeCount(difference: number): void {
    playSelectionHaptic();
    setValue(String(clamp(count + difference, 0, max)));
  }

  return (
    <Field {...fieldProps} ref={fieldRef} error={error}>
      <FieldBox hasError={Boolean(error)} isFocused={isFocused}>
        <IconButton
          label={t('form.decrease', { name: fieldProps.label })}
          icon="remove"
          color="accentText"
          isDisabled={count <= 0}
          onPress={() => changeCount(-1)}
        />
        <Input
          aria-label={fieldProps.label}
          value={value}
          onChangeText={setValue}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          selectTextOnFocus
          style={styles.input}
        />
        <IconButton
          label={t('form.increase', { name: fieldProps.label })}
          icon="add"
          color="accentText"
          isDisabled={count >= max}
          onPress={() => changeCount(1)}
        />
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { textAlign: 'center', fontWeight: '700' },
});
