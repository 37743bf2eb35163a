import type { PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION } from '@/constants/theme';
import type { PeriodDirection } from '@/utils/diaryPeriods';

import { IsSwipingContext } from './useSwipeGuard';

const ACTIVATION_DISTANCE = 14;
const SWIPE_DISTANCE = 70;
/** A quick flick counts as the distance that it would cover in this time. */
const PROJECTION_SECONDS = 0.1;

interface SwipePagerProps extends PropsWithChildren {
  onSwipe: (direction: PeriodDirection) => void;
  /** False while the content scrolls sideways itself. */
  isEnabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Its content follows a horizontal drag, then slides in from the other side as the new period. */
export function SwipePager({ onSwipe, isEnabled = true, style, children }: SwipePagerProps) {
  const { width } = useSafeAreaFrame();
  const translationX = useSharedValue(0);
  const isSwiping = useSharedValue(false);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(translationX.get()) / width,
    transform: [{ translateX: translationX.get() }],
  }));

  const panGesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => isSwiping.set(true))
    .onUpdate((event) => translationX.set(event.translationX))
    .onEnd((event, isCompleted) => {
      const distance = event.translationX + event.velocityX * PROJECTION_SECONDS;
      if (isCompleted && Math.abs(distance) > SWIPE_DISTANCE) {
        const direction = distance < 0 ? 1 : -1;
        scheduleOnRN(onSwipe, direction);
        translationX.set(direction * width);
      }
      translationX.set(withSpring(0, MOTION.spring));
      requestAnimationFrame(() => isSwiping.set(false));
    });

  return (
    <GestureDetector gesture={panGesture} touchAction={isEnabled ? 'pan-y' : 'auto'}>
      <View collapsable={false} style={style}>
        <Animated.View style={[style, animatedStyle]}>
          <IsSwipingContext value={isSwiping}>{children}</IsSwipingContext>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
