import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { TextLink } from '@/components/common/TextLink';
import { DateTimeField } from '@/components/form/DateTimeField';
import { Field, FieldRow } from '@/components/form/Field';
import { useToday } from '@/hooks/useClock';
import { changeEnd, changeStart, findNextDayEnd, isOvernight } from '@/utils/appointmentTimes';
import { formatShortDate, formatTime, getMinuteOfDay } from '@/utils/dates';

import { useAppointmentForm } from './useAppointmentForm';

/** The screen width that fits the date and both times in one row, at a font scale of 1. */
const MIN_SINGLE_ROW_WIDTH = 320;

export function ScheduleFields() {
  const { t } = useTranslation();
  const { values, scheduleError, setSchedule } = useAppointmentForm();
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width / fontScale >= MIN_SINGLE_ROW_WIDTH;

  const start = new Date(values.starts_at);
  const end = new Date(values.ends_at);
  const nextDayEnd = end <= start ? findNextDayEnd(start, getMinuteOfDay(end)) : null;
  const overnightHint = t('appointments.form.endsNextDay', { date: formatShortDate(end, today) });

  function selectStart(newStart: Date): void {
    setSchedule(changeStart(values, newStart));
  }

  const dateField = (
    <DateTimeField
      label={t('appointments.form.date')}
      mode="date"
      value={start}
      onSelect={selectStart}
      flex={isSingleRow ? 1.6 : undefined}
    />
  );
  return (
    <>
      {!isSingleRow && dateField}
      <Field
        label={t('appointments.form.end')}
        isLabelHidden
        error={scheduleError}
        hint={isOvernight(values) ? overnightHint : undefined}
      >
        <FieldRow>
          {isSingleRow && dateField}
          <DateTimeField
            label={t('appointments.form.start')}
            mode="time"
            value={start}
            onSelect={selectStart}
            flex={1}
          />
          <DateTimeField
            label={t('appointments.form.end')}
            mode="time"
            value={end}
            isInvalid={Boolean(scheduleError)}
            onSelect={(newEnd) => setSchedule(changeEnd(values, newEnd))}
            flex={1}
          />
        </FieldRow>
      </Field>
      {nextDayEnd && (
        <TextLink
          label={t('appointments.form.endNextDay', { time: formatTime(nextDayEnd) })}
          onPress={() => setSchedule({ ...values, ends_at: nextDayEnd.toISOString() })}
          style={styles.link}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginTop: -14, marginBottom: -8 },
});
