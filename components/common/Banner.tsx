import { StyleSheet } from 'react-native';

import type { Emblem } from '@/constants/records';
import { SIZES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface BannerContent extends Emblem {
  message: string;
  /** Short text at the end of the banner. */
  note: string;
}

/** A full-width strip below a screen's header. */
export function Banner({
  icon,
  hue,
  message,
  note,
  onPress,
}: BannerContent & { onPress: () => void }) {
  const { hues } = useTheme();

  return (
    <Touchable
      aria-live="polite"
      feedback="fade"
      onPress={onPress}
      style={[styles.banner, { backgroundColor: hues[hue].tint }]}
    >
      <Icon name={icon} hue={hue} />
      <Text variant="label" hue={hue} isCompact style={styles.message}>
        {message}
      </Text>
      {note ? (
        <Text variant="label" hue={hue} isCompact style={styles.note}>
          {note}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SIZES.headerGutter,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 9,
  },
  message: { flex: 1 },
  note: { textAlign: 'right' },
});
