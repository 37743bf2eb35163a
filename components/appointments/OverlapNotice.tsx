import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useOverlap, useOverlapFormatter } from '@/hooks/useAppointments';
import { moveSchedule } from '@/utils/appointmentTimes';
import { formatDate, formatTime, isSameDay } from '@/utils/dates';

import { useAppointmentForm } from './useAppointmentForm';

function formatFreeStart(freeStart: string, currentStart: string): string {
  return isSameDay(freeStart, currentStart)
    ? formatTime(freeStart)
    : formatDate(freeStart, 'ddd HH:mm');
}

export function OverlapNotice({ appointmentId }: { appointmentId: string | null }) {
  const { t } = useTranslation();
  const { values, scheduleError, setSchedule } = useAppointmentForm();
  const formatOverlap = useOverlapFormatter();
  const overlap = useOverlap({
    id: appointmentId,
    assignee_id: values.assignee_id,
    starts_at: values.starts_at,
    ends_at: values.ends_at,
  });

  if (!overlap || scheduleError) {
    return null;
  }
  const { nextFreeStart } = overlap;
  const moveAction = nextFreeStart
    ? {
        label: t('appointments.overlap.move', {
          time: formatFreeStart(nextFreeStart, values.starts_at),
        }),
        onPress: () => setSchedule(moveSchedule(values, nextFreeStart)),
      }
    : undefined;
  return (
    <Notice
      message={t('appointments.overlap.canSave', { overlap: formatOverlap(overlap) })}
      action={moveAction}
    />
  );
}
