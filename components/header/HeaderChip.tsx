import { StyleSheet, View } from 'react-native';

import type { Action } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { FIXED_COLORS, RADII, SIZES } from '@/constants/theme';

interface HeaderChipProps extends Action {
  /** A `menu` chip has a chevron and opens a sheet. A `toggle` chip switches on and off. */
  behavior: 'menu' | 'toggle' | 'button';
  isActive?: boolean;
}

export function HeaderChip({ label, onPress, behavior, isActive = false }: HeaderChipProps) {
  const textColor = isActive ? 'header' : 'headerControlText';
  return (
    <Touchable
      role={behavior === 'toggle' ? 'switch' : 'button'}
      aria-checked={behavior === 'toggle' ? isActive : undefined}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isActive && styles.active]}>
        <Text variant="label" color={textColor} isCompact numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {behavior === 'menu' && <Icon name="chevron-down" size={14} color={textColor} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    marginVertical: -3,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 38,
    paddingHorizontal: 10,
    borderRadius: RADII.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    backgroundColor: FIXED_COLORS.headerControl,
  },
  active: { backgroundColor: FIXED_COLORS.headerText },
  label: { flexShrink: 1 },
});
