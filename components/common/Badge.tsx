import { StyleSheet, View } from 'react-native';

import { type Hue, RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Text } from './Text';

interface BadgeProps {
  label: string;
  /** Without a hue, the badge is white, for the navy header. */
  hue?: Hue;
}

export function Badge({ label, hue }: BadgeProps) {
  const { colors, hues } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: hue ? hues[hue].tint : colors.headerText }]}>
      <Text variant="badge" color="header" hue={hue} isCompact numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: RADII.badge },
});
