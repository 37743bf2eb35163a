import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Field } from '@/components/form/Field';
import { Sheet } from '@/components/sheet/Sheet';
import { useCloseSheet } from '@/hooks/sheetStore';
import type { DatePickerProps } from '@/types/dependencies';
import {
  addDays,
  formatDate,
  formatTime,
  getMinuteOfDay,
  getStartOfWeek,
  isSameDay,
  setMinuteOfDay,
} from '@/utils/dates';
import range from 'lodash/range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PickerGrid } from './PickerGrid';

interface PartPickerProps {
  value: Date;
  onChange: (value: Date) => void;
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function getStartOfMonth(date: Date, monthOffset = 0): Date {
  return new Date(date.getFullYear(), date.getMonth() + monthOffset);
}

function MonthPicker({ value, onChange }: PartPickerProps) {
  const [month, setMonth] = useState(getStartOfMonth(value));
  const days = range(42).map((index) => addDays(getStartOfWeek(month), index));

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          label="Previous month"
          icon="chevron-back"
          onPress={() => setMonth(getStartOfMonth(month, -1))}
        />
        <Text variant="cardTitle" isCompact style={styles.centered}>
          {formatDate(month, 'MMMM YYYY')}
        </Text>
        <IconButton
          label="Next month"
          icon="chevron-forward"
          onPress={() => setMonth(getStartOfMonth(month, 1))}
        />
      </View>
      <View style={styles.row}>
        {days.slice(0, 7).map((day) => (
          <Text key={day.getDay()} variant="caption" isCompact style={styles.centered}>
            {formatDate(day, 'ddd')}
          </Text>
        ))}
      </View>
      <PickerGrid
        label="Day"
        columnCount={7}
        cells={days.map((day) => ({
          text: formatDate(day, 'D'),
          label: formatDate(day, 'D MMMM YYYY'),
          isSelected: isSameDay(day, value),
          isMuted: day.getMonth() !== month.getMonth(),
          onPress: () => onChange(setMinuteOfDay(day, getMinuteOfDay(value))),
        }))}
      />
    </View>
  );
}

function TimePicker({ value, onChange }: PartPickerProps) {
  return (
    <>
      <Field label="Hour">
        <PickerGrid
          label="Hour"
          columnCount={6}
          cells={range(24).map((hour) => ({
            text: padNumber(hour),
            label: `Hour ${padNumber(hour)}`,
            isSelected: hour === value.getHours(),
            onPress: () => onChange(setMinuteOfDay(value, hour * 60 + value.getMinutes())),
          }))}
        />
      </Field>
      <Field label="Minute">
        <PickerGrid
          label="Minute"
          columnCount={6}
          cells={range(0, 60, 5).map((minute) => ({
            text: `:${padNumber(minute)}`,
            label: `Minute ${padNumber(minute)}`,
            isSelected: minute === value.getMinutes(),
            onPress: () => onChange(setMinuteOfDay(value, value.getHours() * 60 + minute)),
          }))}
        />
      </Field>
    </>
  );
}

export function BrowserDatePicker({ title, mode, value, onSelect }: DatePickerProps) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const [picked, setPicked] = useState(value);
  const PartPicker = mode === 'date' ? MonthPicker : TimePicker;

  function confirmSelection(): void {
    closeSheet();
    onSelect(picked);
  }

  return (
    <Sheet
      title={title}
      subtitle={mode === 'date' ? formatDate(picked, 'dddd D MMMM YYYY') : formatTime(picked)}
      footer={<Button label={t('common.done')} onPress={confirmSelection} />}
    >
      <PartPicker value={picked} onChange={setPicked} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: 6, flexDirection: 'row', alignItems: 'center' },
  centered: { flex: 1, textAlign: 'center' },
});
