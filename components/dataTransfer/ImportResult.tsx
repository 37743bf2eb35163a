import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import type { ImportDraft, ImportReport } from '@/types/imports';
import { formatRecordCount } from '@/utils/importLabels';

import { FindingsSection } from './FindingsSection';
import { ImportCounts } from './ImportCounts';
import { ImportLayout } from './ImportLayout';
import { useUndoImport } from './useUndoImport';

interface ImportResultProps {
  draft: ImportDraft;
  report: ImportReport;
  onClose: () => void;
}

export function ImportResult({ draft, report, onClose }: ImportResultProps) {
  const { t } = useTranslation();
  const { isUndoing, requestUndo } = useUndoImport(draft.table, onClose);
  const { import_id: importId, added_count: addedCount } = report;

  return (
    <ImportLayout
      draft={draft}
      heading={t('dataTransfer.recent.status.completed', {
        records: formatRecordCount(draft.table, addedCount),
      })}
      rowCount={report.row_count}
      footer={
        <View style={styles.buttons}>
          {importId !== null && addedCount > 0 && (
            <Button
              label={t('common.undo')}
              variant="secondary"
              isBusy={isUndoing}
              onPress={() => requestUndo(importId, addedCount)}
              style={styles.undo}
            />
          )}
          <Button
            label={t('common.done')}
            isDisabled={isUndoing}
            onPress={onClose}
            style={styles.done}
          />
        </View>
      }
    >
      <ImportCounts report={report} />
      <FindingsSection report={report} />
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  undo: { flex: 1 },
  done: { flex: 2 },
});
