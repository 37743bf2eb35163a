import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/common/Button';
import { useCloseSheet } from '@/hooks/sheetStore';
import { useRecordQuery } from '@/hooks/useLocalQuery';
import { useWrite } from '@/hooks/useWrite';
import type { RecordVersion } from '@/services/records/types';
import type { TableName } from '@/types/records';

/** Returns the Delete button of a sheet that edits `record`, or no button for a new record. */
export function useDeleteActions(
  table: TableName,
  record: RecordVersion | undefined,
  message: string,
): Action[] {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const closeSheet = useCloseSheet();
  // A sheet's props never update, and a delete that is based on an old version would conflict.
  const currentRecord = useRecordQuery(table, record?.id ?? null).data ?? record;

  async function deleteVersion(version: RecordVersion): Promise<void> {
    const feedback = { message, canUndo: true };
    if (await runWrite((writer) => writer.deleteRecord(table, version), feedback)) {
      closeSheet();
    }
  }

  return currentRecord
    ? [{ label: t('common.delete'), onPress: () => deleteVersion(currentRecord) }]
    : [];
}
