import { APPOINTMENT_EMBLEMS, APPOINTMENT_STATUS_HUES } from '@/constants/records';
import type { Hue } from '@/constants/theme';
import { t } from '@/locales';
import type { DiaryAppointment } from '@/types/diary';
import type { Appointment } from '@/types/records';

import { countMinutesBetween } from './dates';
import { isFeedbackDue } from './feedback';
import { formatAddressLine, formatPersonName } from './labels';

const COUNTDOWN_MINUTES = 60;

export interface StatusIndicator {
  kind: 'attended' | 'cancelled' | 'no_show' | 'feedbackDue' | 'imminent';
  label: string;
}

export function getAppointmentHue({ type, status }: Pick<Appointment, 'type' | 'status'>): Hue {
  return status === 'cancelled' || status === 'no_show'
    ? APPOINTMENT_STATUS_HUES[status]
    : APPOINTMENT_EMBLEMS[type].hue;
}

/** Returns the one state worth marking on a block, if any. */
export function getStatusIndicator(
  appointment: Pick<DiaryAppointment, 'type' | 'status' | 'starts_at' | 'ends_at' | 'has_feedback'>,
  now: Date,
): StatusIndicator | null {
  const { status } = appointment;
  if (isFeedbackDue(appointment, appointment.has_feedback, now)) {
    return { kind: 'feedbackDue', label: t('feedback.due') };
  }
  if (status !== 'booked') {
    return { kind: status, label: t(`records.appointmentStatus.${status}`) };
  }
  const minutesUntilStart = Math.ceil(countMinutesBetween(now, appointment.starts_at));
  if (minutesUntilStart > COUNTDOWN_MINUTES || new Date(appointment.ends_at) <= now) {
    return null;
  }
  const label =
    minutesUntilStart > 0
      ? t('diary.startsIn', { count: minutesUntilStart })
      : t('diary.inProgress');
  return { kind: 'imminent', label };
}

/**
 * Returns the address and the contact, such as "Ann Reed +1", omitting whichever is not linked.
 * With neither, it returns the first line of the notes.
 */
export function listSubjects({
  property,
  person,
  person_count: personCount,
  notes_excerpt: notesExcerpt,
}: DiaryAppointment): string[] {
  if (!property && !person && notesExcerpt) {
    return notesExcerpt.split('\n', 1);
  }
  const otherPeople = personCount > 1 ? ` +${personCount - 1}` : '';
  return [
    property && formatAddressLine(property),
    person && `${formatPersonName(person)}${otherPeople}`,
  ].filter((subject) => subject !== null);
}
