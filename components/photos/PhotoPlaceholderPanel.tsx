import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/common/Text';
import { DARK_THEME, SIZES } from '@/constants/theme';

import { HouseDrawing } from './HouseDrawing';

/** Replaces a large photo. It is dark in both themes, as it lies under the light status bar. */
export function PhotoPlaceholderPanel({ message }: { message: string }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { paddingTop: top }]}>
      <HouseDrawing
        size={120}
        lineColor={DARK_THEME.hues.blue.text}
        wallColor={DARK_THEME.colors.header}
      />
      <Text variant="label" color="headerSecondaryText" isCompact style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    paddingHorizontal: SIZES.headerGutter,
    paddingBottom: 14,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: DARK_THEME.colors.accentTint,
  },
  message: { marginTop: -14, textAlign: 'center' },
});
