import { desc, eq, type SQL, sql } from 'drizzle-orm';

import { MAX_PHOTOS_PER_PROPERTY } from '@/constants/limits';
import { addDays } from '@/utils/dates';
import {
  type DeletableTable,
  type DeletedRecord,
  RESTORE_PERIOD_DAYS,
} from '@/utils/recentlyDeleted';

import type { Reader } from './database/database';
import { getRecord, type PageRange } from './database/queries';
import { activities, appointments, offers, people } from './database/schema';
import { listPropertyPhotos } from './photos.service';

/** SQL expressions over `source`, a deleted row of `table`. */
interface DeletedSource {
  table: DeletableTable;
  label: string;
  context?: string;
  condition?: string;
}

const selectAddress = (propertyId: string): string =>
  `(SELECT address_line FROM properties WHERE id = ${propertyId})`;
const selectName = (personId: string): string =>
  `(SELECT trim(first_name || ' ' || last_name) FROM people WHERE id = ${personId})`;
const selectDealColumn = (column: string): string =>
  `(SELECT ${column} FROM deals WHERE id = source.deal_id)`;
const isNotErased = (personId: string): string =>
  `(SELECT erased_at FROM people WHERE id = ${personId}) IS NULL`;

const SOURCES: DeletedSource[] = [
  { table: 'people', label: selectName('source.id'), condition: 'source.erased_at IS NULL' },
  { table: 'properties', label: 'source.address_line', context: 'source.postcode' },
  { table: 'photos', label: selectAddress('source.property_id') },
  { table: 'tasks', label: 'source.title' },
  {
    table: 'appointments',
    label: selectAddress('source.property_id'),
    context: selectName(`json_extract(source.person_ids, '$[0]')`),
  },
  {
    table: 'deals',
    label: selectAddress('source.property_id'),
    context: selectName('source.applicant_id'),
  },
  {
    table: 'offers',
    label: selectAddress(selectDealColumn('property_id')),
    context: selectName(selectDealColumn('applicant_id')),
  },
  {
    table: 'activities',
    label: 'substr(source.body, 1, 200)',
    context: `coalesce(${selectName('source.person_id')}, ${selectAddress('source.property_id')})`,
    condition: isNotErased('source.person_id'),
  },
  {
    table: 'viewing_feedback',
    label: selectAddress('source.property_id'),
    context: selectName('source.person_id'),
    condition: isNotErased('source.person_id'),
  },
];

export const DELETABLE_TABLES = SOURCES.map((source) => source.table);

function selectDeletedRows(source: DeletedSource, since: Date): SQL {
  const { table, label, context = 'NULL', condition = 'TRUE' } = source;
  const selection = `
    SELECT '${table}' AS table_name, id, updated_at, deleted_at, ${label} AS label, ${context} AS context
    FROM ${table} AS source WHERE ${condition}`;
  return sql`${sql.raw(selection)} AND deleted_at >= ${since.getTime()}`;
}

/** Lists the records deleted in the last `RESTORE_PERIOD_DAYS`, the latest first. */
export function listDeletedRecords(
  reader: Reader,
  today: Date,
  range: PageRange,
): Promise<DeletedRecord[]> {
  const since = addDays(today, -RESTORE_PERIOD_DAYS);
  // SQLite merges the `deleted_at` indexes. A second sort key would make it sort every row.
  const page = sql`(
    ${sql.join(
      SOURCES.map((source) => selectDeletedRows(source, since)),
      sql` UNION ALL `,
    )}
    ORDER BY deleted_at DESC LIMIT ${range.limit} OFFSET ${range.offset}
  ) AS page`;

  return reader
    .select({
      table: sql<DeletableTable>`page.table_name`,
      id: sql<string>`page.id`,
      updated_at: sql`page.updated_at`.mapWith(people.updated_at),
      deleted_at: sql`page.deleted_at`.mapWith(people.deleted_at),
      label: sql<string | null>`page.label`,
      context: sql<string | null>`page.context`,
      appointment: {
        type: appointments.type,
        starts_at: appointments.starts_at,
        assignee_id: appointments.assignee_id,
      },
      activityType: activities.type,
      offerAmount: offers.amount,
    })
    .from(page)
    .leftJoin(appointments, eq(appointments.id, sql`page.id`))
    .leftJoin(activities, eq(activities.id, sql`page.id`))
    .leftJoin(offers, eq(offers.id, sql`page.id`))
    .orderBy(desc(sql`page.deleted_at`));
}

/** False if the property of the deleted photo already has `MAX_PHOTOS_PER_PROPERTY`. */
export async function canRestorePhoto(reader: Reader, photoId: string): Promise<boolean> {
  const { property_id: propertyId } = await getRecord(reader, 'photos', photoId);
  return (await listPropertyPhotos(reader, propertyId)).length < MAX_PHOTOS_PER_PROPERTY;
}
