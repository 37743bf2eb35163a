import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';

import { isActive, isOneOf } from './database/conditions';
import type { Reader, Transaction } from './database/database';
import { type PhotoUpload, photoUploads, properties } from './database/schema';

export type UploadState = 'waiting' | 'failed';

/** The uploads of one property. */
export interface UploadGroup {
  propertyId: string;
  /** Null if the device lacks the property. */
  addressLine: string | null;
  photoIds: string[];
  errorCodes: string[];
  createdAt: string;
}

/** Resolves to how many of `photoIds` are in the queue. */
export async function updateUploads(
  transaction: Transaction,
  photoIds: string[],
  changes: Partial<PhotoUpload>,
): Promise<number> {
  const updatedRows = await transaction
    .update(photoUploads)
    .set(changes)
    .where(isOneOf(photoUploads.id, photoIds))
    .returning({ id: photoUploads.id });
  if (updatedRows.length > 0) {
    transaction.markChanged('photo_uploads');
  }
  return updatedRows.length;
}

/** A deleted upload keeps its row and file, for Undo, until `purgeDeletedUploads` removes them. */
export function setUploadsDeleted(
  transaction: Transaction,
  photoIds: string[],
  deleted: boolean,
): Promise<number> {
  const deletedAt = deleted ? new Date().toISOString() : null;
  return updateUploads(transaction, photoIds, { deleted, deleted_at: deletedAt });
}

export async function listUploadGroups(reader: Reader, state: UploadState): Promise<UploadGroup[]> {
  const matchesState = state === 'failed' ? isNotNull : isNull;
  const uploads = await reader
    .select({
      id: photoUploads.id,
      property_id: photoUploads.property_id,
      error_code: photoUploads.error_code,
      created_at: photoUploads.created_at,
      address_line: properties.address_line,
    })
    .from(photoUploads)
    .leftJoin(properties, eq(properties.id, photoUploads.property_id))
    .where(and(isActive(photoUploads), matchesState(photoUploads.error_code)))
    .orderBy(photoUploads.created_at, photoUploads.position);

  return Object.values(groupBy(uploads, 'property_id')).map((group) => ({
    propertyId: group[0].property_id,
    addressLine: group[0].address_line,
    photoIds: group.map((upload) => upload.id),
    errorCodes: uniq(compact(group.map((upload) => upload.error_code))),
    createdAt: group[0].created_at,
  }));
}
