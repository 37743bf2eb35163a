import type { ServiceDependencies } from '@/types/dependencies';

import type { Database, Transaction } from '../database/database';
import * as schema from '../database/schema';
import { SYNCED_TABLES } from '../database/syncedTables';
import { ensureDeviceState, updateDeviceState } from '../deviceState.service';

async function deleteSyncedRecords(transaction: Transaction): Promise<void> {
  for (const table of [
    ...Object.values(SYNCED_TABLES),
    schema.appointmentPeople,
    schema.unverifiedRecords,
  ]) {
    await transaction.delete(table);
  }
}

async function clearCopies(database: Database, dependencies: ServiceDependencies): Promise<void> {
  await Promise.all([
    database.purgeDeletedContent(),
    dependencies.pushGateway.cancelAll(),
    dependencies.photoDevice.clearCache(),
    dependencies.documentSharer.clearCache(),
    dependencies.fileTransfer.clearCache(),
  ]);
}

/** Clears the agency's data, and keeps the user's unsent changes, failed changes and photos. */
export async function clearAgencyData(
  database: Database,
  dependencies: ServiceDependencies,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    await deleteSyncedRecords(transaction);
    await updateDeviceState(transaction, {
      cursor: null,
      database_epoch: null,
      restore_epoch: null,
      last_synced_at: null,
      first_sync_stored_count: 0,
      first_sync_total_count: null,
    });
  });
  await clearCopies(database, dependencies);
  // Until `identity` is null, the next launch repeats these steps.
  await database.runTransaction((transaction) =>
    updateDeviceState(transaction, { identity: null }),
  );
}

/** Wipes every table, photo, cache and reminder. The device gets a new `device_id`. */
export async function wipeDevice(
  database: Database,
  dependencies: ServiceDependencies,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    for (const table of Object.values(schema)) {
      await transaction.delete(table);
    }
    await ensureDeviceState(transaction, dependencies.generateId());
  });
  await Promise.all([
    clearCopies(database, dependencies),
    dependencies.photoDevice.deleteUploadFiles(),
  ]);
}
