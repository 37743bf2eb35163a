import { array, boolean, object, string } from 'yup';

import { MAX_APPOINTMENT_HOURS, MAX_APPOINTMENT_PEOPLE } from '@/constants/limits';
import { APPOINTMENT_TYPES } from '@/constants/records';
import { t } from '@/locales';
import type { FormPrefill } from '@/types/quickAdd';
import type { Appointment, Member } from '@/types/records';

import { longTextSchema } from './fields';
import {
  buildDefaultSchedule,
  getDurationMinutes,
  MAX_DURATION_MINUTES,
  type Schedule,
} from '../appointmentTimes';
import { getDefaultStartTime } from '../diaryPeriods';

export interface AppointmentFormValues
  extends Schedule, Pick<Appointment, 'property_id' | 'person_ids' | 'assignee_id'> {
  notes: string;
}

export const appointmentSchema = object({
  type: string().oneOf(APPOINTMENT_TYPES).required(),
  starts_at: string().required(),
  ends_at: string()
    .required()
    .test(
      'order',
      t('appointments.form.endBeforeStart'),
      (_endsAt, { parent }) => getDurationMinutes(parent) > 0,
    )
    .test(
      'duration',
      t('appointments.form.tooLong', { max: MAX_APPOINTMENT_HOURS }),
      (_endsAt, { parent }) => getDurationMinutes(parent) <= MAX_DURATION_MINUTES,
    ),
  isEndEdited: boolean().strip(),
  property_id: string().nullable().defined(),
  person_ids: array(string().required())
    .required()
    .max(
      MAX_APPOINTMENT_PEOPLE,
      t('appointments.form.tooManyPeople', { max: MAX_APPOINTMENT_PEOPLE }),
    ),
  assignee_id: string().required(),
  notes: longTextSchema,
});

export function buildAppointmentValues(appointment: Appointment): AppointmentFormValues {
  return {
    type: appointment.type,
    starts_at: appointment.starts_at,
    ends_at: appointment.ends_at,
    isEndEdited: false,
    property_id: appointment.property_id,
    person_ids: appointment.person_ids,
    assignee_id: appointment.assignee_id,
    notes: appointment.notes ?? '',
  };
}

export function buildNewAppointmentValues(
  prefill: FormPrefill,
  member: Pick<Member, 'id' | 'role'>,
  now: Date,
): AppointmentFormValues {
  const type = prefill.appointmentType ?? (member.role === 'valuer' ? 'valuation' : 'viewing');
  return {
    ...buildDefaultSchedule(type, prefill.startsAt ?? getDefaultStartTime(now, now)),
    property_id: prefill.propertyId ?? null,
    person_ids: prefill.personId ? [prefill.personId] : [],
    assignee_id: prefill.assigneeId ?? member.id,
    notes: '',
  };
}

/** A new appointment with the type, property and people of `template`. */
export function buildRepeatAppointmentValues(
  template: Appointment,
  memberId: string,
  now: Date,
): AppointmentFormValues {
  return {
    ...buildAppointmentValues(template),
    ...buildDefaultSchedule(template.type, getDefaultStartTime(now, now)),
    assignee_id: memberId,
    notes: '',
  };
}
