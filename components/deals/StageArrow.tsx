import type { ReactNode } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { Polygon, Svg } from 'react-native-svg';

import { Touchable } from '@/components/common/Touchable';
import { FIXED_COLORS, RADII } from '@/constants/theme';
import type { DealStage } from '@/types/records';

const TIP_WIDTH = 10;
const ARROW_GAP = 3;

export interface StageStep {
  stage: DealStage;
  accessibleLabel: string;
  fill: keyof typeof FIXED_COLORS;
  content: ReactNode;
}

interface StageArrowProps {
  step: StageStep;
  isFirst: boolean;
  /** Undefined until the arrow is measured. */
  layout: LayoutRectangle | undefined;
  onLayout: (layout: LayoutRectangle) => void;
  onPress: () => void;
}

function buildPolygonPoints({ width, height }: LayoutRectangle, notchDepth: number): string {
  const tipStart = width - TIP_WIDTH;
  const middle = height / 2;
  return `0,0 ${tipStart},0 ${width},${middle} ${tipStart},${height} 0,${height} ${notchDepth},${middle}`;
}

export function StageArrow({ step, isFirst, layout, onLayout, onPress }: StageArrowProps) {
  return (
    <Touchable
      aria-label={step.accessibleLabel}
      feedback="fade"
      onLayout={(event) => onLayout(event.nativeEvent.layout)}
      onPress={onPress}
      style={[styles.arrow, isFirst && styles.first]}
    >
      {layout && (
        <Svg width={layout.width} height={layout.height} style={styles.shape}>
          <Polygon
            points={buildPolygonPoints(layout, isFirst ? 0 : TIP_WIDTH)}
            fill={FIXED_COLORS[step.fill]}
          />
        </Svg>
      )}
      <View>{step.content}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  arrow: {
    minHeight: 48,
    marginLeft: ARROW_GAP - TIP_WIDTH,
    paddingLeft: TIP_WIDTH + 10,
    paddingRight: TIP_WIDTH + 9,
    paddingVertical: 6,
    justifyContent: 'center',
  },
  first: {
    marginLeft: 0,
    paddingLeft: 12,
    borderTopLeftRadius: RADII.chip,
    borderBottomLeftRadius: RADII.chip,
    overflow: 'hidden',
  },
  shape: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
