import { and, countDistinct, isNotNull, isNull } from 'drizzle-orm';

import { isActive } from '../database/conditions';
import type { Reader } from '../database/database';
import { countRows } from '../database/queries';
import { failedChanges, pendingChanges, photoUploads } from '../database/schema';

export type ChangeTable = typeof pendingChanges | typeof failedChanges;

/** A group is one action of the user's, however many records it changes. */
export async function countGroups(reader: Reader, table: ChangeTable): Promise<number> {
  const [{ groupCount }] = await reader
    .select({ groupCount: countDistinct(table.group_id) })
    .from(table);
  return groupCount;
}

/** Counts the groups of changes and the photos that are waiting to be sent. */
export async function countWaitingItems(reader: Reader): Promise<number> {
  const isWaiting = and(isActive(photoUploads), isNull(photoUploads.error_code));
  const photoCount = await countRows(reader, photoUploads, isWaiting);
  return (await countGroups(reader, pendingChanges)) + photoCount;
}

/** Counts the groups of changes and the photos that the server did not accept. */
export async function countFailedItems(reader: Reader): Promise<number> {
  const isFailed = and(isActive(photoUploads), isNotNull(photoUploads.error_code));
  const photoCount = await countRows(reader, photoUploads, isFailed);
  return (await countGroups(reader, failedChanges)) + photoCount;
}
