import { StyleSheet, View } from 'react-native';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { FIXED_COLORS } from '@/constants/theme';
import { playThresholdHaptic } from '@/services/device/haptics';
import type { IconName } from '@/types/icons';

/** Releasing a row beyond this distance performs its action. */
export const SWIPE_THRESHOLD = 88;

const ACTION_WIDTH = 128;
const THRESHOLD_PROGRESS = SWIPE_THRESHOLD / ACTION_WIDTH;

interface SwipeActionProps {
  side: 'left' | 'right';
  label: string;
  icon: IconName;
  /** The revealed fraction of the action's width. */
  progress: SharedValue<number>;
}

/** The panel behind a swiped row. Screen readers use the checkbox and the form instead. */
export function SwipeAction({ side, label, icon, progress }: SwipeActionProps) {
  useAnimatedReaction(
    () => progress.get() >= THRESHOLD_PROGRESS,
    (isPastThreshold, wasPastThreshold) => {
      if (isPastThreshold && !wasPastThreshold) {
        scheduleOnRN(playThresholdHaptic);
      }
    },
  );

  return (
    <View aria-hidden style={[styles.action, styles[side]]}>
      <View style={styles.content}>
        <Icon name={icon} size={22} color="onAccent" />
        <Text variant="badge" color="onAccent" isCompact>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  action: { width: ACTION_WIDTH, justifyContent: 'center' },
  left: { alignItems: 'flex-start', backgroundColor: FIXED_COLORS.successFill },
  right: { alignItems: 'flex-end', backgroundColor: FIXED_COLORS.dangerFill },
  content: { width: SWIPE_THRESHOLD, alignItems: 'center', gap: 1 },
});
