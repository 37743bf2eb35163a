import { useEffect, useRef, useState } from 'react';

import { useAgencySession } from '@/context/SessionContext';
import { t } from '@/locales';
import { ApiError } from '@/services/api/ApiError';
import { type ExportTarget, shareExport } from '@/services/exports.service';

import { showErrorToast, showToast } from './toast';
import { useExclusiveMutation } from './useExclusiveMutation';

export interface Exporter {
  activeTarget: ExportTarget | undefined;
  downloadedByteCount: number;
  startExport: (target: ExportTarget) => void;
  cancelExport: () => void;
}

function showExportError(error: Error, onRetry: () => void): void {
  if (error instanceof ApiError) {
    showErrorToast(error, onRetry);
    return;
  }
  showToast({
    tone: 'error',
    message: t('dataTransfer.export.failed'),
    detail: t('dataTransfer.export.failedHint'),
    action: { label: t('common.retry'), onPress: onRetry },
  });
}

/** Runs one export at a time. Leaving the screen cancels it. */
export function useExporter(): Exporter {
  const session = useAgencySession();
  const [downloadedByteCount, setDownloadedByteCount] = useState(0);
  const controllerRef = useRef<AbortController>(null);

  const { runMutation, pendingVariables } = useExclusiveMutation<void, ExportTarget>({
    mutationFn(target) {
      const controller = new AbortController();
      controllerRef.current = controller;
      setDownloadedByteCount(0);
      return shareExport(session, target, {
        signal: controller.signal,
        onProgress: setDownloadedByteCount,
      });
    },
    onError(error, target) {
      if (!controllerRef.current?.signal.aborted) {
        showExportError(error, () => runMutation(target));
      }
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    activeTarget: pendingVariables,
    downloadedByteCount,
    startExport: runMutation,
    cancelExport: () => controllerRef.current?.abort(),
  };
}
