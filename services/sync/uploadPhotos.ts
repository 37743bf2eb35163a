import { Mutex } from 'async-mutex';
import { and, eq, getTableColumns, isNotNull, isNull, not, notInArray } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';

import type { FilePart } from '@/types/device/photos';
import type { RemoteRecord } from '@/types/records';

import type { SyncContext } from './context';
import { completeUpload, reconcileUploads, setUploadErrorCode } from './settleUploads';
import { ApiError, hasStatus } from '../api/ApiError';
import { isActive, isOneOf } from '../database/conditions';
import type { Reader } from '../database/database';
import {
  pendingChanges,
  photos,
  type PhotoUpload,
  photoUploads,
  properties,
} from '../database/schema';

const UPLOAD_TIMEOUT_MS = 120_000;
const REFUSAL_STATUSES = [400, 404, 409, 413, 415, 422];
const SERVER_ERROR_STATUS = 500;

type UploadOutcome = 'uploaded' | 'refused' | 'deferred';

export interface UploadRunResult {
  refusedCount: number;
  /** True if a temporary failure left photos queued. */
  shouldRetry: boolean;
}

/** The photo that is being sent, and the fraction of it that has been. */
export const uploadProgress = createStore<{ photoId: string | null; fraction: number }>(() => ({
  photoId: null,
  fraction: 0,
}));

/** The open app and the background task share one queue. */
const uploadMutex = new Mutex();

/** Sends the queued photos whose property is on the server, one at a time. It never rejects. */
export function uploadPhotos(context: SyncContext): Promise<UploadRunResult> {
  return uploadMutex.runExclusive(async () => {
    const deferredIds: string[] = [];
    let refusedCount = 0;
    try {
      await reconcileUploads(context);
      for (;;) {
        const upload = await findNextUpload(context.database.reader, deferredIds);
        if (!upload) {
          return { refusedCount, shouldRetry: deferredIds.length > 0 };
        }
        const outcome = await uploadPhoto(context, upload);
        if (outcome === 'refused') {
          refusedCount += 1;
        } else if (outcome === 'deferred') {
          deferredIds.push(upload.id);
        }
      }
    } catch (error) {
      if (!(error instanceof ApiError) && !context.signal.aborted) {
        context.dependencies.reportError(error);
      }
      return { refusedCount, shouldRetry: !context.signal.aborted };
    } finally {
      uploadProgress.setState({ photoId: null, fraction: 0 });
    }
  });
}

function findNextUpload(reader: Reader, excludedIds: string[]): Promise<PhotoUpload | undefined> {
  // The server counts a deleted photo towards the limit until the delete reaches it.
  const propertiesWithUnsentDeletes = reader
    .select({ id: photos.property_id })
    .from(pendingChanges)
    .innerJoin(photos, eq(photos.id, pendingChanges.record_id))
    .where(and(eq(pendingChanges.table, 'photos'), eq(pendingChanges.op, 'delete')));

  return reader
    .select(getTableColumns(photoUploads))
    .from(photoUploads)
    .innerJoin(properties, eq(properties.id, photoUploads.property_id))
    .where(
      and(
        isActive(photoUploads),
        isNull(photoUploads.error_code),
        isNotNull(properties.updated_at),
        notInArray(photoUploads.property_id, propertiesWithUnsentDeletes),
        not(isOneOf(photoUploads.id, excludedIds)),
      ),
    )
    .orderBy(photoUploads.created_at, photoUploads.position)
    .limit(1)
    .get();
}

async function uploadPhoto(context: SyncContext, upload: PhotoUpload): Promise<UploadOutcome> {
  // The request would report a missing file as a network error, and be retried for ever.
  const file = await context.dependencies.photoDevice.findUploadPart(upload.id);
  if (!file) {
    await setUploadErrorCode(context, [upload.id], 'file_missing');
    return 'refused';
  }
  try {
    await completeUpload(context, upload.id, await sendPhoto(context, upload, file));
    return 'uploaded';
  } catch (error) {
    if (hasStatus(error, REFUSAL_STATUSES)) {
      await setUploadErrorCode(context, [upload.id], error.code);
      return 'refused';
    }
    // One file can cause a server error, which must not block the photos queued after it.
    if (hasStatus(error, [SERVER_ERROR_STATUS])) {
      return 'deferred';
    }
    throw error;
  }
}

async function sendPhoto(
  { api, deviceId }: SyncContext,
  upload: PhotoUpload,
  file: FilePart,
): Promise<RemoteRecord<'photos'>> {
  const body = new FormData();
  body.append('photo_id', upload.id);
  body.append('device_id', deviceId);
  body.append('position', String(upload.position));
  body.append('file', file);

  uploadProgress.setState({ photoId: upload.id, fraction: 0 });
  const { data, status } = await api.post<RemoteRecord<'photos'>>(
    `/properties/${upload.property_id}/photos`,
    body,
    {
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => uploadProgress.setState({ fraction: progress }),
    },
  );
  if (data.id !== upload.id) {
    throw new ApiError('unexpected_response', status);
  }
  return data;
}
