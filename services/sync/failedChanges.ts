import { desc, eq } from 'drizzle-orm';
import chunk from 'lodash/chunk';
import isEmpty from 'lodash/isEmpty';
import map from 'lodash/map';
import sortBy from 'lodash/sortBy';

import type { SyncContext } from './context';
import type { Transaction } from '../database/database';
import { findRecord } from '../database/queries';
import { type FailedChange, failedChanges } from '../database/schema';
import { pickChangedFields } from '../records/payloads';
import type { RecordWriter } from '../records/RecordWriter';
import { writeRecords } from '../records/writeRecords';

/** Keeps a statement under SQLite's limit of 32,766 parameters. */
const INSERT_CHUNK_SIZE = 200;

export async function insertFailedChanges(
  transaction: Transaction,
  failures: FailedChange[],
): Promise<void> {
  for (const rows of chunk(failures, INSERT_CHUNK_SIZE)) {
    await transaction.insert(failedChanges).values(rows);
    transaction.markChanged('failed_changes');
  }
}

/** Returns the deleted changes in their original order. */
export async function deleteFailedGroup(
  transaction: Transaction,
  groupId: string,
): Promise<FailedChange[]> {
  const changes = await transaction
    .delete(failedChanges)
    .where(eq(failedChanges.group_id, groupId))
    .returning();
  transaction.markChanged('failed_changes');
  return sortBy(changes, 'sequence');
}

/** Writes a failed group again, on top of the current copies. Their other fields are kept. */
export async function reapplyFailedGroup(writer: RecordWriter, groupId: string): Promise<void> {
  for (const change of await deleteFailedGroup(writer.transaction, groupId)) {
    const current = await findRecord(writer.transaction, change.table, change.record_id);
    const payload = pickChangedFields(change.payload, { ...current });
    if (!isEmpty(payload)) {
      await writer.applyChange({
        table: change.table,
        record_id: change.record_id,
        op: current && change.op === 'insert' ? 'update' : change.op,
        payload,
        base_updated_at: current?.updated_at ?? null,
      });
    }
  }
}

/** Inserts go first, because an update can refer to a record that the backup lacks. */
export async function reapplyWorkLostInRestore(context: SyncContext): Promise<void> {
  const changes = await context.database.reader
    .select({ groupId: failedChanges.group_id })
    .from(failedChanges)
    .where(eq(failedChanges.error_code, 'database_restored'))
    .orderBy(desc(eq(failedChanges.op, 'insert')), failedChanges.sequence);
  for (const groupId of map(changes, 'groupId')) {
    await writeRecords(context, (writer) => reapplyFailedGroup(writer, groupId));
  }
}
