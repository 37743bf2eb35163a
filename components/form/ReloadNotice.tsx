import { type FormikValues, useFormikContext } from 'formik';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useAgencySession } from '@/context/SessionContext';
import { useRecordQuery } from '@/hooks/useLocalQuery';
import { useMemberNames } from '@/hooks/useMembers';
import type { LocalRecord, TableName } from '@/types/records';
import { getFirstName } from '@/utils/labels';

interface ReloadNoticeProps<Table extends TableName, Values> {
  table: Table;
  loadedRecord: LocalRecord<Table>;
  buildValues: (record: LocalRecord<Table>) => Values;
  onReload: (record: LocalRecord<Table>) => void;
}

/** Appears when someone else changes the record in the form. Reloading keeps the user's edits. */
export function ReloadNotice<Table extends TableName, Values extends FormikValues>({
  table,
  loadedRecord,
  buildValues,
  onReload,
}: ReloadNoticeProps<Table, Values>) {
  const { t } = useTranslation();
  const { memberId } = useAgencySession();
  const getMemberName = useMemberNames();
  const form = useFormikContext<Values>();
  const currentRecord = useRecordQuery(table, loadedRecord.id).data;

  if (!currentRecord || currentRecord.updated_at === loadedRecord.updated_at) {
    return null;
  }
  const currentValues = buildValues(currentRecord);
  const isOwnVersion = currentRecord.updated_by_id === memberId;
  // The server's confirmation of this device's earlier edit is a new version with the same values.
  if (isOwnVersion && isEqual(currentValues, form.initialValues)) {
    return null;
  }

  function reloadForm(record: LocalRecord<Table>): void {
    const editedValues = pickBy(
      form.values,
      (value, name) => !isEqual(value, form.initialValues[name]),
    );
    form.resetForm({ values: currentValues });
    void form.setValues({ ...currentValues, ...editedValues });
    onReload(record);
  }

  const name = getFirstName(getMemberName(currentRecord.updated_by_id));
  return (
    <Notice
      icon="refresh"
      message={isOwnVersion ? t('form.changedNotice') : t('form.changedByNotice', { name })}
      action={{ label: t('form.reload'), onPress: () => reloadForm(currentRecord) }}
    />
  );
}
