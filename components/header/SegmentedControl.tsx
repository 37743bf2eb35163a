import { StyleSheet, View } from 'react-native';

import type { Option } from '@/components/common/Chip';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { FIXED_COLORS, RADII, SIZES } from '@/constants/theme';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { playSelectionHaptic } from '@/services/device/haptics';

interface SegmentedControlProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const paddingHorizontal = useIsNarrowScreen() ? 8 : 10;

  function selectOption(option: Option<Value>): void {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            style={styles.target}
          >
            <View style={[styles.segment, { paddingHorizontal }, isSelected && styles.selected]}>
              <Text variant="label" color={isSelected ? 'header' : 'headerControlText'} isCompact>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets are taller than the visible track.
  control: { flexDirection: 'row', paddingHorizontal: 3, marginVertical: -3 },
  track: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderRadius: RADII.chip + 1,
    backgroundColor: FIXED_COLORS.headerControl,
  },
  target: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
  segment: {
    minHeight: 32,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: FIXED_COLORS.headerText },
});
