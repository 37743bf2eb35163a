import { type FormikValues, useFormikContext } from 'formik';
import isEqual from 'lodash/isEqual';
import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * Keeps the field `name` equal to `defaultValue` until the user edits it. An undefined
 * `defaultValue` is ignored. A default alone does not count as an unsaved change.
 */
export function useFieldDefault(name: string, defaultValue: unknown): void {
  const form = useFormikContext<FormikValues>();
  const appliedDefaultRef = useRef<unknown>(form.initialValues[name]);

  const applyDefault = useEffectEvent((value: unknown) => {
    if (
      !isEqual(form.values[name], appliedDefaultRef.current) ||
      isEqual(form.values[name], value)
    ) {
      return;
    }
    appliedDefaultRef.current = value;
    if (form.dirty) {
      void form.setFieldValue(name, value);
    } else {
      form.resetForm({ values: { ...form.values, [name]: value } });
    }
  });

  useEffect(() => {
    if (defaultValue !== undefined) {
      applyDefault(defaultValue);
    }
  }, [defaultValue]);
}
