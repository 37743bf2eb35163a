import { useTranslation } from 'react-i18next';

import { MemberField } from '@/components/form/MemberField';
import { RecordFormSheet } from '@/components/form/RecordFormSheet';
import { TextField } from '@/components/form/TextField';
import { useAgencySession } from '@/context/SessionContext';
import { useCloseSheet } from '@/hooks/sheetStore';
import { useRecordQuery } from '@/hooks/useLocalQuery';
import { useTaskActions } from '@/hooks/useTasks';
import { saveTask, type TaskValues } from '@/services/tasks.service';
import type { FormPrefill } from '@/types/quickAdd';
import type { Task } from '@/types/records';
import { getDefaultDueAt, getTaskLink } from '@/utils/tasks';
import { taskSchema } from '@/utils/validation/task';

import { TaskDueField } from './TaskDueField';
import { TaskLinkField } from './TaskLinkField';

interface TaskFormSheetProps {
  task?: Task;
  prefill?: FormPrefill;
  defaultTitle?: string;
}

export function TaskFormSheet({ task, prefill = {}, defaultTitle = '' }: TaskFormSheetProps) {
  const { t } = useTranslation();
  const { memberId } = useAgencySession();
  const closeSheet = useCloseSheet();
  const { deleteTask } = useTaskActions();
  // `task` never updates, and a delete that is based on an old version would conflict.
  const currentTask = useRecordQuery('tasks', task?.id ?? null).data ?? task;

  function buildValues(record: Task | null): TaskValues {
    if (record) {
      const { title, due_at, assignee_id } = record;
      return { title, due_at, assignee_id, link: getTaskLink(record) };
    }
    return {
      title: defaultTitle,
      due_at: getDefaultDueAt(prefill.startsAt, new Date()),
      assignee_id: prefill.assigneeId ?? memberId,
      link: prefill.source ?? null,
    };
  }

  async function handleDelete(record: Task): Promise<void> {
    if (await deleteTask(record)) {
      closeSheet();
    }
  }

  return (
    <RecordFormSheet
      table="tasks"
      record={task ?? null}
      title={task ? t('tasks.form.editTitle') : t('tasks.form.newTitle')}
      submitLabel={t('tasks.form.save')}
      secondaryActions={
        currentTask && [{ label: t('common.delete'), onPress: () => handleDelete(currentTask) }]
      }
      schema={taskSchema}
      buildValues={buildValues}
      saveValues={(writer, values, loaded) => saveTask(writer, loaded, values)}
      feedback={{ message: t('tasks.form.saved') }}
    >
      <TextField
        name="title"
        label={t('tasks.form.title')}
        placeholder={t('tasks.form.titlePlaceholder')}
        autoCapitalize="sentences"
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <TaskDueField name="due_at" />
      <TaskLinkField name="link" canOpenRecord={task !== undefined} />
      <MemberField name="assignee_id" label={t('form.assignedTo')} />
    </RecordFormSheet>
  );
}
