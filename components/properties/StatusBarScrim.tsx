import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { FIXED_COLORS } from '@/constants/theme';

/** Keeps the light status bar legible on a bright sky. */
export function StatusBarScrim() {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={FIXED_COLORS.header} stopOpacity={0.7} />
            <Stop offset="1" stopColor={FIXED_COLORS.header} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
