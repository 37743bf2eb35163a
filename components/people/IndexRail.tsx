import clamp from 'lodash/clamp';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type AccessibilityActionEvent,
  type GestureResponderEvent,
  Keyboard,
  StyleSheet,
  View,
} from 'react-native';

import { Text } from '@/components/common/Text';
import { FIXED_COLORS, RADII, SHADOWS, SIZES, TYPOGRAPHY } from '@/constants/theme';
import { useBottomLayout } from '@/hooks/useBottomLayout';
import { playSelectionHaptic } from '@/services/device/haptics';
import { INDEX_LETTERS } from '@/utils/peopleIndex';

/** The rail's touch target extends beyond this, over the cards' padding but not their buttons. */
export const RAIL_GUTTER = 31;

const LETTER_HEIGHT = TYPOGRAPHY.badge.lineHeight;
const MAX_RAIL_HEIGHT = INDEX_LETTERS.length * LETTER_HEIGHT;
const MIN_LABEL_SPACING = 12;
const BUBBLE_SIZE = 56;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface IndexRailProps {
  letter: string;
  onSelect: (letter: string) => void;
}

function clampLetterIndex(index: number): number {
  return clamp(index, 0, INDEX_LETTERS.length - 1);
}

export function IndexRail({ letter, onSelect }: IndexRailProps) {
  const { t } = useTranslation();
  const { tabContentPadding } = useBottomLayout();
  const [height, setHeight] = useState(MAX_RAIL_HEIGHT);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  // On Android, `locationY` is unreliable once a touch leaves its view.
  const railTopRef = useRef(0);

  const letterIndex = INDEX_LETTERS.indexOf(letter);
  const letterSpacing = height / INDEX_LETTERS.length;
  // A short rail labels only some letters, and a drag still reaches all of them.
  const labelInterval = Math.ceil(MIN_LABEL_SPACING / letterSpacing);

  function handleTouchMove({ nativeEvent }: GestureResponderEvent): void {
    const offset = nativeEvent.pageY - railTopRef.current;
    const index = clampLetterIndex(Math.floor(offset / letterSpacing));
    if (index !== touchedIndex) {
      playSelectionHaptic();
      setTouchedIndex(index);
      onSelect(INDEX_LETTERS[index]);
    }
  }

  function handleTouchStart(event: GestureResponderEvent): void {
    Keyboard.dismiss();
    railTopRef.current = event.nativeEvent.pageY - event.nativeEvent.locationY;
    handleTouchMove(event);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSelect(INDEX_LETTERS[clampLetterIndex(letterIndex + step)]);
  }

  return (
    <View
      accessible
      // `role="slider"` sets no iOS trait, so VoiceOver could not adjust it.
      accessibilityRole="adjustable"
      aria-label={t('people.index')}
      aria-valuetext={letter}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleTouchStart}
      onResponderMove={handleTouchMove}
      onResponderRelease={() => setTouchedIndex(null)}
      onResponderTerminate={() => setTouchedIndex(null)}
      style={[styles.rail, { bottom: tabContentPadding }]}
    >
      <View aria-hidden style={styles.labels}>
        {INDEX_LETTERS.map(
          (label, index) =>
            index % labelInterval === 0 && (
              <Text
                key={label}
                variant="badge"
                color="accentText"
                allowFontScaling={false}
                style={[styles.label, { top: (index + 0.5) * letterSpacing - LETTER_HEIGHT / 2 }]}
              >
                {label}
              </Text>
            ),
        )}
        {touchedIndex !== null && (
          <View
            style={[
              styles.bubble,
              { top: Math.max((touchedIndex + 0.5) * letterSpacing - BUBBLE_SIZE / 2, 0) },
            ]}
          >
            <Text variant="title" color="onAccent" allowFontScaling={false}>
              {INDEX_LETTERS[touchedIndex]}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    position: 'absolute',
    top: 4,
    right: 0,
    width: SIZES.touchTarget,
    maxHeight: MAX_RAIL_HEIGHT,
    userSelect: 'none',
  },
  labels: { flex: 1, pointerEvents: 'none' },
  label: { position: 'absolute', right: 0, width: RAIL_GUTTER, textAlign: 'center' },
  bubble: {
    position: 'absolute',
    right: 96,
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    borderRadius: RADII.card,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: FIXED_COLORS.accent,
    boxShadow: SHADOWS.addButton,
  },
});
