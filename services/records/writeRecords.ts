import { RecordWriter } from './RecordWriter';
import type { SyncContext } from '../sync/context';

export type WriteOperation<Value = void> = (writer: RecordWriter) => Promise<Value>;

export interface CompletedWrite<Value> {
  value: Value;
  /** Reverses the write with further changes. */
  undoOperation: WriteOperation;
}

/** The only way in which the user's edits enter the database. */
export async function writeRecords<Value>(
  context: SyncContext,
  operation: WriteOperation<Value>,
): Promise<CompletedWrite<Value>> {
  const { value, undoChanges } = await context.database.runTransaction(async (transaction) => {
    const writer = new RecordWriter(transaction, context.memberId, context.dependencies.generateId);
    return { value: await operation(writer), undoChanges: writer.undoChanges };
  });
  context.events.changesQueued.emit();

  return {
    value,
    async undoOperation(writer) {
      for (const change of undoChanges) {
        await writer.applyChange(change);
      }
    },
  };
}
