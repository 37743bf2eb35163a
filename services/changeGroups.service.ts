import { min } from 'drizzle-orm';
import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import map from 'lodash/map';

import { LINK_TABLES } from '@/constants/records';
import type { ChangeGroup, NamedChange } from '@/types/changeGroups';
import type { TableName } from '@/types/records';
import type { ChangePayload } from '@/types/sync';
import { formatPersonName } from '@/utils/labels';

import { isOneOf } from './database/conditions';
import type { Reader } from './database/database';
import { findRecord, type PageRange } from './database/queries';
import type { FailedChange, PendingChange } from './database/schema';
import type { ChangeTable } from './sync/queueCounts';

type StoredChange = PendingChange | FailedChange;

/** A record without a name of its own takes that of the first of these references that it has. */
const NAMING_REFERENCES: Record<string, TableName[]> = {
  person_id: ['people'],
  property_id: ['properties'],
  person_ids: ['people'],
  deal_id: ['deals'],
  appointment_id: ['appointments'],
};

const REFERENCES: Record<string, TableName[]> = {
  ...NAMING_REFERENCES,
  applicant_id: ['people'],
  owner_person_id: ['people'],
  assignee_id: ['members'],
  owner_id: ['members'],
  link_id: Object.values(LINK_TABLES),
};

/** The oldest group is first, because a later one can depend on it. */
export async function listChangeGroups(
  reader: Reader,
  table: ChangeTable,
  range: PageRange,
): Promise<ChangeGroup[]> {
  const groups = await reader
    .select({ id: table.group_id })
    .from(table)
    .groupBy(table.group_id)
    .orderBy(min(table.sequence))
    .limit(range.limit)
    .offset(range.offset);
  return loadChangeGroups(reader, table, map(groups, 'id'));
}

export async function loadChangeGroups(
  reader: Reader,
  table: ChangeTable,
  groupIds: string[],
): Promise<ChangeGroup[]> {
  const changes: StoredChange[] = await reader
    .select()
    .from(table)
    .where(isOneOf(table.group_id, groupIds))
    .orderBy(table.sequence);
  const groups = Object.values(groupBy(changes, 'group_id'));
  return Promise.all(groups.map((group) => buildChangeGroup(reader, group)));
}

async function buildChangeGroup(
  reader: Reader,
  storedChanges: StoredChange[],
): Promise<ChangeGroup> {
  const changes = await Promise.all(storedChanges.map((change) => nameChange(reader, change)));
  const errorCodes = storedChanges.map((change) =>
    'error_code' in change ? change.error_code : null,
  );
  const causeIndex = Math.max(
    errorCodes.findIndex((code) => code !== 'group_failed'),
    0,
  );
  const keptRecord = changes[causeIndex].current;
  return {
    id: storedChanges[0].group_id,
    createdAt: storedChanges[0].created_at,
    errorCode: errorCodes[causeIndex],
    keptAuthorId: keptRecord && String(keptRecord.updated_by_id),
    changes,
  };
}

async function nameChange(reader: Reader, change: StoredChange): Promise<NamedChange> {
  const { table, op, payload } = change;
  const record = await findRecord(reader, table, change.record_id);
  const current: ChangePayload | null = record && { ...record };

  const referenceNames: Record<string, string> = {};
  for (const field of Object.keys(payload).filter((name) => name in REFERENCES)) {
    for (const id of new Set(listIds(payload[field], current?.[field]))) {
      referenceNames[id] = await findReferenceName(reader, field, id);
    }
  }
  const recordName = await findRecordName(reader, table, current ?? payload);
  return { table, recordId: change.record_id, op, payload, current, recordName, referenceNames };
}

function listIds(...values: unknown[]): string[] {
  return compact(values.flat()).map(String);
}

async function findReferenceName(reader: Reader, field: string, id: string): Promise<string> {
  for (const table of REFERENCES[field]) {
    const record = await findRecord(reader, table, id);
    if (record) {
      return findRecordName(reader, table, { ...record });
    }
  }
  return '';
}

async function findRecordName(
  reader: Reader,
  table: TableName,
  fields: ChangePayload,
): Promise<string> {
  if (table === 'people' && 'first_name' in fields) {
    const [firstName, lastName] = [String(fields.first_name), String(fields.last_name ?? '')];
    return formatPersonName({ first_name: firstName, last_name: lastName, deleted: false });
  }
  for (const field of Object.keys(NAMING_REFERENCES)) {
    const [id] = listIds(fields[field]);
    if (id) {
      return findReferenceName(reader, field, id);
    }
  }
  return String(fields.display_name ?? fields.address_line ?? fields.title ?? '');
}
