import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { RADII, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { openSheet } from '@/hooks/sheetStore';
import { useMemberNames } from '@/hooks/useMembers';
import type { DiaryAppointment } from '@/types/diary';
import { formatTime } from '@/utils/dates';
import { getAppointmentHue, listSubjects } from '@/utils/diaryLabels';
import type { DiaryBlock } from '@/utils/diaryLayout';
import { abbreviateName } from '@/utils/labels';

import { GroupSheet } from './GroupSheet';
import type { BlockSize } from './metrics';

const VERTICAL_PADDING = 3;

interface GroupBlockProps {
  block: DiaryBlock<DiaryAppointment>;
  day: Date;
  size: BlockSize;
  hasInitials: boolean;
}

/** Stands for appointments that do not fit side by side, and opens their list. */
export function GroupBlock({ block, day, size, hasInitials }: GroupBlockProps) {
  const { t } = useTranslation();
  const { hues } = useTheme();
  const getMemberName = useMemberNames();

  const { items: appointments } = block;
  const kind = block.laneIndex > 0 ? 'overflow' : 'group';
  const labelValues = { count: appointments.length, time: formatTime(appointments[0].starts_at) };
  const label = t(`diary.${kind}.label`, labelValues);
  const lineCount = Math.floor(
    (size.height - 2 * VERTICAL_PADDING) / TYPOGRAPHY.caption.lineHeight,
  );

  function openList(): void {
    openSheet(
      <GroupSheet title={label} day={day} appointments={appointments} hasAssignees={hasInitials} />,
    );
  }

  return (
    <Touchable
      aria-label={label}
      feedback="fade"
      onPress={openList}
      style={[styles.block, { backgroundColor: hues.slate.tint }]}
    >
      <Text variant="badge" isCompact numberOfLines={1}>
        {t(`diary.${kind}.heading`, labelValues)}
      </Text>
      {appointments.slice(0, lineCount - 1).map((appointment) => (
        <Text
          key={appointment.id}
          variant="caption"
          hue={getAppointmentHue(appointment)}
          isCompact
          numberOfLines={1}
          style={appointment.status === 'cancelled' && styles.cancelled}
        >
          {hasInitials && (
            <Text variant="badge" color="labelText" isCompact>
              {`${abbreviateName(getMemberName(appointment.assignee_id))} `}
            </Text>
          )}
          {listSubjects(appointment)[0] ?? t(`records.appointmentType.${appointment.type}`)}
        </Text>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    flex: 1,
    paddingHorizontal: 6,
    paddingTop: VERTICAL_PADDING,
    borderRadius: RADII.badge,
    overflow: 'hidden',
  },
  cancelled: { textDecorationLine: 'line-through' },
});
