import { usePreventRemove } from 'expo-router/react-navigation';
import isEmpty from 'lodash/isEmpty';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/hooks/dialogStore';
import { useImportRun } from '@/hooks/useImports';
import type { ImportDraft } from '@/types/imports';

import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';
import { ImportReview } from './ImportReview';

interface ImportFlowProps {
  draft: ImportDraft;
  onChange: (draft: ImportDraft) => void;
  onClose: () => void;
}

/** The steps after a file is picked. Going back returns to the choice of file. */
export function ImportFlow({ draft, onChange, onClose }: ImportFlowProps) {
  const { t } = useTranslation();
  const { startImport, runningImportId, uploadFraction, report, error } = useImportRun(draft);
  const { options } = draft;

  function confirmLeaving(step: 'review' | 'progress'): Promise<boolean> {
    return requestConfirmation({
      title: t('dataTransfer.leave.title'),
      message: t(`dataTransfer.leave.${step}`),
      confirmLabel: t('dataTransfer.leave.confirm'),
      cancelLabel: t('dataTransfer.leave.cancel'),
    });
  }

  usePreventRemove(true, async () => {
    const hasUnsavedMapping = !report && !isEmpty(options.mapping);
    const canLeave = runningImportId
      ? await confirmLeaving('progress')
      : !hasUnsavedMapping || (await confirmLeaving('review'));
    if (canLeave) {
      onClose();
    }
  });

  if (report) {
    return <ImportResult draft={draft} report={report} onClose={onClose} />;
  }
  if (runningImportId) {
    return (
      <ImportProgress draft={draft} importId={runningImportId} uploadFraction={uploadFraction} />
    );
  }
  return (
    <ImportReview
      // Another sheet or header has other columns, so the previous report must not stay on screen.
      key={`${options.sheet_name}:${options.header_row_number}`}
      draft={draft}
      importError={error}
      onChangeOptions={(changes) => onChange({ ...draft, options: { ...options, ...changes } })}
      onImport={startImport}
      onClose={onClose}
    />
  );
}
