import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Action } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { RADII, SHADOWS, SIZES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { IconName } from '@/types/icons';

interface FloatingButtonProps extends Action {
  'aria-label': string;
  icon: IconName;
  /** A small button fits the width of the time axis. */
  size: 'small' | 'regular';
  /** Sets the absolute position. */
  style: StyleProp<ViewStyle>;
}

export function FloatingButton({
  label,
  icon,
  size,
  style,
  ...touchableProps
}: FloatingButtonProps) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.accentTint, borderColor: colors.accentText };
  return (
    <Touchable {...touchableProps} style={[styles.target, style]}>
      <View style={[styles.button, styles[size], colorStyle]}>
        <Icon name={icon} size={size === 'small' ? 13 : 17} color="accentText" />
        <Text variant="label" color="accentText" isCompact>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
  },
  button: {
    borderRadius: RADII.tabBar,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  small: { minHeight: 28, paddingHorizontal: 5, gap: 1 },
  regular: { minHeight: 40, paddingHorizontal: 14, gap: 6, boxShadow: SHADOWS.floating },
});
