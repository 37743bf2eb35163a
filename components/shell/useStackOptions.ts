import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/context/ThemeContext';

export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    animation: isMotionReduced ? 'fade' : 'default',
    contentStyle: { backgroundColor: colors.page },
  };
}
