import { and, eq } from 'drizzle-orm';

import type { Deal } from '@/types/records';
import type { PersonLink } from '@/utils/personLinks';

import { isActive } from './database/conditions';
import type { Reader } from './database/database';
import { getRecord, type PageRange } from './database/queries';
import { properties } from './database/schema';
import { saveDeal } from './deals.service';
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

/** Returns the new deal of an `enquiry` link, and otherwise null. */
export async function linkPerson(
  writer: RecordWriter,
  personId: string,
  { kind, recordId }: PersonLink,
): Promise<Deal | null> {
  if (kind === 'attendee') {
    const appointment = await getRecord(writer.transaction, 'appointments', recordId);
    await writer.updateRecord('appointments', appointment, {
      person_ids: [...appointment.person_ids, personId],
    });
    return null;
  }

  const property = await getRecord(writer.transaction, 'properties', recordId);
  if (kind === 'owner') {
    await writer.updateRecord('properties', property, { owner_person_id: personId });
    return null;
  }
  return saveDeal(writer, null, {
    property_id: property.id,
    applicant_id: personId,
    stage: 'enquiry',
    value: property.price,
    assignee_id: writer.memberId,
  });
}
