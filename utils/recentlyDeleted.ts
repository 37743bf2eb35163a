import { t } from '@/locales';
import type { Activity, Appointment, TableName } from '@/types/records';

import { formatDayAndTime } from './dates';
import { joinDetails } from './labels';
import { formatPounds } from './money';

export const RESTORE_PERIOD_DAYS = 30;

export type DeletableTable = Exclude<TableName, 'members' | 'stage_changes'>;

export interface DeletedRecord {
  table: DeletableTable;
  id: string;
  updated_at: string | null;
  deleted_at: string;
  /** A name, address, title or text. Blank if its linked record is missing or erased. */
  label: string | null;
  /** The name or address that tells records with the same `label` apart. */
  context: string | null;
  appointment: Pick<Appointment, 'type' | 'starts_at' | 'assignee_id'> | null;
  activityType: Activity['type'] | null;
  offerAmount: number | null;
}

function formatRecordType({ table, appointment, activityType }: DeletedRecord): string {
  if (appointment && appointment.type !== 'other') {
    return t(`records.appointmentType.${appointment.type}`);
  }
  return activityType === 'call' ? t('common.call') : t(`records.table.${table}`);
}

export function describeDeletedRecord(
  record: DeletedRecord,
  now: Date,
): { title: string; details: string } {
  const { label, context, appointment, offerAmount } = record;
  const recordType = formatRecordType(record);
  return {
    title: label || recordType,
    details: joinDetails(
      label && recordType,
      offerAmount !== null && formatPounds(offerAmount),
      appointment && formatDayAndTime(appointment.starts_at, now),
      context,
    ),
  };
}
