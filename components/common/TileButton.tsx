import { StyleSheet } from 'react-native';

import type { Emblem } from '@/constants/records';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import type { Action } from './Button';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TileButtonProps extends Action, Emblem {
  /** Makes the tile a radio button. */
  isSelected?: boolean;
  isCompact?: boolean;
}

/** A large choice with an icon. Tiles share the width of their row. */
export function TileButton({ label, onPress, icon, hue, isSelected, isCompact }: TileButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        isCompact && styles.compact,
        {
          backgroundColor: isSelected ? colors.accentTint : colors.card,
          borderColor: isSelected ? colors.accentText : colors.border,
        },
      ]}
    >
      {isCompact ? (
        <Icon name={icon} hue={hue} size={22} />
      ) : (
        <IconTile icon={icon} hue={hue} size={48} />
      )}
      <Text variant={isCompact ? 'badge' : 'label'} isCompact style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    paddingHorizontal: 6,
    paddingVertical: 14,
    borderRadius: RADII.card,
    borderWidth: 1,
    alignItems: 'center',
    gap: 9,
  },
  compact: {
    paddingHorizontal: 2,
    paddingVertical: 12,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    gap: 4,
  },
  label: { textAlign: 'center' },
});
