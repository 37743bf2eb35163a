import Ionicons from '@expo/vector-icons/Ionicons';

import { type ColorName, HEADER_HUES, type Hue } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { IconName } from '@/types/icons';

const MAX_INLINE_SCALE = 1.6;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Takes precedence over `color`. */
  hue?: Hue;
  /** Uses the bright form of `hue`, for the navy header and toasts. */
  isOnDark?: boolean;
  /** Scales with the system's text size, for an icon in a line of text. */
  isInline?: boolean;
}

/** Decorative: the enclosing control carries the label. */
export function Icon({
  name,
  size = 20,
  color = 'secondaryText',
  hue,
  isOnDark,
  isInline = false,
}: IconProps) {
  const theme = useTheme();
  const hues = isOnDark ? HEADER_HUES : theme.hues;
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={MAX_INLINE_SCALE}
      color={hue ? hues[hue].text : theme.colors[color]}
    />
  );
}
