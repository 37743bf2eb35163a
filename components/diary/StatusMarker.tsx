import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import type { IconName } from '@/types/icons';
import type { StatusIndicator } from '@/utils/diaryLabels';

import type { AppointmentPresentation } from './useAppointmentPresentation';

const ICONS: Record<StatusIndicator['kind'], IconName> = {
  attended: 'checkmark-circle',
  cancelled: 'ban',
  no_show: 'close-circle',
  feedbackDue: 'chatbox-ellipses',
  imminent: 'time',
};

interface StatusMarkerProps {
  presentation: AppointmentPresentation;
  isIconOnly?: boolean;
}

export function StatusMarker({ presentation, isIconOnly }: StatusMarkerProps) {
  const { indicator } = presentation;
  if (!indicator) {
    return null;
  }
  const hue = indicator.kind === 'feedbackDue' ? 'amber' : presentation.hue;
  return isIconOnly || indicator.kind === 'attended' ? (
    <Icon name={ICONS[indicator.kind]} hue={hue} size={isIconOnly ? 14 : 18} />
  ) : (
    <Badge label={indicator.label} hue={hue} />
  );
}
