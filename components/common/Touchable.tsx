import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MOTION } from '@/constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** Receives no event, so any function without required parameters can be passed. */
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Buttons shrink when pressed. Full-width rows only fade. */
  feedback?: 'scale' | 'fade';
  children?: ReactNode;
}

export function Touchable({
  onPress,
  style,
  feedback = 'scale',
  ...pressableProps
}: TouchableProps) {
  const isMotionReduced = useReducedMotion();
  const pressedStyle = feedback === 'scale' && !isMotionReduced ? styles.scaled : styles.faded;

  return (
    <Pressable
      role="button"
      onPress={() => void onPress()}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  scaled: { opacity: 0.85, transform: [{ scale: MOTION.pressScale }] },
  faded: { opacity: 0.6 },
});
