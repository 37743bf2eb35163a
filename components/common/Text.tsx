import type { Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  type ColorName,
  COMPACT_FONT_SCALE,
  type Hue,
  MAX_FONT_SCALE,
  TYPOGRAPHY,
} from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { EmailText } from './EmailText';

export interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  /** Takes precedence over `color`. */
  hue?: Hue;
  /** Limits scaling, for text in a bar or header. */
  isCompact?: boolean;
}

export function Text({
  variant = 'body',
  color,
  hue,
  isCompact,
  style,
  children,
  ...textProps
}: TextProps) {
  const { colors, hues } = useTheme();
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'secondaryText' : 'text';
  const textColor = hue ? hues[hue].text : colors[color ?? defaultColor];
  const nativeProps = {
    maxFontSizeMultiplier: isCompact ? COMPACT_FONT_SCALE : MAX_FONT_SCALE,
    style: [TYPOGRAPHY[variant], { color: textColor }, style],
    ...textProps,
  };

  // A copy of selectable text would include the invisible characters that `EmailText` inserts.
  return typeof children === 'string' && children.includes('@') && !textProps.selectable ? (
    <EmailText {...nativeProps}>{children}</EmailText>
  ) : (
    <NativeText {...nativeProps}>{children}</NativeText>
  );
}
