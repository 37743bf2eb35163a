import { and, desc, eq, isNull, sql } from 'drizzle-orm';

import type { Appointment, PersonRole } from '@/types/records';
import { getOwnerRole } from '@/utils/properties';

import {
  type AppointmentSummary,
  selectAppointmentSummaries,
} from './appointmentSummaries.service';
import { isActive } from './database/conditions';
import type { Reader } from './database/database';
import { countRows, findRecord, getRecord, type PageRange } from './database/queries';
import { appointments } from './database/schema';
import type { RecordWriter } from './records/RecordWriter';

// Literals let SQLite match the partial index `appointments_open_valuations`.
const IS_ATTENDED_VALUATION = and(
  isActive(appointments),
  sql`${appointments.type} = 'valuation'`,
  sql`${appointments.status} = 'attended'`,
);
const IS_OPEN_VALUATION = and(IS_ATTENDED_VALUATION, isNull(appointments.valuation_outcome));

export function countOpenValuations(reader: Reader): Promise<number> {
  return countRows(reader, appointments, IS_OPEN_VALUATION);
}

export function listOpenValuations(
  reader: Reader,
  range: PageRange,
): Promise<AppointmentSummary[]> {
  return selectAppointmentSummaries(reader)
    .where(IS_OPEN_VALUATION)
    .orderBy(desc(appointments.starts_at))
    .limit(range.limit)
    .offset(range.offset);
}

export function listPastValuations(
  reader: Reader,
  propertyId: string,
  range: PageRange,
): Promise<Appointment[]> {
  return reader
    .select()
    .from(appointments)
    .where(and(IS_ATTENDED_VALUATION, eq(appointments.property_id, propertyId)))
    .orderBy(desc(appointments.starts_at))
    .limit(range.limit)
    .offset(range.offset);
}

async function findAttendeeId(
  reader: Reader,
  valuation: Appointment,
  role: PersonRole,
): Promise<string | null> {
  const attendees = await Promise.all(
    valuation.person_ids.map((id) => findRecord(reader, 'people', id)),
  );
  return attendees.find((person) => person?.roles.includes(role) && !person.deleted)?.id ?? null;
}

/**
 * Makes the property available at `askingPrice`. The valuation keeps its `suggested_price`. A
 * property without an owner gets the vendor or landlord who attended.
 */
export async function recordInstruction(
  writer: RecordWriter,
  valuation: Appointment,
  { propertyId, askingPrice }: { propertyId: string; askingPrice: number },
): Promise<void> {
  const property = await getRecord(writer.transaction, 'properties', propertyId);
  const ownerId =
    property.owner_person_id ??
    (await findAttendeeId(writer.transaction, valuation, getOwnerRole(property.kind)));
  await writer.updateRecord('properties', property, {
    price: askingPrice,
    status: 'available',
    owner_person_id: ownerId,
  });
  await writer.updateRecord('appointments', valuation, {
    property_id: propertyId,
    valuation_outcome: 'instructed',
    lost_reason: null,
  });
}

export function recordLoss(
  writer: RecordWriter,
  valuation: Appointment,
  reason: string,
): Promise<void> {
  return writer.updateRecord('appointments', valuation, {
    valuation_outcome: 'lost',
    lost_reason: reason,
  });
}

export function reopenValuation(writer: RecordWriter, valuation: Appointment): Promise<void> {
  return writer.updateRecord('appointments', valuation, {
    valuation_outcome: null,
    lost_reason: null,
  });
}
