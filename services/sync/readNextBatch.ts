import groupBy from 'lodash/groupBy';

import { MAX_CHANGES_PER_REQUEST } from '@/constants/limits';

import type { Reader } from '../database/database';
import { type PendingChange, pendingChanges } from '../database/schema';

/** Under the server's 2 MB at three bytes a character, and small enough for a weak signal. */
const MAX_BATCH_CHARACTERS = 250_000;

/** Returns the oldest queued groups that fit in one request. A group is never split. */
export async function readNextBatch(reader: Reader): Promise<PendingChange[][]> {
  const changes = await reader
    .select()
    .from(pendingChanges)
    .orderBy(pendingChanges.sequence)
    // The extra change shows whether the last group continues past the limit.
    .limit(MAX_CHANGES_PER_REQUEST + 1);

  const batch: PendingChange[][] = [];
  let changeCount = 0;
  let characterCount = 0;
  for (const group of Object.values(groupBy(changes, (change) => change.group_id ?? change.id))) {
    changeCount += group.length;
    characterCount += JSON.stringify(group).length;
    const isOverLimit =
      changeCount > MAX_CHANGES_PER_REQUEST || characterCount > MAX_BATCH_CHARACTERS;
    if (isOverLimit && batch.length > 0) {
      break;
    }
    batch.push(group);
  }
  return batch;
}
