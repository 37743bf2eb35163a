import { mixed, object, string } from 'yup';

import { t } from '@/locales';
import type { RecordLink } from '@/types/records';

import { shortTextSchema } from './fields';

const MIN_DUE_YEAR = 1900;
const MAX_DUE_YEAR = 2200;

function isSupportedYear(timestamp: string): boolean {
  const year = new Date(timestamp).getUTCFullYear();
  return year >= MIN_DUE_YEAR && year <= MAX_DUE_YEAR;
}

export const taskSchema = object({
  title: shortTextSchema.required(t('tasks.form.titleRequired')),
  due_at: string()
    .defined()
    .nullable()
    .test(
      'range',
      t('tasks.form.dateRange', { min: MIN_DUE_YEAR, max: MAX_DUE_YEAR }),
      (dueAt) => !dueAt || isSupportedYear(dueAt),
    ),
  assignee_id: string().required(),
  link: mixed<RecordLink>().defined().nullable(),
});
