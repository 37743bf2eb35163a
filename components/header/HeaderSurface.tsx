import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED_COLORS, SIZES } from '@/constants/theme';

const CIRCLE_SIZE = 220;

/** The navy area at the top of every screen. It extends under the status bar. */
export function HeaderSurface({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.surface, { paddingTop: top + 6 }, style]}>
      <View style={styles.decoration}>
        <View style={styles.circle} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    paddingHorizontal: SIZES.headerGutter,
    paddingBottom: 13,
    gap: 10,
    backgroundColor: FIXED_COLORS.header,
  },
  decoration: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  circle: {
    position: 'absolute',
    top: -50,
    right: -40,
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
    backgroundColor: FIXED_COLORS.headerCircle,
  },
});
