import { and, countDistinct, eq, isNull, min } from 'drizzle-orm';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { isActive, isOneOf } from './database/conditions';
import type { LocalTableName, Reader } from './database/database';
import type { PageRange } from './database/queries';
import { appointments, people, properties, viewingFeedback } from './database/schema';
import { NAME_COLUMNS } from './labelColumns';
import { PERSON_SUMMARY_COLUMNS, type PersonSummary } from './people.service';
import {
  PROPERTY_SUMMARY_COLUMNS,
  PROPERTY_SUMMARY_TABLES,
  type PropertySummary,
} from './properties.service';
import type { RecordWriter } from './records/RecordWriter';
import type { RecordVersion } from './records/types';

export const VENDOR_UPDATE_TABLES: LocalTableName[] = [
  'viewing_feedback',
  'appointments',
  'people',
  ...PROPERTY_SUMMARY_TABLES,
];

/** A property, with the feedback that its owner has not heard. */
export interface VendorUpdate extends PropertySummary {
  owner: PersonSummary | null;
  feedback: Awaited<ReturnType<typeof listUntoldFeedback>>;
}

const IS_UNTOLD = and(isActive(viewingFeedback), isNull(viewingFeedback.vendor_told_at));
const IS_ACTIVE_PROPERTY = and(
  eq(properties.id, viewingFeedback.property_id),
  isActive(properties),
);

/** Omits `private_note`, because the result is read out to the owner. */
function listUntoldFeedback(reader: Reader, propertyIds: string[]) {
  return reader
    .select({
      id: viewingFeedback.id,
      updated_at: viewingFeedback.updated_at,
      appointment_id: viewingFeedback.appointment_id,
      property_id: viewingFeedback.property_id,
      interest: viewingFeedback.interest,
      price_opinion: viewingFeedback.price_opinion,
      vendor_comment: viewingFeedback.vendor_comment,
      viewed_at: appointments.starts_at,
      viewer: NAME_COLUMNS,
    })
    .from(viewingFeedback)
    .leftJoin(appointments, eq(appointments.id, viewingFeedback.appointment_id))
    .leftJoin(people, eq(people.id, viewingFeedback.person_id))
    .where(and(IS_UNTOLD, isOneOf(viewingFeedback.property_id, propertyIds)))
    .orderBy(viewingFeedback.created_at);
}

export async function countVendorUpdates(reader: Reader): Promise<number> {
  const [{ propertyCount }] = await reader
    .select({ propertyCount: countDistinct(viewingFeedback.property_id) })
    .from(viewingFeedback)
    .crossJoin(properties)
    .where(and(IS_UNTOLD, IS_ACTIVE_PROPERTY));
  return propertyCount;
}

/** The property with the oldest untold feedback is first. */
export async function listVendorUpdates(reader: Reader, range: PageRange): Promise<VendorUpdate[]> {
  const page = await reader
    .select({ id: properties.id })
    .from(viewingFeedback)
    // A cross join makes SQLite scan the untold feedback, not every property.
    .crossJoin(properties)
    .where(and(IS_UNTOLD, IS_ACTIVE_PROPERTY))
    .groupBy(viewingFeedback.property_id)
    .orderBy(min(viewingFeedback.created_at), viewingFeedback.property_id)
    .limit(range.limit)
    .offset(range.offset);
  const propertyIds = page.map(({ id }) => id);

  const pageProperties = await reader
    .select({ ...PROPERTY_SUMMARY_COLUMNS, owner: PERSON_SUMMARY_COLUMNS })
    .from(properties)
    .leftJoin(people, eq(people.id, properties.owner_person_id))
    .where(isOneOf(properties.id, propertyIds));
  const feedbackByProperty = groupBy(await listUntoldFeedback(reader, propertyIds), 'property_id');

  return sortBy(pageProperties, ({ id }) => propertyIds.indexOf(id)).map((property) => ({
    ...property,
    feedback: feedbackByProperty[property.id] ?? [],
  }));
}

export async function markVendorTold(
  writer: RecordWriter,
  feedbackRecords: RecordVersion[],
): Promise<void> {
  const toldAt = new Date().toISOString();
  for (const feedback of feedbackRecords) {
    await writer.updateRecord('viewing_feedback', feedback, { vendor_told_at: toldAt });
  }
}
