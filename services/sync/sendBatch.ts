import { eq } from 'drizzle-orm';

import type { ApiSchemas } from '@/types/records';
import type { Change, ChangeResult } from '@/types/sync';

import type { SyncContext } from './context';
import { pullChanges } from './pullChanges';
import type { Batch } from './readNextBatch';
import { type SentChanges, settleChanges, settleRefusedChanges } from './settleChanges';
import { ApiError, hasErrorCode, hasStatus } from '../api/ApiError';
import { DATABASE_EPOCH_HEADER } from '../api/protocol';
import { type PendingChange, pendingChanges } from '../database/schema';

const REFUSAL_STATUSES = [400, 413, 422];
const SERVER_ERROR_STATUS = 500;
const CONFLICT_STATUS = 409;
const MAX_SERVER_ERRORS = 5;

/** Returns the results to settle, or null if it has sent and settled each group alone. */
export async function sendBatch(
  context: SyncContext,
  { groups, databaseEpoch }: Batch,
): Promise<SentChanges | null> {
  if (groups.length > 1) {
    try {
      return await postChanges(context, groups.flat(), databaseEpoch);
    } catch (error) {
      if (!canSmallerRequestSucceed(error)) {
        throw error;
      }
    }
  }
  for (const group of groups) {
    await sendGroupAlone(context, group, databaseEpoch);
  }
  return null;
}

/** One change can fail a whole request, and a weak signal can be too slow for a full batch. */
function canSmallerRequestSucceed(error: unknown): boolean {
  return (
    hasStatus(error, [...REFUSAL_STATUSES, SERVER_ERROR_STATUS]) || hasErrorCode(error, 'timeout')
  );
}

async function sendGroupAlone(
  context: SyncContext,
  group: PendingChange[],
  databaseEpoch: string | null,
): Promise<void> {
  try {
    await settleChanges(context, await postChanges(context, group, databaseEpoch));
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

async function postChanges(
  context: SyncContext,
  changes: PendingChange[],
  databaseEpoch: string | null,
): Promise<SentChanges> {
  const body: ApiSchemas['ChangesRequest'] = {
    device_id: context.deviceId,
    changes: changes.map(omitQueueColumns),
  };
  const { data, status } = await context.api.post<{ results: ChangeResult[] }>('/changes', body, {
    headers: { [DATABASE_EPOCH_HEADER]: databaseEpoch },
    validateStatus: (responseStatus) =>
      responseStatus === 200 || responseStatus === CONFLICT_STATUS,
  });
  if (data.results?.length !== changes.length) {
    throw new ApiError('unexpected_response', status);
  }
  return { changes, results: data.results };
}

function omitQueueColumns({ sequence, server_error_count, ...change }: PendingChange): Change {
  return change;
}
