import type { ServiceDependencies } from '@/types/dependencies';
import type { Identity } from '@/types/records';

import type { AccountSession, SignOutReason } from './types';
import type { ApiError } from '../api/ApiError';
import { createApiClient } from '../api/client';
import { bindDatabaseToSignal, type Database } from '../database/database';
import { createSyncEvents, type SyncContext } from '../sync/context';
import { SyncEngine } from '../sync/SyncEngine';

interface SessionOptions {
  dependencies: ServiceDependencies;
  database: Database;
  token: string;
  identity: Identity;
  deviceId: string;
  onTokenRefused: (reason: SignOutReason) => void;
}

function getSignOutReason(error: ApiError): SignOutReason | null {
  if (
    error.code === 'member_removed' ||
    error.code === 'device_revoked' ||
    error.code === 'server_restored'
  ) {
    return error.code;
  }
  return error.status === 401 ? 'token_expired' : null;
}

export function createSession({
  dependencies,
  database,
  token,
  identity,
  deviceId,
  onTokenRefused,
}: SessionOptions): AccountSession {
  const { account, agency, member } = identity;
  const abortController = new AbortController();
  const { signal } = abortController;

  const api = createApiClient(dependencies, {
    token,
    signal,
    onError(error) {
      const reason = getSignOutReason(error);
      if (reason && !signal.aborted) {
        onTokenRefused(reason);
      }
    },
  });
  if (!agency || !member) {
    return { account, api, token, abortController, agencySession: null };
  }

  const context: SyncContext = {
    dependencies,
    api,
    token,
    database: bindDatabaseToSignal(database, signal),
    signal,
    memberId: member.id,
    deviceId,
    events: createSyncEvents(),
  };
  const agencySession = {
    ...context,
    agency,
    initialMember: member,
    syncEngine: new SyncEngine(context),
  };
  return { account, api, token, abortController, agencySession };
}
