import { View } from 'react-native';

import type { Option } from '@/components/common/Chip';
import { ColumnGrid } from '@/components/common/ColumnGrid';
import { TileButton } from '@/components/common/TileButton';
import type { Emblem } from '@/constants/records';
import { playSelectionHaptic } from '@/services/device/haptics';

import { Field } from './Field';
import { useFormField } from './useFormField';

interface TileFieldProps<Value> {
  name: string;
  label: string;
  options: (Option<Value> & Emblem)[];
}

/** Picks one of up to four values, each shown with an icon. */
export function TileField<Value>({ name, label, options }: TileFieldProps<Value>) {
  const { value: selectedValue, setValue, error } = useFormField<Value | null>(name);

  function selectValue(value: Value): void {
    playSelectionHaptic();
    setValue(value);
  }

  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label}>
        <ColumnGrid columnCount={options.length} minColumnWidth={72} gap={6}>
          {options.map(({ value, ...tileProps }) => (
            <TileButton
              key={tileProps.label}
              {...tileProps}
              isCompact
              isSelected={value === selectedValue}
              onPress={() => selectValue(value)}
            />
          ))}
        </ColumnGrid>
      </View>
    </Field>
  );
}
