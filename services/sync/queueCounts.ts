import { and, isNull } from 'drizzle-orm';

import { isActive } from '../database/conditions';
import type { Reader } from '../database/database';
import { countRows } from '../database/queries';
import { pendingChanges, photoUploads } from '../database/schema';

/** Counts the changes and photos that are waiting to be sent. */
export async function countWaitingItems(reader: Reader): Promise<number> {
  const changeCount = await countRows(reader, pendingChanges);
  const photoCount = await countRows(
    reader,
    photoUploads,
    and(isActive(photoUploads), isNull(photoUploads.error_code)),
  );
  return changeCount + photoCount;
}
