import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, RADII, SIZES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { IconName } from '@/types/icons';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Reaches the size of a chip's label at 200%, and leaves a footer room for two buttons. */
const MAX_LABEL_SCALE = 1.7;

const VARIANTS = {
  primary: { fill: 'accent', border: 'accent', text: 'onAccent' },
  secondary: { fill: 'card', border: 'border', text: 'text' },
  outlined: { fill: 'card', border: 'accentText', text: 'accentText' },
  destructive: { fill: 'dangerFill', border: 'dangerFill', text: 'onAccent' },
} satisfies Record<string, Record<string, ColorName>>;

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, border, text } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={text} isInline />}
      <Text
        variant={variant === 'secondary' ? 'bodyStrong' : 'cardTitle'}
        color={text}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADII.button,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  disabled: { opacity: 0.45 },
});
