import { StyleSheet, View } from 'react-native';

import type { Action } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { Emblem } from '@/constants/records';
import { FIXED_COLORS, RADII } from '@/constants/theme';

export interface HeaderAction extends Action, Emblem {
  isDisabled?: boolean;
}

/** The row of shortcuts in a detail screen's header. */
export function ActionRow({ actions }: { actions: HeaderAction[] }) {
  return (
    <View style={styles.row}>
      {actions.map(({ label, onPress, icon, hue, isDisabled }) => (
        <Touchable
          key={label}
          disabled={isDisabled}
          onPress={onPress}
          style={[styles.action, isDisabled && styles.disabled]}
        >
          <Icon name={icon} hue={hue} size={22} isOnDark />
          <Text variant="badge" color="headerText" isCompact style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 7 },
  action: {
    flex: 1,
    minHeight: 56,
    paddingVertical: 8,
    borderRadius: RADII.input,
    alignItems: 'center',
    gap: 2,
    backgroundColor: FIXED_COLORS.headerControl,
  },
  label: { textAlign: 'center', letterSpacing: -0.2 },
  disabled: { opacity: 0.4 },
});
