import { and, isNotNull, isNull } from 'drizzle-orm';

import type { ApiSchemas } from '@/types/records';
import type { UnsentWork } from '@/utils/unsentWork';

import { hasErrorCode } from './api/ApiError';
import { type ApiClient, createApiClient } from './api/client';
import { isActive } from './database/conditions';
import type { Reader } from './database/database';
import { countRows } from './database/queries';
import { failedChanges, pendingChanges, photoUploads } from './database/schema';
import type { Runtime } from './runtime';
import type { AccountSession, SignOutReason } from './session/types';
import { countGroups } from './sync/queueCounts';

export type SignedInDevice = ApiSchemas['Device'];

export async function changePassword(
  api: ApiClient,
  request: ApiSchemas['ChangePasswordRequest'],
): Promise<void> {
  await api.post('/me/password', request);
}

export async function fetchDevices(api: ApiClient): Promise<SignedInDevice[]> {
  return (await api.get<SignedInDevice[]>('/me/devices')).data;
}

export async function revokeDevice(api: ApiClient, authSessionId: string): Promise<void> {
  await api.delete(`/me/devices/${authSessionId}`);
}

/** Counts what exists only on this device, and is lost when it is wiped. */
export async function countUnsentWork(reader: Reader): Promise<UnsentWork> {
  const isKept = isActive(photoUploads);
  const errorCode = photoUploads.error_code;
  return {
    pendingChanges: await countGroups(reader, pendingChanges),
    pendingPhotos: await countRows(reader, photoUploads, and(isKept, isNull(errorCode))),
    failedChanges: await countGroups(reader, failedChanges),
    failedPhotos: await countRows(reader, photoUploads, and(isKept, isNotNull(errorCode))),
  };
}

/** Sends a request that revokes every token of the account, then wipes this device. */
async function endMembership(
  runtime: Runtime,
  token: string,
  reason: SignOutReason,
  sendRequest: (api: ApiClient) => Promise<unknown>,
): Promise<void> {
  try {
    // The session's client would cancel the request if sync saw the revocation first.
    await sendRequest(createApiClient(runtime.dependencies, { token }));
  } catch (error) {
    if (hasErrorCode(error, 'member_removed')) {
      await runtime.sessionManager.endSession('member_removed');
    }
    throw error;
  }
  await runtime.sessionManager.endSession(reason);
}

export function leaveAgency(
  runtime: Runtime,
  { token }: Pick<AccountSession, 'token'>,
  successorId: string,
): Promise<void> {
  return endMembership(runtime, token, 'left_agency', (api) =>
    api.delete('/me/membership', { params: { successor_id: successorId } }),
  );
}

export function deleteAccount(
  runtime: Runtime,
  { token }: Pick<AccountSession, 'token'>,
  request: ApiSchemas['DeleteAccountRequest'],
): Promise<void> {
  return endMembership(runtime, token, 'account_deleted', (api) =>
    api.post('/me/deletion', request),
  );
}
