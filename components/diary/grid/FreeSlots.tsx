import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { AppointmentFormSheet } from '@/components/appointments/AppointmentFormSheet';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { openSheet } from '@/hooks/sheetStore';
import { formatDate, formatTime } from '@/utils/dates';
import type { DiaryColumn } from '@/utils/diaryColumns';
import { listFreeSlots, SLOT_MINUTES } from '@/utils/diaryLayout';
import type { MinuteOffsets } from '@/utils/diaryScale';
import { joinDetails } from '@/utils/labels';

import { useSwipeGuard } from '../useSwipeGuard';

interface FreeSlotsProps {
  column: DiaryColumn;
  assigneeName: string | null;
  minuteOffsets: MinuteOffsets;
}

/** The half hours of a column. Each opens the appointment form at its time. */
export function FreeSlots({ column, assigneeName, minuteOffsets }: FreeSlotsProps) {
  const { day, assigneeId, blocks } = column;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const columnLabel = joinDetails(formatDate(day, 'ddd D MMM'), assigneeName);

  const openForm = useSwipeGuard((startsAt: Date) => {
    openSheet(<AppointmentFormSheet prefill={{ startsAt, assigneeId: assigneeId ?? undefined }} />);
  });

  return listFreeSlots(blocks, day).map(({ slotMinute, startsAt }) => (
    <Pressable
      key={slotMinute}
      role="button"
      aria-label={t('diary.bookSlot', { time: formatTime(startsAt), column: columnLabel })}
      onPress={() => openForm(startsAt)}
      style={({ pressed }) => [
        styles.slot,
        {
          top: minuteOffsets[slotMinute],
          height: minuteOffsets[slotMinute + SLOT_MINUTES] - minuteOffsets[slotMinute],
        },
        pressed && { backgroundColor: colors.accentTint },
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', width: '100%', borderRadius: RADII.chip },
});
