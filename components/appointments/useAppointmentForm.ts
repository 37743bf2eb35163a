import { useFormikContext } from 'formik';

import type { Schedule } from '@/utils/appointmentTimes';
import type { AppointmentFormValues } from '@/utils/validation/appointment';

interface AppointmentForm {
  values: AppointmentFormValues;
  /** Set as soon as the times are invalid, before any attempt to save. */
  scheduleError: string | undefined;
  setSchedule: (schedule: Schedule) => void;
}

export function useAppointmentForm(): AppointmentForm {
  const { values, errors, setValues } = useFormikContext<AppointmentFormValues>();
  return {
    values,
    scheduleError: errors.ends_at,
    setSchedule: (schedule) => void setValues({ ...values, ...schedule }),
  };
}
