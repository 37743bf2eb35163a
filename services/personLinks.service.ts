import { and, eq } from 'drizzle-orm';

import type { PersonLink } from '@/utils/personLinks';

import { isActive } from './database/conditions';
import type { Reader } from './database/database';
import { getRecord, type PageRange } from './database/queries';
import { properties } from './database/schema';
import { PROPERTY_SUMMARY_COLUMNS, type PropertySummary } from './properties.service';
import type { RecordWriter } from './records/RecordWriter';

export function listOwnedProperties(
  reader: Reader,
  personId: string,
  range: PageRange,
): Promise<PropertySummary[]> {
  return reader
    .select(PROPERTY_SUMMARY_COLUMNS)
    .from(properties)
    .where(and(eq(properties.owner_person_id, personId), isActive(properties)))
    .orderBy(properties.sort_key, properties.id)
    .limit(range.limit)
    .offset(range.offset);
}

export async function linkPerson(
  writer: RecordWriter,
  personId: string,
  { kind, recordId }: PersonLink,
): Promise<void> {
  if (kind === 'attendee') {
    const appointment = await getRecord(writer.transaction, 'appointments', recordId);
    await writer.updateRecord('appointments', appointment, {
      person_ids: [...appointment.person_ids, personId],
    });
    return;
  }

  const property = await getRecord(writer.transaction, 'properties', recordId);
  if (kind === 'owner') {
    await writer.updateRecord('properties', property, { owner_person_id: personId });
  } else {
    await writer.insertRecord('deals', {
      property_id: property.id,
      applicant_id: personId,
      stage: 'enquiry',
      value: property.price,
      assignee_id: writer.memberId,
    });
  }
}
