import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { playSelectionHaptic } from '@/services/device/haptics';

import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();

  function toggleValue(): void {
    playSelectionHaptic();
    onChange(!value);
  }

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      disabled={isDisabled}
      onPress={toggleValue}
      trailing={
        <View
          style={[
            styles.track,
            value ? styles.trackOn : { backgroundColor: colors.strongBorder },
            isDisabled && styles.disabled,
          ]}
        >
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: 15 },
  trackOn: { alignItems: 'flex-end', backgroundColor: FIXED_COLORS.accent },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: FIXED_COLORS.onAccent },
  disabled: { opacity: 0.45 },
});
