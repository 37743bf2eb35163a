import { StyleSheet } from 'react-native';

import type { DiarySelection } from '@/hooks/useDiarySelection';

import { Agenda } from './Agenda';
import { WeekOverview } from './WeekOverview';
import { SwipePager } from '../SwipePager';

export function WeekView({ selection }: { selection: DiarySelection }) {
  return (
    <SwipePager onSwipe={selection.shiftPeriod} style={styles.pager}>
      <WeekOverview selection={selection} />
      <Agenda key={selection.selectedDay.getTime()} selection={selection} />
    </SwipePager>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
});
