import { and, desc, eq, gte, inArray, or, type SQL } from 'drizzle-orm';

import { OPEN_STAGES } from '@/constants/records';
import type { Deal, DealStage, Property, RecordLink } from '@/types/records';
import type { PersonName } from '@/utils/labels';

import { isActive, isOneOf, matchesSearch } from './database/conditions';
import type { LocalTableName, Reader } from './database/database';
import { getRecord, type PageRange } from './database/queries';
import { deals, people, properties } from './database/schema';
import { IS_DEAL_OPEN } from './database/schema/dealExpressions';
import { ADDRESS_COLUMNS, NAME_COLUMNS } from './labelColumns';
import { COVER_PHOTO_ID, PHOTO_TABLES } from './photos.service';
import type { RecordWriter } from './records/RecordWriter';
import type { LoadedRecord, NewRecordFields, RecordChanges } from './records/types';

/** What a `DealRow` shows. `property` and `applicant` are null until they reach the device. */
export interface DealSummary extends Pick<
  Deal,
  | 'id'
  | 'kind'
  | 'stage'
  | 'stage_entered_at'
  | 'value'
  | 'assignee_id'
  | 'property_id'
  | 'applicant_id'
> {
  cover_photo_id: string | null;
  property: Pick<Property, 'address_line' | 'deleted'> | null;
  applicant: PersonName | null;
}

export const DEAL_SUMMARY_TABLES: LocalTableName[] = [
  'deals',
  'properties',
  'people',
  ...PHOTO_TABLES,
];

const OPEN_THEN_RECENT = [desc(IS_DEAL_OPEN), desc(deals.stage_entered_at)];

export function selectDealSummaries(reader: Reader, condition: SQL | undefined) {
  return reader
    .select({
      id: deals.id,
      kind: deals.kind,
      stage: deals.stage,
      stage_entered_at: deals.stage_entered_at,
      value: deals.value,
      assignee_id: deals.assignee_id,
      property_id: deals.property_id,
      applicant_id: deals.applicant_id,
      cover_photo_id: COVER_PHOTO_ID,
      property: ADDRESS_COLUMNS,
      applicant: NAME_COLUMNS,
    })
    .from(deals)
    .leftJoin(properties, eq(properties.id, deals.property_id))
    .leftJoin(people, eq(people.id, deals.applicant_id))
    .where(condition);
}

/** Each term of `searchText` may match either the property or the applicant. */
export function searchDeals(
  reader: Reader,
  searchText: string,
  range: PageRange,
): Promise<DealSummary[]> {
  const isMatch = matchesSearch(deals.search_text, searchText);
  return selectDealSummaries(reader, and(isActive(deals), isMatch))
    .orderBy(...OPEN_THEN_RECENT)
    .limit(range.limit)
    .offset(range.offset);
}

/** Omits deleted deals. The order is unspecified. */
export function listDealsByIds(reader: Reader, ids: string[]): Promise<DealSummary[]> {
  return selectDealSummaries(reader, and(isActive(deals), isOneOf(deals.id, ids)));
}

/** `link` is a property, or a person who is the applicant or owns the property. */
export function listLinkedDeals(
  reader: Reader,
  link: RecordLink,
  range: PageRange,
): Promise<DealSummary[]> {
  const ownedPropertyIds = reader
    .select({ id: properties.id })
    .from(properties)
    .where(eq(properties.owner_person_id, link.id));
  const isLinked =
    link.type === 'person'
      ? or(eq(deals.applicant_id, link.id), inArray(deals.property_id, ownedPropertyIds))
      : eq(deals.property_id, link.id);

  return selectDealSummaries(reader, and(isActive(deals), isLinked))
    .orderBy(...OPEN_THEN_RECENT)
    .limit(range.limit)
    .offset(range.offset);
}

export type DealPair = Pick<Deal, 'property_id' | 'applicant_id'>;

/** Returns the most recently moved deal of `pair` that meets `condition`. */
async function findLatestDeal(
  reader: Reader,
  pair: DealPair,
  condition: SQL,
): Promise<Deal | null> {
  const deal = await reader
    .select()
    .from(deals)
    .where(
      and(
        isActive(deals),
        eq(deals.property_id, pair.property_id),
        eq(deals.applicant_id, pair.applicant_id),
        condition,
      ),
    )
    .orderBy(desc(deals.stage_entered_at))
    .get();
  return deal ?? null;
}

export function findOpenDeal(reader: Reader, pair: DealPair): Promise<Deal | null> {
  return findLatestDeal(reader, pair, inArray(deals.stage, OPEN_STAGES));
}

export function findDealMovedSince(
  reader: Reader,
  pair: DealPair,
  since: string,
): Promise<Deal | null> {
  return findLatestDeal(reader, pair, gte(deals.stage_entered_at, since));
}

/** Returns the applicant of the property's latest completed let, unless deleted or erased. */
export async function findTenantId(reader: Reader, propertyId: string): Promise<string | null> {
  const tenant = await reader
    .select({ id: people.id, deleted: people.deleted, erased_at: people.erased_at })
    .from(deals)
    .innerJoin(people, eq(people.id, deals.applicant_id))
    .where(
      and(
        isActive(deals),
        eq(deals.property_id, propertyId),
        eq(deals.kind, 'let'),
        eq(deals.stage, 'completed'),
      ),
    )
    .orderBy(desc(deals.stage_entered_at))
    .get();
  return tenant && !tenant.deleted && !tenant.erased_at ? tenant.id : null;
}

/** Creates a deal if `loaded` is null. Returns the saved deal. */
export async function saveDeal(
  writer: RecordWriter,
  loaded: Deal | null,
  fields: NewRecordFields<'deals'>,
): Promise<Deal> {
  if (loaded) {
    await writer.updateRecord('deals', loaded, fields);
  }
  const id = loaded?.id ?? (await writer.insertRecord('deals', fields));
  return getRecord(writer.transaction, 'deals', id);
}

export function updateDealFields(
  writer: RecordWriter,
  deal: LoadedRecord<'deals'>,
  changes: RecordChanges<'deals'>,
): Promise<void> {
  return writer.updateRecord('deals', deal, changes);
}

/** Clears the reason of an earlier fall-through, unless `changes` sets a new one. */
export function moveDeal(
  writer: RecordWriter,
  deal: LoadedRecord<'deals'>,
  stage: DealStage,
  changes?: RecordChanges<'deals'>,
): Promise<void> {
  return updateDealFields(writer, deal, { stage, fall_through_reason: null, ...changes });
}
