import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { FIXED_COLORS, RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useNow } from '@/hooks/useClock';
import { formatTime, getMinuteOfDay, isSameDay } from '@/utils/dates';

import { useGridMetrics } from './metrics';

const HOURS = range(0, 25);
const ROW_HEIGHT = 24;
/** The current time's label would overlap an hour's label within this distance. */
const LABEL_CLEARANCE_MINUTES = 9;

/** The hour labels and lines behind the columns. */
export function TimeAxis({ hasCurrentTime }: { hasCurrentTime: boolean }) {
  const { colors } = useTheme();
  const { minuteHeight, axisWidth } = useGridMetrics();
  const now = useNow();
  const currentMinute = getMinuteOfDay(now);

  function isLabelCovered(hour: number): boolean {
    return hasCurrentTime && Math.abs(hour * 60 - currentMinute) < LABEL_CLEARANCE_MINUTES;
  }

  return (
    <View aria-hidden style={styles.axis}>
      {HOURS.map((hour) => (
        <View key={hour} style={[styles.row, { top: hour * 60 * minuteHeight }]}>
          <Text variant="caption" isCompact style={[styles.label, { width: axisWidth }]}>
            {isLabelCovered(hour) ? '' : `${String(hour % 24).padStart(2, '0')}:00`}
          </Text>
          <View style={[styles.hourLine, { backgroundColor: colors.border }]} />
        </View>
      ))}
      {hasCurrentTime && (
        <View style={[styles.row, { top: currentMinute * minuteHeight, width: axisWidth }]}>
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

/** Renders nothing unless `day` is today. */
export function CurrentTimeLine({ day }: { day: Date }) {
  const { minuteHeight } = useGridMetrics();
  const now = useNow();
  return isSameDay(day, now) ? (
    <View style={[styles.currentTimeLine, { top: getMinuteOfDay(now) * minuteHeight }]} />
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
