import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SIZES } from '@/constants/theme';

import { Chip, type Option } from './Chip';

interface FilterChipsProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** A further filter control, shown before the chips. */
  leading?: ReactNode;
}

export function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
  leading,
}: FilterChipsProps<Value>) {
  return (
    <ScrollView
      horizontal
      // iOS ignores a tap on the status bar if two scroll views accept it.
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {leading}
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: SIZES.gutter, paddingVertical: 8, gap: 6, alignItems: 'center' },
  chips: { flexDirection: 'row', gap: 6 },
});
