import type { FormikProps, FormikValues } from 'formik';

import { hideToast, showErrorToast } from '@/hooks/toast';
import { useValidatedForm, type ValidatedFormOptions } from '@/hooks/useValidatedForm';

/** A form that calls the server. A failure shows a toast whose Retry submits the form again. */
export function useRequestForm<Values extends FormikValues, ValidValues>(
  options: ValidatedFormOptions<Values, ValidValues>,
): FormikProps<Values> {
  return useValidatedForm({
    ...options,
    async onSubmit(values, helpers) {
      hideToast();
      try {
        await options.onSubmit(values, helpers);
      } catch (error) {
        showErrorToast(error, helpers.submitForm);
      }
    },
  });
}
