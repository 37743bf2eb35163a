import { getIn, useFormikContext } from 'formik';

export interface FormField<Value> {
  value: Value;
  setValue: (value: Value) => void;
  /** Set once the user has tried to save. */
  error: string | undefined;
}

export function useFormField<Value>(name: string): FormField<Value> {
  const { values, errors, submitCount, setFieldValue } = useFormikContext();
  const error: unknown = getIn(errors, name);
  return {
    value: getIn(values, name),
    setValue: (value) => void setFieldValue(name, value),
    error: submitCount > 0 && typeof error === 'string' ? error : undefined,
  };
}
