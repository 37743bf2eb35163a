import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { FIXED_COLORS, HEADER_HUES, RADII } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { useDayCounts } from '@/hooks/useDiary';
import type { DiarySelection } from '@/hooks/useDiarySelection';
import { addDays, formatDate, isSameDay } from '@/utils/dates';
import { getPeriodDays } from '@/utils/diaryPeriods';

import { DayOption } from './DayOption';
import { SwipePager } from './SwipePager';

/** The week around the selected day, with a dot on each day that has appointments. */
export function DayStrip({ selection }: { selection: DiarySelection }) {
  const { selectedDay, selectDay, filter } = selection;
  const today = useToday();
  const days = getPeriodDays('week', selectedDay);
  const dayCounts = useDayCounts({ ...filter, days });

  return (
    <SwipePager onSwipe={(direction) => selectDay(addDays(selectedDay, direction * days.length))}>
      <View role="radiogroup" style={styles.strip}>
        {days.map((day, dayIndex) => {
          const isSelected = isSameDay(day, selectedDay);
          return (
            <DayOption
              key={dayIndex}
              day={day}
              appointmentCount={dayCounts[dayIndex]}
              isSelected={isSelected}
              onSelect={selectDay}
              style={[
                styles.day,
                isSameDay(day, today) && styles.today,
                isSelected && styles.selected,
              ]}
            >
              <Text
                variant="caption"
                color={isSelected ? 'onAccent' : 'headerSecondaryText'}
                isCompact
              >
                {formatDate(day, 'ddd')}
              </Text>
              <Text variant="price" color="headerText" isCompact>
                {day.getDate()}
              </Text>
              <View
                style={[
                  styles.dot,
                  isSelected && styles.selectedDot,
                  dayCounts[dayIndex] === 0 && styles.hiddenDot,
                ]}
              />
            </DayOption>
          );
        })}
      </View>
    </SwipePager>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps each day 44 points wide on a 320-point screen.
  strip: { marginHorizontal: -10, flexDirection: 'row', justifyContent: 'space-evenly' },
  day: {
    flex: 1,
    maxWidth: 46,
    paddingVertical: 5,
    borderRadius: RADII.input,
    alignItems: 'center',
  },
  today: { backgroundColor: FIXED_COLORS.headerControlBorder },
  selected: { backgroundColor: FIXED_COLORS.accent },
  dot: {
    width: 4,
    height: 4,
    marginTop: 2,
    borderRadius: 2,
    backgroundColor: HEADER_HUES.blue.text,
  },
  selectedDot: { backgroundColor: FIXED_COLORS.onAccent },
  hiddenDot: { opacity: 0 },
});
