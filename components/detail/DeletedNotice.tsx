import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useWrite } from '@/hooks/useWrite';
import type { RecordMetadata, TableName } from '@/types/records';

interface DeletedNoticeProps {
  table: TableName;
  record: RecordMetadata;
  canRestore?: boolean;
}

/** Renders nothing unless `record` is deleted. */
export function DeletedNotice({ table, record, canRestore = true }: DeletedNoticeProps) {
  const { t } = useTranslation();
  const runWrite = useWrite();

  if (!record.deleted) {
    return null;
  }
  const restoreAction = {
    label: t('common.restore'),
    onPress: () =>
      runWrite((writer) => writer.restoreRecord(table, record), { message: t('common.restored') }),
  };
  return (
    <Notice
      hue="red"
      icon="trash-outline"
      message={t('common.deletedNotice')}
      action={canRestore ? restoreAction : undefined}
    />
  );
}
