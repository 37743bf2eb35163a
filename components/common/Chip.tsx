import { StyleSheet, View } from 'react-native';

import { RADII, SIZES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { playSelectionHaptic } from '@/services/device/haptics';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps extends Action {
  isSelected: boolean;
  /** A `button` chip opens a menu, and has a chevron. */
  role?: 'radio' | 'checkbox' | 'button';
}

export function Chip({ label, onPress, isSelected, role = 'radio' }: ChipProps) {
  const { colors } = useTheme();
  const textColor = isSelected ? 'onAccent' : 'labelText';

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          {
            backgroundColor: isSelected ? colors.accent : colors.card,
            borderColor: isSelected ? colors.accent : colors.border,
          },
        ]}
      >
        <Text variant="label" color={textColor} style={styles.label}>
          {label}
        </Text>
        {role === 'button' && <Icon name="chevron-down" size={14} color={textColor} isInline />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    paddingVertical: 3,
    justifyContent: 'center',
  },
  chip: {
    paddingHorizontal: 12,
    paddingVertical: 8.5,
    borderRadius: RADII.chip,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  label: { flexShrink: 1 },
});
