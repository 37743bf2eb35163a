import { StyleSheet, View } from 'react-native';

import type { Emblem } from '@/constants/records';
import { useTheme } from '@/context/ThemeContext';

import { Icon } from './Icon';

export function IconTile({ icon, hue, size = 40 }: Emblem & { size?: number }) {
  const { hues } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: hues[hue].tint },
      ]}
    >
      <Icon name={icon} hue={hue} size={size * 0.48} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
