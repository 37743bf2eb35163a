import { and, count, eq, type SQL } from 'drizzle-orm';

import { PROPERTY_KINDS } from '@/constants/records';
import type { Property, PropertyKind, PropertyStatus } from '@/types/records';
import { parsePounds } from '@/utils/money';
import type { PropertyFormValues } from '@/utils/validation/property';

import { isActive, matchesSearch } from './database/conditions';
import type { LocalTableName, Reader } from './database/database';
import type { PageRange } from './database/queries';
import { properties } from './database/schema';
import { COVER_PHOTO_ID, PHOTO_TABLES } from './photos.service';
import type { RecordWriter } from './records/RecordWriter';

/** The columns that a `PropertyRow` shows. */
export const PROPERTY_SUMMARY_COLUMNS = {
  id: properties.id,
  address_line: properties.address_line,
  town: properties.town,
  postcode: properties.postcode,
  kind: properties.kind,
  price: properties.price,
  bedrooms: properties.bedrooms,
  status: properties.status,
  deleted: properties.deleted,
  cover_photo_id: COVER_PHOTO_ID,
};

export const PROPERTY_SUMMARY_TABLES: LocalTableName[] = ['properties', ...PHOTO_TABLES];

export type PropertySummary = Pick<
  Property & { cover_photo_id: string | null },
  keyof typeof PROPERTY_SUMMARY_COLUMNS
>;

export interface PropertyFilter {
  searchText: string;
  kind?: PropertyKind | null;
  status?: PropertyStatus | null;
}

export type StatusCounts = Partial<Record<PropertyStatus, number>>;

function matchesFilter({ searchText, kind, status }: PropertyFilter): SQL | undefined {
  return and(
    isActive(properties),
    kind ? eq(properties.kind, kind) : undefined,
    status ? eq(properties.status, status) : undefined,
    matchesSearch(properties.search_text, searchText),
  );
}

export async function countPropertiesByStatus(
  reader: Reader,
  kind: PropertyKind | null,
): Promise<StatusCounts> {
  const rows = await reader
    .select({ status: properties.status, propertyCount: count() })
    .from(properties)
    .where(matchesFilter({ searchText: '', kind }))
    .groupBy(properties.status);
  return Object.fromEntries(rows.map((row) => [row.status, row.propertyCount]));
}

/** False for an agency without properties. */
export async function hasOnlyLets(reader: Reader): Promise<boolean> {
  const rows = await reader
    .selectDistinct({ kind: properties.kind })
    .from(properties)
    .where(isActive(properties))
    .limit(PROPERTY_KINDS.length);
  return rows.length === 1 && rows[0].kind === 'let';
}

export function listProperties(
  reader: Reader,
  filter: PropertyFilter,
  range: PageRange,
): Promise<PropertySummary[]> {
  return reader
    .select(PROPERTY_SUMMARY_COLUMNS)
    .from(properties)
    .where(matchesFilter(filter))
    .orderBy(properties.sort_key)
    .limit(range.limit)
    .offset(range.offset);
}

export async function findPropertySummary(
  reader: Reader,
  id: string,
): Promise<PropertySummary | null> {
  return (
    (await reader
      .select(PROPERTY_SUMMARY_COLUMNS)
      .from(properties)
      .where(eq(properties.id, id))
      .get()) ?? null
  );
}

/** Creates a property if `loaded` is null. Returns the property's id. */
export async function saveProperty(
  writer: RecordWriter,
  loaded: Property | null,
  values: PropertyFormValues,
): Promise<string> {
  const fields = {
    ...values,
    price: parsePounds(values.price) ?? 0,
    bedrooms: Number(values.bedrooms),
    description: values.description || null,
    access_notes: values.access_notes || null,
    notes: values.notes || null,
  };
  if (!loaded) {
    return writer.insertRecord('properties', fields);
  }
  await writer.updateRecord('properties', loaded, fields);
  return loaded.id;
}
