import { useTranslation } from 'react-i18next';

import { MemberField } from '@/components/form/MemberField';
import { RecordFormSheet } from '@/components/form/RecordFormSheet';
import { TextField } from '@/components/form/TextField';
import { useDeleteActions } from '@/components/form/useDeleteActions';
import { useAgencySession } from '@/context/SessionContext';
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
  const deleteActions = useDeleteActions('tasks', task, t('tasks.deleted'));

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

  return (
    <RecordFormSheet
      table="tasks"
      record={task ?? null}
      title={task ? t('tasks.form.editTitle') : t('tasks.form.newTitle')}
      submitLabel={t('tasks.form.save')}
      secondaryActions={deleteActions}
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
