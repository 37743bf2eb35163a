import { useTranslation } from 'react-i18next';

import { LinkedSection } from '@/components/detail/LinkedSection';
import { usePersonAppointmentsQuery } from '@/hooks/useAppointments';

import { AppointmentRow } from './AppointmentRow';

interface PersonAppointmentsSectionProps {
  personId: string;
}

export function PersonAppointmentsSection({ personId }: PersonAppointmentsSectionProps) {
  const { t } = useTranslation();
  const query = usePersonAppointmentsQuery(personId);
  return (
    <LinkedSection
      title={t('appointments.sectionTitle')}
      query={query}
      renderRow={(appointment) => <AppointmentRow appointment={appointment} omittedLink="person" />}
    />
  );
}
