import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Text } from '@/components/common/Text';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useToday } from '@/hooks/useClock';
import { useDayCounts, useOverviewQuery } from '@/hooks/useDiary';
import type { DiarySelection } from '@/hooks/useDiarySelection';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { OverviewInterval } from '@/types/diary';
import { formatDate, isSameDay } from '@/utils/dates';
import { getAppointmentHue } from '@/utils/diaryLabels';
import { type DiaryBlock, layOutDay } from '@/utils/diaryLayout';
import { CLOSING_MINUTE, OPENING_MINUTE } from '@/utils/diaryPeriods';

import { DayOption } from '../DayOption';

const MAX_LANE_COUNT = 4;
const SCREEN_HEIGHT_RATIOS = { regular: 0.1, largeText: 0.05 };

/** Seven columns of bars. Their scale covers opening hours, and any appointment outside them. */
export function WeekOverview({ selection }: { selection: DiarySelection }) {
  const { filter, selectedDay, selectDay } = selection;
  const { colors, hues } = useTheme();
  const today = useToday();
  const dayCounts = useDayCounts(filter);
  const intervals = useOverviewQuery(filter).data;
  const blocksByDay = useMemo(
    () => filter.days.map((day) => layOutDay(intervals ?? [], day, MAX_LANE_COUNT)),
    [filter.days, intervals],
  );

  const blocks = blocksByDay.flat();
  const firstMinute = Math.min(OPENING_MINUTE, ...blocks.map((block) => block.startMinute));
  const lastMinute = Math.max(CLOSING_MINUTE, ...blocks.map((block) => block.endMinute));
  const heightRatio = SCREEN_HEIGHT_RATIOS[useHasLargeText() ? 'largeText' : 'regular'];
  const chartHeight = useSafeAreaFrame().height * heightRatio;
  const minuteHeight = chartHeight / (lastMinute - firstMinute);

  function renderBar(block: DiaryBlock<OverviewInterval>, blockIndex: number) {
    const [interval] = block.items;
    return (
      <View
        key={blockIndex}
        style={[
          styles.bar,
          interval.status === 'cancelled' && styles.cancelledBar,
          {
            top: (block.startMinute - firstMinute) * minuteHeight,
            height: Math.max((block.endMinute - block.startMinute) * minuteHeight - 0.5, 1),
            left: `${(100 * block.laneIndex) / block.laneCount}%`,
            width: `${100 / block.laneCount - 3}%`,
            backgroundColor: hues[getAppointmentHue(interval)].text,
          },
        ]}
      />
    );
  }

  return (
    <View
      role="radiogroup"
      style={[styles.overview, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      {filter.days.map((day, dayIndex) => {
        const isSelected = isSameDay(day, selectedDay);
        const textColor = isSameDay(day, today) ? 'accentText' : 'labelText';
        return (
          <DayOption
            key={dayIndex}
            day={day}
            appointmentCount={dayCounts[dayIndex]}
            isSelected={isSelected}
            onSelect={selectDay}
            style={styles.day}
          >
            <Text variant="caption" color={textColor} isCompact>
              {formatDate(day, 'ddd')}
            </Text>
            <Text variant="bodyStrong" color={textColor} isCompact>
              {day.getDate()}
            </Text>
            <View
              style={[
                styles.track,
                {
                  backgroundColor: isSelected ? colors.accentTint : colors.input,
                  borderColor: isSelected ? colors.accentText : colors.input,
                },
              ]}
            >
              <View style={{ height: chartHeight }}>{blocksByDay[dayIndex].map(renderBar)}</View>
            </View>
          </DayOption>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: {
    paddingHorizontal: 6,
    paddingVertical: 9,
    borderBottomWidth: 1,
    flexDirection: 'row',
  },
  day: { flex: 1, paddingHorizontal: 3, alignItems: 'center' },
  track: {
    alignSelf: 'stretch',
    marginTop: 2,
    padding: 3,
    borderRadius: RADII.badge,
    borderWidth: 1,
  },
  bar: { position: 'absolute', borderRadius: 2, opacity: 0.8 },
  cancelledBar: { opacity: 0.25 },
});
