import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import type { Appearance } from '@/constants/preferences';
import { DARK_THEME, LIGHT_THEME, type Theme } from '@/constants/theme';

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useThemeForAppearance(appearance: Appearance): Theme {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}
