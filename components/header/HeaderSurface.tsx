import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED_COLORS, SIZES } from '@/constants/theme';

const CIRCLE_SIZE = 220;

interface HeaderSurfaceProps extends PropsWithChildren {
  /** The height of the surface above that this one continues, so that their circle lines up. */
  offsetTop?: number;
  style?: StyleProp<ViewStyle>;
}

/** The navy area at the top of every screen. It extends under the status bar. */
export function HeaderSurface({ offsetTop = 0, style, children }: HeaderSurfaceProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.surface, { paddingTop: top + 6 }, style]}>
      <View style={styles.decoration}>
        <View style={[styles.circle, { marginTop: -offsetTop }]} />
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
