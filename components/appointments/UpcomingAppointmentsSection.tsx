import { useTranslation } from 'react-i18next';

import { LinkedSection } from '@/components/detail/LinkedSection';
import { useUpcomingAppointmentsQuery } from '@/hooks/useAppointments';

import { AppointmentRow } from './AppointmentRow';

interface UpcomingAppointmentsSectionProps {
  propertyId: string;
}

export function UpcomingAppointmentsSection({ propertyId }: UpcomingAppointmentsSectionProps) {
  const { t } = useTranslation();
  const query = useUpcomingAppointmentsQuery(propertyId);
  return (
    <LinkedSection
      title={t('appointments.upcomingTitle')}
      query={query}
      renderRow={(appointment) => (
        <AppointmentRow appointment={appointment} omittedLink="property" />
      )}
    />
  );
}
