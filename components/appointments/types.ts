import type { AppointmentLinks } from '@/services/appointments.service';
import type { Appointment } from '@/types/records';

export interface LinkedAppointment {
  appointment: Appointment;
  links: AppointmentLinks;
}
