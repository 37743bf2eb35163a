import { type FormikValues, useFormikContext } from 'formik';
import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useAgencySession } from '@/context/SessionContext';
import { requestConfirmation } from '@/hooks/dialogStore';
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

function listDifferingFields(first: FormikValues, second: FormikValues): string[] {
  return Object.keys(first).filter((name) => !isEqual(first[name], second[name]));
}

/**
 * Appears when someone else changes the record in the form. Reloading keeps the user's edits to
 * other fields, and asks before it replaces a field that both have changed.
 */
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

  async function reloadForm(record: LocalRecord<Table>): Promise<void> {
    const editedNames = listDifferingFields(form.values, form.initialValues);
    const conflictingNames = intersection(
      editedNames,
      listDifferingFields(currentValues, form.initialValues),
      listDifferingFields(currentValues, form.values),
    );
    // After a refusal the form keeps its old version, so saving gives an ordinary sync conflict.
    if (conflictingNames.length > 0 && !(await confirmReplacement())) {
      return;
    }
    const keptValues = pick(form.values, difference(editedNames, conflictingNames));
    form.resetForm({ values: currentValues });
    void form.setValues({ ...currentValues, ...keptValues });
    onReload(record);
  }

  function confirmReplacement(): Promise<boolean> {
    return requestConfirmation({
      title: t('form.replaceTitle'),
      message: t('form.replaceMessage'),
      confirmLabel: t('form.replace'),
      cancelLabel: t('form.keepEditing'),
    });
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
