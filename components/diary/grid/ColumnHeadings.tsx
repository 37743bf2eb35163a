import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Avatar } from '@/components/common/Avatar';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { SIZES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useToday } from '@/hooks/useClock';
import type { DiarySelection } from '@/hooks/useDiarySelection';
import { useMemberNames } from '@/hooks/useMembers';
import { formatDate, isSameDay } from '@/utils/dates';
import type { GridLayout } from '@/utils/diaryColumns';
import { getFirstName } from '@/utils/labels';

import { useGridMetrics } from './metrics';

interface ColumnHeadingsProps {
  layout: GridLayout;
  /** The columns' horizontal scroll offset, which the headings follow. */
  scrollX: SharedValue<number>;
  selection: DiarySelection;
}

/** Pressing a heading shows only its day or colleague. One person's day has no headings. */
export function ColumnHeadings({ layout, scrollX, selection }: ColumnHeadingsProps) {
  const { columns, columnWidth, hasColleagueColumns, isScrollable } = layout;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { axisWidth } = useGridMetrics();
  const today = useToday();
  const getMemberName = useMemberNames();
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: isScrollable ? -scrollX.get() : 0 }],
  }));
  const headingStyle = [styles.heading, { width: columnWidth }];

  function openDay(day: Date): void {
    selection.selectDay(day);
    selection.setMode('day');
  }

  function renderDayHeading(day: Date) {
    return (
      <Touchable
        key={day.getTime()}
        aria-label={t('diary.showOnly', { name: formatDate(day, 'dddd D MMMM') })}
        onPress={() => openDay(day)}
        style={headingStyle}
      >
        <Text variant="label" color={isSameDay(day, today) ? 'accentText' : 'labelText'} isCompact>
          {formatDate(day, 'ddd D')}
        </Text>
      </Touchable>
    );
  }

  function renderColleagueHeading(colleagueId: string) {
    const name = getMemberName(colleagueId);
    return (
      <Touchable
        key={colleagueId}
        aria-label={t('diary.showOnly', { name })}
        onPress={() => selection.setColleagueId(colleagueId)}
        style={headingStyle}
      >
        <Avatar id={colleagueId} name={name} size={26} />
        <Text variant="label" color="labelText" isCompact numberOfLines={1} style={styles.name}>
          {getFirstName(name)}
        </Text>
      </Touchable>
    );
  }

  if (columns.length === 1 && !hasColleagueColumns) {
    return null;
  }
  return (
    <View style={[styles.bar, { paddingLeft: axisWidth, borderColor: colors.border }]}>
      <View style={styles.viewport}>
        <Animated.View style={[styles.row, { width: columns.length * columnWidth }, scrollStyle]}>
          {columns.map(({ day, assigneeId }) =>
            hasColleagueColumns && assigneeId
              ? renderColleagueHeading(assigneeId)
              : renderDayHeading(day),
          )}
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  viewport: { overflow: 'hidden' },
  row: { flexDirection: 'row' },
  heading: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
  name: { flexShrink: 1 },
});
