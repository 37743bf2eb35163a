import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useCloseSheet } from '@/hooks/sheetStore';
import { useRecordQuery } from '@/hooks/useLocalQuery';

/** Closes the enclosing form, unless it has been edited, when "Mark attended" is undone. */
export function AttendanceUndoListener({ appointmentId }: { appointmentId: string }) {
  const { dirty: isDirty } = useFormikContext();
  const closeSheet = useCloseSheet();
  const status = useRecordQuery('appointments', appointmentId).data?.status;
  const previousStatusRef = useRef(status);

  const handleUndo = useEffectEvent(() => {
    if (!isDirty) {
      closeSheet();
    }
  });

  useEffect(() => {
    if (previousStatusRef.current === 'attended' && status === 'booked') {
      handleUndo();
    }
    previousStatusRef.current = status;
  }, [status]);

  return null;
}
