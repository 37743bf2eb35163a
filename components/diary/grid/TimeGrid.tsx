import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { RADII } from '@/constants/theme';
import { useAgencySession } from '@/context/SessionContext';
import { useTheme } from '@/context/ThemeContext';
import { useBottomLayout } from '@/hooks/useBottomLayout';
import { useToday } from '@/hooks/useClock';
import type { DiarySelection } from '@/hooks/useDiarySelection';
import { useActiveMembers } from '@/hooks/useMembers';
import type { DiaryPeriod } from '@/types/diary';
import { isSameDay } from '@/utils/dates';
import { buildGridLayout } from '@/utils/diaryColumns';

import { ColumnHeadings } from './ColumnHeadings';
import { GridColumn } from './GridColumn';
import { GridScrollView } from './GridScrollView';
import { useGridMetrics } from './metrics';
import { TimeAxis } from './TimeAxis';
import { DiaryEmptyState } from '../DiaryEmptyState';
import { SwipePager } from '../SwipePager';

const RIGHT_MARGIN = 4;

interface TimeGridProps {
  period: DiaryPeriod;
  selection: DiarySelection;
}

export function TimeGrid({ period, selection }: TimeGridProps) {
  const { colors } = useTheme();
  const { memberId } = useAgencySession();
  const members = useActiveMembers();
  const today = useToday();
  const { aboveBarOffset } = useBottomLayout();
  const { axisWidth } = useGridMetrics();
  const availableWidth = useSafeAreaFrame().width - axisWidth - RIGHT_MARGIN;

  const layout = useMemo(
    () => buildGridLayout(period, [memberId, ...members.map(({ id }) => id)], availableWidth),
    [period, memberId, members, availableWidth],
  );
  const includesToday = period.days.some((day) => isSameDay(day, today));
  const scrollX = useSharedValue(0);
  const handleScrollX = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));

  return (
    <SwipePager
      isEnabled={!layout.isScrollable}
      onSwipe={selection.shiftPeriod}
      style={[styles.pager, { backgroundColor: colors.card }]}
    >
      <ColumnHeadings layout={layout} scrollX={scrollX} selection={selection} />
      <GridScrollView days={period.days} columns={layout.columns} includesToday={includesToday}>
        <TimeAxis hasCurrentTime={includesToday} />
        <Animated.ScrollView
          horizontal
          scrollEnabled={layout.isScrollable}
          showsHorizontalScrollIndicator={false}
          onScroll={handleScrollX}
          style={{ marginLeft: axisWidth }}
        >
          {layout.columns.map((column, columnIndex) => (
            <GridColumn
              key={columnIndex}
              column={column}
              width={layout.columnWidth}
              isBranch={period.assigneeId === null}
              hasDivider={columnIndex > 0}
            />
          ))}
        </Animated.ScrollView>
      </GridScrollView>
      {period.appointments.length === 0 && (
        <View style={[styles.emptyOverlay, { left: axisWidth, bottom: aboveBarOffset }]}>
          <View style={[styles.emptyPanel, { backgroundColor: colors.card }]}>
            <DiaryEmptyState />
          </View>
        </View>
      )}
    </SwipePager>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
  // Touches pass through, so the slots of an empty day can still be booked.
  emptyOverlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  emptyPanel: { borderRadius: RADII.card },
});
