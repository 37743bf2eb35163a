import type { FormPrefill } from '@/types/quickAdd';
import type { Task } from '@/types/records';

interface TaskFormSheetProps {
  task?: Task;
  prefill?: FormPrefill;
  defaultTitle?: string;
}

export function TaskFormSheet(_props: TaskFormSheetProps) {
  return null;
}
