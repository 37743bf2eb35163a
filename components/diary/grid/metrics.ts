import clamp from 'lodash/clamp';
import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE, SIZES } from '@/constants/theme';
import { MIN_BLOCK_MINUTES, MINUTES_PER_DAY } from '@/utils/diaryLayout';

const AXIS_WIDTH = 52;

/** A block's dimensions divided by `GridMetrics.scale`, to compare with unscaled text sizes. */
export interface BlockSize {
  width: number;
  height: number;
}

interface GridMetrics {
  /** The grid grows with the system's text size, so that a block keeps room for its lines. */
  scale: number;
  minuteHeight: number;
  /** Includes room for a minimum-height block that starts just before midnight. */
  gridHeight: number;
  axisWidth: number;
}

export function useGridMetrics(): GridMetrics {
  const scale = clamp(useWindowDimensions().fontScale, 1, COMPACT_FONT_SCALE);
  const minuteHeight = (SIZES.diaryHour * scale) / 60;
  return {
    scale,
    minuteHeight,
    gridHeight: (MINUTES_PER_DAY + MIN_BLOCK_MINUTES) * minuteHeight,
    axisWidth: AXIS_WIDTH * scale,
  };
}
