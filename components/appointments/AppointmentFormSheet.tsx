import { useTranslation } from 'react-i18next';

import { ChipField } from '@/components/form/ChipField';
import { MemberField } from '@/components/form/MemberField';
import { RecordFormSheet } from '@/components/form/RecordFormSheet';
import { PropertyField } from '@/components/properties/PropertyField';
import { APPOINTMENT_TYPES } from '@/constants/records';
import { useCurrentMember, useMemberNames } from '@/hooks/useMembers';
import { saveAppointment } from '@/services/appointments.service';
import type { FormPrefill } from '@/types/quickAdd';
import type { Appointment } from '@/types/records';
import { canManageAppointment } from '@/utils/appointments';
import { changeType } from '@/utils/appointmentTimes';
import {
  type AppointmentFormValues,
  appointmentSchema,
  buildAppointmentValues,
  buildNewAppointmentValues,
  buildRepeatAppointmentValues,
} from '@/utils/validation/appointment';

import { AttendeesField } from './AttendeesField';
import { CollapsedTextField } from './CollapsedTextField';
import { OverlapNotice } from './OverlapNotice';
import { ScheduleFields } from './ScheduleFields';
import { useAppointmentForm } from './useAppointmentForm';

interface AppointmentFormSheetProps {
  appointment?: Appointment;
  prefill?: FormPrefill;
  /** An earlier appointment whose type, property and people the new one starts with. */
  template?: Appointment;
}

function TypeField() {
  const { t } = useTranslation();
  const { values, setSchedule } = useAppointmentForm();
  return (
    <ChipField
      name="type"
      label={t('appointments.form.type')}
      isLabelHidden
      options={APPOINTMENT_TYPES.map((value) => ({
        value,
        label: t(`records.appointmentType.${value}`),
      }))}
      onSelect={(type) => setSchedule(changeType(values, type))}
    />
  );
}

export function AppointmentFormSheet({
  appointment,
  prefill = {},
  template,
}: AppointmentFormSheetProps) {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const getMemberName = useMemberNames();
  const isAssigneeLocked = appointment !== undefined && !canManageAppointment(member, appointment);

  function buildValues(record: Appointment | null): AppointmentFormValues {
    if (record) {
      return buildAppointmentValues(record);
    }
    return template
      ? buildRepeatAppointmentValues(template, member.id, new Date())
      : buildNewAppointmentValues(prefill, member.id, new Date());
  }

  return (
    <RecordFormSheet
      table="appointments"
      record={appointment ?? null}
      title={appointment ? t('appointments.form.editTitle') : t('appointments.form.newTitle')}
      submitLabel={t('appointments.form.save')}
      schema={appointmentSchema}
      buildValues={buildValues}
      saveValues={(writer, values, loaded) =>
        saveAppointment(writer, loaded, { ...values, notes: values.notes || null })
      }
      feedback={{ message: t('appointments.form.saved') }}
    >
      <TypeField />
      <PropertyField name="property_id" label={t('appointments.form.property')} isOptional />
      <AttendeesField />
      <ScheduleFields />
      {(!appointment || appointment.status === 'booked') && (
        <OverlapNotice appointmentId={appointment?.id ?? null} />
      )}
      <MemberField
        name="assignee_id"
        label={t('form.assignedTo')}
        isDisabled={isAssigneeLocked}
        hint={
          isAssigneeLocked
            ? t('appointments.form.reassignDenied', {
                name: getMemberName(appointment.assignee_id),
              })
            : undefined
        }
      />
      <CollapsedTextField
        name="notes"
        label={t('appointments.form.notes')}
        expandLabel={t('appointments.form.addNotes')}
      />
    </RecordFormSheet>
  );
}
