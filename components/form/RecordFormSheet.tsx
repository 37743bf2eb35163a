import type { FormikValues } from 'formik';
import { useState } from 'react';

import { useCloseSheet, useSheetEntry } from '@/hooks/sheetStore';
import { useWrite, type WriteFeedback } from '@/hooks/useWrite';
import type { RecordWriter } from '@/services/records/RecordWriter';
import type { LocalRecord, TableName } from '@/types/records';

import { FormSheet, type FormSheetProps } from './FormSheet';
import { ReloadNotice } from './ReloadNotice';

interface RecordFormSheetProps<Table extends TableName, Values, ValidValues, Result> extends Omit<
  FormSheetProps<Values, ValidValues>,
  'initialValues' | 'onSubmit' | 'header'
> {
  table: Table;
  /** The record to edit, or null to create one. */
  record: LocalRecord<Table> | null;
  buildValues: (record: LocalRecord<Table> | null) => Values;
  /** `loadedRecord` is the version that the form shows, which the change must be based on. */
  saveValues: (
    writer: RecordWriter,
    values: ValidValues,
    loadedRecord: LocalRecord<Table> | null,
  ) => Promise<Result>;
  feedback: WriteFeedback;
  onSaved?: (result: Result) => void;
}

/** Creates or edits one synced record. Saving closes the sheet and shows a toast. */
export function RecordFormSheet<
  Table extends TableName,
  Values extends FormikValues,
  ValidValues,
  Result,
>({
  table,
  record,
  buildValues,
  saveValues,
  feedback,
  onSaved,
  ...formProps
}: RecordFormSheetProps<Table, Values, ValidValues, Result>) {
  const runWrite = useWrite();
  const closeSheet = useCloseSheet();
  const { isClosing } = useSheetEntry();
  const [loadedRecord, setLoadedRecord] = useState(record);
  const [initialValues] = useState(() => buildValues(record));

  async function handleSubmit(values: ValidValues): Promise<void> {
    const write = await runWrite((writer) => saveValues(writer, values, loadedRecord), feedback);
    if (write) {
      closeSheet();
      onSaved?.(write.value);
    }
  }

  return (
    <FormSheet
      {...formProps}
      initialValues={initialValues}
      onSubmit={handleSubmit}
      header={
        loadedRecord &&
        !isClosing && (
          <ReloadNotice
            table={table}
            loadedRecord={loadedRecord}
            buildValues={buildValues}
            onReload={setLoadedRecord}
          />
        )
      }
    />
  );
}
