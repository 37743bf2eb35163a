import xor from 'lodash/xor';
import { StyleSheet, View } from 'react-native';

import { Chip, type Option } from '@/components/common/Chip';

import { Field, type FieldProps } from './Field';
import { useFormField } from './useFormField';

interface ChipFieldProps<Value> extends Omit<FieldProps, 'error'> {
  name: string;
  options: Option<Value>[];
}

interface SingleChipFieldProps<Value> extends ChipFieldProps<Value> {
  /** Tapping the selected chip sets the value to null. */
  isOptional?: boolean;
  /** Called after the user selects a value. */
  onSelect?: (value: Value) => void;
}

export function ChipField<Value>({
  name,
  options,
  isOptional,
  onSelect,
  ...fieldProps
}: SingleChipFieldProps<Value>) {
  const { value, setValue, error } = useFormField<Value | null>(name);

  function selectOption(option: Option<Value>): void {
    setValue(isOptional && option.value === value ? null : option.value);
    onSelect?.(option.value);
  }

  return (
    <Field {...fieldProps} error={error}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </Field>
  );
}

export function MultiChipField<Value>({ name, options, ...fieldProps }: ChipFieldProps<Value>) {
  const { value: selectedValues, setValue, error } = useFormField<Value[]>(name);
  return (
    <Field {...fieldProps} error={error}>
      <View role="group" aria-label={fieldProps.label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="checkbox"
            label={option.label}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => setValue(xor(selectedValues, [option.value]))}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { marginVertical: -4, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
