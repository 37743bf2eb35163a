import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { SIZES } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { DiaryAppointment } from '@/types/diary';
import { formatTime } from '@/utils/dates';
import { joinDetails } from '@/utils/labels';

import { AppointmentSurface } from './AppointmentSurface';
import { StatusMarker } from './StatusMarker';
import { useAppointmentPresentation } from './useAppointmentPresentation';

interface AgendaRowProps {
  appointment: DiaryAppointment;
  /** Null in one person's diary. */
  assigneeName: string | null;
  onOpen?: () => void;
}

export function AgendaRow({ appointment, assigneeName, onOpen }: AgendaRowProps) {
  const { t } = useTranslation();
  const presentation = useAppointmentPresentation(appointment, assigneeName);
  const { typeLabel, timeRange, subjects, hue, isCancelled } = presentation;
  const [title, contact] = subjects;
  const isNarrow = useIsNarrowScreen();
  const hasLargeText = useHasLargeText();

  return (
    <View style={styles.row}>
      {!hasLargeText && (
        <View aria-hidden style={styles.times}>
          <Text variant="bodyStrong" isCompact style={styles.time}>
            {formatTime(appointment.starts_at)}
          </Text>
          <Text variant="caption" isCompact style={styles.time}>
            {formatTime(appointment.ends_at)}
          </Text>
        </View>
      )}
      <AppointmentSurface
        appointmentId={appointment.id}
        presentation={presentation}
        onOpen={onOpen}
        style={styles.surface}
      >
        <View style={styles.text}>
          {hasLargeText && (
            <View style={styles.heading}>
              <Text variant="label" hue={hue}>
                {timeRange}
              </Text>
              <StatusMarker presentation={presentation} />
            </View>
          )}
          <Text variant="bodyStrong" numberOfLines={2} style={isCancelled && styles.cancelled}>
            {title ?? typeLabel}
          </Text>
          {title ? (
            <Text variant="secondary" hue={hue} numberOfLines={2}>
              {joinDetails(typeLabel, contact)}
            </Text>
          ) : null}
          {assigneeName ? (
            <Text variant="caption" color="labelText" numberOfLines={1}>
              {t('diary.withColleague', { name: assigneeName })}
            </Text>
          ) : null}
        </View>
        {!hasLargeText && <StatusMarker presentation={presentation} isIconOnly={isNarrow} />}
      </AppointmentSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 6, flexDirection: 'row', gap: 8 },
  times: { paddingTop: 7, gap: 1 },
  time: { fontVariant: ['tabular-nums'] },
  surface: {
    minHeight: SIZES.control,
    paddingHorizontal: 10,
    paddingVertical: 7,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  text: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  cancelled: { textDecorationLine: 'line-through' },
});
