import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { IconName } from '@/types/icons';

import { IconRow } from './IconRow';

interface ValueRowProps {
  icon: IconName;
  label: string;
  value: string;
  onPress?: () => void;
}

/** A label and its value, for a `RowCard`. */
export function ValueRow({ icon, label, value, onPress }: ValueRowProps) {
  const isStacked = useHasLargeText();
  return (
    <IconRow icon={icon} onPress={onPress}>
      <View style={[styles.texts, !isStacked && styles.sideBySide]}>
        <Text color="secondaryText" style={!isStacked && styles.label}>
          {label}
        </Text>
        <Text variant="bodyStrong" style={!isStacked && styles.value}>
          {value}
        </Text>
      </View>
      {onPress && <Icon name="chevron-forward" size={18} />}
    </IconRow>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: 9 },
  label: { maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right' },
});
