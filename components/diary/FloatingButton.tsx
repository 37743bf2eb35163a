import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Action } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { SHADOWS, SIZES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { IconName } from '@/types/icons';

interface FloatingButtonProps extends Action {
  'aria-label'?: string;
  icon: IconName;
  /** Sets the absolute position. */
  style: StyleProp<ViewStyle>;
}

export function FloatingButton({ label, icon, style, ...touchableProps }: FloatingButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable {...touchableProps} style={[styles.target, style]}>
      <View style={[styles.button, { backgroundColor: colors.card, borderColor: colors.border }]}>
        <Icon name={icon} size={16} color="accentText" />
        <Text variant="label" color="accentText" isCompact>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', minHeight: SIZES.touchTarget, justifyContent: 'center' },
  button: {
    minHeight: 36,
    paddingHorizontal: 12,
    borderRadius: 18,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    boxShadow: SHADOWS.floating,
  },
});
