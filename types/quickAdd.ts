import type { AppointmentType, Property, RecordLink } from './records';

export type PropertyDefaults = Partial<Pick<Property, 'kind' | 'status' | 'owner_person_id'>>;

/** What a new record's form starts with. */
export interface FormPrefill {
  /** The record whose detail screen the form was opened from. */
  source?: RecordLink & { name: string };
  personId?: string | null;
  /** A new deal's applicant. Defaults to `personId`. */
  applicantId?: string | null;
  propertyId?: string | null;
  /** A new property's fields. Its owner defaults to `personId`. */
  propertyDefaults?: PropertyDefaults;
  /** The diary's day, or its tapped slot. */
  startsAt?: Date;
  assigneeId?: string;
  appointmentType?: AppointmentType;
}
