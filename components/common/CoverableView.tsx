import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

interface CoverableViewProps extends PropsWithChildren {
  isCovered: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Fills its parent. Screen readers skip it while a sheet, dialog or the lock screen covers it. */
export function CoverableView({ isCovered, style, children }: CoverableViewProps) {
  // A collapsable view exists natively only while hidden, so each change would detach and reattach
  // its children, which then lose their focus and, on Android, their screens' fragments.
  return (
    <View aria-hidden={isCovered} collapsable={false} style={[styles.fill, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
