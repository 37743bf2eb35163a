import type { FormikHelpers, FormikProps, FormikValues } from 'formik';
import { Keyboard } from 'react-native';

import { hideToast, showErrorToast } from '@/hooks/toast';
import { useValidatedForm, type ValidatedFormOptions } from '@/hooks/useValidatedForm';
import { ApiError } from '@/services/api/ApiError';
import { getErrorMessage } from '@/utils/errorMessages';

export interface RequestFormOptions<Values, ValidValues> extends Omit<
  ValidatedFormOptions<Values, ValidValues>,
  'onSubmit'
> {
  /** Sends the request. The form shows the error if it rejects. */
  onSubmit: (values: ValidValues) => Promise<unknown>;
  /** The name of the field that shows each of these server error codes. */
  errorFields?: Record<string, string>;
}

/** Returns a submit handler that passes the errors outside `errorFields` to `showError`. */
export function createRequestHandler<Values, ValidValues>(
  { onSubmit, errorFields = {} }: RequestFormOptions<Values, ValidValues>,
  showError: (error: unknown, retrySubmit: () => void) => void,
): (values: ValidValues, helpers: FormikHelpers<Values>) => Promise<void> {
  return async (values, helpers) => {
    Keyboard.dismiss();
    hideToast();
    try {
      await onSubmit(values);
    } catch (error) {
      if (error instanceof ApiError && error.code in errorFields) {
        helpers.setFieldError(errorFields[error.code], getErrorMessage(error));
      } else {
        showError(error, helpers.submitForm);
      }
    }
  };
}

/** A form that calls the server. A failure shows a toast whose Retry submits the form again. */
export function useRequestForm<Values extends FormikValues, ValidValues>(
  options: RequestFormOptions<Values, ValidValues>,
): FormikProps<Values> {
  return useValidatedForm({ ...options, onSubmit: createRequestHandler(options, showErrorToast) });
}
