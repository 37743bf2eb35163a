import { eq } from 'drizzle-orm';

import type { ApiSchemas } from '@/types/records';
import type { Change, ChangeResult } from '@/types/sync';

import type { SyncContext } from './context';
import { pullChanges } from './pullChanges';
import { readNextBatch } from './readNextBatch';
import { settleChanges, settleRefusedChanges } from './settleChanges';
import { ApiError, hasStatus } from '../api/ApiError';
import { DATABASE_EPOCH_HEADER } from '../api/protocol';
import { type PendingChange, pendingChanges } from '../database/schema';
import { readDeviceState } from '../deviceState.service';

const REFUSAL_STATUSES = [400, 413, 422];
const SERVER_ERROR_STATUS = 500;
const CONFLICT_STATUS = 409;
const MAX_SERVER_ERRORS = 5;

/** Sends the queue in order until it is empty. A rejection leaves the remainder queued. */
export async function pushChanges(context: SyncContext): Promise<void> {
  for (;;) {
    const groups = await readNextBatch(context.database.reader);
    if (groups.length === 0) {
      return;
    }
    await (groups.length === 1 ? sendGroupAlone(context, groups[0]) : sendGroups(context, groups));
  }
}

async function sendGroups(context: SyncContext, groups: PendingChange[][]): Promise<void> {
  try {
    await sendChanges(context, groups.flat());
  } catch (error) {
    if (!hasStatus(error, [...REFUSAL_STATUSES, SERVER_ERROR_STATUS])) {
      throw error;
    }
    // One change can fail the whole request. Sending the groups one at a time finds it.
    for (const group of groups) {
      await sendGroupAlone(context, group);
    }
  }
}

async function sendGroupAlone(context: SyncContext, group: PendingChange[]): Promise<void> {
  try {
    await sendChanges(context, group);
  } catch (error) {
    if (hasStatus(error, REFUSAL_STATUSES)) {
      await settleRefusedChanges(context, group, error.code);
    } else if (hasStatus(error, [SERVER_ERROR_STATUS])) {
      await handleServerError(context, group, error);
    } else {
      throw error;
    }
  }
}

async function handleServerError(
  context: SyncContext,
  group: PendingChange[],
  error: ApiError,
): Promise<void> {
  // The error counts against the group only while the server can answer other requests.
  await pullChanges(context);

  const [firstChange] = group;
  const errorCount = firstChange.server_error_count + 1;
  if (errorCount >= MAX_SERVER_ERRORS) {
    await settleRefusedChanges(context, group, error.code);
    return;
  }
  await context.database.runTransaction((transaction) =>
    transaction
      .update(pendingChanges)
      .set({ server_error_count: errorCount })
      .where(eq(pendingChanges.sequence, firstChange.sequence)),
  );
  throw error;
}

async function sendChanges(context: SyncContext, changes: PendingChange[]): Promise<void> {
  const state = await readDeviceState(context.database.reader);
  const body: ApiSchemas['ChangesRequest'] = {
    device_id: context.deviceId,
    changes: changes.map(omitQueueColumns),
  };
  const { data, status } = await context.api.post<{ results: ChangeResult[] }>('/changes', body, {
    headers: { [DATABASE_EPOCH_HEADER]: state.database_epoch },
    validateStatus: (responseStatus) =>
      responseStatus === 200 || responseStatus === CONFLICT_STATUS,
  });
  if (data.results?.length !== changes.length) {
    throw new ApiError('unexpected_response', status);
  }
  await settleChanges(context, changes, data.results, {
    reportChangesFor: state.last_synced_at === null ? null : context.memberId,
  });
}

function omitQueueColumns({ sequence, server_error_count, ...change }: PendingChange): Change {
  return change;
}
