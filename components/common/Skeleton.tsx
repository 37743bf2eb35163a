import times from 'lodash/times';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADII, SIZES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Card } from './Card';

const PULSE_DURATION_MS = 700;

export function Skeleton({ rowCount = 6 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const fill = { backgroundColor: useTheme().colors.border };
  const opacity = useSharedValue(useReducedMotion() ? 1 : 0.4);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, pulseStyle]}
    >
      {times(rowCount, (index) => (
        <Card key={index} style={styles.row}>
          <View style={[styles.avatar, fill]} />
          <View style={styles.lines}>
            <View style={[styles.longLine, fill]} />
            <View style={[styles.shortLine, fill]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { padding: SIZES.gutter, gap: SIZES.cardGap },
  row: { padding: 12, flexDirection: 'row', alignItems: 'center', gap: 12 },
  avatar: { width: SIZES.avatar, height: SIZES.avatar, borderRadius: RADII.input },
  lines: { flex: 1, gap: 9 },
  longLine: { width: '62%', height: 13, borderRadius: RADII.badge },
  shortLine: { width: '38%', height: 10, borderRadius: RADII.badge },
});
