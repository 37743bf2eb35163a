import { useTranslation } from 'react-i18next';

import { QueryResult } from '@/components/common/QueryResult';
import { DetailLayout } from '@/components/detail/DetailLayout';
import { RecordScreen } from '@/components/detail/RecordScreen';
import { StackHeader } from '@/components/header/StackHeader';
import { QuickAddButton } from '@/components/quickAdd/QuickAddButton';
import { openSheet } from '@/hooks/sheetStore';
import { useAppointmentLinksQuery } from '@/hooks/useAppointments';
import type { Appointment } from '@/types/records';
import { formatAppointmentTitle } from '@/utils/appointments';

import { AppointmentFormSheet } from './AppointmentFormSheet';
import { AppointmentHeader } from './AppointmentHeader';
import { AppointmentSections } from './AppointmentSections';
import { buildAppointmentPrefill } from './appointmentSheets';
import type { LinkedAppointment } from './types';
import { useAppointmentFooter } from './useAppointmentFooter';
import { useAppointmentMenuItems } from './useAppointmentMenuItems';

function AppointmentDetail(props: LinkedAppointment) {
  const { t } = useTranslation();
  const { appointment, links } = props;
  const menuItems = useAppointmentMenuItems(props);
  const footer = useAppointmentFooter(props);

  function openEditForm(): void {
    openSheet(<AppointmentFormSheet appointment={appointment} />);
  }

  return (
    <DetailLayout
      title={t(`records.appointmentType.${appointment.type}`)}
      scrolledTitle={formatAppointmentTitle(
        appointment.type,
        links.property,
        links.attendees[0],
        appointment.notes,
      )}
      onEdit={appointment.deleted ? undefined : openEditForm}
      menuItems={menuItems}
      header={<AppointmentHeader {...props} />}
      footer={footer}
      floatingButton={
        !appointment.deleted && (
          <QuickAddButton prefill={buildAppointmentPrefill(props)} isAboveBar={false} />
        )
      }
    >
      <AppointmentSections {...props} />
    </DetailLayout>
  );
}

function AppointmentLinksLoader({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const linksQuery = useAppointmentLinksQuery(appointment);
  return (
    <>
      {!linksQuery.isSuccess && (
        <StackHeader title={t(`records.appointmentType.${appointment.type}`)} />
      )}
      <QueryResult query={linksQuery}>
        {(links) => <AppointmentDetail appointment={appointment} links={links} />}
      </QueryResult>
    </>
  );
}

export function AppointmentDetailScreen() {
  return (
    <RecordScreen type="appointment">
      {(appointment) => <AppointmentLinksLoader appointment={appointment} />}
    </RecordScreen>
  );
}
