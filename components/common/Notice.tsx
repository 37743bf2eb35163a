import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type Hue, RADII, SIZES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { IconName } from '@/types/icons';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_MESSAGE_WIDTH = 150;

interface NoticeProps {
  message: string;
  hue?: Hue;
  icon?: IconName;
  action?: Action;
}

export function Notice({ message, hue = 'amber', icon = 'warning-outline', action }: NoticeProps) {
  const { hues } = useTheme();
  const hasLargeText = useHasLargeText();
  const flexBasis = MIN_MESSAGE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: hues[hue].tint }]}>
      {!hasLargeText && <Icon name={icon} hue={hue} size={19} isInline />}
      <View style={styles.body}>
        <Text variant="label" hue={hue} style={[styles.message, { flexBasis }]}>
          {message}
        </Text>
        {action && (
          <Touchable feedback="fade" onPress={action.onPress} style={styles.action}>
            <Text variant="label" hue={hue} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: 12,
    borderRadius: RADII.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  // A long action moves below the message instead of narrowing it.
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: 11, fontWeight: '600' },
  action: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  actionLabel: { paddingVertical: 11, textDecorationLine: 'underline' },
});
