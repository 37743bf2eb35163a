import max from 'lodash/max';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastAnimationConfig, type ToastConfig } from 'react-native-toast-message';

import { SIZES } from '@/constants/theme';
import { useDependencies } from '@/context/DependenciesContext';
import { useHasOpenSheet } from '@/hooks/sheetStore';
import { clearToastContent, type ToastContent, useToastStore } from '@/hooks/toast';
import { useBottomLayout } from '@/hooks/useBottomLayout';
import { useToastAnchorStore } from '@/hooks/useToastAnchor';

import { ToastCard } from './ToastCard';

const NO_ANIMATION: ToastAnimationConfig = { type: 'timing', duration: 0 };

function TopToast(content: ToastContent) {
  useEffect(() => () => useToastStore.setState({ topHeight: 0 }), []);
  return (
    <View
      onLayout={(event) => useToastStore.setState({ topHeight: event.nativeEvent.layout.height })}
      style={styles.frame}
    >
      <ToastCard {...content} />
    </View>
  );
}

/** Stays above the keyboard, which the library does only on iOS. */
function BottomToast(content: ToastContent) {
  const { aboveBarOffset } = useBottomLayout();
  const anchors = useToastAnchorStore((state) => state.anchors);
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const anchorOffset = max(anchors.map((anchor) => anchor.bottomOffset)) ?? aboveBarOffset;
  const paddingBottom = Math.max(anchorOffset, keyboardHeight + SIZES.cardGap);
  // A warning's text needs the full width.
  const isBesideAddButton =
    content.tone !== 'warning' && anchors.some((anchor) => anchor.type === 'addButton');

  return (
    <View style={[styles.frame, { paddingBottom }]}>
      <ToastCard {...content} isBesideAddButton={isBesideAddButton} />
    </View>
  );
}

// The library keeps a hidden toast mounted, where its button would stay focusable.
const TOAST_CONFIG: ToastConfig = {
  success: ({ isVisible, position, props }) => {
    const PositionedToast = position === 'bottom' ? BottomToast : TopToast;
    return isVisible && <PositionedToast {...props} />;
  },
};

/** Moves the toast as sheets open and close, so that it covers neither a form nor a header. */
export function ToastHost() {
  const { systemUi } = useDependencies();
  const { top } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const content = useToastStore((state) => state.content);
  // An error lasts long, and at the bottom would cover "+" or a form's links.
  const position = useHasOpenSheet() || content?.tone === 'error' ? 'top' : 'bottom';

  useEffect(() => {
    if (content) {
      Toast.show({ props: content, position, visibilityTime: content.hideAtMs - Date.now() });
    }
  }, [content, position]);

  useEffect(() => {
    if (content) {
      systemUi.announceMessage(`${content.message} ${content.detail ?? ''}`.trim());
    }
  }, [content, systemUi]);

  useEffect(() => clearToastContent, []);

  return (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      avoidKeyboard={false}
      topOffset={top}
      bottomOffset={0}
      onHide={clearToastContent}
    />
  );
}

const styles = StyleSheet.create({
  // Taps pass through to the screen or sheet below, except on the action.
  frame: { alignSelf: 'stretch', pointerEvents: 'box-none' },
});
