import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/common/Screen';
import { QuickAddButton } from '@/components/quickAdd/QuickAddButton';
import { AgencySetupBanner } from '@/components/team/AgencySetupBanner';
import { useBottomLayout } from '@/hooks/useBottomLayout';
import { useNow } from '@/hooks/useClock';
import { useDiarySelection } from '@/hooks/useDiarySelection';
import { isSameDay } from '@/utils/dates';
import { getDefaultStartTime } from '@/utils/diaryPeriods';

import { DiaryHeader } from './DiaryHeader';
import { FloatingButton } from './FloatingButton';
import { GridView } from './grid/GridView';
import { WeekView } from './week/WeekView';

export function DiaryScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const { aboveBarOffset } = useBottomLayout();
  const selection = useDiarySelection();
  const { mode, selectedDay, colleagueId } = selection;

  return (
    <Screen>
      <DiaryHeader selection={selection} />
      <AgencySetupBanner />
      {mode === 'week' ? <WeekView selection={selection} /> : <GridView selection={selection} />}
      {!isSameDay(selectedDay, now) && (
        <FloatingButton
          label={t('common.today')}
          aria-label={t('diary.goToToday')}
          icon="today-outline"
          size="regular"
          onPress={() => selection.selectDay(now)}
          style={[styles.todayButton, { bottom: aboveBarOffset }]}
        />
      )}
      <QuickAddButton
        prefill={{
          startsAt: getDefaultStartTime(selectedDay, now),
          assigneeId: colleagueId ?? undefined,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  todayButton: { alignSelf: 'center', marginBottom: 6 },
});
