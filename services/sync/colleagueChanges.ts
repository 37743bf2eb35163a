import { sql } from 'drizzle-orm';
import keyBy from 'lodash/keyBy';

import type { DealStage, RemoteRecord, RemoteTables } from '@/types/records';

import { isOneOf } from '../database/conditions';
import type { Reader } from '../database/database';
import { SYNCED_TABLES } from '../database/syncedTables';

const ASSIGNABLE_TABLES = ['appointments', 'deals', 'tasks'] as const;

export type AssignableTable = (typeof ASSIGNABLE_TABLES)[number];

/** A version of an appointment, deal or task that someone else wrote and this device lacked. */
export interface ColleagueChange {
  table: AssignableTable;
  record: RemoteRecord<AssignableTable>;
  /** Null if the record is new to this device. `stage` is null except for a deal. */
  previous: { assignee_id: string; stage: DealStage | null } | null;
}

/** Call before `tables` is stored. */
export async function findColleagueChanges(
  reader: Reader,
  tables: RemoteTables,
  memberId: string,
): Promise<ColleagueChange[]> {
  const changes: ColleagueChange[] = [];
  for (const table of ASSIGNABLE_TABLES) {
    const records = (tables[table] ?? []).filter((record) => record.updated_by_id !== memberId);
    if (records.length === 0) {
      continue;
    }
    const storedVersions = keyBy(await listStoredVersions(reader, table, records), 'id');
    for (const record of records) {
      const previous = storedVersions[record.id] ?? null;
      if (
        !previous?.updated_at ||
        Date.parse(record.updated_at) > Date.parse(previous.updated_at)
      ) {
        changes.push({ table, record, previous });
      }
    }
  }
  return changes;
}

function listStoredVersions(reader: Reader, tableName: AssignableTable, records: { id: string }[]) {
  const table = SYNCED_TABLES[tableName];
  const recordIds = records.map((record) => record.id);
  return reader
    .select({
      id: table.id,
      updated_at: table.updated_at,
      assignee_id: table.assignee_id,
      stage: 'stage' in table ? table.stage : sql<null>`NULL`,
    })
    .from(table)
    .where(isOneOf(table.id, recordIds));
}
