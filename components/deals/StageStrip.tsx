import { useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { SIZES } from '@/constants/theme';
import type { DealStage } from '@/types/records';

import { StageArrow, type StageStep } from './StageArrow';

const NEXT_STAGE_VISIBLE_WIDTH = 80;

interface StageStripProps {
  steps: StageStep[];
  /** Kept in view, with the start of the next stage. */
  activeStage: DealStage;
  onSelect: (stage: DealStage) => void;
}

/** A scrolling row of stage arrows, for the navy header. */
export function StageStrip({ steps, activeStage, onSelect }: StageStripProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const screenWidth = useSafeAreaFrame().width;
  const [layouts, setLayouts] = useState<Partial<Record<DealStage, LayoutRectangle>>>({});
  const activeLayout = layouts[activeStage];

  useEffect(() => {
    if (activeLayout) {
      const visibleEnd = activeLayout.x + activeLayout.width + NEXT_STAGE_VISIBLE_WIDTH;
      scrollViewRef.current?.scrollTo({
        x: Math.max(visibleEnd - screenWidth, 0),
        animated: !isMotionReduced,
      });
    }
  }, [activeLayout, screenWidth, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {steps.map((step, index) => (
        <StageArrow
          key={step.stage}
          step={step}
          isFirst={index === 0}
          layout={layouts[step.stage]}
          onLayout={(layout) => setLayouts((current) => ({ ...current, [step.stage]: layout }))}
          onPress={() => onSelect(step.stage)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SIZES.headerGutter },
  content: { paddingHorizontal: SIZES.headerGutter },
});
