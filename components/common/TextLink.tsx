import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { SIZES } from '@/constants/theme';

import type { Action } from './Button';
import { Text, type TextProps } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextLinkProps
  extends
    Action,
    Pick<TextProps, 'variant' | 'color' | 'hue' | 'isCompact' | 'aria-label'>,
    Pick<TouchableProps, 'cancelable'> {
  style?: StyleProp<ViewStyle>;
}

export function TextLink({
  label,
  onPress,
  variant = 'label',
  color = 'accentText',
  hue,
  isCompact,
  style,
  ...touchableProps
}: TextLinkProps) {
  return (
    <Touchable {...touchableProps} feedback="fade" onPress={onPress} style={[styles.link, style]}>
      <Text variant={variant} color={color} hue={hue} isCompact={isCompact}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
