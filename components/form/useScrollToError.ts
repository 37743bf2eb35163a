import { FormikContext, type FormikContextType } from 'formik';
import debounce from 'lodash/debounce';
import { type RefObject, useContext, useEffect, useEffectEvent } from 'react';
import type { View } from 'react-native';

import { RevealFieldContext } from '@/components/sheet/SheetScrollView';

// Effects run in tree order, so the leading call comes from the first invalid field.
const runFirstCallback = debounce((callback: () => void) => callback(), 0, {
  leading: true,
  trailing: false,
});

/** In a sheet, scrolls to the first invalid field after each rejected submission. */
export function useScrollToError(fieldRef: RefObject<View | null>, hasError: boolean): void {
  const revealField = useContext(RevealFieldContext);
  const form: FormikContextType<unknown> | undefined = useContext(FormikContext);
  const finishedSubmitCount = form && !form.isSubmitting ? form.submitCount : 0;

  const handleSubmitFinished = useEffectEvent(() => {
    if (hasError && revealField) {
      runFirstCallback(() => revealField(fieldRef.current));
    }
  });

  useEffect(() => {
    if (finishedSubmitCount > 0) {
      handleSubmitFinished();
    }
  }, [finishedSubmitCount]);
}
