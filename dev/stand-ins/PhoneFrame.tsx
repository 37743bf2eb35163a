import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useNow } from '@/hooks/useClock';
import { formatTime } from '@/utils/dates';
import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { SystemBanner } from './SystemBanner';

/** Equals the `max-width` in `public/index.html`. */
const MAX_PHONE_WIDTH = 430;
const PHONE_INSETS = { top: 47, bottom: 24, left: 0, right: 0 };

function StatusBar() {
  return (
    <View aria-hidden style={styles.statusBar}>
      <Text variant="bodyStrong" color="headerText" allowFontScaling={false} style={styles.clock}>
        {formatTime(useNow())}
      </Text>
      <Icon name="cellular" size={16} color="headerText" />
      <Icon name="wifi" size={17} color="headerText" />
      <Icon name="battery-full" size={21} color="headerText" />
    </View>
  );
}

/** Gives the preview a phone's safe-area insets and status bar. */
export function PhoneFrame({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();
  const frame = { x: 0, y: 0, width: Math.min(width, MAX_PHONE_WIDTH), height };

  return (
    <SafeAreaInsetsContext value={PHONE_INSETS}>
      <SafeAreaFrameContext value={frame}>{children}</SafeAreaFrameContext>
      <StatusBar />
      <SystemBanner />
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  statusBar: {
    position: 'absolute',
    top: 0,
    left: 30,
    right: 26,
    height: PHONE_INSETS.top,
    paddingTop: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    pointerEvents: 'none',
  },
  clock: { flex: 1 },
});
