import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/common/Button';
import { useCloseSheet } from '@/hooks/sheetStore';
import { useRecordQuery } from '@/hooks/useLocalQuery';
import { useWrite } from '@/hooks/useWrite';
import type { Activity } from '@/types/records';

/** Returns the Delete button of a sheet that edits `activity`, or no button for a new one. */
export function useDeleteActivityActions(
  activity: Activity | undefined,
  message: string,
): Action[] {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const closeSheet = useCloseSheet();
  // `activity` never updates, and a delete that is based on an old version would conflict.
  const currentActivity = useRecordQuery('activities', activity?.id ?? null).data ?? activity;

  async function deleteActivityRecord(record: Activity): Promise<void> {
    const feedback = { message, canUndo: true };
    if (await runWrite((writer) => writer.deleteRecord('activities', record), feedback)) {
      closeSheet();
    }
  }

  return currentActivity
    ? [{ label: t('common.delete'), onPress: () => deleteActivityRecord(currentActivity) }]
    : [];
}
