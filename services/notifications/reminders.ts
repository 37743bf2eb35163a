import { and, eq, gt } from 'drizzle-orm';
import upperFirst from 'lodash/upperFirst';

import { t } from '@/locales';
import type { NotificationText } from '@/types/device/notifications';
import { addMinutes, formatTime } from '@/utils/dates';

import { listAppointmentTexts } from './appointmentTexts';
import { isActive } from '../database/conditions';
import type { Reader } from '../database/database';
import { appointments } from '../database/schema';
import type { SyncContext } from '../sync/context';

const REMINDER_LEAD_MINUTES = 30;
/** Android allows 50 scheduled notifications, and iOS keeps the last 64 that were added. */
const MAX_SCHEDULED_REMINDERS = 40;

export interface Reminder {
  at: Date;
  text: NotificationText;
}

/** Returns the reminders of the member's next booked appointments. Some `at` may have passed. */
export async function listReminders(
  reader: Reader,
  memberId: string,
  now: Date,
): Promise<Reminder[]> {
  const isUpcoming = and(
    isActive(appointments),
    gt(appointments.starts_at, now.toISOString()),
    eq(appointments.assignee_id, memberId),
    eq(appointments.status, 'booked'),
  );
  const upcoming = await listAppointmentTexts(reader, isUpcoming, MAX_SCHEDULED_REMINDERS);

  return upcoming.map(({ id, type, starts_at: startsAt, details }) => ({
    at: addMinutes(startsAt, -REMINDER_LEAD_MINUTES),
    text: {
      id: `reminder-${id}`,
      channel: 'reminders',
      // A reminder can arrive late, so it gives the clock time.
      title: t('notifications.reminderTitle', {
        type: upperFirst(t(`appointments.noun.${type}`)),
        time: formatTime(startsAt),
      }),
      body: details,
      target: { table: 'appointments', id },
    },
  }));
}

/** Makes `reminders` the only scheduled notifications. */
export async function reconcileReminders(
  { dependencies, memberId, signal }: SyncContext,
  reminders: Reminder[],
): Promise<void> {
  const { pushGateway } = dependencies;
  const expectedTimes = new Map(reminders.map(({ at, text }) => [text.id, at.getTime()]));

  // A due reminder that the system has not delivered yet still has its expected time, and stays.
  for (const { id, at } of await pushGateway.listScheduled()) {
    if (expectedTimes.get(id) !== at.getTime()) {
      await pushGateway.cancel(id);
    }
  }
  for (const { at, text } of reminders) {
    if (at.getTime() > Date.now() && !signal.aborted) {
      await pushGateway.schedule(memberId, at, text);
    }
  }
  // A sign-out can cancel everything while the last `schedule` call is still in progress.
  if (signal.aborted) {
    await pushGateway.cancelAll();
  }
}
