import { and, eq } from 'drizzle-orm';
import compact from 'lodash/compact';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';

import type { Appointment, Person, Property, ViewingFeedback } from '@/types/records';

import { isActive, isOneOf } from './database/conditions';
import type { LocalTableName, Reader } from './database/database';
import { getRecord } from './database/queries';
import { people, properties, viewingFeedback } from './database/schema';
import { PERSON_SUMMARY_COLUMNS, type PersonSummary } from './people.service';
import {
  PROPERTY_SUMMARY_COLUMNS,
  PROPERTY_SUMMARY_TABLES,
  type PropertySummary,
} from './properties.service';
import type { RecordWriter } from './records/RecordWriter';

export type AppointmentPerson = PersonSummary & Pick<Person, 'buyer_position'>;
export type AppointmentProperty = PropertySummary &
  Pick<Property, 'access_notes' | 'owner_person_id'>;

/** The records that an appointment points to, as far as this device has them. */
export interface AppointmentLinks {
  property: AppointmentProperty | null;
  /** In the order of `person_ids`. */
  attendees: AppointmentPerson[];
  /** The attendees, then the property's owner. */
  contacts: AppointmentPerson[];
  /** The attendees other than the property's owner. */
  viewers: AppointmentPerson[];
  hasMissingLinks: boolean;
}

export type AppointmentLinkIds = Pick<Appointment, 'property_id' | 'person_ids'>;

type AppointmentFields = AppointmentLinkIds &
  Pick<Appointment, 'type' | 'starts_at' | 'ends_at' | 'assignee_id' | 'notes'>;

export const APPOINTMENT_LINK_TABLES: LocalTableName[] = ['people', ...PROPERTY_SUMMARY_TABLES];

async function findAppointmentProperty(
  reader: Reader,
  propertyId: string,
): Promise<AppointmentProperty | null> {
  const property = await reader
    .select({
      ...PROPERTY_SUMMARY_COLUMNS,
      access_notes: properties.access_notes,
      owner_person_id: properties.owner_person_id,
    })
    .from(properties)
    .where(eq(properties.id, propertyId))
    .get();
  return property ?? null;
}

export async function getAppointmentLinks(
  reader: Reader,
  { property_id: propertyId, person_ids: personIds }: AppointmentLinkIds,
): Promise<AppointmentLinks> {
  const property = propertyId ? await findAppointmentProperty(reader, propertyId) : null;
  const contactIds = uniq(compact([...personIds, property?.owner_person_id]));
  const storedPeople = await reader
    .select({ ...PERSON_SUMMARY_COLUMNS, buyer_position: people.buyer_position })
    .from(people)
    .where(isOneOf(people.id, contactIds));

  const contacts = compact(contactIds.map((id) => storedPeople.find((person) => person.id === id)));
  const attendees = contacts.filter((person) => personIds.includes(person.id));
  return {
    property,
    attendees,
    contacts,
    viewers: attendees.filter((person) => person.id !== property?.owner_person_id),
    hasMissingLinks:
      (propertyId !== null && property === null) || attendees.length < uniq(personIds).length,
  };
}

export function listAppointmentFeedback(
  reader: Reader,
  appointmentId: string,
): Promise<ViewingFeedback[]> {
  return reader
    .select()
    .from(viewingFeedback)
    .where(and(eq(viewingFeedback.appointment_id, appointmentId), isActive(viewingFeedback)))
    .orderBy(viewingFeedback.created_at);
}

/**
 * Feedback copies its viewing's links, so correcting the viewing must correct the copies. Feedback
 * changes person only when one new person replaces the one who gave it.
 */
async function relinkFeedback(
  writer: RecordWriter,
  loaded: Appointment,
  { property_id: propertyId, person_ids: personIds }: AppointmentLinkIds,
): Promise<void> {
  const addedIds = difference(personIds, loaded.person_ids);
  const removedIds = difference(loaded.person_ids, personIds);
  for (const feedback of await listAppointmentFeedback(writer.transaction, loaded.id)) {
    const isReplaced =
      addedIds.length === 1 &&
      (feedback.person_id === null || removedIds.includes(feedback.person_id));
    await writer.updateRecord('viewing_feedback', feedback, {
      property_id: propertyId,
      person_id: isReplaced ? addedIds[0] : feedback.person_id,
      vendor_told_at: propertyId === feedback.property_id ? feedback.vendor_told_at : null,
    });
  }
}

/** Books an appointment if `loaded` is null. Returns the appointment's id. */
export async function saveAppointment(
  writer: RecordWriter,
  loaded: Appointment | null,
  fields: AppointmentFields,
): Promise<string> {
  if (!loaded) {
    return writer.insertRecord('appointments', { ...fields, status: 'booked' });
  }
  await writer.updateRecord('appointments', loaded, fields);
  await relinkFeedback(writer, loaded, fields);
  return loaded.id;
}

/** Sets the appointment's property, unless it already has one. */
export async function linkMissingProperty(
  writer: RecordWriter,
  appointmentId: string,
  propertyId: string,
): Promise<void> {
  const appointment = await getRecord(writer.transaction, 'appointments', appointmentId);
  if (appointment.property_id === null) {
    await writer.updateRecord('appointments', appointment, { property_id: propertyId });
    await relinkFeedback(writer, appointment, { ...appointment, property_id: propertyId });
  }
}
