import { FlashList } from '@shopify/flash-list';
import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { loadNextPage } from '@/components/common/PagedList';
import { QueryResult } from '@/components/common/QueryResult';
import { Section } from '@/components/common/Section';
import { TextLink } from '@/components/common/TextLink';
import { SIZES } from '@/constants/theme';
import { useBottomLayout } from '@/hooks/useBottomLayout';
import { useToday } from '@/hooks/useClock';
import { useAgendaQuery, useAppointmentCount, useDayCounts } from '@/hooks/useDiary';
import type { DiarySelection } from '@/hooks/useDiarySelection';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useMemberNames } from '@/hooks/useMembers';
import { formatDate, isSameDay } from '@/utils/dates';
import { type AgendaItem, buildAgendaItems } from '@/utils/diaryAgenda';

import { AgendaRow } from '../AgendaRow';
import { DiaryEmptyState } from '../DiaryEmptyState';

/** Lists the week's appointments from the selected day onwards. */
export function Agenda({ selection }: { selection: DiarySelection }) {
  const { filter, selectedDay, selectDay } = selection;
  const { t } = useTranslation();
  const today = useToday();
  const hasLargeText = useHasLargeText();
  const getMemberName = useMemberNames();
  const { aboveBarOffset, tabContentPadding } = useBottomLayout();

  const [earlierDays, days] = partition(filter.days, (day) => day < selectedDay);
  const query = useAgendaQuery({ ...filter, days });
  const dayCounts = useDayCounts(filter).slice(earlierDays.length);
  const earlierCount = useAppointmentCount({ ...filter, days: earlierDays });

  function renderItem({ item }: { item: AgendaItem }) {
    if (item.type === 'appointment') {
      const { appointment } = item;
      const assigneeName = filter.assigneeId ? null : getMemberName(appointment.assignee_id);
      return <AgendaRow appointment={appointment} assigneeName={assigneeName} />;
    }
    const day = days[item.dayIndex];
    const dayLabel = formatDate(day, 'dddd D');
    const countText = t('diary.appointmentCount', { count: dayCounts[item.dayIndex] });
    return (
      <Section
        title={isSameDay(day, today) ? t('diary.todayHeading', { day: dayLabel }) : dayLabel}
        note={hasLargeText && dayCounts[item.dayIndex] > 0 ? undefined : countText}
      />
    );
  }

  const earlierLink = (
    <TextLink
      label={t('diary.earlierThisWeek', { count: earlierCount })}
      isCompact
      onPress={() => selectDay(filter.days[0])}
    />
  );

  return (
    <QueryResult query={query} isFullScreen>
      {(appointments) =>
        appointments.length === 0 && earlierCount === 0 ? (
          <ScrollView
            contentContainerStyle={[
              styles.empty,
              { paddingBottom: aboveBarOffset + SIZES.addButton },
            ]}
          >
            <DiaryEmptyState />
          </ScrollView>
        ) : (
          <FlashList
            data={buildAgendaItems(appointments, days, query.hasNextPage)}
            keyExtractor={(item) => item.key}
            getItemType={(item) => item.type}
            renderItem={renderItem}
            ListHeaderComponent={earlierCount > 0 ? earlierLink : null}
            contentContainerStyle={{ ...styles.list, paddingBottom: tabContentPadding }}
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={() => loadNextPage(query)}
            onEndReachedThreshold={2}
          />
        )
      }
    </QueryResult>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SIZES.gutter, paddingTop: 2 },
  empty: { flexGrow: 1, justifyContent: 'center' },
});
