import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { APPOINTMENT_EMBLEMS } from '@/constants/records';
import { RADII } from '@/constants/theme';
import type { DiaryAppointment } from '@/types/diary';
import { isOvernight } from '@/utils/appointmentTimes';
import { formatTime } from '@/utils/dates';
import { abbreviateName, joinDetails } from '@/utils/labels';

import type { BlockSize } from './metrics';
import { AppointmentSurface } from '../AppointmentSurface';
import { StatusMarker } from '../StatusMarker';
import { useAppointmentPresentation } from '../useAppointmentPresentation';

// The narrowest blocks that have room for each part.
const STATUS_BADGE_MIN_WIDTH = 290;
const WIDE_LAYOUT_MIN_WIDTH = 220;
const INLINE_ICONS_MIN_WIDTH = 80;
const TWO_LINE_TITLE_MIN_HEIGHT = 72;

interface AppointmentBlockProps {
  appointment: DiaryAppointment;
  /** Null in one person's diary. */
  assigneeName: string | null;
  size: BlockSize;
  /** True if the column's heading does not name the assignee. */
  hasInitials: boolean;
}

function WideBlock({ appointment, assigneeName, size }: AppointmentBlockProps) {
  const presentation = useAppointmentPresentation(appointment, assigneeName);
  const { typeLabel, timeRange, subjects, hue, isCancelled } = presentation;
  const [title, contact] = subjects;

  return (
    <AppointmentSurface appointmentId={appointment.id} presentation={presentation}>
      <View style={styles.wideRow}>
        <View style={styles.fill}>
          <Text variant="badge" hue={hue} isCompact numberOfLines={1}>
            {joinDetails(title && typeLabel, timeRange)}
          </Text>
          <Text
            variant="bodyStrong"
            isCompact
            numberOfLines={1}
            style={[styles.wideTitle, isCancelled && styles.cancelled]}
          >
            {title ?? typeLabel}
          </Text>
          <Text variant="caption" hue={hue} isCompact numberOfLines={1}>
            {contact}
          </Text>
        </View>
        <StatusMarker
          presentation={presentation}
          isIconOnly={size.width < STATUS_BADGE_MIN_WIDTH}
        />
      </View>
    </AppointmentSurface>
  );
}

function NarrowBlock({ appointment, assigneeName, size, hasInitials }: AppointmentBlockProps) {
  const presentation = useAppointmentPresentation(appointment, assigneeName);
  const { typeLabel, timeRange, subjects, hue, isCancelled } = presentation;
  const [title = typeLabel, contact] = subjects;
  const hasInlineIcons = size.width >= INLINE_ICONS_MIN_WIDTH;
  const statusMarker = <StatusMarker presentation={presentation} isIconOnly />;

  return (
    <AppointmentSurface
      appointmentId={appointment.id}
      presentation={presentation}
      style={styles.narrow}
    >
      <View style={styles.narrowRow}>
        {hasInlineIcons && (
          <Icon name={APPOINTMENT_EMBLEMS[appointment.type].icon} hue={hue} size={12} />
        )}
        <Text variant="badge" hue={hue} isCompact numberOfLines={1} style={styles.fill}>
          {isOvernight(appointment) ? timeRange : formatTime(appointment.starts_at)}
        </Text>
        {hasInlineIcons && statusMarker}
      </View>
      <Text
        variant="badge"
        isCompact
        numberOfLines={size.height >= TWO_LINE_TITLE_MIN_HEIGHT ? 2 : 1}
        style={[styles.narrowTitle, isCancelled && styles.cancelled]}
      >
        {title}
      </Text>
      <View style={styles.narrowRow}>
        <Text variant="caption" hue={hue} isCompact numberOfLines={1} style={styles.fill}>
          {contact}
        </Text>
        {!hasInlineIcons && statusMarker}
        {hasInitials && assigneeName ? (
          <Text variant="badge" color="labelText" isCompact>
            {abbreviateName(assigneeName)}
          </Text>
        ) : null}
      </View>
    </AppointmentSurface>
  );
}

export function AppointmentBlock(props: AppointmentBlockProps) {
  const isWide = props.size.width >= WIDE_LAYOUT_MIN_WIDTH && !props.hasInitials;
  return isWide ? <WideBlock {...props} /> : <NarrowBlock {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wideRow: {
    paddingHorizontal: 9,
    paddingTop: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  wideTitle: { lineHeight: 17 },
  narrow: { paddingLeft: 4, paddingRight: 3, paddingTop: 3, borderRadius: RADII.badge },
  narrowRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  narrowTitle: { letterSpacing: -0.2 },
  cancelled: { textDecorationLine: 'line-through' },
});
