import { and, eq, inArray, isNull, lt, notInArray, type SQL } from 'drizzle-orm';

import type { RemoteRecord } from '@/types/records';
import { addMinutes } from '@/utils/dates';

import { applyRemoteRecords } from './applyRemoteRecords';
import type { SyncContext } from './context';
import { isActive } from '../database/conditions';
import type { Reader } from '../database/database';
import { getRecord } from '../database/queries';
import { photos, photoUploads, properties } from '../database/schema';
import { readDeviceState } from '../deviceState.service';
import { updateUploads } from '../photoUploads.service';
import { writeRecords } from '../records/writeRecords';

const PROPERTY_REJECTED_CODE = 'property_rejected';
const DELETED_UPLOAD_RETENTION_MINUTES = 1;

async function listUploadIds(reader: Reader, condition: SQL | undefined): Promise<string[]> {
  const rows = await reader.select({ id: photoUploads.id }).from(photoUploads).where(condition);
  return rows.map((row) => row.id);
}

export async function setUploadErrorCode(
  { database }: SyncContext,
  photoIds: string[],
  errorCode: string | null,
): Promise<void> {
  if (photoIds.length > 0) {
    await database.runTransaction((transaction) =>
      updateUploads(transaction, photoIds, { error_code: errorCode }),
    );
  }
}

/**
 * Dequeues a photo that the server has, and queues any move or delete made since it was sent.
 * `serverCopy` is omitted if a sync has already stored it.
 */
export async function completeUpload(
  context: SyncContext,
  photoId: string,
  serverCopy?: RemoteRecord<'photos'>,
): Promise<void> {
  const { photoDevice, reportError } = context.dependencies;
  // A full disk must not keep the upload queued: the photo can be downloaded again.
  await photoDevice.cacheUploadFile(photoId).catch(reportError);

  await writeRecords(context, async (writer) => {
    const { transaction } = writer;
    if (serverCopy) {
      await applyRemoteRecords(transaction, { photos: [serverCopy] }, { reportChangesFor: null });
    }
    const [upload] = await transaction
      .delete(photoUploads)
      .where(eq(photoUploads.id, photoId))
      .returning();
    transaction.markChanged('photo_uploads');

    const photo = await getRecord(transaction, 'photos', photoId);
    await writer.updateRecord('photos', photo, { position: upload.position });
    if (upload.deleted) {
      await writer.deleteRecord('photos', photo);
    }
  });
  await photoDevice.deleteUploadFile(photoId);
}

/** Waits for a later pull, which reveals a photo that the server stored before it was deleted. */
async function purgeDeletedUploads(context: SyncContext, lastSyncedAt: string): Promise<void> {
  const { database, dependencies } = context;
  const cutoff = addMinutes(lastSyncedAt, -DELETED_UPLOAD_RETENTION_MINUTES).toISOString();
  for (const photoId of await listUploadIds(database.reader, lt(photoUploads.deleted_at, cutoff))) {
    await dependencies.photoDevice.deleteUploadFile(photoId);
    await database.runTransaction((transaction) =>
      transaction.delete(photoUploads).where(eq(photoUploads.id, photoId)),
    );
  }
}

/** A rejected insert removes the local property. Its photos fail until it is saved again. */
async function applyPropertyRejections(context: SyncContext): Promise<void> {
  const { reader } = context.database;
  const { property_id: propertyId, error_code: errorCode } = photoUploads;
  const propertyIds = reader.select({ id: properties.id }).from(properties);

  const rejectedIds = await listUploadIds(
    reader,
    and(isActive(photoUploads), isNull(errorCode), notInArray(propertyId, propertyIds)),
  );
  const restoredIds = await listUploadIds(
    reader,
    and(eq(errorCode, PROPERTY_REJECTED_CODE), inArray(propertyId, propertyIds)),
  );
  await setUploadErrorCode(context, rejectedIds, PROPERTY_REJECTED_CODE);
  await setUploadErrorCode(context, restoredIds, null);
}

/** Updates the queue from the synced tables. It makes no request. */
export async function reconcileUploads(context: SyncContext): Promise<void> {
  const { reader } = context.database;
  const { last_synced_at: lastSyncedAt } = await readDeviceState(reader);
  // After a token expires, the queue outlasts the properties until the first sync restores them.
  if (lastSyncedAt === null) {
    return;
  }
  const isOnServer = inArray(photoUploads.id, reader.select({ id: photos.id }).from(photos));
  for (const photoId of await listUploadIds(reader, isOnServer)) {
    await completeUpload(context, photoId);
  }
  await purgeDeletedUploads(context, lastSyncedAt);
  await applyPropertyRejections(context);
}
