import { useTranslation } from 'react-i18next';

import type { Hue } from '@/constants/theme';
import { useNow } from '@/hooks/useClock';
import type { DiaryAppointment } from '@/types/diary';
import { formatTimeRange } from '@/utils/dates';
import {
  getAppointmentHue,
  getStatusIndicator,
  listSubjects,
  type StatusIndicator,
} from '@/utils/diaryLabels';
import { joinDetails } from '@/utils/labels';

export interface AppointmentPresentation {
  typeLabel: string;
  timeRange: string;
  /** The address, then the contact. Either can be absent. */
  subjects: string[];
  hue: Hue;
  isCancelled: boolean;
  indicator: StatusIndicator | null;
  accessibleLabel: string;
}

export function useAppointmentPresentation(
  appointment: DiaryAppointment,
  assigneeName: string | null,
): AppointmentPresentation {
  const { t } = useTranslation();
  const typeLabel = t(`records.appointmentType.${appointment.type}`);
  const timeRange = formatTimeRange(appointment.starts_at, appointment.ends_at);
  const subjects = listSubjects(appointment);
  const indicator = getStatusIndicator(appointment, useNow());

  return {
    typeLabel,
    timeRange,
    subjects,
    hue: getAppointmentHue(appointment),
    isCancelled: appointment.status === 'cancelled',
    indicator,
    accessibleLabel: joinDetails(typeLabel, timeRange, ...subjects, assigneeName, indicator?.label),
  };
}
