import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/common/Button';
import { useAppointmentFeedbackQuery } from '@/hooks/useFeedback';
import { useWrite } from '@/hooks/useWrite';
import type { Appointment, AppointmentStatus } from '@/types/records';

import { openResultSheet } from './appointmentSheets';
import type { LinkedAppointment } from './types';

/** Returns a builder of the action that sets a status and offers Undo. */
export function useStatusAction({
  appointment,
  links,
}: LinkedAppointment): (status: AppointmentStatus) => Action {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const hasFeedback = Boolean(useAppointmentFeedbackQuery(appointment.id).data?.length);
  const changedVersionRef = useRef<Appointment>(null);

  async function changeStatus(status: AppointmentStatus): Promise<void> {
    // The Undo of a double tap's second write would restore the new status, not the old one.
    if (changedVersionRef.current === appointment) {
      return;
    }
    changedVersionRef.current = appointment;
    const write = await runWrite(
      (writer) => writer.updateRecord('appointments', appointment, { status }),
      { message: t(`appointments.status.changed.${status}`), canUndo: true },
    );
    if (!write) {
      changedVersionRef.current = null;
    } else if (status === 'attended' && !hasFeedback) {
      openResultSheet({ appointment, links });
    }
  }

  return (status) => ({
    label: t(`appointments.status.action.${status}`),
    onPress: () => changeStatus(status),
  });
}
