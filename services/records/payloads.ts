import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';

import type { LocalRecord, TableName } from '@/types/records';
import type { ChangePayload } from '@/types/sync';

import { SEARCH_COLUMN_NAMES } from '../database/searchColumns';

const UNWRITABLE_COLUMNS = [
  'id',
  'created_at',
  'created_by_id',
  'updated_at',
  'updated_by_id',
  'deleted_at',
  ...SEARCH_COLUMN_NAMES,
];

const SERVER_SET_COLUMNS: { [Table in TableName]?: (keyof LocalRecord<Table>)[] } = {
  members: ['email', 'role', 'deleted'],
  people: ['erased_at'],
  properties: ['listed_at'],
  photos: ['property_id', 'path'],
  deals: ['kind', 'stage_entered_at'],
  activities: ['from_price', 'to_price'],
  offers: ['decided_by_id'],
};

/** A change of each field restarts a count of days, which its Undo must put back. */
const START_TIME_FIELDS: Record<string, string> = {
  stage: 'stage_entered_at',
  status: 'listed_at',
};

export function buildUndoPayload(payload: ChangePayload, previous: LocalRecord): ChangePayload {
  const fields = Object.keys(payload);
  const startTimeFields = fields.flatMap((field) => START_TIME_FIELDS[field] ?? []);
  return pick(previous, [...fields, ...startTimeFields]);
}

export function pickChangedFields(fields: ChangePayload, previous: ChangePayload): ChangePayload {
  return pickBy(fields, (value, name) => value !== undefined && !isEqual(value, previous[name]));
}

export function pickWritableFields(table: TableName, record: LocalRecord): ChangePayload {
  return omit(record, [...UNWRITABLE_COLUMNS, ...(SERVER_SET_COLUMNS[table] ?? [])]);
}
