import { and, eq, isNull, notInArray, type SQL, sql } from 'drizzle-orm';
import sortBy from 'lodash/sortBy';

import { MAX_PHOTOS_PER_PROPERTY } from '@/constants/limits';

import { isActive } from './database/conditions';
import type { LocalTableName, Reader } from './database/database';
import { getRecord } from './database/queries';
import { photos, photoUploads } from './database/schema';
import { setUploadsDeleted, updateUploads } from './photoUploads.service';
import type { RecordWriter } from './records/RecordWriter';

/** The tables that `COVER_PHOTO_ID` and `listPropertyPhotos` read. */
export const PHOTO_TABLES: LocalTableName[] = ['photos', 'photo_uploads'];

/** The id of the cover photo, uploaded or not, of the enclosing query's `properties` row. */
export const COVER_PHOTO_ID: SQL<string | null> = sql`(
  SELECT id FROM (
    SELECT id, position, created_at FROM photos
    WHERE property_id = properties.id AND deleted = 0 AND id NOT IN (SELECT id FROM photo_uploads)
    UNION ALL
    SELECT id, position, created_at FROM photo_uploads
    WHERE property_id = properties.id AND deleted = 0 AND error_code IS NULL
  ) ORDER BY position, created_at, id LIMIT 1
)`;

export interface PropertyPhoto {
  id: string;
  property_id: string;
  position: number;
  created_at: string;
  isUploaded: boolean;
}

function getPhotoColumns(table: typeof photos | typeof photoUploads) {
  const { id, property_id, position, created_at } = table;
  const isUploaded = sql`${Number(table === photos)}`.mapWith(Boolean);
  return { id, property_id, position, created_at, isUploaded };
}

/** Returns the uploaded and the queued photos, cover first. */
export async function listPropertyPhotos(
  reader: Reader,
  propertyId: string,
): Promise<PropertyPhoto[]> {
  const queuedPhotos = reader
    .select(getPhotoColumns(photoUploads))
    .from(photoUploads)
    .where(
      and(
        eq(photoUploads.property_id, propertyId),
        isActive(photoUploads),
        isNull(photoUploads.error_code),
      ),
    );
  const uploadedPhotos = reader
    .select(getPhotoColumns(photos))
    .from(photos)
    .where(
      and(
        eq(photos.property_id, propertyId),
        isActive(photos),
        // The server's copy can arrive before the upload's response. The queued row has the edits.
        notInArray(photos.id, reader.select({ id: photoUploads.id }).from(photoUploads)),
      ),
    );

  return sortBy(await queuedPhotos.unionAll(uploadedPhotos), ['position', 'created_at', 'id']);
}

// An upload can finish at any moment, so each write checks the queue instead of `isUploaded`.

async function setPosition(writer: RecordWriter, photoId: string, position: number): Promise<void> {
  if ((await updateUploads(writer.transaction, [photoId], { position })) === 0) {
    const record = await getRecord(writer.transaction, 'photos', photoId);
    await writer.updateRecord('photos', record, { position });
  }
}

export async function setCoverPhoto(writer: RecordWriter, photo: PropertyPhoto): Promise<void> {
  const [cover] = await listPropertyPhotos(writer.transaction, photo.property_id);
  await setPosition(writer, photo.id, cover.position - 1);
}

/** Swaps `photo` with the one at `offset` from it, if there is one. */
export async function movePhoto(
  writer: RecordWriter,
  photo: PropertyPhoto,
  offset: -1 | 1,
): Promise<void> {
  const orderedPhotos = await listPropertyPhotos(writer.transaction, photo.property_id);
  const photoIds = orderedPhotos.map(({ id }) => id);
  const sourceIndex = photoIds.indexOf(photo.id);
  const targetIndex = sourceIndex + offset;
  if (sourceIndex === -1 || !photoIds[targetIndex]) {
    return;
  }
  [photoIds[sourceIndex], photoIds[targetIndex]] = [photoIds[targetIndex], photo.id];

  // Two devices can upload at the same position, so swapping two positions would not be enough.
  for (const [index, photoId] of photoIds.entries()) {
    await setPosition(writer, photoId, orderedPhotos[0].position + index);
  }
}

export async function deletePhoto(writer: RecordWriter, photo: PropertyPhoto): Promise<void> {
  if ((await setUploadsDeleted(writer.transaction, [photo.id], true)) === 0) {
    await writer.deleteRecord('photos', await getRecord(writer.transaction, 'photos', photo.id));
  }
}

/** Resolves to false, and changes nothing, if the property has reached its photo limit. */
export async function restorePhoto(writer: RecordWriter, photo: PropertyPhoto): Promise<boolean> {
  const currentPhotos = await listPropertyPhotos(writer.transaction, photo.property_id);
  if (currentPhotos.length >= MAX_PHOTOS_PER_PROPERTY) {
    return false;
  }
  if ((await setUploadsDeleted(writer.transaction, [photo.id], false)) === 0) {
    await writer.restoreRecord('photos', await getRecord(writer.transaction, 'photos', photo.id));
  }
  return true;
}
