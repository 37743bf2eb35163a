import { MAX_CHANGES_PER_REQUEST } from '@/constants/limits';
import type { LocalRecord, TableName } from '@/types/records';
import type { ChangePayload, Operation } from '@/types/sync';

import { buildUndoPayload, pickChangedFields } from './payloads';
import { applyPredictions, buildLocalMetadata } from './predictions';
import type {
  InsertableTable,
  LoadedRecord,
  NewRecordFields,
  RecordChanges,
  RecordVersion,
} from './types';
import type { Transaction } from '../database/database';
import { getRecord } from '../database/queries';
import { pendingChanges } from '../database/schema';
import { upsertRecords } from '../database/upsertRecords';

export interface LocalChange {
  table: TableName;
  op: Operation;
  record_id: string;
  payload: ChangePayload;
  base_updated_at: string | null;
}

/**
 * Writes records and queues their changes in one transaction. The server applies all the changes
 * of one writer, or none of them.
 */
export class RecordWriter {
  /** The changes that reverse this writer's changes, in the order to apply them. */
  readonly undoChanges: LocalChange[] = [];
  private readonly groupId: string;

  constructor(
    readonly transaction: Transaction,
    readonly memberId: string,
    private readonly generateId: () => string,
  ) {
    this.groupId = generateId();
  }

  /** Returns the new record's id. */
  async insertRecord<Table extends InsertableTable>(
    table: Table,
    fields: NewRecordFields<Table>,
  ): Promise<string> {
    const id = this.generateId();
    await this.applyChange({
      table,
      op: 'insert',
      record_id: id,
      payload: { ...fields },
      base_updated_at: null,
    });
    return id;
  }

  /** Queues only the fields that differ from `loaded`, based on the version of `loaded`. */
  async updateRecord<Table extends TableName>(
    table: Table,
    loaded: LoadedRecord<Table>,
    changes: RecordChanges<Table>,
  ): Promise<void> {
    const payload = pickChangedFields({ ...changes }, { ...loaded });
    if (Object.keys(payload).length > 0) {
      await this.applyChange({ table, op: 'update', payload, ...getChangeTarget(loaded) });
    }
  }

  async deleteRecord(table: TableName, loaded: RecordVersion): Promise<void> {
    await this.applyChange({
      table,
      op: 'delete',
      payload: { deleted: true },
      ...getChangeTarget(loaded),
    });
  }

  async restoreRecord(table: TableName, loaded: RecordVersion): Promise<void> {
    await this.applyChange({
      table,
      op: 'update',
      payload: { deleted: false },
      ...getChangeTarget(loaded),
    });
  }

  async applyChange(change: LocalChange): Promise<void> {
    // A group is sent in one request.
    if (this.undoChanges.length === MAX_CHANGES_PER_REQUEST) {
      throw new Error(`One write exceeds MAX_CHANGES_PER_REQUEST=${MAX_CHANGES_PER_REQUEST}`);
    }
    const { transaction, memberId } = this;
    const { table, record_id: recordId, payload } = change;
    const changeId = this.generateId();
    const writtenAt = new Date().toISOString();

    const previous = change.op === 'insert' ? null : await getRecord(transaction, table, recordId);
    // `insertRecord` checks the type of an insert's payload.
    const record = {
      ...(previous ?? buildLocalMetadata(recordId, memberId, writtenAt)),
      ...payload,
    } as LocalRecord;
    const write = { transaction, changeId, memberId, writtenAt, payload, previous, record };
    await upsertRecords(transaction, table, [await applyPredictions(table, write)]);

    await transaction
      .insert(pendingChanges)
      .values({ ...change, id: changeId, group_id: this.groupId, created_at: writtenAt });
    transaction.markChanged('pending_changes');
    this.undoChanges.unshift(buildUndoChange(change, previous));
  }
}

function getChangeTarget(
  loaded: RecordVersion,
): Pick<LocalChange, 'record_id' | 'base_updated_at'> {
  return { record_id: loaded.id, base_updated_at: loaded.updated_at };
}

function buildUndoChange(change: LocalChange, previous: LocalRecord | null): LocalChange {
  return previous
    ? { ...change, op: 'update', payload: buildUndoPayload(change.payload, previous) }
    : { ...change, op: 'delete', payload: { deleted: true } };
}
