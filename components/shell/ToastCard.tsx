import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import type { Emblem } from '@/constants/records';
import { HEADER_HUES, RADII, SHADOWS, SIZES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { hideToast, type ToastContent } from '@/hooks/toast';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

const TONE_EMBLEMS: Record<NonNullable<ToastContent['tone']>, Emblem> = {
  success: { icon: 'checkmark-circle', hue: 'green' },
  warning: { icon: 'warning', hue: 'amber' },
  error: { icon: 'alert-circle', hue: 'red' },
};

export function ToastCard({
  tone = 'success',
  message,
  detail,
  action,
  isBesideAddButton,
}: ToastContent & { isBesideAddButton?: boolean }) {
  const { colors } = useTheme();
  const { icon, hue } = TONE_EMBLEMS[tone];
  const borderColor = tone === 'success' ? colors.headerControlBorder : HEADER_HUES[hue].text;
  const hasIcon = !(useIsNarrowScreen() && isBesideAddButton);

  function handleActionPress(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <View
      role="status"
      style={[
        styles.card,
        { backgroundColor: colors.toast, borderColor },
        isBesideAddButton && styles.besideAddButton,
      ]}
    >
      <View style={styles.content}>
        {hasIcon && <Icon name={icon} hue={hue} isOnDark />}
        <View style={styles.text}>
          <Text color="headerText" isCompact style={styles.message}>
            {message}
          </Text>
          {detail ? (
            <Text variant="secondary" color="headerSecondaryText" isCompact numberOfLines={4}>
              {detail}
            </Text>
          ) : null}
        </View>
      </View>
      {action && (
        <TextLink
          label={action.label}
          variant="bodyStrong"
          color="toastAction"
          isCompact
          // The toast's swipe would otherwise take over a tap that moves by two points.
          cancelable={false}
          onPress={handleActionPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: SIZES.addButton - 2,
    marginHorizontal: SIZES.gutter,
    paddingHorizontal: SIZES.gutter,
    borderRadius: RADII.button,
    borderWidth: 1,
    flexDirection: 'row',
    // A long action moves below the message instead of narrowing it.
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'box-none',
  },
  besideAddButton: { marginRight: SIZES.addButton + 2 * SIZES.gutter },
  content: {
    flexGrow: 1,
    flexBasis: 120,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
  message: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
});
