import type { AppointmentType, RecordLink } from './records';

/** What a new record's form starts with. */
export interface FormPrefill {
  /** The record whose detail screen the form was opened from. */
  source?: RecordLink & { name: string };
  personId?: string | null;
  propertyId?: string | null;
  /** The diary's day, or its tapped slot. */
  startsAt?: Date;
  assigneeId?: string;
  appointmentType?: AppointmentType;
}
