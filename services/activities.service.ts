import { and, eq, max, sql } from 'drizzle-orm';
import compact from 'lodash/compact';

import { t } from '@/locales';
import type { Activity } from '@/types/records';
import { formatPersonName } from '@/utils/labels';
import type { CallValues, NoteValues } from '@/utils/validation/activity';

import { isActive } from './database/conditions';
import type { Reader } from './database/database';
import { findRecord, getRecord } from './database/queries';
import { activities, appointmentPeople, appointments } from './database/schema';
import { createFollowUpTask } from './followUps.service';
import type { RecordWriter } from './records/RecordWriter';
import { ATTENDANCE_TIME } from './timelineEvents';

export interface CallLinks extends Pick<Activity, 'property_id' | 'deal_id'> {
  person_id: string;
}

class PersonErasedError extends Error {
  override readonly name = 'PersonErasedError';
  readonly code = 'person_erased';
}

/** Sync discards a change about an erased person without a message, so it must not be queued. */
async function assertNotErased(reader: Reader, personId: string | undefined): Promise<void> {
  if (personId && (await findRecord(reader, 'people', personId))?.erased_at) {
    throw new PersonErasedError(`person_id=${personId} is erased`);
  }
}

/** Creates a note if `loaded` is null. */
export async function saveNote(
  writer: RecordWriter,
  loaded: Activity | null,
  values: NoteValues,
): Promise<void> {
  const deal = values.deal_id
    ? await findRecord(writer.transaction, 'deals', values.deal_id)
    : null;
  await assertNotErased(writer.transaction, values.person_id ?? deal?.applicant_id);
  if (loaded) {
    await writer.updateRecord('activities', loaded, values);
  } else {
    await writer.insertRecord('activities', { type: 'note', ...values });
  }
}

/** Creates the call and, if `followUp` asks for one, its task. */
export async function logCall(
  writer: RecordWriter,
  links: CallLinks,
  { call_outcome, body, followUp }: CallValues,
): Promise<void> {
  await assertNotErased(writer.transaction, links.person_id);
  const name = formatPersonName(await getRecord(writer.transaction, 'people', links.person_id));

  await writer.insertRecord('activities', {
    type: 'call',
    ...links,
    call_outcome,
    body: body || null,
  });
  await createFollowUpTask(writer, {
    choice: followUp,
    title: t(`activity.call.followUpTitle.${call_outcome}`, { name }),
    link: links.deal_id
      ? { type: 'deal', id: links.deal_id }
      : { type: 'person', id: links.person_id },
  });
}

export function updateCall(
  writer: RecordWriter,
  loaded: Activity,
  { call_outcome, body }: CallValues,
): Promise<void> {
  return writer.updateRecord('activities', loaded, { call_outcome, body: body || null });
}

/** Returns the time of the latest call that reached the person, or appointment that they attended. */
export async function findLastContactAt(reader: Reader, personId: string): Promise<string | null> {
  const [{ calledAt }] = await reader
    .select({ calledAt: max(activities.created_at) })
    .from(activities)
    .where(
      and(
        eq(activities.person_id, personId),
        eq(activities.call_outcome, 'spoke'),
        isActive(activities),
      ),
    );
  const [{ attendedAt }] = await reader
    .select({ attendedAt: sql`max(${ATTENDANCE_TIME})`.mapWith(appointments.starts_at) })
    .from(appointmentPeople)
    .innerJoin(appointments, eq(appointments.id, appointmentPeople.appointment_id))
    .where(
      and(
        eq(appointmentPeople.person_id, personId),
        eq(appointments.status, 'attended'),
        isActive(appointments),
      ),
    );
  return compact([calledAt, attendedAt]).sort().at(-1) ?? null;
}
