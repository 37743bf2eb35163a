import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastAnimationConfig, type ToastConfig } from 'react-native-toast-message';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import type { Emblem } from '@/constants/records';
import { RADII, SHADOWS, SIZES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useTopSheetId } from '@/hooks/sheetStore';
import { hideToast, positionToast, type ToastContent, useTopToastStore } from '@/hooks/toast';
import { useBottomLayout } from '@/hooks/useBottomLayout';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

const TONE_EMBLEMS: Record<NonNullable<ToastContent['tone']>, Emblem> = {
  success: { icon: 'checkmark-circle', hue: 'green' },
  warning: { icon: 'warning', hue: 'amber' },
  error: { icon: 'alert-circle', hue: 'red' },
};

const NO_ANIMATION: ToastAnimationConfig = { type: 'timing', duration: 0 };

function ToastCard({
  tone = 'success',
  message,
  detail,
  action,
  isBesideAddButton = false,
}: ToastContent & { isBesideAddButton?: boolean }) {
  const { colors } = useTheme();
  const { icon, hue } = TONE_EMBLEMS[tone];
  const hasIcon = !(useIsNarrowScreen() && isBesideAddButton);

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <View
      role="status"
      style={[
        styles.card,
        { backgroundColor: colors.toast, borderColor: colors.headerControlBorder },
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
          onPress={runAction}
        />
      )}
    </View>
  );
}

function TopToast({ content }: { content: ToastContent }) {
  useEffect(() => () => useTopToastStore.setState({ height: 0 }), []);
  return (
    <View
      onLayout={(event) => useTopToastStore.setState({ height: event.nativeEvent.layout.height })}
      style={styles.frame}
    >
      <ToastCard {...content} />
    </View>
  );
}

/** Stays above the keyboard, which the library does only on iOS. */
function BottomToast({ content }: { content: ToastContent }) {
  const { aboveBarOffset } = useBottomLayout();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const paddingBottom = Math.max(keyboardHeight + SIZES.cardGap - aboveBarOffset, 0);
  const hasOpenSheet = useTopSheetId() !== undefined;
  const { tone = 'success' } = content;

  useEffect(() => {
    if (hasOpenSheet) {
      positionToast(content);
    }
  }, [hasOpenSheet, content]);

  return (
    <View style={[styles.frame, { paddingBottom }]}>
      <ToastCard {...content} isBesideAddButton={tone === 'success'} />
    </View>
  );
}

// The library keeps a hidden toast mounted, where its button would stay focusable.
const TOAST_CONFIG: ToastConfig = {
  success: ({ isVisible, position, props }) => {
    const PositionedToast = position === 'bottom' ? BottomToast : TopToast;
    return isVisible && <PositionedToast content={props} />;
  },
};

export function ToastHost() {
  const { aboveBarOffset } = useBottomLayout();
  const { top } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      avoidKeyboard={false}
      topOffset={top}
      bottomOffset={aboveBarOffset}
    />
  );
}

const styles = StyleSheet.create({
  // Taps pass through to the screen or sheet below, except on the action.
  frame: { alignSelf: 'stretch', pointerEvents: 'box-none' },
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
