import type { FormPrefill } from '@/types/quickAdd';
import type { Appointment } from '@/types/records';

interface AppointmentFormSheetProps {
  appointment?: Appointment;
  prefill?: FormPrefill;
}

export function AppointmentFormSheet(_props: AppointmentFormSheetProps) {
  return null;
}
