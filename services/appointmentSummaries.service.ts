import { and, eq, gt, lte, sql } from 'drizzle-orm';

import { isActive } from './database/conditions';
import type { LocalTableName, Reader } from './database/database';
import type { PageRange } from './database/queries';
import { appointmentPeople, appointments, people, properties } from './database/schema';
import { ADDRESS_COLUMNS, FIRST_PERSON_ID, NAME_COLUMNS } from './labelColumns';

export const APPOINTMENT_SUMMARY_TABLES: LocalTableName[] = [
  'appointments',
  'properties',
  'people',
  'viewing_feedback',
];

export const HAS_FEEDBACK = sql`EXISTS (
  SELECT 1 FROM viewing_feedback WHERE appointment_id = appointments.id AND deleted = 0
)`.mapWith(Boolean);

/** Selects what an `AppointmentRow` shows. `person` is the first of `person_ids`. */
export function selectAppointmentSummaries(reader: Reader) {
  return reader
    .select({
      id: appointments.id,
      type: appointments.type,
      status: appointments.status,
      starts_at: appointments.starts_at,
      ends_at: appointments.ends_at,
      assignee_id: appointments.assignee_id,
      suggested_price: appointments.suggested_price,
      has_feedback: HAS_FEEDBACK,
      property: { ...ADDRESS_COLUMNS, kind: properties.kind },
      person: NAME_COLUMNS,
    })
    .from(appointments)
    .leftJoin(properties, eq(properties.id, appointments.property_id))
    .leftJoin(people, eq(people.id, FIRST_PERSON_ID));
}

export type AppointmentSummary = Awaited<ReturnType<typeof selectAppointmentSummaries>>[number];

/** Lists appointments from `today` on, soonest first, then earlier ones, latest first. */
export function listPersonAppointments(
  reader: Reader,
  personId: string,
  today: Date,
  range: PageRange,
): Promise<AppointmentSummary[]> {
  return selectAppointmentSummaries(reader)
    .innerJoin(appointmentPeople, eq(appointmentPeople.appointment_id, appointments.id))
    .where(and(eq(appointmentPeople.person_id, personId), isActive(appointments)))
    .orderBy(
      lte(appointments.ends_at, today.toISOString()),
      sql`abs(${appointments.starts_at} - ${today.getTime()})`,
      appointments.id,
    )
    .limit(range.limit)
    .offset(range.offset);
}

export function listUpcomingAppointments(
  reader: Reader,
  propertyId: string,
  now: Date,
  range: PageRange,
): Promise<AppointmentSummary[]> {
  return selectAppointmentSummaries(reader)
    .where(
      and(
        eq(appointments.property_id, propertyId),
        eq(appointments.status, 'booked'),
        gt(appointments.ends_at, now.toISOString()),
        isActive(appointments),
      ),
    )
    .orderBy(appointments.starts_at)
    .limit(range.limit)
    .offset(range.offset);
}
