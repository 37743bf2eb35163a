import type { UseQueryResult } from '@tanstack/react-query';

import { useAgencySession } from '@/context/SessionContext';
import { t } from '@/locales';
import {
  type LinkCandidate,
  type LinkCandidateFilter,
  listLinkCandidates,
  readLinkLabels,
  TASK_LINK_TABLES,
} from '@/services/taskLinks.service';
import {
  countOverdueTasks,
  countTasks,
  listLinkedTasks,
  listTasks,
  setTaskDone,
  TASK_SUMMARY_TABLES,
  type TaskCounts,
  type TaskScope,
  type TaskSummary,
} from '@/services/tasks.service';
import type { RecordLink, Task } from '@/types/records';
import type { TaskTab } from '@/utils/tasks';

import { useToday } from './useClock';
import { type PagedQuery, useLocalQuery, usePagedQuery } from './useLocalQuery';
import { useWrite } from './useWrite';

export function useOverdueTaskCount(): number {
  const { memberId } = useAgencySession();
  const today = useToday();
  const query = useLocalQuery({
    key: ['tasks', 'overdueCount', today],
    tables: ['tasks'],
    read: (reader) => countOverdueTasks(reader, memberId, today),
  });
  return query.data ?? 0;
}

export function useTaskCountsQuery(scope: TaskScope): UseQueryResult<TaskCounts> {
  return useLocalQuery({
    key: ['tasks', 'counts', scope],
    tables: ['tasks'],
    keepsPreviousData: true,
    read: (reader) => countTasks(reader, scope),
  });
}

export function useTasksQuery(tab: TaskTab, scope: TaskScope): PagedQuery<TaskSummary> {
  return usePagedQuery({
    key: ['tasks', 'list', tab, scope],
    tables: TASK_SUMMARY_TABLES,
    keepsPreviousData: true,
    readPage: (reader, range) => listTasks(reader, { ...scope, tab }, range),
  });
}

export function useLinkedTasksQuery(link: RecordLink): PagedQuery<TaskSummary> {
  return usePagedQuery({
    key: ['tasks', 'linked', link],
    tables: TASK_SUMMARY_TABLES,
    readPage: (reader, range) => listLinkedTasks(reader, link, range),
  });
}

export function useLinkLabel(link: RecordLink | null): string | null {
  const query = useLocalQuery({
    key: ['tasks', 'linkLabel', link],
    tables: TASK_LINK_TABLES,
    async read(reader) {
      if (link === null) {
        return null;
      }
      const getLinkLabel = await readLinkLabels(reader, [link]);
      return getLinkLabel(link);
    },
  });
  return query.data ?? null;
}

export function useLinkCandidatesQuery(filter: LinkCandidateFilter): PagedQuery<LinkCandidate> {
  return usePagedQuery({
    key: ['tasks', 'linkCandidates', filter],
    tables: TASK_LINK_TABLES,
    keepsPreviousData: true,
    readPage: (reader, range) => listLinkCandidates(reader, filter, range),
  });
}

/** Each action offers Undo. */
interface TaskActions {
  toggleTask: (task: Task) => Promise<void>;
  deleteTask: (task: Task) => Promise<void>;
}

export function useTaskActions(): TaskActions {
  const runWrite = useWrite();
  return {
    async toggleTask(task) {
      await runWrite((writer) => setTaskDone(writer, task, !task.done), {
        message: task.done ? t('tasks.reopened') : t('tasks.completed'),
        canUndo: true,
      });
    },

    async deleteTask(task) {
      await runWrite((writer) => writer.deleteRecord('tasks', task), {
        message: t('tasks.deleted'),
        canUndo: true,
      });
    },
  };
}
