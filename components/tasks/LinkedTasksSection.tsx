import { useTranslation } from 'react-i18next';

import { LinkedSection } from '@/components/detail/LinkedSection';
import { useLinkedTasksQuery } from '@/hooks/useTasks';
import type { RecordLink } from '@/types/records';

import { TaskRow } from './TaskRow';

interface LinkedTasksSectionProps {
  link: RecordLink;
}

export function LinkedTasksSection({ link }: LinkedTasksSectionProps) {
  const { t } = useTranslation();
  const query = useLinkedTasksQuery(link);
  return (
    <LinkedSection
      title={t('tasks.title')}
      query={query}
      renderRow={(task) => <TaskRow task={task} isLinkHidden={task.link_id === link.id} />}
    />
  );
}
