import Ionicons from '@expo/vector-icons/Ionicons';

import { type ColorName, HEADER_HUES, type Hue } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { IconName } from '@/types/icons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Takes precedence over `color`. */
  hue?: Hue;
  /** Uses the bright form of `hue`, for the navy header and toasts. */
  isOnDark?: boolean;
}

/** Decorative: the enclosing control carries the label. */
export function Icon({ name, size = 20, color = 'secondaryText', hue, isOnDark }: IconProps) {
  const theme = useTheme();
  const hues = isOnDark ? HEADER_HUES : theme.hues;
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={hue ? hues[hue].text : theme.colors[color]}
    />
  );
}
