import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { HeaderChip } from '@/components/header/HeaderChip';
import { TabHeader } from '@/components/header/TabHeader';
import { QuickAddButton } from '@/components/quickAdd/QuickAddButton';
import { useAgencySession } from '@/context/SessionContext';
import { useToday } from '@/hooks/useClock';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { usePreference } from '@/hooks/usePreference';
import { useTaskCountsQuery } from '@/hooks/useTasks';
import type { TaskCounts } from '@/services/tasks.service';
import { joinDetails } from '@/utils/labels';
import type { TaskTab } from '@/utils/tasks';

import { TaskList } from './TaskList';
import { TaskTabs } from './TaskTabs';

export function TasksScreen() {
  const { t } = useTranslation();
  const { memberId } = useAgencySession();
  const today = useToday();
  const isNarrow = useIsNarrowScreen();
  const [tab, setTab] = useState<TaskTab>('today');
  const [assigneeScope, setAssigneeScope] = usePreference('taskScope');
  const isBranch = assigneeScope === 'branch';
  const scope = { assigneeId: isBranch ? null : memberId, today };
  const counts = useTaskCountsQuery(scope).data;

  function formatProgress({ today: openCount, doneToday: doneCount }: TaskCounts): string {
    const totalCount = openCount + doneCount;
    return totalCount > 0 ? t('tasks.progress', { doneCount, totalCount }) : t('tasks.nothingDue');
  }

  return (
    <Screen>
      <TabHeader
        title={t('tasks.title')}
        subtitle={joinDetails(
          !isNarrow && t(`common.${assigneeScope}`),
          counts && formatProgress(counts),
        )}
        accessory={
          <HeaderChip
            label={t('common.branch')}
            behavior="toggle"
            isActive={isBranch}
            onPress={() => setAssigneeScope(isBranch ? 'mine' : 'branch')}
          />
        }
      >
        <TaskTabs counts={counts} selectedTab={tab} onSelect={setTab} />
      </TabHeader>
      <TaskList key={tab} tab={tab} scope={scope} />
      <QuickAddButton />
    </Screen>
  );
}
