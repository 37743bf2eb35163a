import truncate from 'lodash/truncate';

import { t } from '@/locales';
import type { PropertyDefaults } from '@/types/quickAdd';
import type { Appointment, AppointmentType, Member, Person, Property } from '@/types/records';

import { isOvernight, type TimeRange } from './appointmentTimes';
import {
  formatDate,
  formatDayAndTime,
  formatRelativeDay,
  formatTime,
  formatTimeRange,
} from './dates';
import {
  formatAddressLine,
  formatPersonName,
  formatPostalAddress,
  type PersonName,
} from './labels';

const MAX_NOTES_TITLE_LENGTH = 60;

/** Whether `member` may change the status of, reassign or delete `appointment`. */
export function canManageAppointment(
  member: Pick<Member, 'id' | 'role'>,
  appointment: Pick<Appointment, 'assignee_id'>,
): boolean {
  return member.role === 'admin' || member.id === appointment.assignee_id;
}

/** Returns what an appointment implies about a property that is created for it. */
export function getPropertyDefaults({
  type,
  person_ids: personIds,
}: Pick<Appointment, 'type' | 'person_ids'>): PropertyDefaults {
  switch (type) {
    case 'viewing':
      return { status: 'available', owner_person_id: null };
    case 'valuation':
      return { owner_person_id: personIds.at(0) ?? null };
    case 'inspection':
      return { kind: 'let', status: 'sold_let', owner_person_id: null };
    default:
      return {};
  }
}

/** The address, or else the person's name, the first line of `notes`, or the type. */
export function formatAppointmentTitle(
  type: AppointmentType,
  property: Pick<Property, 'address_line' | 'deleted'> | null,
  person: PersonName | null | undefined,
  notes?: string | null,
): string {
  if (property) {
    return formatAddressLine(property);
  }
  if (person) {
    return formatPersonName(person);
  }
  return notes
    ? truncate(notes.split('\n')[0], { length: MAX_NOTES_TITLE_LENGTH, omission: '…' })
    : t(`records.appointmentType.${type}`);
}

/** "viewing at 14 Alder Crescent", for use inside a sentence. */
export function formatAppointmentSubject(type: AppointmentType, address?: string | null): string {
  const noun = t(`appointments.noun.${type}`);
  return address ? t('appointments.nounAtAddress', { noun, address }) : noun;
}

export function formatFollowUpTitle(
  type: AppointmentType,
  property: Pick<Property, 'address_line'> | null,
): string {
  return t('appointments.detail.followUpTitle', {
    subject: formatAppointmentSubject(type, property?.address_line),
  });
}

/** "Today, 10:00–10:30" or "Today, 22:00 – Tomorrow, 01:00". */
export function formatAppointmentTimes(range: TimeRange, now: Date): string {
  const { starts_at: start, ends_at: end } = range;
  return isOvernight(range)
    ? `${formatDayAndTime(start, now)} – ${formatDayAndTime(end, now)}`
    : `${formatRelativeDay(start, now)}, ${formatTimeRange(start, end)}`;
}

interface Confirmation {
  appointment: Pick<Appointment, 'type' | 'starts_at'>;
  property: Pick<Property, 'address_line' | 'town' | 'postcode'> | null;
  recipient: Pick<Person, 'first_name'>;
  senderName: string;
  agencyName: string;
}

export function formatConfirmationText({
  appointment,
  property,
  recipient,
  senderName,
  agencyName,
}: Confirmation): string {
  return t('appointments.confirmation.body', {
    greeting: recipient.first_name
      ? t('appointments.confirmation.greetingByName', { name: recipient.first_name })
      : t('appointments.confirmation.greeting'),
    subject: formatAppointmentSubject(appointment.type, property && formatPostalAddress(property)),
    date: formatDate(appointment.starts_at, 'dddd D MMMM'),
    time: formatTime(appointment.starts_at),
    sender: senderName,
    agency: agencyName,
  });
}
