import type { FormikValues } from 'formik';
import { useState } from 'react';

import { Notice } from '@/components/common/Notice';
import { FormSheet, type FormSheetProps } from '@/components/form/FormSheet';
import { getErrorMessage } from '@/utils/errorMessages';

import { createRequestHandler, type RequestFormOptions } from './useRequestForm';

type RequestFormSheetProps<Values, ValidValues> = RequestFormOptions<Values, ValidValues> &
  Omit<FormSheetProps<Values, ValidValues>, 'onSubmit' | 'header'>;

/** A `FormSheet` that calls the server. A failure is shown above the fields, which keep their text. */
export function RequestFormSheet<Values extends FormikValues, ValidValues>(
  props: RequestFormSheetProps<Values, ValidValues>,
) {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const sendRequest = createRequestHandler(props, (error) =>
    setErrorMessage(getErrorMessage(error)),
  );

  return (
    <FormSheet
      {...props}
      header={
        errorMessage !== null && (
          <Notice hue="red" icon="alert-circle-outline" message={errorMessage} />
        )
      }
      onSubmit={(values, helpers) => {
        setErrorMessage(null);
        return sendRequest(values, helpers);
      }}
    />
  );
}
