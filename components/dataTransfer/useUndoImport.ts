import { useTranslation } from 'react-i18next';

import { useAgencySession } from '@/context/SessionContext';
import { requestConfirmation } from '@/hooks/dialogStore';
import { showErrorToast, showToast } from '@/hooks/toast';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useRefreshRecentImports } from '@/hooks/useImports';
import { undoImport } from '@/services/imports.service';
import type { ImportTable, UndoResult } from '@/types/imports';
import { formatRecordCount } from '@/utils/importLabels';
import { formatCount } from '@/utils/money';

const RESULT_TOAST_DURATION_MS = 6_000;

interface ImportUndo {
  isUndoing: boolean;
  requestUndo: (importId: string, recordCount: number) => Promise<void>;
}

export function useUndoImport(table: ImportTable, onUndone?: () => void): ImportUndo {
  const { t } = useTranslation();
  const session = useAgencySession();
  const refreshRecentImports = useRefreshRecentImports();

  function handleResult(result: UndoResult): void {
    const keptText = t('dataTransfer.undo.kept', { total: formatCount(result.kept_count) });
    showToast({
      message: t('dataTransfer.undo.removed', {
        records: formatRecordCount(table, result.removed_count),
      }),
      detail: result.kept_count > 0 ? keptText : undefined,
      durationMs: RESULT_TOAST_DURATION_MS,
    });
    onUndone?.();
  }

  const undo = useExclusiveMutation({
    mutationFn: (importId: string) => undoImport(session, importId),
    onSuccess: handleResult,
    onError: (error) => showErrorToast(error),
    onSettled: refreshRecentImports,
  });

  async function requestUndo(importId: string, recordCount: number): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('dataTransfer.undo.title'),
      message: t('dataTransfer.undo.message', { records: formatRecordCount(table, recordCount) }),
      confirmLabel: t('dataTransfer.undo.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      undo.runMutation(importId);
    }
  }

  return { isUndoing: undo.isPending, requestUndo };
}
