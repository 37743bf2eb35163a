import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { DeletedNotice } from '@/components/detail/DeletedNotice';
import { TextSection } from '@/components/detail/TextSection';
import { ValueRow } from '@/components/detail/ValueRow';
import { FeedbackSection } from '@/components/feedback/FeedbackSection';
import { LinkedTasksSection } from '@/components/tasks/LinkedTasksSection';
import { ValuationSection } from '@/components/valuations/ValuationSection';
import { useCurrentMember, useMemberNames } from '@/hooks/useMembers';
import { canManageAppointment } from '@/utils/appointments';

import { AppointmentPeopleSection } from './AppointmentPeopleSection';
import { AppointmentPropertyCard } from './AppointmentPropertyCard';
import { StatusNotice } from './StatusNotice';
import type { LinkedAppointment } from './types';

export function AppointmentSections({ appointment, links }: LinkedAppointment) {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const getMemberName = useMemberNames();
  const { property } = links;

  return (
    <>
      <DeletedNotice
        table="appointments"
        record={appointment}
        canRestore={canManageAppointment(member, appointment)}
      />
      {links.hasMissingLinks && (
        <Notice icon="cloud-download-outline" message={t('appointments.detail.missingLinks')} />
      )}
      <StatusNotice appointment={appointment} />
      <FeedbackSection appointment={appointment} links={links} />
      {appointment.type === 'valuation' && appointment.status === 'attended' && (
        <ValuationSection valuation={appointment} property={property} />
      )}
      {property && <AppointmentPropertyCard property={property} />}
      <AppointmentPeopleSection appointment={appointment} links={links} />
      <TextSection title={t('appointments.detail.notes')} text={appointment.notes} />
      <RowCard>
        <ValueRow
          icon="person-outline"
          label={t('form.assignedTo')}
          value={getMemberName(appointment.assignee_id)}
        />
        {appointment.created_by_id !== appointment.assignee_id && (
          <ValueRow
            icon="calendar-outline"
            label={t('appointments.detail.bookedBy')}
            value={getMemberName(appointment.created_by_id)}
          />
        )}
      </RowCard>
      <LinkedTasksSection link={{ type: 'appointment', id: appointment.id }} />
    </>
  );
}
