import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { ValuationOutcomeButtons } from '@/components/valuations/ValuationOutcomeButtons';
import { useAppointmentFeedbackQuery } from '@/hooks/useFeedback';
import { useCurrentMember } from '@/hooks/useMembers';
import { canManageAppointment } from '@/utils/appointments';

import { openRepeatBookingSheet, openResultSheet } from './appointmentSheets';
import type { LinkedAppointment } from './types';
import { useStatusAction } from './useStatusAction';

/** Returns the controls for the appointment's next step, or null if the user has none. */
export function useAppointmentFooter({
  appointment,
  links,
}: LinkedAppointment): ReactElement | null {
  const { t } = useTranslation();
  const feedbackCount = useAppointmentFeedbackQuery(appointment.id).data?.length;
  const canManage = canManageAppointment(useCurrentMember(), appointment);
  const buildStatusAction = useStatusAction({ appointment, links });
  const { type, status } = appointment;

  if (appointment.deleted) {
    return null;
  }
  if (status === 'booked' && canManage) {
    return (
      <ButtonRow
        secondaryActions={[buildStatusAction('cancelled'), buildStatusAction('no_show')]}
        primaryAction={buildStatusAction('attended')}
      />
    );
  }
  if (status === 'cancelled' && canManage) {
    return <Button {...buildStatusAction('booked')} />;
  }
  if (status === 'no_show') {
    return (
      <Button
        label={t('appointments.detail.bookAgain')}
        onPress={() => openRepeatBookingSheet(appointment)}
      />
    );
  }
  if (status === 'attended' && type === 'viewing' && feedbackCount === 0) {
    return (
      <Button label={t('feedback.add')} onPress={() => openResultSheet({ appointment, links })} />
    );
  }
  if (status === 'attended' && type === 'valuation' && appointment.valuation_outcome === null) {
    return <ValuationOutcomeButtons valuation={appointment} property={links.property} />;
  }
  return null;
}
