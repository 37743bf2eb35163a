import { randomUUID } from 'node:crypto';

import groupBy from 'lodash/groupBy';

import type { RemoteRecord, RemoteTables, TableName } from '@/types/records';
import type { Change, ChangeResult, SyncPage } from '@/types/sync';
import { createEmitter } from '@/utils/emitter';

import { AGENCY_ID } from '../factories';

interface StoredRecord {
  table: TableName;
  record: RemoteRecord;
  deviceId: string | null;
}

type Outcome = Pick<ChangeResult, 'status' | 'error'>;

function buildFailure(code: string): Outcome {
  return { status: code === 'conflict' ? 'conflict' : 'rejected', error: { code, detail: code } };
}

/** The sync protocol's versions, paging, deduplication and conflicts, without business rules. */
export class RecordStore {
  readonly recordChanges = createEmitter<{ table: TableName; record: RemoteRecord }>();
  databaseEpoch: string = randomUUID();
  pageSize = 2_000;
  /** Returns the error code with which to reject a change. */
  getRejectionCode: (change: Change) => string | undefined = () => undefined;

  private storedRecords = new Map<string, StoredRecord>();
  private outcomes = new Map<string, Outcome>();
  private readonly stagedRecords: Omit<StoredRecord, 'deviceId'>[] = [];
  private lastVersion = 0;

  listRecords<Table extends TableName>(table: Table): RemoteRecord<Table>[] {
    return [...this.storedRecords.values()].filter((stored) => stored.table === table).map((stored) => stored.record as RemoteRecord<Table>);
  }

  /** Stores `record` under a new version, and emits it. */
  putRecord(table: TableName, record: RemoteRecord, deviceId: string | null = null): RemoteRecord {
    const versioned = this.stageRecord(table, record, deviceId);
    this.emitStagedRecords();
    return versioned;
  }

  /** Returns a function that restores the current records under a new `databaseEpoch`. */
  createBackup(): () => void {
    const [storedRecords, outcomes] = [new Map(this.storedRecords), new Map(this.outcomes)];
    return () => {
      this.storedRecords = new Map(storedRecords);
      this.outcomes = new Map(outcomes);
      this.databaseEpoch = randomUUID();
    };
  }

  putTables(tables: RemoteTables): void {
    for (const [table, records] of Object.entries(tables)) {
      records.forEach((record) => this.putRecord(table as TableName, record));
    }
  }

  readPage(since: string | null): SyncPage {
    const getVersion = (stored: StoredRecord) => Date.parse(stored.record.updated_at);
    const changed = [...this.storedRecords.values()]
      .filter((stored) => !since || getVersion(stored) > Date.parse(since))
      .sort((first, second) => getVersion(first) - getVersion(second));
    const included = changed.slice(0, this.pageSize);

    const tables: Record<string, RemoteRecord[]> = {};
    included.forEach(({ table, record }) => (tables[table] ??= []).push(record));
    return {
      tables,
      cursor: included.at(-1)?.record.updated_at ?? since ?? new Date(0).toISOString(),
      has_more: changed.length > included.length,
      database_epoch: this.databaseEpoch,
      total_count: since ? null : changed.length,
    };
  }

  processChanges(changes: Change[], memberId: string, deviceId: string): ChangeResult[] {
    const newChanges = changes.filter(({ id }) => !this.outcomes.has(id));
    for (const group of Object.values(groupBy(newChanges, ({ id, group_id }) => group_id ?? id))) {
      this.applyGroup(group, memberId, deviceId);
    }
    return changes.map((change) => ({
      change_id: change.id,
      ...(this.outcomes.get(change.id) as Outcome),
      record: this.storedRecords.get(`${change.table}/${change.record_id}`)?.record ?? null,
    }));
  }

  private stageRecord(table: TableName, record: RemoteRecord, deviceId: string | null = null) {
    this.lastVersion = Math.max(Date.now(), this.lastVersion + 1);
    const versioned = { ...record, updated_at: new Date(this.lastVersion).toISOString() };
    this.storedRecords.set(`${table}/${record.id}`, { table, record: versioned, deviceId });
    this.stagedRecords.push({ table, record: versioned });
    return versioned;
  }

  private emitStagedRecords(): void {
    this.stagedRecords.splice(0).forEach(this.recordChanges.emit);
  }

  private applyGroup(group: Change[], memberId: string, deviceId: string): void {
    const previousRecords = new Map(this.storedRecords);
    for (const change of group) {
      const outcome = this.applyChange(change, memberId, deviceId);
      this.outcomes.set(change.id, outcome);
      if (outcome.error) {
        this.storedRecords = previousRecords;
        this.stagedRecords.length = 0;
        const otherChanges = group.filter(({ id }) => id !== change.id);
        otherChanges.forEach(({ id }) => this.outcomes.set(id, buildFailure('group_failed')));
        return;
      }
    }
    this.emitStagedRecords();
  }

  private applyChange(change: Change, memberId: string, deviceId: string): Outcome {
    const stored = this.storedRecords.get(`${change.table}/${change.record_id}`);
    const errorCode = this.getRejectionCode(change) ?? findVersionError(change, stored, deviceId);
    if (errorCode) {
      return buildFailure(errorCode);
    }

    const base = stored?.record ?? buildNewRecord(change, change.record_id, memberId);
    const payload = change.op === 'delete' ? { deleted: true } : change.payload;
    const record = { ...base, ...payload, updated_by_id: memberId } as RemoteRecord;
    this.stageRecord(change.table, { ...record, ...deriveFields(this, change, record) }, deviceId);

    if (stored && 'stage' in stored.record && 'stage' in record && stored.record.stage !== record.stage) {
      this.stageRecord('stage_changes', {
        ...buildNewRecord(change, change.id, memberId),
        deal_id: record.id,
        from_stage: stored.record.stage,
        to_stage: record.stage,
        by_id: memberId,
        at: change.created_at,
      });
    }
    return { status: 'applied', error: null };
  }
}

function findVersionError(change: Change, stored: StoredRecord | undefined, deviceId: string) {
  if (change.op === 'insert') {
    return stored && 'duplicate_record';
  }
  if (!stored) {
    return 'not_found';
  }
  const isStale = !change.base_updated_at || Date.parse(stored.record.updated_at) > Date.parse(change.base_updated_at);
  return isStale && stored.deviceId !== deviceId && change.table !== 'members' ? 'conflict' : undefined;
}

function buildNewRecord(change: Change, id: string, memberId: string) {
  return {
    id,
    agency_id: AGENCY_ID,
    created_at: change.created_at,
    created_by_id: memberId,
    updated_at: change.created_at,
    updated_by_id: memberId,
    deleted: false,
    deleted_at: null,
  };
}

/** The server-set columns that the device's tables and lists depend on. */
function deriveFields(store: RecordStore, change: Change, record: RemoteRecord) {
  const payload = change.payload ?? {};
  const property = store.listRecords('properties').find(({ id }) => id === payload.property_id);
  return {
    deleted_at: record.deleted ? change.created_at : null,
    ...('done' in payload && { done_at: payload.done ? change.created_at : null }),
    ...('stage' in payload && { stage_entered_at: payload.stage_entered_at ?? change.created_at }),
    ...(change.table === 'deals' && property && { kind: property.kind }),
  };
}
