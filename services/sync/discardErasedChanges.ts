import map from 'lodash/map';

import type { RecordFields, TableName } from '@/types/records';
import type { ChangePayload } from '@/types/sync';

import { revertChanges } from './revertChanges';
import { isOneOf } from '../database/conditions';
import type { Reader, Transaction } from '../database/database';
import { findRecord } from '../database/queries';
import {
  appointmentPeople,
  deals,
  type FailedChange,
  failedChanges,
  type PendingChange,
  pendingChanges,
} from '../database/schema';
import { updateDeviceState } from '../deviceState.service';

/** `server/fanlight/services/privacy/erased_values.py` holds the server's copy. */
const ERASED_FIELDS: { [Table in TableName]?: (keyof RecordFields<Table>)[] } = {
  properties: ['access_notes'],
  appointments: ['notes', 'lost_reason'],
  deals: ['fall_through_reason'],
  offers: ['conditions', 'buyer_position'],
  activities: ['person_id', 'body'],
  viewing_feedback: ['person_id', 'vendor_comment', 'private_note'],
  tasks: ['title'],
};

/**
 * Deletes each queued or failed group that has personal data about one of `personIds`, or that the
 * server refused with `person_erased`. Returns the ids of those groups.
 */
export async function discardErasedChanges(
  transaction: Transaction,
  personIds: string[],
): Promise<string[]> {
  const groupIds = await findErasedGroupIds(transaction, personIds);

  await transaction.delete(failedChanges).where(isOneOf(failedChanges.group_id, groupIds));
  transaction.markChanged('failed_changes');
  const unsentChanges = await transaction
    .delete(pendingChanges)
    .where(isOneOf(pendingChanges.group_id, groupIds))
    .returning();
  if (unsentChanges.length > 0) {
    transaction.markChanged('pending_changes');
    await revertChanges(transaction, unsentChanges);
  }
  await updateDeviceState(transaction, { needs_purge: true });
  return groupIds;
}

async function findErasedGroupIds(reader: Reader, personIds: string[]): Promise<string[]> {
  const subjectIds = new Set([...personIds, ...(await listParentIds(reader, personIds))]);
  const changes: (FailedChange | PendingChange)[] = [
    ...(await reader.select().from(failedChanges).orderBy(failedChanges.sequence)),
    ...(await reader.select().from(pendingChanges).orderBy(pendingChanges.sequence)),
  ];

  const groupIds: string[] = [];
  for (const change of changes) {
    const { table, record_id: recordId, payload } = change;
    const fields = { ...(await findRecord(reader, table, recordId)), ...payload, id: recordId };
    const isLinked = listSubjectIds(fields).some((id) => subjectIds.has(String(id)));
    const isRefused = 'error_code' in change && change.error_code === 'person_erased';

    if (isRefused || (isLinked && hasPersonalData(table, payload))) {
      groupIds.push(change.group_id);
    }
    // A failed insert leaves no local row through which its later changes could be traced.
    if ((isRefused || isLinked) && change.op === 'insert' && table !== 'properties') {
      subjectIds.add(recordId);
    }
  }
  return groupIds;
}

/** Returns the people's deals and appointments, whose own tasks and notes are also about them. */
async function listParentIds(reader: Reader, personIds: string[]): Promise<string[]> {
  const dealRows = await reader
    .select({ id: deals.id })
    .from(deals)
    .where(isOneOf(deals.applicant_id, personIds));
  const appointmentRows = await reader
    .select({ id: appointmentPeople.appointment_id })
    .from(appointmentPeople)
    .where(isOneOf(appointmentPeople.person_id, personIds));
  return map([...dealRows, ...appointmentRows], 'id');
}

function listSubjectIds(fields: ChangePayload): unknown[] {
  return [
    fields.id,
    fields.person_id ?? fields.deal_id ?? fields.appointment_id,
    fields.person_ids,
    fields.applicant_id,
    fields.owner_person_id,
    fields.link_id,
  ].flat();
}

function hasPersonalData(table: TableName, payload: ChangePayload): boolean {
  return table === 'people' || (ERASED_FIELDS[table] ?? []).some((field) => payload[field]);
}
