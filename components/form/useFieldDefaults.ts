import { type FormikValues, useFormikContext } from 'formik';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * Keeps each field equal to its value in `defaults` until the user edits it. An undefined value is
 * ignored. A default alone does not count as an unsaved change.
 */
export function useFieldDefaults(defaults: Record<string, unknown>): void {
  const form = useFormikContext<FormikValues>();
  const appliedDefaultsRef = useRef(form.initialValues);
  const serializedDefaults = JSON.stringify(defaults);

  const applyDefaults = useEffectEvent(() => {
    const changes = pickBy(
      defaults,
      (value, name) =>
        value !== undefined &&
        isEqual(form.values[name], appliedDefaultsRef.current[name]) &&
        !isEqual(form.values[name], value),
    );
    if (isEmpty(changes)) {
      return;
    }
    appliedDefaultsRef.current = { ...appliedDefaultsRef.current, ...changes };
    const values = { ...form.values, ...changes };
    if (form.dirty) {
      void form.setValues(values);
    } else {
      form.resetForm({ values });
    }
  });

  useEffect(() => applyDefaults(), [serializedDefaults]);
}
