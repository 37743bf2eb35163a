import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Notice } from '@/components/common/Notice';
import { useOverlap, useOverlapFormatter } from '@/hooks/useAppointments';
import { useCurrentMember, useMemberNames } from '@/hooks/useMembers';
import type { Appointment } from '@/types/records';
import { canManageAppointment } from '@/utils/appointments';

import type { LinkedAppointment } from './types';
import { useStatusAction } from './useStatusAction';

function RebookingOverlapNotice({ appointment }: { appointment: Appointment }) {
  const overlap = useOverlap(appointment);
  const formatOverlap = useOverlapFormatter();
  return overlap && <Notice message={formatOverlap(overlap)} />;
}

/** For a booked or cancelled appointment. The other statuses are final. */
export function StatusControls({ appointment, links }: LinkedAppointment) {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const assigneeName = useMemberNames()(appointment.assignee_id);
  const buildStatusAction = useStatusAction({ appointment, links });

  if (!canManageAppointment(member, appointment)) {
    return (
      <Notice
        hue="slate"
        icon="lock-closed-outline"
        message={t('appointments.status.denied', { name: assigneeName })}
      />
    );
  }
  if (appointment.status === 'cancelled') {
    return (
      <>
        <RebookingOverlapNotice appointment={appointment} />
        <Button {...buildStatusAction('booked')} />
      </>
    );
  }
  return (
    <ButtonRow
      secondaryActions={[buildStatusAction('cancelled'), buildStatusAction('no_show')]}
      primaryAction={buildStatusAction('attended')}
    />
  );
}
