import { eq } from 'drizzle-orm';
import uniq from 'lodash/uniq';

import { CLOSED_STAGES } from '@/constants/records';
import { t } from '@/locales';
import type { NotificationText } from '@/types/device/notifications';
import { formatDate } from '@/utils/dates';
import { formatAddressLine, formatPersonName, getFirstName, joinDetails } from '@/utils/labels';

import { listAppointmentTexts } from './appointmentTexts';
import type { Reader } from '../database/database';
import { findRecord } from '../database/queries';
import { appointments } from '../database/schema';
import type { ColleagueChange } from '../sync/colleagueChanges';

function isOpenItem(record: ColleagueChange['record']): boolean {
  if ('stage' in record) {
    return !CLOSED_STAGES.includes(record.stage);
  }
  return 'done' in record ? !record.done : record.status === 'booked';
}

export function isNewAssignment({ record, previous }: ColleagueChange, memberId: string): boolean {
  // A record that the member created on another device was not assigned by a colleague.
  const wasOwnItem = (previous?.assignee_id ?? record.created_by_id) === memberId;
  return record.assignee_id === memberId && !wasOwnItem && !record.deleted && isOpenItem(record);
}

async function describeRecord(reader: Reader, record: ColleagueChange['record']): Promise<string> {
  if ('title' in record) {
    return record.title;
  }
  if ('stage' in record) {
    const property = await findRecord(reader, 'properties', record.property_id);
    const applicant = await findRecord(reader, 'people', record.applicant_id);
    return joinDetails(
      property && formatAddressLine(property),
      applicant && formatPersonName(applicant),
    );
  }
  const [appointment] = await listAppointmentTexts(reader, eq(appointments.id, record.id), 1);
  return joinDetails(
    t(`records.appointmentType.${record.type}`),
    formatDate(record.starts_at, 'ddd D MMM, HH:mm'),
    appointment?.details,
  );
}

function buildSummaryNotice(assignments: ColleagueChange[]): NotificationText {
  const tables = assignments.map(({ table }) => table);
  const countTexts = uniq(tables).map((table) =>
    t(`notifications.itemCount.${table}`, {
      count: tables.filter((name) => name === table).length,
    }),
  );
  return {
    id: `assignments-${assignments[0].record.id}`,
    channel: 'assignments',
    title: t('notifications.summaryTitle', { count: assignments.length }),
    body: countTexts.join(', '),
    target: { table: tables[0], id: null },
  };
}

/** Returns the notice of one assignment, or one summary of several. */
export async function buildAssignmentNotice(
  reader: Reader,
  assignments: ColleagueChange[],
): Promise<NotificationText> {
  if (assignments.length > 1) {
    return buildSummaryNotice(assignments);
  }
  const [{ table, record }] = assignments;
  const author = await findRecord(reader, 'members', record.updated_by_id);
  const name = author ? getFirstName(author.display_name) : t('notifications.unknownColleague');
  return {
    id: `assignment-${record.id}`,
    channel: 'assignments',
    title: t(`notifications.assignedTitle.${table}`, { name }),
    body: await describeRecord(reader, record),
    target: { table, id: record.id },
  };
}
