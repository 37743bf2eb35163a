import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { FIXED_COLORS, RADII } from '@/constants/theme';
import type { IconName } from '@/types/icons';

/** A short label that is legible on any photo. */
export function PhotoCaption({ icon, label }: { icon: IconName; label: string }) {
  return (
    <View style={styles.caption}>
      <Icon name={icon} size={15} color="headerText" />
      <Text variant="badge" color="headerText" isCompact numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexShrink: 1,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADII.badge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    backgroundColor: FIXED_COLORS.photoControl,
  },
  label: { flexShrink: 1 },
});
