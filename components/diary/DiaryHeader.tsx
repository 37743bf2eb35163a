import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDatePicker } from '@/components/form/useDatePicker';
import { SegmentedControl } from '@/components/header/SegmentedControl';
import { TabHeader } from '@/components/header/TabHeader';
import type { AssigneeScope, DiaryMode } from '@/constants/preferences';
import { useToday } from '@/hooks/useClock';
import { useAppointmentCount } from '@/hooks/useDiary';
import type { DiarySelection } from '@/hooks/useDiarySelection';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { formatDate } from '@/utils/dates';
import { formatPeriod } from '@/utils/diaryPeriods';
import { joinDetails } from '@/utils/labels';

import { ColleagueFilterBar, ColleagueFilterButton } from './ColleagueFilter';
import { DayStrip } from './DayStrip';

const MODES: DiaryMode[] = ['day', 'threeDay', 'week'];
const SCOPES: AssigneeScope[] = ['mine', 'branch'];

export function DiaryHeader({ selection }: { selection: DiarySelection }) {
  const { mode, scope, colleagueId, selectedDay, filter } = selection;
  const { t } = useTranslation();
  const today = useToday();
  const openDatePicker = useDatePicker();
  const appointmentCount = useAppointmentCount(filter);
  const isNarrow = useIsNarrowScreen();

  // The Branch scope adds a third button beside the title.
  const monthPattern = isNarrow && scope === 'branch' ? 'MMM' : 'MMMM';
  const isThisYear = selectedDay.getFullYear() === today.getFullYear();
  const month = formatDate(selectedDay, isThisYear ? monthPattern : 'MMM YYYY');
  const hasCount = appointmentCount > 0 && (!isNarrow || (scope === 'mine' && mode === 'day'));
  const subtitle = joinDetails(
    formatPeriod(filter.days, today),
    hasCount && t('diary.appointmentCount', { count: appointmentCount }),
  );

  function chooseDate(): void {
    openDatePicker({
      title: t('diary.goToDate'),
      mode: 'date',
      value: selectedDay,
      onSelect: selection.selectDay,
    });
  }

  return (
    <>
      <TabHeader
        title={month}
        subtitle={subtitle}
        titleAction={{ label: joinDetails(t('diary.goToDate'), subtitle), onPress: chooseDate }}
        accessory={
          scope === 'branch' && (
            <ColleagueFilterButton colleagueId={colleagueId} onChange={selection.setColleagueId} />
          )
        }
      >
        <View style={styles.controls}>
          <SegmentedControl
            label={t('diary.mode')}
            options={MODES.map((value) => ({ value, label: t(`diary.modes.${value}`) }))}
            value={mode}
            onChange={selection.setMode}
          />
          <SegmentedControl
            label={t('diary.scope')}
            options={SCOPES.map((value) => ({ value, label: t(`common.${value}`) }))}
            value={scope}
            onChange={selection.setScope}
          />
        </View>
        {mode === 'day' && <DayStrip selection={selection} />}
      </TabHeader>
      {colleagueId !== null && (
        <ColleagueFilterBar
          colleagueId={colleagueId}
          onClear={() => selection.setColleagueId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 10 },
});
