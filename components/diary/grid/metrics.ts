import clamp from 'lodash/clamp';
import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE, SIZES } from '@/constants/theme';

const AXIS_WIDTH = 52;

/** A block's dimensions divided by `GridMetrics.scale`, to compare with unscaled text sizes. */
export interface BlockSize {
  width: number;
  height: number;
}

interface GridMetrics {
  /** The grid grows with the system's text size, so that a block keeps room for its lines. */
  scale: number;
  /** The height of a minute that is not stretched. */
  minuteHeight: number;
  axisWidth: number;
}

export function useGridMetrics(): GridMetrics {
  const scale = clamp(useWindowDimensions().fontScale, 1, COMPACT_FONT_SCALE);
  return { scale, minuteHeight: (SIZES.diaryHour * scale) / 60, axisWidth: AXIS_WIDTH * scale };
}
