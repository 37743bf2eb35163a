import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { FIXED_COLORS, RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useNow } from '@/hooks/useClock';
import { formatTime, getMinuteOfDay, isSameDay } from '@/utils/dates';
import type { MinuteOffsets } from '@/utils/diaryScale';

import { useGridMetrics } from './metrics';

const HOURS = range(0, 25);
const ROW_HEIGHT = 24;
/** The current time's label would overlap an hour's label within this distance. */
const LABEL_CLEARANCE = 17;

interface TimeAxisProps {
  minuteOffsets: MinuteOffsets;
  hasCurrentTime: boolean;
}

/** The hour labels and lines behind the columns. */
export function TimeAxis({ minuteOffsets, hasCurrentTime }: TimeAxisProps) {
  const { colors } = useTheme();
  const { scale, axisWidth } = useGridMetrics();
  const now = useNow();
  const currentOffset = minuteOffsets[getMinuteOfDay(now)];

  function isLabelCovered(hour: number): boolean {
    const distance = Math.abs(minuteOffsets[hour * 60] - currentOffset);
    return hasCurrentTime && distance < LABEL_CLEARANCE * scale;
  }

  return (
    <View aria-hidden style={styles.axis}>
      {HOURS.map((hour) => (
        <View key={hour} style={[styles.row, { top: minuteOffsets[hour * 60] }]}>
          <Text variant="caption" isCompact style={[styles.label, { width: axisWidth }]}>
            {isLabelCovered(hour) ? '' : `${String(hour % 24).padStart(2, '0')}:00`}
          </Text>
          <View style={[styles.hourLine, { backgroundColor: colors.border }]} />
        </View>
      ))}
      {hasCurrentTime && (
        <View style={[styles.row, { top: currentOffset, width: axisWidth }]}>
          <View style={styles.currentTime}>
            <Text variant="badge" color="onAccent" isCompact style={styles.label}>
              {formatTime(now)}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

interface CurrentTimeLineProps {
  day: Date;
  minuteOffsets: MinuteOffsets;
}

/** Renders nothing unless `day` is today. */
export function CurrentTimeLine({ day, minuteOffsets }: CurrentTimeLineProps) {
  const now = useNow();
  return isSameDay(day, now) ? (
    <View style={[styles.currentTimeLine, { top: minuteOffsets[getMinuteOfDay(now)] }]} />
  ) : null;
}

const styles = StyleSheet.create({
  axis: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  row: {
    position: 'absolute',
    width: '100%',
    height: ROW_HEIGHT,
    marginTop: -ROW_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: { textAlign: 'center' },
  hourLine: { flex: 1, height: 1 },
  currentTime: {
    flex: 1,
    marginHorizontal: 4,
    paddingVertical: 1,
    borderRadius: RADII.badge,
    backgroundColor: FIXED_COLORS.dangerFill,
  },
  currentTimeLine: {
    position: 'absolute',
    width: '100%',
    height: 2,
    marginTop: -1,
    backgroundColor: FIXED_COLORS.dangerFill,
    pointerEvents: 'none',
  },
});
