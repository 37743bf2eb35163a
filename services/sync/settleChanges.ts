import { eq } from 'drizzle-orm';

import type { RemoteRecord } from '@/types/records';
import type { ChangeResult } from '@/types/sync';

import { isOneOf } from '../database/conditions';
import type { Transaction } from '../database/database';
import {
  type FailedChange,
  failedChanges,
  type PendingChange,
  pendingChanges,
} from '../database/schema';
import { SYNCED_TABLES } from '../database/syncedTables';
import { updateDeviceState } from '../deviceState.service';
import { applyRemoteRecords } from './applyRemoteRecords';
import type { SyncContext } from './context';

/** Takes `changes` off the queue and stores the server's copies. `results` has the same order. */
export async function settleChanges(
  context: SyncContext,
  changes: PendingChange[],
  results: ChangeResult[],
): Promise<void> {
  const failures: FailedChange[] = [];
  const changesWithoutRecord: PendingChange[] = [];
  const serverCopies: Record<string, RemoteRecord[]> = {};

  changes.forEach((change, index) => {
    const { status, record, error } = results[index];
    if (status !== 'applied') {
      failures.push(buildFailedChange(change, error?.code ?? status));
    }
    if (record) {
      (serverCopies[change.table] ??= []).push(record);
    } else {
      changesWithoutRecord.push(change);
    }
  });

  const colleagueChanges = await context.database.runTransaction(async (transaction) => {
    await dequeueChanges(transaction, changes, failures);
    await deleteLocalRecords(transaction, changesWithoutRecord);
    return applyRemoteRecords(transaction, serverCopies, { reportChangesFor: context.memberId });
  });

  if (colleagueChanges.length > 0) {
    context.events.colleagueChanges.emit(colleagueChanges);
  }
  if (failures.length > 0) {
    context.events.changesFailed.emit(failures);
  }
}

/** Fails changes whose whole request was refused, so that no server copy came with the answer. */
export async function settleRefusedChanges(
  context: SyncContext,
  changes: PendingChange[],
  errorCode: string,
): Promise<void> {
  const failures = changes.map((change) => buildFailedChange(change, errorCode));
  const inserts = changes.filter((change) => change.op === 'insert');

  await context.database.runTransaction(async (transaction) => {
    await dequeueChanges(transaction, changes, failures);
    await deleteLocalRecords(transaction, inserts);
    // Only a pull from the start replaces the refused values with the server's.
    await updateDeviceState(transaction, { cursor: null });
  });
  context.events.changesFailed.emit(failures);
}

function buildFailedChange(change: PendingChange, errorCode: string): FailedChange {
  const { sequence, base_updated_at, server_error_count, ...changeFields } = change;
  return { ...changeFields, error_code: errorCode };
}

async function dequeueChanges(
  transaction: Transaction,
  changes: PendingChange[],
  failures: FailedChange[],
): Promise<void> {
  const sequences = changes.map((change) => change.sequence);
  await transaction.delete(pendingChanges).where(isOneOf(pendingChanges.sequence, sequences));
  transaction.markChanged('pending_changes');

  for (const failure of failures) {
    await transaction.insert(failedChanges).values(failure);
    transaction.markChanged('failed_changes');
  }
}

async function deleteLocalRecords(
  transaction: Transaction,
  changes: PendingChange[],
): Promise<void> {
  for (const change of changes) {
    const table = SYNCED_TABLES[change.table];
    await transaction.delete(table).where(eq(table.id, change.record_id));
    transaction.markChanged(change.table);
  }
}
