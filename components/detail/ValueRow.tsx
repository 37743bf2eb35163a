import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { SIZES } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { IconName } from '@/types/icons';

interface ValueRowProps {
  icon: IconName;
  label: string;
  value: string;
  onPress?: () => void;
}

/** A label and its value, for a `RowCard`. */
export function ValueRow({ icon, label, value, onPress }: ValueRowProps) {
  const isStacked = useHasLargeText();
  const content = (
    <>
      <Icon name={icon} size={19} />
      <View style={[styles.texts, !isStacked && styles.sideBySide]}>
        <Text color="secondaryText" style={!isStacked && styles.label}>
          {label}
        </Text>
        <Text variant="bodyStrong" style={!isStacked && styles.value}>
          {value}
        </Text>
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable feedback="fade" onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 9,
  },
  texts: { flex: 1 },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: 9 },
  label: { maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right' },
});
