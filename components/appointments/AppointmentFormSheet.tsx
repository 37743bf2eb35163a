import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';

import { CollapsedTextField } from '@/components/form/CollapsedTextField';
import { MemberField } from '@/components/form/MemberField';
import { RecordFormSheet } from '@/components/form/RecordFormSheet';
import { PropertyField } from '@/components/properties/PropertyField';
import { showToast } from '@/hooks/toast';
import { useOverlapFormatter } from '@/hooks/useAppointments';
import { useCurrentMember, useMemberNames } from '@/hooks/useMembers';
import { saveAppointment } from '@/services/appointments.service';
import { findOverlap, type Overlap } from '@/services/overlaps.service';
import type { RecordWriter } from '@/services/records/RecordWriter';
import type { FormPrefill } from '@/types/quickAdd';
import type { Appointment } from '@/types/records';
import { canManageAppointment, getPropertyDefaults } from '@/utils/appointments';
import { getRecordPath } from '@/utils/routes';
import {
  type AppointmentFormValues,
  appointmentSchema,
  buildAppointmentValues,
  buildNewAppointmentValues,
  buildRepeatAppointmentValues,
} from '@/utils/validation/appointment';

import { AppointmentTypeField } from './AppointmentTypeField';
import { AttendeesField } from './AttendeesField';
import { OverlapNotice } from './OverlapNotice';
import { ScheduleFields } from './ScheduleFields';
import { useAppointmentForm } from './useAppointmentForm';

interface AppointmentFormSheetProps {
  appointment?: Appointment;
  prefill?: FormPrefill;
  /** An earlier appointment whose type, property and people the new one starts with. */
  template?: Appointment;
}

interface SaveResult {
  id: string;
  overlap: Overlap | null;
}

function AppointmentPropertyField() {
  const { t } = useTranslation();
  const { values } = useAppointmentForm();

  return (
    <PropertyField
      name="property_id"
      label={t('appointments.form.property')}
      propertyDefaults={getPropertyDefaults(values)}
      isOptional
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
  const formatOverlap = useOverlapFormatter();
  const isBooked = !appointment || appointment.status === 'booked';
  const isAssigneeLocked = appointment !== undefined && !canManageAppointment(member, appointment);

  function buildValues(record: Appointment | null): AppointmentFormValues {
    if (record) {
      return buildAppointmentValues(record);
    }
    return template
      ? buildRepeatAppointmentValues(template, member.id, new Date())
      : buildNewAppointmentValues(prefill, member, new Date());
  }

  async function saveValues(
    writer: RecordWriter,
    values: InferType<typeof appointmentSchema>,
    loaded: Appointment | null,
  ): Promise<SaveResult> {
    const id = await saveAppointment(writer, loaded, { ...values, notes: values.notes || null });
    const overlap = isBooked ? await findOverlap(writer.transaction, { ...values, id }) : null;
    return { id, overlap };
  }

  function showSavedToast({ id, overlap }: SaveResult): void {
    const openAction = {
      label: t('appointments.form.open'),
      onPress: () => router.push(getRecordPath({ type: 'appointment', id })),
    };
    showToast({
      message: t('appointments.form.saved'),
      action: appointment ? undefined : openAction,
      // On a small screen, the form's own warning can be out of view when the user saves.
      ...(overlap && { tone: 'warning', detail: formatOverlap(overlap) }),
    });
  }

  return (
    <RecordFormSheet
      table="appointments"
      record={appointment ?? null}
      title={appointment ? t('appointments.form.editTitle') : t('appointments.form.newTitle')}
      submitLabel={t('appointments.form.save')}
      schema={appointmentSchema}
      buildValues={buildValues}
      saveValues={saveValues}
      onSaved={showSavedToast}
      feedback={{ message: t('appointments.form.saved') }}
    >
      <AppointmentTypeField />
      <AppointmentPropertyField />
      <AttendeesField isNew={!appointment} />
      <ScheduleFields />
      {isBooked && <OverlapNotice appointmentId={appointment?.id ?? null} />}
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
