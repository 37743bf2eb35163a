import { useCallback } from 'react';

import { useAgencySession } from '@/context/SessionContext';
import { t } from '@/locales';
import { playSuccessHaptic } from '@/services/device/haptics';
import {
  type CompletedWrite,
  type WriteOperation,
  writeRecords,
} from '@/services/records/writeRecords';
import type { AgencySession } from '@/services/session/types';

import { showErrorToast, showToast, type ToastContent } from './toast';

export interface WriteFeedback extends ToastContent {
  /** Offers Undo for five seconds. The write itself is saved at once. */
  canUndo?: boolean;
}

/** Resolves to null if the write failed, after showing the error. It never rejects. */
export type RunWrite = <Value>(
  operation: WriteOperation<Value>,
  feedback?: WriteFeedback,
) => Promise<CompletedWrite<Value> | null>;

async function runWrite<Value>(
  session: AgencySession,
  operation: WriteOperation<Value>,
  feedback?: WriteFeedback,
): Promise<CompletedWrite<Value> | null> {
  try {
    const write = await writeRecords(session, operation);
    if (feedback) {
      const undoAction = {
        label: t('common.undo'),
        onPress: () => runWrite(session, write.undoOperation),
      };
      playSuccessHaptic();
      showToast(feedback.canUndo ? { ...feedback, action: undoAction } : feedback);
    }
    return write;
  } catch (error) {
    session.dependencies.reportError(error);
    showErrorToast(error);
    return null;
  }
}

export function useWrite(): RunWrite {
  const session = useAgencySession();
  return useCallback((operation, feedback) => runWrite(session, operation, feedback), [session]);
}
