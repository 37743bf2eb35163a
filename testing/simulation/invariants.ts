import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';

import { SYNCED_TABLE_NAMES } from '@/services/database/syncedTables';
import type { TableName } from '@/types/records';

import { MARKED_FIELDS } from './randomEdits';
import type { LoggedChange } from './SimulationLog';

export type Row = Record<string, unknown>;
export type Snapshot = Record<TableName, Map<string, Row>>;

export interface FinalState {
  changes: LoggedChange[];
  appliedIds: Set<string>;
  server: Snapshot;
}

export interface DeviceState {
  name: string;
  records: Snapshot;
  queuedIds: string[];
  failedIds: string[];
}

const DEVICE_ONLY_COLUMNS = ['search_text', 'sort_key'];

function isSameValue(column: string, deviceValue: unknown, serverValue: unknown): boolean {
  if (/(^|_)at$/.test(column) && deviceValue && serverValue) {
    // The server's microseconds are rounded to milliseconds on a device, and truncated by `Date`.
    const toleranceMs = column === 'updated_at' ? 0 : 1;
    return (
      Math.abs(Date.parse(String(deviceValue)) - Date.parse(String(serverValue))) <= toleranceMs
    );
  }
  return DEVICE_ONLY_COLUMNS.includes(column) || isEqual(deviceValue, serverValue);
}

/** The device equals the server, and its failed changes are exactly those that were not applied. */
export function* findDeviceViolations(
  device: DeviceState,
  { changes, appliedIds, server }: FinalState,
) {
  for (const table of SYNCED_TABLE_NAMES) {
    for (const id of new Set([...server[table].keys(), ...device.records[table].keys()])) {
      const [deviceRow, serverRow] = [device.records[table].get(id), server[table].get(id)];
      const difference =
        deviceRow && serverRow
          ? Object.keys(deviceRow).find(
              (column) => !isSameValue(column, deviceRow[column], serverRow[column]),
            )
          : 'id';
      if (difference) {
        yield `divergence: device=${device.name} table=${table} id=${id} column=${difference}`;
      }
    }
  }

  yield* device.queuedIds.map((id) => `unsent change: device=${device.name} id=${id}`);

  const failuresById = groupBy(device.failedIds);
  for (const { id } of changes.filter((change) => change.deviceName === device.name)) {
    const outcomeCount = Number(appliedIds.has(id)) + (failuresById[id]?.length ?? 0);
    if (outcomeCount !== 1) {
      yield `outcome count: device=${device.name} id=${id} outcome_count=${outcomeCount}`;
    }
  }
}

/** Checks the records themselves, so that a wrong "applied" or "failed" status is also found. */
export function* findServerViolations(state: FinalState) {
  const { changes, appliedIds, server } = state;
  const markedFields: Partial<Record<TableName, string>> = MARKED_FIELDS;

  for (const { id, table, record_id: recordId, op, payload, marker } of changes) {
    const row = server[table].get(recordId);
    if (op === 'insert' && appliedIds.has(id) !== Boolean(row)) {
      yield `wrong insert outcome: id=${id} is_applied=${appliedIds.has(id)}`;
    }
    const field = markedFields[table];
    const isMarkerMissing =
      field && field in payload && !String(row?.[field]).split(' ').includes(marker);
    if (appliedIds.has(id) && isMarkerMissing) {
      yield `lost edit: table=${table} record_id=${recordId} marker=${marker}`;
    }
  }

  for (const [marker, group] of Object.entries(groupBy(changes, 'marker'))) {
    if (new Set(group.map(({ id }) => appliedIds.has(id))).size > 1) {
      yield `partial group: marker=${marker}`;
    }
  }
  yield* findStageViolations(state);
}

function* findStageViolations({ changes, appliedIds, server }: FinalState) {
  const moves = changes.filter(
    ({ id, op, payload }) => op === 'update' && payload.stage && appliedIds.has(id),
  );
  if (moves.length !== server.stage_changes.size) {
    yield `stage change count: move_count=${moves.length} row_count=${server.stage_changes.size}`;
  }
  for (const { id, payload } of moves) {
    if (server.stage_changes.get(id)?.to_stage !== payload.stage) {
      yield `missing stage change: id=${id}`;
    }
  }

  const history = sortBy([...server.stage_changes.values()], (row) =>
    Date.parse(String(row.updated_at)),
  );
  const historyByDeal = groupBy(history, 'deal_id');
  for (const [id, deal] of server.deals) {
    const rows = historyByDeal[id] ?? [];
    const enteredStages = ['enquiry', ...rows.map((row) => row.to_stage)];
    if (!isEqual(enteredStages, [...rows.map((row) => row.from_stage), deal.stage])) {
      yield `broken stage history: deal_id=${id}`;
    }
  }
}
