import type { SyncContext } from './context';
import { discardChangesAboutErasedPeople, purgeErasedData } from './erasure';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { hasErrorCode } from '../api/ApiError';
import { readDeviceState } from '../deviceState.service';

export async function runSyncPhases(context: SyncContext): Promise<void> {
  try {
    await pushChanges(context);
  } catch (error) {
    if (!hasErrorCode(error, 'database_restored')) {
      throw error;
    }
    // The results of a push would overwrite the only copy of the work that the backup lacks.
    await pullChanges(context);
    await pushChanges(context);
  }
  await pullChanges(context);
  await completeErasures(context);
}

/** Runs after a complete pull, when the device has every record that links to an erased person. */
async function completeErasures(context: SyncContext): Promise<void> {
  let state = await readDeviceState(context.database.reader);
  while (state.erased_person_ids.length > 0) {
    await context.database.runTransaction(discardChangesAboutErasedPeople);
    // Brings the server's copies of the records whose queued changes were discarded.
    await pullChanges(context);
    state = await readDeviceState(context.database.reader);
  }
  if (state.needs_purge) {
    await purgeErasedData(context);
  }
}
