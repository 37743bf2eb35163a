import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Hue, SIZES } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'disabled' | 'aria-checked' | 'accessibilityHint' | 'onLongPress'
> {
  title: string;
  titleHue?: Hue;
  subtitle?: string;
  /** A decorative tile, omitted with large text. If `role` is checkbox, it is the box and stays. */
  leading?: ReactNode;
  /** After the text, or below it with large text. */
  badge?: ReactNode;
  /** Inside the pressable area. A pressable row with nothing after its text has a chevron. */
  trailing?: ReactNode;
  /** A separate control beside the pressable area, such as a call button or a switch. */
  control?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleHue,
  subtitle,
  leading,
  badge,
  trailing,
  control,
  onPress,
  ...touchableProps
}: ListRowProps) {
  const hasLargeText = useHasLargeText();
  const isLeadingVisible = !hasLargeText || touchableProps.role === 'checkbox';
  const hasChevron = onPress && trailing === undefined && !control && !badge;
  const content = (
    <>
      {isLeadingVisible && leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" hue={titleHue} numberOfLines={hasLargeText ? 4 : 2}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {hasLargeText && badge ? <View style={styles.stackedBadge}>{badge}</View> : null}
      </View>
      {!hasLargeText && badge}
      {hasChevron ? <Icon name="chevron-forward" size={18} /> : trailing}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable feedback="fade" onPress={onPress} style={styles.content} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: SIZES.control,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 11,
  },
  text: { flex: 1, gap: 1 },
  stackedBadge: { marginTop: 4, alignItems: 'flex-start' },
  control: { marginLeft: -6, paddingRight: 12 },
});
