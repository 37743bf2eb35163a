import {
  type FormikErrors,
  type FormikHelpers,
  type FormikProps,
  type FormikValues,
  useFormik,
  yupToFormErrors,
} from 'formik';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { type Schema, ValidationError } from 'yup';

import { t } from '@/locales';

export interface ValidatedFormOptions<Values, ValidValues> {
  initialValues: Values;
  schema: Schema<ValidValues>;
  /** Receives the values as the schema cleans them. It must show its own errors. */
  onSubmit: (values: ValidValues, helpers: FormikHelpers<Values>) => Promise<unknown>;
}

/** Formik's `validationSchema` is not used, because it turns blank text into undefined. */
function findErrors<Values>(schema: Schema, values: Values): FormikErrors<Values> {
  try {
    schema.validateSync(values, { abortEarly: false });
    return {};
  } catch (error) {
    if (error instanceof ValidationError) {
      return yupToFormErrors(error);
    }
    throw error;
  }
}

export function useValidatedForm<Values extends FormikValues, ValidValues>({
  initialValues,
  schema,
  onSubmit,
}: ValidatedFormOptions<Values, ValidValues>): FormikProps<Values> {
  // A second tap can arrive before React renders Formik's `isSubmitting`.
  const isSubmittingRef = useRef(false);

  const form = useFormik({
    initialValues,
    validate: (values) => findErrors(schema, values),
    async onSubmit(values, helpers) {
      if (isSubmittingRef.current) {
        return;
      }
      isSubmittingRef.current = true;
      try {
        await onSubmit(schema.cast(values), helpers);
      } finally {
        isSubmittingRef.current = false;
      }
    },
  });

  // VoiceOver has no live regions, so it would not mention the errors that appear.
  const isRejected = form.submitCount > 0 && !form.isSubmitting && !form.isValid;
  useEffect(() => {
    if (isRejected) {
      AccessibilityInfo.announceForAccessibility(t('form.checkFields'));
    }
  }, [isRejected, form.submitCount]);

  return form;
}
