import map from 'lodash/map';

import type { Reader } from '@/services/database/database';
import { failedChanges, pendingChanges } from '@/services/database/schema';
import { SYNCED_TABLE_NAMES, SYNCED_TABLES } from '@/services/database/syncedTables';
import type { TableName } from '@/types/records';

import type { DeviceState, Row, Snapshot } from './invariants';
import type { SimulatedHost } from './SimulatedHost';

async function readSnapshot(listRows: (table: TableName) => Promise<Row[]>): Promise<Snapshot> {
  const entries = [];
  for (const table of SYNCED_TABLE_NAMES) {
    entries.push([table, new Map((await listRows(table)).map((row) => [row.id, row]))]);
  }
  return Object.fromEntries(entries);
}

/** Reads PostgreSQL directly, so that a fault in `/sync` cannot hide itself. */
export function readServerSnapshot(host: SimulatedHost): Promise<Snapshot> {
  return readSnapshot(async (table) => {
    const rows = await host.runStatement(`SELECT row_to_json(${table})::text FROM ${table}`);
    return rows.map(([json]) => JSON.parse(json));
  });
}

export async function readDeviceSnapshot(name: string, reader: Reader): Promise<DeviceState> {
  return {
    name,
    records: await readSnapshot((table) => reader.select().from(SYNCED_TABLES[table])),
    queuedIds: map(await reader.select().from(pendingChanges), 'id'),
    failedIds: map(await reader.select().from(failedChanges), 'id'),
  };
}
