import { eq, min, sql } from 'drizzle-orm';
import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import map from 'lodash/map';
import pick from 'lodash/pick';
import uniq from 'lodash/uniq';

import type { ChangeGroup, NamedChange } from '@/types/changeGroups';
import type { ChangePayload } from '@/types/sync';
import { formatPersonName } from '@/utils/labels';

import { isOneOf } from './database/conditions';
import type { Reader } from './database/database';
import type { PageRange } from './database/queries';
import { appointments, deals, members, people, properties } from './database/schema';
import type { FailedChange, PendingChange } from './database/schema';
import { SYNCED_TABLES } from './database/syncedTables';
import { FIRST_PERSON_ID, NAME_COLUMNS } from './labelColumns';
import type { ChangeTable } from './sync/queueCounts';

type StoredChange = PendingChange | FailedChange;

/** A record without a name of its own takes that of the first of these references that it has. */
const NAMING_REFERENCES = ['person_id', 'property_id', 'person_ids', 'deal_id', 'appointment_id'];

const RECORD_REFERENCES = [...NAMING_REFERENCES, 'applicant_id', 'owner_person_id', 'link_id'];
const MEMBER_REFERENCES = ['assignee_id', 'owner_id'];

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
  const namedChanges = await nameChanges(reader, changes);
  const groups = groupBy(
    changes.map((stored, index) => ({ stored, named: namedChanges[index] })),
    ({ stored }) => stored.group_id,
  );
  return map(groups, (group) => buildChangeGroup(map(group, 'stored'), map(group, 'named')));
}

function buildChangeGroup(storedChanges: StoredChange[], changes: NamedChange[]): ChangeGroup {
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

async function nameChanges(reader: Reader, changes: StoredChange[]): Promise<NamedChange[]> {
  const currentRecords = await readCurrentRecords(reader, changes);
  const entries = changes.map(({ table, record_id: recordId, op, payload }) => {
    const current = currentRecords.get(recordId) ?? null;
    const fields = current ?? payload;
    const listChangedIds = (references: string[]): string[] =>
      references.flatMap((field) =>
        field in payload ? listIds([payload[field], current?.[field]]) : [],
      );
    return {
      change: { table, recordId, op, payload, current },
      ownName: getOwnName(fields),
      namingId: listIds(NAMING_REFERENCES.map((field) => fields[field])).at(0),
      recordIds: listChangedIds(RECORD_REFERENCES),
      memberIds: listChangedIds(MEMBER_REFERENCES),
    };
  });

  const ids = entries.flatMap(({ namingId, recordIds }) => [namingId, ...recordIds]);
  const recordNames = await readRecordNames(reader, compact(ids));
  const memberNames = await readMemberNames(reader);
  return entries.map(({ change, ownName, namingId, recordIds, memberIds }) => ({
    ...change,
    recordName: namingId ? recordNames[namingId] : ownName,
    referenceNames: { ...pick(recordNames, recordIds), ...pick(memberNames, memberIds) },
  }));
}

function listIds(values: unknown[]): string[] {
  return compact(values.flat()).map(String);
}

async function readCurrentRecords(
  reader: Reader,
  changes: StoredChange[],
): Promise<Map<string, ChangePayload>> {
  const recordIds = map(changes, 'record_id');
  const recordsByTable = await Promise.all(
    uniq(map(changes, 'table')).map((tableName) => {
      const table = SYNCED_TABLES[tableName];
      return reader.select().from(table).where(isOneOf(table.id, recordIds));
    }),
  );
  return new Map(recordsByTable.flat().map((record) => [record.id, record]));
}

async function readMemberNames(reader: Reader): Promise<Record<string, string>> {
  const rows = await reader.select({ id: members.id, name: members.display_name }).from(members);
  return Object.fromEntries(rows.map((row) => [row.id, row.name]));
}

/** A record that is not on the device has the name "". */
async function readRecordNames(reader: Reader, ids: string[]): Promise<Record<string, string>> {
  const id = sql<string>`requested.value`;
  const rows = await reader
    .select({
      id,
      address: properties.address_line,
      person: NAME_COLUMNS,
    })
    .from(sql`json_each(${JSON.stringify(uniq(ids))}) AS requested`)
    .leftJoin(deals, eq(deals.id, id))
    .leftJoin(appointments, eq(appointments.id, id))
    .leftJoin(
      properties,
      eq(properties.id, sql`coalesce(${deals.property_id}, ${appointments.property_id}, ${id})`),
    )
    .leftJoin(people, eq(people.id, sql`coalesce(${FIRST_PERSON_ID}, ${id})`));
  return Object.fromEntries(
    rows.map((row) => [
      row.id,
      row.address ?? (row.person ? formatPersonName({ ...row.person, deleted: false }) : ''),
    ]),
  );
}

function getOwnName(fields: ChangePayload): string {
  if ('first_name' in fields) {
    const [firstName, lastName] = [String(fields.first_name), String(fields.last_name ?? '')];
    return formatPersonName({ first_name: firstName, last_name: lastName, deleted: false });
  }
  return String(fields.display_name ?? fields.address_line ?? fields.title ?? '');
}
