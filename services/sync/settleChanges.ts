import map from 'lodash/map';

import type { RemoteRecord } from '@/types/records';
import type { ChangeResult } from '@/types/sync';

import { applyRemoteRecords } from './applyRemoteRecords';
import type { SyncContext } from './context';
import { discardErasedChanges } from './discardErasedChanges';
import { insertFailedChanges } from './failedChanges';
import { deleteChangedRecords, revertChanges } from './revertChanges';
import { isOneOf } from '../database/conditions';
import type { Transaction } from '../database/database';
import { type FailedChange, type PendingChange, pendingChanges } from '../database/schema';
import { readDeviceState } from '../deviceState.service';

export interface SentChanges {
  changes: PendingChange[];
  /** In the order of `changes`. */
  results: ChangeResult[];
}

/** Takes `changes` off the queue and stores the server's copies. */
export async function settleChanges(
  context: SyncContext,
  { changes, results }: SentChanges,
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

  const settlement = await context.database.runTransaction(async (transaction) => {
    const keptFailures = await dequeueChanges(transaction, changes, failures);
    await deleteChangedRecords(transaction, changesWithoutRecord);
    const isFirstSync = (await readDeviceState(transaction)).last_synced_at === null;
    const colleagueChanges = await applyRemoteRecords(transaction, serverCopies, {
      reportChangesFor: isFirstSync ? null : context.memberId,
      isPushResult: true,
    });
    return { keptFailures, colleagueChanges };
  });

  if (settlement.colleagueChanges.length > 0) {
    context.events.colleagueChanges.emit(settlement.colleagueChanges);
  }
  if (settlement.keptFailures.length < failures.length) {
    context.events.changesDiscarded.emit();
  }
  if (settlement.keptFailures.length > 0) {
    context.events.changesFailed.emit(settlement.keptFailures);
  }
}

/** Fails changes whose whole request was refused, so that no server copy came with the answer. */
export async function settleRefusedChanges(
  context: SyncContext,
  changes: PendingChange[],
  errorCode: string,
): Promise<void> {
  const failures = changes.map((change) => buildFailedChange(change, errorCode));
  const keptFailures = await context.database.runTransaction(async (transaction) => {
    await revertChanges(transaction, changes);
    return dequeueChanges(transaction, changes, failures);
  });
  if (keptFailures.length > 0) {
    context.events.changesFailed.emit(keptFailures);
  }
}

function buildFailedChange(change: PendingChange, errorCode: string): FailedChange {
  const { sequence, base_updated_at, server_error_count, ...changeFields } = change;
  return { ...changeFields, error_code: errorCode };
}

/** Returns the failures that are kept for the user, which omits those about an erased person. */
async function dequeueChanges(
  transaction: Transaction,
  changes: PendingChange[],
  failures: FailedChange[],
): Promise<FailedChange[]> {
  const dequeuedRows = await transaction
    .delete(pendingChanges)
    .where(isOneOf(pendingChanges.sequence, map(changes, 'sequence')))
    .returning({ id: pendingChanges.id });
  transaction.markChanged('pending_changes');

  // The result of an earlier request can have discarded a change that was already read for sending.
  const dequeuedIds = new Set(map(dequeuedRows, 'id'));
  const newFailures = failures.filter((failure) => dequeuedIds.has(failure.id));
  await insertFailedChanges(transaction, newFailures);

  const hasErasure = newFailures.some((failure) => failure.error_code === 'person_erased');
  const discardedGroupIds = hasErasure ? await discardErasedChanges(transaction, []) : [];
  return newFailures.filter((failure) => !discardedGroupIds.includes(failure.group_id));
}
