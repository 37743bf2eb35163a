import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { APPOINTMENT_EMBLEMS, APPOINTMENT_STATUS_HUES } from '@/constants/records';
import { useNow } from '@/hooks/useClock';
import type { AppointmentSummary } from '@/services/appointmentSummaries.service';
import { formatDayAndTime } from '@/utils/dates';
import { isFeedbackDue } from '@/utils/feedback';
import { formatAddressLine, formatPersonName, joinDetails } from '@/utils/labels';
import { getRecordPath } from '@/utils/routes';

interface AppointmentRowProps {
  appointment: AppointmentSummary;
  /** The link that the enclosing screen already names. */
  omittedLink?: 'person' | 'property';
}

export function AppointmentRow({ appointment, omittedLink }: AppointmentRowProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { id, type, status, property, person } = appointment;
  const address = omittedLink !== 'property' && property && formatAddressLine(property);
  const personName = omittedLink !== 'person' && person && formatPersonName(person);
  const startText = formatDayAndTime(appointment.starts_at, now);

  function renderBadge(): ReactElement | undefined {
    if (isFeedbackDue(appointment, appointment.has_feedback, now)) {
      return <Badge label={t('feedback.due')} hue="amber" />;
    }
    return status === 'booked' ? undefined : (
      <Badge
        label={t(`records.appointmentStatus.${status}`)}
        hue={APPOINTMENT_STATUS_HUES[status]}
      />
    );
  }

  return (
    <ListRow
      title={address || startText}
      subtitle={joinDetails(t(`records.appointmentType.${type}`), address && startText, personName)}
      leading={<IconTile {...APPOINTMENT_EMBLEMS[type]} />}
      badge={renderBadge()}
      onPress={() => router.push(getRecordPath({ type: 'appointment', id }))}
    />
  );
}
