import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/common/PagedList';
import { Text } from '@/components/common/Text';
import { VendorFeedbackLink } from '@/components/feedback/VendorFeedbackLink';
import type { Emblem } from '@/constants/records';
import { SIZES } from '@/constants/theme';
import { openSheet } from '@/hooks/sheetStore';
import { useTasksQuery } from '@/hooks/useTasks';
import type { TaskScope } from '@/services/tasks.service';
import { addDays } from '@/utils/dates';
import { getDefaultStartTime } from '@/utils/diaryPeriods';
import type { TaskTab } from '@/utils/tasks';

import { SwipeableTaskCard } from './SwipeableTaskCard';
import { TaskFormSheet } from './TaskFormSheet';

const EMPTY_EMBLEMS: Record<TaskTab, Emblem> = {
  today: { icon: 'sunny-outline', hue: 'blue' },
  overdue: { icon: 'checkmark-done', hue: 'green' },
  upcoming: { icon: 'calendar-outline', hue: 'blue' },
  done: { icon: 'checkbox-outline', hue: 'blue' },
};

/** The empty view adds a gap only when `VendorFeedbackLink` renders its card. */
function TaskListHeader({ tab }: { tab: TaskTab }) {
  return (
    <View style={styles.header}>
      {tab === 'today' && <VendorFeedbackLink />}
      <View />
    </View>
  );
}

export function TaskList({ tab, scope }: { tab: TaskTab; scope: TaskScope }) {
  const { t } = useTranslation();
  const query = useTasksQuery(tab, scope);
  const firstUndatedTask =
    tab === 'upcoming' ? query.data?.find((task) => task.due_at === null) : undefined;

  function openNewTaskForm(): void {
    const dueDay = tab === 'upcoming' ? addDays(scope.today, 1) : scope.today;
    openSheet(<TaskFormSheet prefill={{ startsAt: getDefaultStartTime(dueDay, new Date()) }} />);
  }

  const addAction = { label: t('tasks.add'), onPress: openNewTaskForm };
  return (
    <PagedList
      query={query}
      ListHeaderComponent={<TaskListHeader tab={tab} />}
      renderItem={({ item: task }) => (
        <>
          {task === firstUndatedTask && (
            <Text role="heading" variant="section" style={styles.groupHeading}>
              {t('tasks.noDate')}
            </Text>
          )}
          <SwipeableTaskCard task={task} />
        </>
      )}
      emptyState={
        <View style={styles.empty}>
          <TaskListHeader tab={tab} />
          <EmptyState
            {...EMPTY_EMBLEMS[tab]}
            title={t(`tasks.empty.${tab}.title`)}
            message={t(`tasks.empty.${tab}.message`)}
            action={tab === 'today' || tab === 'upcoming' ? addAction : undefined}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 12, gap: SIZES.cardGap },
  groupHeading: { paddingHorizontal: 2, paddingTop: 6, paddingBottom: 9 },
  empty: { flexGrow: 1, paddingHorizontal: SIZES.gutter },
});
