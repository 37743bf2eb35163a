import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ValuationOutcomeButtons } from '@/components/valuations/ValuationOutcomeButtons';
import { useAppointmentFeedbackQuery } from '@/hooks/useFeedback';

import { openRepeatBookingSheet, openResultSheet } from './appointmentSheets';
import { StatusControls } from './StatusControls';
import type { LinkedAppointment } from './types';

/** Returns the controls for the appointment's next step, or null once there is none. */
export function useAppointmentFooter({
  appointment,
  links,
}: LinkedAppointment): ReactElement | null {
  const { t } = useTranslation();
  const feedbackCount = useAppointmentFeedbackQuery(appointment.id).data?.length;
  const { type, status } = appointment;

  if (appointment.deleted) {
    return null;
  }
  if (status === 'booked' || status === 'cancelled') {
    return <StatusControls appointment={appointment} links={links} />;
  }
  if (status === 'no_show') {
    return (
      <Button
        label={t('appointments.detail.bookAgain')}
        onPress={() => openRepeatBookingSheet(appointment)}
      />
    );
  }
  if (type === 'viewing' && feedbackCount === 0) {
    return (
      <Button label={t('feedback.add')} onPress={() => openResultSheet({ appointment, links })} />
    );
  }
  if (type === 'valuation' && appointment.valuation_outcome === null) {
    return <ValuationOutcomeButtons valuation={appointment} property={links.property} />;
  }
  return null;
}
