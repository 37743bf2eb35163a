import { eq, type SQL } from 'drizzle-orm';

import type { Appointment } from '@/types/records';
import { formatAddressLine, formatPersonName, joinDetails } from '@/utils/labels';

import type { Reader } from '../database/database';
import { appointments, people, properties } from '../database/schema';
import { ADDRESS_COLUMNS, FIRST_PERSON_ID, NAME_COLUMNS } from '../labelColumns';

interface AppointmentText extends Pick<Appointment, 'id' | 'type' | 'starts_at'> {
  /** The address and the first person's name. */
  details: string;
}

/** Returns the earliest `limit` appointments that match `condition`. */
export async function listAppointmentTexts(
  reader: Reader,
  condition: SQL | undefined,
  limit: number,
): Promise<AppointmentText[]> {
  const rows = await reader
    .select({
      id: appointments.id,
      type: appointments.type,
      starts_at: appointments.starts_at,
      property: ADDRESS_COLUMNS,
      person: NAME_COLUMNS,
    })
    .from(appointments)
    .leftJoin(properties, eq(properties.id, appointments.property_id))
    .leftJoin(people, eq(people.id, FIRST_PERSON_ID))
    .where(condition)
    .orderBy(appointments.starts_at)
    .limit(limit);

  return rows.map(({ property, person, ...appointment }) => ({
    ...appointment,
    details: joinDetails(
      property && formatAddressLine(property),
      person && formatPersonName(person),
    ),
  }));
}
