import { MAX_APPOINTMENT_PEOPLE } from '@/constants/limits';
import type { FormPrefill } from '@/types/quickAdd';
import type { Appointment, AppointmentType, PersonRole, Property } from '@/types/records';

import { getOwnerRole } from './properties';

/** The record that a new person's form was opened from. At most one is set. */
export interface PersonSource {
  property?: Pick<Property, 'id' | 'kind' | 'owner_person_id'> | null;
  appointment?: Pick<Appointment, 'id' | 'type' | 'person_ids'> | null;
}

export interface PersonLink {
  kind: 'attendee' | 'owner' | 'enquiry';
  /** An appointment's id for `attendee`, and otherwise a property's. */
  recordId: string;
}

const ATTENDEE_ROLES: Partial<Record<AppointmentType, PersonRole>> = {
  viewing: 'applicant',
  valuation: 'vendor',
  inspection: 'tenant',
};

export function hasOwnerRole(roles: PersonRole[]): boolean {
  return roles.includes('vendor') || roles.includes('landlord');
}

/** An owner who is not an applicant starts with a valuation, if they have a draft or no property. */
export function getBookingDefaults(
  roles: PersonRole[],
  ownedProperties: Pick<Property, 'id' | 'status'>[],
): FormPrefill {
  const drafts = ownedProperties.filter((property) => property.status === 'draft');
  const needsValuation = drafts.length > 0 || ownedProperties.length === 0;
  return needsValuation && hasOwnerRole(roles) && !roles.includes('applicant')
    ? { appointmentType: 'valuation', propertyId: drafts.length === 1 ? drafts[0].id : null }
    : {};
}

export function getLikelyRole({ property, appointment }: PersonSource): PersonRole | undefined {
  if (!property) {
    return appointment ? ATTENDEE_ROLES[appointment.type] : undefined;
  }
  if (property.owner_person_id) {
    return 'applicant';
  }
  return getOwnerRole(property.kind);
}

/** Returns how a new person with `roles` can be linked. An existing owner is never replaced. */
export function findPersonLink(
  { property, appointment }: PersonSource,
  roles: PersonRole[],
): PersonLink | null {
  if (appointment && appointment.person_ids.length < MAX_APPOINTMENT_PEOPLE) {
    return { kind: 'attendee', recordId: appointment.id };
  }
  if (!property) {
    return null;
  }
  if (!property.owner_person_id && hasOwnerRole(roles)) {
    return { kind: 'owner', recordId: property.id };
  }
  return roles.includes('applicant') ? { kind: 'enquiry', recordId: property.id } : null;
}
