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
import { insertEmailBreaks } from '@/utils/emailBreaks';

export interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  /** Takes precedence over `color`. */
  hue?: Hue;
  /** Limits scaling, for text in a bar or header. */
  isCompact?: boolean;
}

/** The label hides the inserted breaks from screen readers. Selectable text can be copied, so has none. */
function getEmailProps({ children, selectable }: NativeTextProps): NativeTextProps | null {
  return typeof children === 'string' && children.includes('@') && !selectable
    ? { children: insertEmailBreaks(children), 'aria-label': children }
    : null;
}

export function Text({ variant = 'body', color, hue, isCompact, style, ...textProps }: TextProps) {
  const { colors, hues } = useTheme();
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'secondaryText' : 'text';

  return (
    <NativeText
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: hue ? hues[hue].text : colors[color ?? defaultColor] },
        style,
      ]}
      {...textProps}
      {...getEmailProps(textProps)}
    />
  );
}
