import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/header/NavigationBar';
import type { MenuItem } from '@/components/sheet/MenuSheet';
import { useWrite } from '@/hooks/useWrite';
import type { RecordVersion } from '@/services/records/types';
import type { TableName } from '@/types/records';

/** Returns the menu item that deletes a detail screen's record, leaves it, and offers Undo. */
export function useDeleteMenuItem(table: TableName, record: RecordVersion): MenuItem {
  const { t } = useTranslation();
  const runWrite = useWrite();

  async function deleteRecord(): Promise<void> {
    const message = t('common.recordDeleted', { name: t(`records.table.${table}`) });
    if (
      await runWrite((writer) => writer.deleteRecord(table, record), { message, canUndo: true })
    ) {
      goBack();
    }
  }

  return { label: t('common.delete'), icon: 'trash', isDestructive: true, onPress: deleteRecord };
}
