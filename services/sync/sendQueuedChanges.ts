import type { SyncEngine } from './SyncEngine';
import { ApiError } from '../api/ApiError';

/** Precedes a request whose result depends on this device's changes. Rejects if the sync fails. */
export async function sendQueuedChanges(syncEngine: SyncEngine): Promise<void> {
  await syncEngine.requestSync();
  const { isOffline, error } = syncEngine.status.getState();
  if (isOffline) {
    throw new ApiError('network_error', null);
  }
  if (error) {
    throw error;
  }
}
