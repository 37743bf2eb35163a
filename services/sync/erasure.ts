import { and, isNotNull } from 'drizzle-orm';
import difference from 'lodash/difference';
import map from 'lodash/map';
import union from 'lodash/union';

import type { RemoteRecord } from '@/types/records';

import type { SyncContext } from './context';
import { discardErasedChanges } from './discardErasedChanges';
import { isOneOf } from '../database/conditions';
import type { Transaction } from '../database/database';
import { people } from '../database/schema';
import { readDeviceState, updateDeviceState } from '../deviceState.service';

/** Call before `incomingPeople` are stored. The list survives a restart. */
export async function noteErasedPeople(
  transaction: Transaction,
  incomingPeople: RemoteRecord<'people'>[],
): Promise<void> {
  const erasedIds = incomingPeople.filter((person) => person.erased_at).map(({ id }) => id);
  if (erasedIds.length === 0) {
    return;
  }
  const knownErasures = await transaction
    .select({ id: people.id })
    .from(people)
    .where(and(isOneOf(people.id, erasedIds), isNotNull(people.erased_at)));
  const newIds = difference(erasedIds, map(knownErasures, 'id'));
  const { erased_person_ids: notedIds } = await readDeviceState(transaction);
  await updateDeviceState(transaction, { erased_person_ids: union(notedIds, newIds) });
}

export async function discardChangesAboutErasedPeople(transaction: Transaction): Promise<void> {
  const { erased_person_ids: personIds } = await readDeviceState(transaction);
  await discardErasedChanges(transaction, personIds);
  await updateDeviceState(transaction, { erased_person_ids: [] });
}

/** Shared documents and exports can also name an erased person. */
export async function purgeErasedData({ database, dependencies }: SyncContext): Promise<void> {
  await Promise.all([
    database.purgeDeletedContent(),
    dependencies.documentSharer.clearCache(),
    dependencies.fileTransfer.clearCache(),
  ]);
  await database.runTransaction((transaction) =>
    updateDeviceState(transaction, { needs_purge: false }),
  );
}
