import { gt } from 'drizzle-orm';
import groupBy from 'lodash/groupBy';

import { MAX_CHANGES_PER_REQUEST } from '@/constants/limits';

import type { Reader } from '../database/database';
import { deviceState, type PendingChange, pendingChanges } from '../database/schema';

/** The contents of one `POST /changes`. */
export interface Batch {
  groups: PendingChange[][];
  lastSequence: number;
  databaseEpoch: string | null;
}

/** Under the server's 2 MB at three bytes a character, and small enough for a weak signal. */
const MAX_BATCH_CHARACTERS = 250_000;

/** Returns the oldest groups after `afterSequence` that fit in one request, or null if none. */
export async function readNextBatch(reader: Reader, afterSequence = 0): Promise<Batch | null> {
  const changes = await reader
    .select()
    .from(pendingChanges)
    .where(gt(pendingChanges.sequence, afterSequence))
    .orderBy(pendingChanges.sequence)
    // The extra change shows whether the last group continues past the limit.
    .limit(MAX_CHANGES_PER_REQUEST + 1);
  if (changes.length === 0) {
    return null;
  }
  const groups = takeGroupsWithinLimits(changes);
  const [lastChange] = groups.flat().slice(-1);
  const [{ epoch }] = await reader.select({ epoch: deviceState.database_epoch }).from(deviceState);
  return { groups, lastSequence: lastChange.sequence, databaseEpoch: epoch };
}

/** A group is never split. */
function takeGroupsWithinLimits(changes: PendingChange[]): PendingChange[][] {
  const groups: PendingChange[][] = [];
  let changeCount = 0;
  let characterCount = 0;
  for (const group of Object.values(groupBy(changes, 'group_id'))) {
    changeCount += group.length;
    characterCount += JSON.stringify(group).length;
    const isOverLimit =
      changeCount > MAX_CHANGES_PER_REQUEST || characterCount > MAX_BATCH_CHARACTERS;
    if (isOverLimit && groups.length > 0) {
      break;
    }
    groups.push(group);
  }
  return groups;
}
