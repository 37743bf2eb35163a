import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useOverlap, useOverlapFormatter } from '@/hooks/useAppointments';
import { useCurrentMember, useMemberNames } from '@/hooks/useMembers';
import type { Appointment } from '@/types/records';
import { canManageAppointment } from '@/utils/appointments';

function RebookingOverlapNotice({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const overlap = useOverlap(appointment);
  const formatOverlap = useOverlapFormatter();
  return (
    overlap && (
      <Notice message={t('appointments.overlap.canRebook', { overlap: formatOverlap(overlap) })} />
    )
  );
}

/** Says who can change the status, or what rebooking would overlap. */
export function StatusNotice({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const assigneeName = useMemberNames()(appointment.assignee_id);
  const { status } = appointment;

  if (appointment.deleted || status === 'attended' || status === 'no_show') {
    return null;
  }
  if (!canManageAppointment(member, appointment)) {
    return (
      <Notice
        hue="slate"
        icon="lock-closed-outline"
        message={t('appointments.status.denied', { name: assigneeName })}
      />
    );
  }
  return status === 'cancelled' && <RebookingOverlapNotice appointment={appointment} />;
}
