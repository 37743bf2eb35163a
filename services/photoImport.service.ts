import { MAX_PHOTOS_PER_PROPERTY } from '@/constants/limits';
import type { ImageSelection } from '@/types/device/photos';

import type { Transaction } from './database/database';
import { photoUploads } from './database/schema';
import { listPropertyPhotos } from './photos.service';
import type { SyncContext } from './sync/context';

export interface PhotoImportResult {
  addedCount: number;
  /** The images left out because the property reached its photo limit. */
  overLimitCount: number;
  /** The images that could not be decoded or stored. */
  failedCount: number;
}

/** Resolves to false if the property has reached its photo limit. */
async function enqueueUpload(
  transaction: Transaction,
  propertyId: string,
  photoId: string,
): Promise<boolean> {
  const currentPhotos = await listPropertyPhotos(transaction, propertyId);
  if (currentPhotos.length >= MAX_PHOTOS_PER_PROPERTY) {
    return false;
  }
  await transaction.insert(photoUploads).values({
    id: photoId,
    property_id: propertyId,
    position: (currentPhotos.at(-1)?.position ?? -1) + 1,
    created_at: new Date().toISOString(),
  });
  transaction.markChanged('photo_uploads');
  return true;
}

async function importImage(
  { dependencies, database }: SyncContext,
  propertyId: string,
  imageUri: string,
): Promise<boolean> {
  const photoId = dependencies.generateId();
  await dependencies.photoDevice.saveUploadFile(photoId, imageUri);
  let isQueued = false;
  try {
    isQueued = await database.runTransaction((transaction) =>
      enqueueUpload(transaction, propertyId, photoId),
    );
    return isQueued;
  } finally {
    if (!isQueued) {
      await dependencies.photoDevice.deleteUploadFile(photoId);
    }
  }
}

/** Resizes and queues one image at a time, so that each shows at once and a bad one fails alone. */
export async function importImages(
  context: SyncContext,
  { propertyId, imageUris }: ImageSelection,
): Promise<PhotoImportResult> {
  const result: PhotoImportResult = { addedCount: 0, overLimitCount: 0, failedCount: 0 };
  for (const [index, imageUri] of imageUris.entries()) {
    try {
      if (!(await importImage(context, propertyId, imageUri))) {
        return { ...result, overLimitCount: imageUris.length - index };
      }
      result.addedCount += 1;
    } catch (error) {
      context.dependencies.reportError(error);
      result.failedCount += 1;
    }
  }
  return result;
}
