import { useEffect, useMemo } from 'react';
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
import { buildMinuteOffsets } from '@/utils/diaryScale';

import { ColumnHeadings } from './ColumnHeadings';
import { GridColumn } from './GridColumn';
import { GridScrollView } from './GridScrollView';
import { useGridMetrics } from './metrics';
import { TimeAxis } from './TimeAxis';
import { DiaryEmptyState } from '../DiaryEmptyState';
import { SwipePager } from '../SwipePager';

const RIGHT_MARGINS = { singleColumn: 11, multipleColumns: 4 };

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
  const { minuteHeight, axisWidth, scale } = useGridMetrics();
  const isSingleColumn = period.days.length === 1 && period.assigneeId !== null;
  const rightMargin = isSingleColumn ? RIGHT_MARGINS.singleColumn : RIGHT_MARGINS.multipleColumns;
  const availableWidth = useSafeAreaFrame().width - axisWidth - rightMargin;

  const layout = useMemo(
    () =>
      buildGridLayout(period, [memberId, ...members.map(({ id }) => id)], availableWidth, scale),
    [period, memberId, members, availableWidth, scale],
  );
  const blocks = useMemo(() => layout.columns.flatMap((column) => column.blocks), [layout]);
  const minuteOffsets = useMemo(
    () => buildMinuteOffsets(blocks, minuteHeight),
    [blocks, minuteHeight],
  );
  const includesToday = period.days.some((day) => isSameDay(day, today));
  const scrollX = useSharedValue(0);
  const handleScrollX = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  // The scroll view is remounted at offset 0 without a scroll event.
  useEffect(() => scrollX.set(0), [scrollX, layout.isScrollable]);

  const columns = layout.columns.map((column, columnIndex) => (
    <GridColumn
      key={columnIndex}
      column={column}
      width={layout.columnWidth}
      minuteOffsets={minuteOffsets}
      isBranch={period.assigneeId === null}
      hasDivider={columnIndex > 0}
    />
  ));

  return (
    <SwipePager
      isEnabled={!layout.isScrollable}
      onSwipe={selection.shiftPeriod}
      style={[styles.pager, { backgroundColor: colors.card }]}
    >
      <ColumnHeadings layout={layout} scrollX={scrollX} selection={selection} />
      <GridScrollView
        days={period.days}
        blocks={blocks}
        minuteOffsets={minuteOffsets}
        includesToday={includesToday}
      >
        <TimeAxis minuteOffsets={minuteOffsets} hasCurrentTime={includesToday} />
        {layout.isScrollable ? (
          <Animated.ScrollView
            horizontal
            scrollsToTop={false}
            showsHorizontalScrollIndicator={false}
            onScroll={handleScrollX}
            style={{ marginLeft: axisWidth }}
          >
            {columns}
          </Animated.ScrollView>
        ) : (
          <View style={[styles.columns, { marginLeft: axisWidth }]}>{columns}</View>
        )}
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
  columns: { flexDirection: 'row' },
  // Touches pass through, so the slots of an empty day can still be booked.
  emptyOverlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  emptyPanel: { minHeight: 60, justifyContent: 'center', borderRadius: RADII.card },
});
